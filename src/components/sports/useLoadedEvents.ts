import { EVENT_STATUSES, type LiveEvent } from '@pressrow/contract/event.type';
import { useEvents } from '@/src/store/useEvents';

/** Returns the events that the Events list has loaded: live, then scheduled, then ended. */
export function useLoadedEvents(): LiveEvent[] {
  const lists = useEvents(state => state.lists);
  return EVENT_STATUSES.flatMap(status => lists[status]?.items ?? []);
}
