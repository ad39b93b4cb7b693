import { HOUR, MINUTE, SECOND } from '@pressrow/contract/time';
import { parseUtcOffset, resolveLocalTime } from '../../sports/time-zone';
import { ValueError } from './import-error';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOptions {
  dateOrder?: DateOrder;
  /** Applies to times without an offset. */
  timeZone?: string;
}

type DateParts = Partial<Record<'year' | 'month' | 'day', string>>;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
/** 01/03/2027 or 1-3-27, in either order. */
const UNORDERED_DATE = /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/;
const DATE_PATTERNS = [
  // 2027-03-01, 2027/3/1
  /^(?<year>\d{4})[./-](?<month>\d\d?)[./-](?<day>\d\d?)$/,
  // 01.03.2027
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)$/,
  // 1st March 2027, 01-Mar-27
  /^(?<day>\d\d?)(st|nd|rd|th|\.)?[ -](?<month>[a-z]{3,})\.?,?[ -](?<year>\d{4}|\d\d)$/i,
  // March 1, 2027
  /^(?<month>[a-z]{3,})\.? (?<day>\d\d?)(st|nd|rd|th)?,? (?<year>\d{4})$/i,
];
const MONTH_PATTERNS = [
  // 2027-03
  /^(?<year>\d{4})[./-](?<month>\d\d?)$/,
  // 03/2027
  /^(?<month>\d\d?)[./-](?<year>\d{4})$/,
  // March 2027, and Mar-27, which is how Excel saves 2027-03
  /^(?<month>[a-z]{3,})\.?[ -](?<year>\d{4}|\d\d)$/i,
];
const TIME_SUFFIX =
  /(T|,? (at )?)(?<hour>\d\d?):(?<minute>[0-5]\d)(:(?<second>[0-5]\d(\.\d+)?))? ?(?<meridiem>[ap]m)? ?(?<offset>Z|UTC|GMT|(UTC|GMT)?[+-](0?\d|1[0-4])(:?[0-5]\d)?)?$/i;

function removeTime(text: string): string {
  return text.replace(TIME_SUFFIX, '').replace(WEEKDAY_PREFIX, '');
}

function matchFirst(patterns: RegExp[], text: string): DateParts | undefined {
  return patterns.find(pattern => pattern.test(text))?.exec(text)?.groups;
}

/** Returns the order that a day above 12 in `dateText` proves, if there is one. */
function detectDateOrder(dateText: string): DateOrder | undefined {
  const [, first, second] = UNORDERED_DATE.exec(dateText) ?? [];
  if (Number(first) > 12) return 'dmy';
  return Number(second) > 12 ? 'mdy' : undefined;
}

/** Returns the order that a column's `values` prove, or undefined when they prove neither or both. */
export function inferDateOrder(values: string[]): DateOrder | undefined {
  const orders = new Set(
    values.flatMap(value => detectDateOrder(removeTime(value)) ?? []),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

function splitDate(
  dateText: string,
  dateOrder: DateOrder | undefined,
): DateParts | undefined {
  const [, first, second, year] = UNORDERED_DATE.exec(dateText) ?? [];
  if (!year) return matchFirst(DATE_PATTERNS, dateText);
  if (!dateOrder && Number(first) !== Number(second))
    throw new ValueError(
      'The order of day and month is ambiguous. Pass --date-order dmy or --date-order mdy',
    );
  return dateOrder === 'mdy'
    ? { year, month: first, day: second }
    : { year, month: second, day: first };
}

function toUtcMidnight({ year = '', month = '', day = '1' }: DateParts): Date {
  const monthIndex = /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex(name => name.startsWith(month.toLowerCase()));
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = new Date(Date.UTC(Number(fullYear), monthIndex, Number(day)));
  if (!/^(19|20)/.test(fullYear))
    throw new ValueError('The year must be from 1900 to 2099');
  // `Date` rolls an out-of-range day or month over.
  if (date.getUTCMonth() !== monthIndex)
    throw new ValueError('There is no such date');
  return date;
}

/** Returns the milliseconds since midnight for the groups of `TIME_SUFFIX`. */
function toTimeOfDay({
  hour,
  minute,
  second = '0',
  meridiem,
}: Partial<Record<string, string>>): number {
  if (Number(hour) > (meridiem ? 12 : 23))
    throw new ValueError('There is no such time');
  const pmHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + pmHours : Number(hour);
  return hours * HOUR + Number(minute) * MINUTE + Number(second) * SECOND;
}

function applyTimeZone(
  localTime: number,
  timeZone: string | undefined,
): number {
  if (!timeZone)
    throw new ValueError(
      'The time has no zone. Add Z or an offset such as +01:00, or pass --time-zone',
    );
  const [epochMs, secondEpochMs] = resolveLocalTime(localTime, timeZone);
  if (epochMs === undefined)
    throw new ValueError(`The clocks in ${timeZone} skip this time`);
  if (secondEpochMs !== undefined)
    throw new ValueError(
      `This time occurs twice in ${timeZone}. Add an offset such as +01:00`,
    );
  return epochMs;
}

/** Parses a date with a time, and returns it as ISO 8601 in UTC. */
export function parseDateTime(
  text: string,
  { dateOrder, timeZone }: DateOptions,
): string {
  const time = TIME_SUFFIX.exec(text)?.groups;
  const dateParts = splitDate(removeTime(text), dateOrder);
  if (!time || !dateParts)
    throw new ValueError(
      'Must be a date with a time, such as 2027-03-01 18:30 +01:00',
    );
  const localTime = toUtcMidnight(dateParts).getTime() + toTimeOfDay(time);
  const epochMs = time.offset
    ? localTime - parseUtcOffset(time.offset)
    : applyTimeZone(localTime, timeZone);
  return new Date(epochMs).toISOString();
}

/** Parses a month, or any date in it, and returns YYYY-MM. */
export function parseMonth(text: string, dateOrder?: DateOrder): string {
  const dateParts =
    matchFirst(MONTH_PATTERNS, text) ?? splitDate(removeTime(text), dateOrder);
  if (!dateParts) throw new ValueError('Must be a month, such as 2027-03');
  return toUtcMidnight(dateParts).toISOString().slice(0, 'YYYY-MM'.length);
}
