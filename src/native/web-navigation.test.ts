import { expect, test } from 'vitest';
import { destinationOf } from './web-navigation';

const tap = { url: 'https://example.com/next', navigationType: 'click' };

test('a link tapped in an embed opens in the browser', () => {
  expect(destinationOf(tap, true)).toBe('browser');
});

test('a link tapped in a whole page stays in the view', () => {
  expect(destinationOf(tap, false)).toBe('view');
});

test.each(['https://example.com/frame', 'about:blank', 'about:srcdoc'])(
  'an embed loads its frame %s',
  url => {
    expect(destinationOf({ url, navigationType: 'other' }, true)).toBe('view');
  },
);

test.each([
  'pressrow://magic?code=abc',
  'intent://scan#Intent;end',
  'tel:123',
  'file:///notes.txt',
])('a page cannot open %s', url => {
  expect(destinationOf({ ...tap, url }, true)).toBe('nowhere');
  expect(destinationOf({ url }, false)).toBe('nowhere');
});
