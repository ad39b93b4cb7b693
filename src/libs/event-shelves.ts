import type { Page } from '@pressrow/contract/api.type';
import type { Removed } from '@pressrow/contract/change.type';
import {
  EVENT_STATUSES,
  type EventRecord,
  type EventShelf,
  type LiveEvent,
} from '@pressrow/contract/event.type';
import { isRemoved } from '@pressrow/contract/live-list';

interface Shelf extends Page<LiveEvent> {
  /** Of the whole shelf, loaded or not. */
  count: number;
}

export type Shelves = Partial<Record<EventShelf, Shelf>>;

export const SHELVES = [...EVENT_STATUSES, 'deleted'] as const;

function mapShelves(
  shelves: Shelves,
  change: (items: LiveEvent[], name: EventShelf) => LiveEvent[],
): Shelves {
  const changed: Shelves = {};
  for (const name of SHELVES) {
    const shelf = shelves[name];
    if (!shelf) continue;
    const items = change(shelf.items, name);
    changed[name] = {
      items,
      next: shelf.next,
      count: shelf.count + items.length - shelf.items.length,
    };
  }
  return changed;
}

function shelfOf(event: EventRecord): EventShelf {
  return event.deletedAt ? 'deleted' : event.status;
}

export function findEvent(
  shelves: Shelves,
  eventId: string,
): LiveEvent | undefined {
  return Object.values(shelves)
    .flatMap(shelf => shelf.items)
    .find(({ id }) => id === eventId);
}

/** Changes an event where it stands. */
export function patchEvent(
  shelves: Shelves,
  eventId: string,
  patch: Partial<LiveEvent>,
): Shelves {
  return mapShelves(shelves, items =>
    items.map(event => (event.id === eventId ? { ...event, ...patch } : event)),
  );
}

/** Puts a version of an event on its shelf, unless a later one is known. */
export function shelve(
  shelves: Shelves,
  version: EventRecord | Removed,
): Shelves {
  const others = (items: LiveEvent[]): LiveEvent[] =>
    items.filter(({ id }) => id !== version.id);
  if (isRemoved(version)) return mapShelves(shelves, others);
  const known = findEvent(shelves, version.id);
  if (known && known.stamp >= version.stamp) return shelves;
  if (known && shelfOf(known) === shelfOf(version))
    return patchEvent(shelves, version.id, version);
  const event = { liveViewers: 0, unreadChat: 0, ...known, ...version };
  return mapShelves(shelves, (items, name) =>
    name === shelfOf(event) ? [event, ...items] : others(items),
  );
}
