import type { EventRecord, EventSettings } from './event.type';
import { REOPEN_HOURS } from './limits';
import { HOUR } from './time';

export const DEFAULT_THEME_COLOR = '#1F7A75';

export const DEFAULT_EVENT_SETTINGS = {
  endsAt: null,
  language: 'en',
  chatEnabled: true,
  moderationMode: 'pre',
  pbpMode: 'off',
  matchId: null,
  themeColor: DEFAULT_THEME_COLOR,
  pageUrl: null,
} satisfies Partial<EventSettings>;

export function canReopen(
  event: Pick<EventRecord, 'status' | 'endedAt'>,
  now: number,
): boolean {
  return (
    event.status === 'ended' &&
    event.endedAt !== null &&
    now - Date.parse(event.endedAt) <= REOPEN_HOURS * HOUR
  );
}

export function endsAfterStart({
  startsAt,
  endsAt,
}: {
  startsAt: string;
  endsAt?: string | null;
}): boolean {
  return !endsAt || Date.parse(endsAt) > Date.parse(startsAt);
}
