import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.resetModules();
});

test.each([
  ['UTC', '12:00 UTC'],
  ['Europe/London', '12:00 GMT'],
  ['Etc/GMT-1', '13:00 GMT+1'],
  ['Etc/GMT+10', '02:00 GMT-10'],
  ['Asia/Kathmandu', '17:45 GMT+5:45'],
])('formats noon UTC in %s as %s', async (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  const { formatTime } = await import('./time');
  expect(formatTime('2027-01-08T12:00:00Z')).toBe(expected);
});
