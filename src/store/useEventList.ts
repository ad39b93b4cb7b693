import type { EventListName, LiveEvent } from '@pressrow/contract/event.type';
import type { ListControls, ListState } from '@/src/types/list.type';
import { useEvents } from './useEvents';

/** Returns the events with `status`, in the form that `PagedList` takes. */
export function useEventList(
  status: EventListName,
): ListState<LiveEvent> & ListControls {
  const { lists, failure, reload, loadMore } = useEvents();
  const { items = null, next = null } = lists[status] ?? {};
  return { items, next, failure, reload, loadMore: () => loadMore(status) };
}
