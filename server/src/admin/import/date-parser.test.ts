import { expect, test } from 'vitest';
import { inferDateOrder, parseDateTime, parseMonth } from './date-parser';

const BERLIN = { timeZone: 'Europe/Berlin' };

test.for([
  '2027-03-01T17:30:00.000Z',
  '2027-03-01 12:30 -05:00',
  '2027-03-01 23:00:00+0530',
  '2027/3/1 17:30 UTC',
  '2027-03-01 18:30',
  '01.03.2027 18:30',
  'Mon, 1 Mar 2027 18:30',
  '01-Mar-27 18:30',
  'March 1, 2027 6:30 PM',
])('parses the time %s', text => {
  expect(parseDateTime(text, BERLIN)).toBe('2027-03-01T17:30:00.000Z');
});

test.for([
  ['2027-03-01 18:30', {}, '--time-zone'],
  ['01/03/2027 18:30', BERLIN, '--date-order'],
  ['2027-03-01', BERLIN, 'Must be a date with a time'],
  ['2027-03-01 18:30 IST', BERLIN, 'Must be a date with a time'],
  ['2027-02-30 18:30', BERLIN, 'no such date'],
  ['2027-03-01 25:30', BERLIN, 'no such time'],
  ['2027-03-28 02:30', BERLIN, 'skip this time'],
  ['2027-10-31 02:30', BERLIN, 'occurs twice'],
] as const)('rejects the time %s', ([text, options, expectedMessage]) => {
  expect(() => parseDateTime(text, options)).toThrow(expectedMessage);
});

test.for([
  [['01/03/2027 18:30', '25/03/2027 18:30'], 'dmy'],
  [['3/1/27 6:30 PM', '3/25/27 6:30 PM'], 'mdy'],
  [['25/03/2027', '03/25/2027'], undefined],
] as const)('infers the date order of %j as %s', ([values, expectedOrder]) => {
  expect(inferDateOrder([...values])).toBe(expectedOrder);
});

test.for([
  '2027-03',
  '2027/3',
  '03/2027',
  'March 2027',
  'Mar-27',
  '2027-03-01',
  '3/1/2027',
])('parses the month %s', text => {
  expect(parseMonth(text, 'mdy')).toBe('2027-03');
});
