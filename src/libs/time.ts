import moment, { type MomentInput } from 'moment';
import { i18n } from './i18n';

// Making a formatter is slow in Hermes, and a list asks for every row.
const zoneNames = new Map<number, string>();

/** Matches "BST" or "MEZ", but not the prefix of an offset. */
const ZONE_ABBREVIATION = /\b(?!GMT|UTC)[A-Z]{2,}\b(?![+−-])/;

/** Returns "GMT+1" or "GMT-3:30". */
function formatZoneOffset(date: Date): string {
  const offset = moment(date).format('Z');
  return `GMT${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

/** Avoids `formatToParts`: on iOS, Hermes reports the `timeZoneName` of "GMT+1" as "GMT". */
function formatZoneName(date: Date): string {
  const formattedDate = new Intl.DateTimeFormat(undefined, {
    timeZoneName: 'short',
  }).format(date);
  const abbreviation = ZONE_ABBREVIATION.exec(formattedDate)?.[0];
  if (abbreviation) return abbreviation;
  if (date.getTimezoneOffset() !== 0) return formatZoneOffset(date);
  return formattedDate.includes('UTC') ? 'UTC' : 'GMT';
}

function getZoneName(date: Date): string {
  const offset = date.getTimezoneOffset();
  const name = zoneNames.get(offset) ?? formatZoneName(date);
  zoneNames.set(offset, name);
  return name;
}

/** "14:05 GMT", in the viewer's zone. */
export function formatTime(at: MomentInput): string {
  const time = moment(at);
  return `${time.format('HH:mm')} ${getZoneName(time.toDate())}`;
}

/** "Today", "Sat 9 Jan" or, in another year, "25 Oct 2026". */
export function formatDay(at: MomentInput): string {
  const day = moment(at).startOf('day');
  const today = moment().startOf('day');
  const daysAhead = day.diff(today, 'days');
  if (daysAhead === 0) return i18n.t('common.today');
  if (daysAhead === 1) return i18n.t('common.tomorrow');
  if (daysAhead === -1) return i18n.t('common.yesterday');
  return day.format(day.isSame(today, 'year') ? 'ddd D MMM' : 'D MMM YYYY');
}

/** "Today, 14:05 GMT". */
export function formatDayAndTime(at: MomentInput): string {
  return `${formatDay(at)}, ${formatTime(at)}`;
}

/** "14:05 GMT" for a time today, and otherwise its day. */
export function formatTimeOrDay(at: MomentInput): string {
  return moment().isSame(at, 'day') ? formatTime(at) : formatDay(at);
}
