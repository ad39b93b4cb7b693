import { DAY, HOUR, MINUTE } from '@pressrow/contract/time';
import { LRUCache } from 'lru-cache';

// A `localTime` is a wall-clock time, encoded as the epoch milliseconds of the same digits in UTC.

const offsetFormatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: timeZone =>
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
});

/** Returns the milliseconds of the offset that ends `text`, such as +05:30 or -03, and 0 without one. */
export function parseUtcOffset(text: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([+-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
  const offsetMs = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return sign === '-' ? -offsetMs : offsetMs;
}

function getUtcOffset(epochMs: number, timeZone: string): number {
  return parseUtcOffset(offsetFormatters.memo(timeZone).format(epochMs));
}

/** Returns the epoch times at which `timeZone` shows `localTime`: none in a DST gap, and two in an overlap. */
export function resolveLocalTime(
  localTime: number,
  timeZone: string,
): number[] {
  const offsets = new Set([
    getUtcOffset(localTime - DAY, timeZone),
    getUtcOffset(localTime + DAY, timeZone),
  ]);
  return [...offsets]
    .filter(offset => getUtcOffset(localTime - offset, timeZone) === offset)
    .map(offset => localTime - offset);
}

function getDayStart(localMidnight: number, timeZone: string): Date {
  const [firstMidnight] = resolveLocalTime(localMidnight, timeZone);
  // Where DST skips midnight, the day starts at the transition.
  return new Date(
    firstMidnight ??
      localMidnight - getUtcOffset(localMidnight - DAY, timeZone),
  );
}

/** Returns the half-open range that `date` (YYYY-MM-DD) covers in `timeZone`. */
export function getDayRange(
  date: string,
  timeZone: string,
): { start: Date; end: Date } {
  const localMidnight = Date.parse(date);
  return {
    start: getDayStart(localMidnight, timeZone),
    end: getDayStart(localMidnight + DAY, timeZone),
  };
}
