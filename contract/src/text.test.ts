import { expect, test } from 'vitest';
import { prose } from './field.schema';
import { countCharacters } from './text';

test.for(['a', 'e\u0301', '🇳🇴', '👨‍👩‍👧‍👦'])('%s counts as one character', text => {
  expect(countCharacters(text)).toBe(1);
});

test('one character with unlimited combining marks exceeds the byte cap', () => {
  expect(
    prose({ max: 10 }).validate(`a${'\u0301'.repeat(1000)}`).error.details[0]
      .type,
  ).toBe('string.max');
});
