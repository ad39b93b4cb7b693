import type { Match } from '@pressrow/contract/sports.type';
import { i18n } from './i18n';
import { formatDayAndTime } from './time';

/** "Harbour City v Northgate Rovers". */
export function formatMatchTitle({ home, away }: Match): string {
  return i18n.t('calendar.versus', { home, away });
}

/** "Coastal Cup · Today, 15:00 GMT". */
export function formatMatchSubtitle({ competition, startsAt }: Match): string {
  return `${competition} · ${formatDayAndTime(startsAt)}`;
}
