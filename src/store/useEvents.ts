import type { Presence, Removed } from '@pressrow/contract/change.type';
import {
  EVENT_STATUSES,
  type EventRecord,
  type EventSettings,
  type EventShelf,
  type EventStatus,
  type LiveEvent,
  type NewEvent,
} from '@pressrow/contract/event.type';
import { PAGE_SIZE } from '@pressrow/contract/limits';
import { may } from '@pressrow/contract/roles';
import { SECOND } from '@pressrow/contract/time';
import {
  findEvent,
  patchEvent,
  shelve,
  SHELVES,
  type Shelves,
} from '@/src/libs/event-shelves';
import { throttle } from '@/src/libs/throttle';
import type { Api } from '@/src/service/api.service';
import { saveReadMark } from '@/src/service/chat.service';
import * as events from '@/src/service/event.service';
import type { Change } from '@/src/service/socket-line.service';
import { createScoped } from './createScoped';
import { currentMember } from './useSession';

interface EventsState {
  shelves: Shelves;
  /** Null until the first events are known, which opens the first tab that has any. */
  tab: EventStatus | null;
  failure: unknown;
  chooseTab(tab: EventStatus): void;
  /** Shows what this device last saw, until the server answers. */
  recall(): Promise<void>;
  reload(): Promise<void>;
  loadMore(shelf: EventShelf): Promise<void>;
  /** Takes a frame from the organisation's socket. */
  hear(changes: Change[]): void;
  create(event: NewEvent): Promise<void>;
  edit(eventId: string, edit: Partial<EventSettings>): Promise<void>;
  step(eventId: string, step: events.EventStep): Promise<void>;
  remove(eventId: string): Promise<void>;
  purge(eventId: string): Promise<void>;
  /** Never rejects: after a failure the chat stays unread. */
  markChatRead(eventId: string): Promise<void>;
}

const api = (): Api => currentMember().session.api;
const orgId = (): string => currentMember().membership.orgId;
const cacheKey = (): string => `${orgId()}/events`;

export const useEvents = createScoped<EventsState>((set, get, isCurrent) => {
  const sizes: Partial<Record<EventShelf, number>> = {};
  const activity = new Map<string, number>();
  const uncounted = new Set<string>();
  // Orders loads and changes, so that a slow reply never undoes something later.
  let clock = 0;
  let shownAt = 0;

  function show(shelves: Shelves): void {
    const tab =
      get().tab ??
      EVENT_STATUSES.find(status => shelves[status]?.count) ??
      'live';
    set({ shelves, tab });
    currentMember().session.cache.write(cacheKey(), shelves);
  }

  async function loadShelf(name: EventShelf): Promise<Shelves> {
    const { counts, ...page } = await events.listEvents(
      api(),
      orgId(),
      name,
      sizes[name] ?? PAGE_SIZE,
    );
    return { [name]: { ...page, count: counts[name] } };
  }

  async function reload(): Promise<void> {
    if (!isCurrent()) return;
    const startedAt = ++clock;
    const names = may(currentMember().membership.role, 'events.manage')
      ? SHELVES
      : EVENT_STATUSES;
    set({ failure: null });
    try {
      const loaded = await Promise.all(names.map(loadShelf));
      if (!isCurrent() || startedAt < shownAt) return;
      shownAt = startedAt;
      show(Object.assign({}, ...loaded));
    } catch (failure) {
      if (startedAt === clock) set({ failure });
    }
  }

  // Only the server knows a shelf's order and its count beyond the loaded rows.
  const reloadSoon = throttle(reload, SECOND);

  function take(version: EventRecord | Removed): void {
    const shelves = shelve(get().shelves, version);
    if (!isCurrent() || shelves === get().shelves) return;
    shownAt = ++clock;
    if (shelves.live) show(shelves);
    reloadSoon();
  }

  function patch(eventId: string, counts: Partial<LiveEvent>): void {
    set({ shelves: patchEvent(get().shelves, eventId, counts) });
  }

  const countUnreadSoon = throttle(() => {
    if (!isCurrent()) return;
    for (const eventId of uncounted) {
      events.getEvent(api(), eventId).then(
        ({ unreadChat }) => patch(eventId, { unreadChat }),
        () => activity.delete(eventId),
      );
    }
    uncounted.clear();
  }, 3 * SECOND);

  function notePresence({
    eventId,
    liveViewers,
    latestStamp = 0,
  }: Presence): void {
    const known = findEvent(get().shelves, eventId);
    if (!known) return;
    if (known.liveViewers !== liveViewers) patch(eventId, { liveViewers });
    if (latestStamp <= (activity.get(eventId) ?? known.stamp)) return;
    activity.set(eventId, latestStamp);
    uncounted.add(eventId);
    countUnreadSoon();
  }

  return {
    shelves: {},
    tab: null,
    failure: null,
    chooseTab: tab => set({ tab }),
    reload,
    async recall() {
      const kept =
        await currentMember().session.cache.read<Shelves>(cacheKey());
      if (kept && isCurrent() && !get().shelves.live) show(kept);
    },
    async loadMore(name) {
      const shelf = get().shelves[name];
      if (shelf?.next) sizes[name] = shelf.items.length + 2 * PAGE_SIZE;
      await reload();
    },
    hear(changes) {
      for (const change of changes) {
        if (change.type === 'ready') reloadSoon();
        if (change.type === 'event.updated') take(change.data);
        if (change.type === 'presence') notePresence(change.data);
      }
    },
    async create(event) {
      const created = await events.createEvent(api(), orgId(), event);
      take(created);
      set({ tab: created.status });
    },
    edit: (eventId, edit) => events.editEvent(api(), eventId, edit).then(take),
    async step(eventId, step) {
      const updatedEvent = await events.stepEvent(api(), eventId, step);
      take(updatedEvent);
      set({ tab: updatedEvent.status });
    },
    remove: eventId => events.deleteEvent(api(), eventId).then(take),
    async purge(eventId) {
      await events.purgeEvent(api(), eventId);
      take({ id: eventId, removed: true });
    },
    markChatRead: eventId =>
      saveReadMark(api(), eventId).then(
        () => patch(eventId, { unreadChat: 0 }),
        () => undefined,
      ),
  };
});

/** An event as the list knows it, which needs no signal. */
export function useListedEvent(eventId: string): LiveEvent | undefined {
  return useEvents(({ shelves }) => findEvent(shelves, eventId));
}
