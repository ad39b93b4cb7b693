import moment, { type MomentInput } from 'moment';
import { i18n } from './i18n';

// Making a formatter is slow in Hermes, and a list asks for every row.
const zoneNames = new Map<number, string>();

function zoneName(date: Date): string {
  const offset = date.getTimezoneOffset();
  const name =
    zoneNames.get(offset) ??
    new Intl.DateTimeFormat(undefined, { timeZoneName: 'short' })
      .formatToParts(date)
      .filter(part => part.type === 'timeZoneName')
      .map(part => part.value)
      .join('');
  zoneNames.set(offset, name);
  return name;
}

/** "14:05 GMT", in the viewer's zone. */
export function formatTime(at: MomentInput): string {
  const time = moment(at);
  return `${time.format('HH:mm')} ${zoneName(time.toDate())}`;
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
