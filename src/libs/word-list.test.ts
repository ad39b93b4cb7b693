import { expect, test } from 'vitest';
import { parseWordList } from './word-list';

test.for([
  'scam\r\n\r\nfree money\n',
  ' scam, free money;',
  'scam\tfree money',
  'scam、free money',
  '"scam","free money"',
  '- scam\n• free money',
  '1. scam\n2) free money',
])('%j holds two entries', text => {
  expect(parseWordList(text)).toEqual(['scam', 'free money']);
});
