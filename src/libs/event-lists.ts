import type { Page } from '@pressrow/contract/api.type';
import {
  EVENT_STATUSES,
  type EventRecord,
  type EventListName,
  type LiveEvent,
} from '@pressrow/contract/event.type';

interface EventList extends Page<LiveEvent> {
  /** Includes the events that are not loaded. */
  count: number;
}

export type EventLists = Partial<Record<EventListName, EventList>>;

export const EVENT_LIST_NAMES = [...EVENT_STATUSES, 'deleted'] as const;

function mapLists(
  lists: EventLists,
  mapItems: (items: LiveEvent[], listName: EventListName) => LiveEvent[],
): EventLists {
  const mappedLists: EventLists = {};
  for (const listName of EVENT_LIST_NAMES) {
    const list = lists[listName];
    if (!list) continue;
    const items = mapItems(list.items, listName);
    mappedLists[listName] = {
      items,
      next: list.next,
      count: list.count + items.length - list.items.length,
    };
  }
  return mappedLists;
}

function getListName(event: EventRecord): EventListName {
  return event.deletedAt ? 'deleted' : event.status;
}

export function findEvent(
  lists: EventLists,
  eventId: string,
): LiveEvent | undefined {
  return Object.values(lists)
    .flatMap(list => list.items)
    .find(({ id }) => id === eventId);
}

/** Applies `patch` to an event without moving it. */
export function patchEvent(
  lists: EventLists,
  eventId: string,
  patch: Partial<LiveEvent>,
): EventLists {
  return mapLists(lists, items =>
    items.map(event => (event.id === eventId ? { ...event, ...patch } : event)),
  );
}

/**
 * Returns `lists` itself if the loaded event is as new as `stamp`. The socket reports a soft delete as a removal,
 * which must not take the event out of the `deleted` list, or out of the list that it has been restored to.
 */
export function removeEvent(
  lists: EventLists,
  eventId: string,
  stamp: number,
): EventLists {
  const loadedEvent = findEvent(lists, eventId);
  if (loadedEvent && loadedEvent.stamp >= stamp) return lists;
  return mapLists(lists, items => items.filter(({ id }) => id !== eventId));
}

/** Puts `record` in the list for its status. Returns `lists` itself if the loaded event is as new as `record`. */
export function upsertEvent(
  lists: EventLists,
  record: EventRecord,
): EventLists {
  const loadedEvent = findEvent(lists, record.id);
  if (loadedEvent && loadedEvent.stamp >= record.stamp) return lists;
  if (loadedEvent && getListName(loadedEvent) === getListName(record))
    return patchEvent(lists, record.id, record);
  const event = { liveViewers: 0, unreadChat: 0, ...loadedEvent, ...record };
  return mapLists(
    removeEvent(lists, record.id, record.stamp),
    (items, listName) =>
      listName === getListName(event) ? [event, ...items] : items,
  );
}
