import { DEFAULT_EVENT_SETTINGS } from '@pressrow/contract/event-rules';
import type { EventSettings } from '@pressrow/contract/event.type';
import type { Match } from '@pressrow/contract/sports.type';
import moment from 'moment';
import { formatMatchTitle } from '@/src/libs/match-text';

export function createDefaultValues(match: Match | null): EventSettings {
  return {
    ...DEFAULT_EVENT_SETTINGS,
    topic: 'news',
    title: match ? formatMatchTitle(match) : '',
    startsAt:
      match?.startsAt ??
      moment().add(90, 'minutes').startOf('hour').toISOString(),
  };
}

/** Linking a first match turns moderated play-by-play on. */
export function linkMatch(values: EventSettings, match: Match): EventSettings {
  return {
    ...values,
    topic: 'sports',
    matchId: match.id,
    pbpMode: values.matchId ? values.pbpMode : 'moderated',
  };
}

/** The match fields are shown only for sports, so another topic must not save them. */
export function clearHiddenFields(values: EventSettings): EventSettings {
  return values.topic === 'sports' && values.matchId
    ? values
    : { ...values, matchId: null, pbpMode: 'off' };
}

/** Sending only changed fields preserves a colleague's concurrent change to the others. */
export function pickChangedFields(
  initialValues: EventSettings,
  values: EventSettings,
): Partial<EventSettings> {
  const changedFields = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name as keyof EventSettings],
    ),
  );
  // The server applies a default `pbpMode` when `matchId` comes without one.
  return 'matchId' in changedFields
    ? { ...changedFields, pbpMode: values.pbpMode }
    : changedFields;
}
