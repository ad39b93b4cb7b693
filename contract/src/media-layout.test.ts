import { expect, test } from 'vitest';
import { spansFullRow } from './media-layout';

test.for([
  [['photo'], [true]],
  [
    ['photo', 'photo'],
    [false, false],
  ],
  [
    ['photo', 'photo', 'photo'],
    [true, false, false],
  ],
  [
    ['photo', 'video', 'photo', 'photo'],
    [true, true, false, false],
  ],
] as const)('the full rows of %j are %j', ([kinds, expected]) => {
  const media = kinds.map(kind => ({ kind }));
  expect(media.map((_, index) => spansFullRow(media, index))).toEqual(expected);
});
