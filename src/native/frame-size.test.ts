import { expect, test } from 'vitest';
import { longEdgeFor, turnedLike } from './frame-size';

test.each([
  [3840, 2160, 1280],
  [1080, 1920, 1280],
  [1440, 1080, 960],
  [1080, 1080, 720],
  [1179, 2556, 1560],
  [1280, 720, 1280],
  [640, 480, 640],
])('%i by %i footage at 720p has a long edge of %i', (width, height, long) => {
  expect(longEdgeFor({ width, height }, 720)).toBe(long);
});

test('a portrait video stored on its side is measured upright', () => {
  expect(
    turnedLike({ width: 288, height: 512 }, { width: 1920, height: 1080 }),
  ).toEqual({ width: 1080, height: 1920 });
});

test('a video stored upright keeps its size', () => {
  const stored = { width: 1920, height: 1080 };
  expect(turnedLike({ width: 512, height: 288 }, stored)).toEqual(stored);
});
