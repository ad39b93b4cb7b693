import type { Presence, RowChange } from '@pressrow/contract/change.type';
import {
  EVENT_STATUSES,
  type EventRecord,
  type EventSettings,
  type EventListName,
  type EventStatus,
  type LiveEvent,
  type NewEvent,
} from '@pressrow/contract/event.type';
import { PAGE_SIZE } from '@pressrow/contract/limits';
import { isRemoved } from '@pressrow/contract/live-list';
import { may } from '@pressrow/contract/roles';
import { SECOND } from '@pressrow/contract/time';
import {
  EVENT_LIST_NAMES,
  findEvent,
  patchEvent,
  removeEvent,
  upsertEvent,
  type EventLists,
} from '@/src/libs/event-lists';
import { throttle } from '@/src/libs/throttle';
import type { Api } from '@/src/service/api.service';
import { saveReadMark } from '@/src/service/chat.service';
import * as events from '@/src/service/event.service';
import type { Change } from '@/src/service/socket-transport.service';
import { createScoped } from './createScoped';
import { currentMember } from './useSession';

interface EventsState {
  lists: EventLists;
  /** Null until the first events are known, which opens the first tab that has any. */
  tab: EventStatus | null;
  failure: unknown;
  chooseTab(tab: EventStatus): void;
  /** Shows the cached lists until the server responds. */
  loadCache(): Promise<void>;
  reload(): Promise<void>;
  loadMore(listName: EventListName): Promise<void>;
  /** Applies a frame from the organisation's socket. */
  applyChanges(changes: Change[]): void;
  create(event: NewEvent): Promise<LiveEvent>;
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
  const listSizes: Partial<Record<EventListName, number>> = {};
  const latestStamps = new Map<string, number>();
  const staleEventIds = new Set<string>();
  // Orders loads and changes, so that a slow response never overwrites a later change.
  let latestVersion = 0;
  let shownVersion = 0;

  function showLists(lists: EventLists): void {
    const tab =
      get().tab ??
      EVENT_STATUSES.find(status => lists[status]?.count) ??
      'live';
    set({ lists, tab });
    currentMember().session.cache.write(cacheKey(), lists);
  }

  async function loadList(listName: EventListName): Promise<EventLists> {
    const { counts, ...page } = await events.listEvents(
      api(),
      orgId(),
      listName,
      listSizes[listName] ?? PAGE_SIZE,
    );
    return { [listName]: { ...page, count: counts[listName] } };
  }

  async function reload(): Promise<void> {
    if (!isCurrent()) return;
    const requestVersion = ++latestVersion;
    const listNames = may(currentMember().membership.role, 'events.manage')
      ? EVENT_LIST_NAMES
      : EVENT_STATUSES;
    set({ failure: null });
    try {
      const loaded = await Promise.all(listNames.map(loadList));
      if (!isCurrent() || requestVersion < shownVersion) return;
      shownVersion = requestVersion;
      showLists(Object.assign({}, ...loaded));
    } catch (failure) {
      if (requestVersion === latestVersion) set({ failure });
    }
  }

  // Only the server knows a list's order and its count beyond the loaded rows.
  const scheduleReload = throttle(reload, SECOND);

  function applyUpdate(lists: EventLists): void {
    if (!isCurrent() || lists === get().lists) return;
    shownVersion = ++latestVersion;
    if (lists.live) showLists(lists);
    scheduleReload();
  }

  function applyRecord(record: EventRecord): void {
    applyUpdate(upsertEvent(get().lists, record));
  }

  function applyEventChange({
    data,
    stamp,
  }: RowChange<'event.updated', EventRecord>): void {
    if (isRemoved(data)) applyUpdate(removeEvent(get().lists, data.id, stamp));
    else applyRecord(data);
  }

  function patchCounts(eventId: string, counts: Partial<LiveEvent>): void {
    set({ lists: patchEvent(get().lists, eventId, counts) });
  }

  const scheduleUnreadCounts = throttle(() => {
    if (!isCurrent()) return;
    for (const eventId of staleEventIds) {
      events.getEvent(api(), eventId).then(
        ({ unreadChat }) => patchCounts(eventId, { unreadChat }),
        () => latestStamps.delete(eventId),
      );
    }
    staleEventIds.clear();
  }, 3 * SECOND);

  function applyPresence({
    eventId,
    liveViewers,
    latestStamp = 0,
  }: Presence): void {
    const loadedEvent = findEvent(get().lists, eventId);
    if (!loadedEvent) return;
    if (loadedEvent.liveViewers !== liveViewers)
      patchCounts(eventId, { liveViewers });
    if (latestStamp <= (latestStamps.get(eventId) ?? loadedEvent.stamp)) return;
    latestStamps.set(eventId, latestStamp);
    staleEventIds.add(eventId);
    scheduleUnreadCounts();
  }

  return {
    lists: {},
    tab: null,
    failure: null,
    chooseTab: tab => set({ tab }),
    reload,
    async loadCache() {
      const cachedLists =
        await currentMember().session.cache.read<EventLists>(cacheKey());
      if (cachedLists && isCurrent() && !get().lists.live)
        showLists(cachedLists);
    },
    async loadMore(listName) {
      const list = get().lists[listName];
      if (list?.next) listSizes[listName] = list.items.length + 2 * PAGE_SIZE;
      await reload();
    },
    applyChanges(changes) {
      for (const change of changes) {
        if (change.type === 'ready') scheduleReload();
        if (change.type === 'event.updated') applyEventChange(change);
        if (change.type === 'presence') applyPresence(change.data);
      }
    },
    async create(event) {
      const created = await events.createEvent(api(), orgId(), event);
      applyRecord(created);
      set({ tab: created.status });
      return created;
    },
    edit: (eventId, edit) =>
      events.editEvent(api(), eventId, edit).then(applyRecord),
    async step(eventId, step) {
      const updatedEvent = await events.stepEvent(api(), eventId, step);
      applyRecord(updatedEvent);
      set({ tab: updatedEvent.status });
    },
    remove: eventId => events.deleteEvent(api(), eventId).then(applyRecord),
    async purge(eventId) {
      await events.purgeEvent(api(), eventId);
      applyUpdate(removeEvent(get().lists, eventId, Infinity));
    },
    markChatRead: eventId =>
      saveReadMark(api(), eventId).then(
        () => patchCounts(eventId, { unreadChat: 0 }),
        () => undefined,
      ),
  };
});

/** An event as the list knows it, which needs no signal. */
export function useListedEvent(eventId: string): LiveEvent | undefined {
  return useEvents(({ lists }) => findEvent(lists, eventId));
}
