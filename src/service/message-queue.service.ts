import { changesOf } from '@pressrow/contract/catch-up';
import type {
  ChatChange,
  ChatMessage,
  MessageFilter,
} from '@pressrow/contract/chat.type';
import { isRemoved } from '@pressrow/contract/live-list';
import { SECOND } from '@pressrow/contract/time';
import { matchesFilter } from '@/src/libs/message-filter';
import { createObservable } from '@/src/libs/observable';
import { throttle } from '@/src/libs/throttle';
import type { Observed } from '@/src/types/device.type';
import type { ListControls, ListState } from '@/src/types/list.type';
import { fetchMessages } from './chat.service';
import type { EventFeed } from './event-feed.service';
import type { Change } from './socket-transport.service';

type HoldReason = 'touch' | 'scroll' | 'sheet' | 'selection';

/**
 * A moderator's list of messages, for one subscriber. While it is held, only the moderator's own actions move a row:
 * new messages are counted instead of inserted, and a row that a colleague decides keeps its index.
 */
export interface MessageQueue
  extends Observed<ListState<ChatMessage>>, ListControls {
  newCount: Observed<number>;
  /** Holds the list. It resumes when idle, unless new messages are waiting. */
  holdList(): void;
  /** The list stays held while any reason is active. */
  setHoldReason(reason: HoldReason, isActive: boolean): void;
  /** Inserts the new messages and drops the rows that colleagues decided. */
  releaseList(): Promise<void>;
  /** Releases the list unless the moderator is using it. */
  releaseIfIdle(): void;
  /** Shows `messages` instead of their stored versions until the returned function is called. */
  applyOptimistic(messages: ChatMessage[]): () => void;
}

const QUEUE_PAGE_SIZE = 50;
/** Rows kept in memory, unless the moderator has paged further. */
const WINDOW_SIZE = 100;
/** With this many waiting, later messages are dropped, and the release reloads the list. */
export const MAX_DEFERRED_CHANGES = 1000;
const FLUSH_INTERVAL_MS = 500;
const IDLE_TIMEOUT_MS = 3 * SECOND;
/** A list this long that gains this many rows in one flush moves too fast to tap, so it holds by itself. */
const FLOOD = { rowCount: 20, newCount: 4 };

export function createMessageQueue(
  feed: Pick<EventFeed, 'list'>,
  filter: MessageFilter,
): MessageQueue {
  const oldestFirst = filter.order === 'oldest';
  const view = createObservable<ListState<ChatMessage>>({
    items: null,
    next: null,
    failure: null,
  });
  const newCount = createObservable(0);
  const deferredChanges = new Map<string, ChatChange>();
  /** Rows that stopped matching `filter` during the hold. */
  const retainedRows = new Map<string, ChatMessage>();
  const optimisticRows = new Map<string, ChatMessage>();
  /** By id, as loaded. Approval changes a message's position, which must not move a search result. */
  const searchResultPositions = new Map<string, number>();
  const holdReasons = new Set<HoldReason>();
  let maxRowCount = WINDOW_SIZE;
  let isHeld = false;
  let isReloadNeeded = false;
  let isReloading = false;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  const list = feed.list<ChatMessage, unknown>({
    async loadPage(api, eventId, cursor) {
      const page = await fetchMessages(api, eventId, {
        ...filter,
        cursor,
        limit: QUEUE_PAGE_SIZE,
      });
      if (filter.q)
        page.items.forEach(row =>
          searchResultPositions.set(row.id, row.position),
        );
      return page;
    },
    select: routeChanges,
    rule: { belongs: isListed, position: getPosition, oldestFirst },
  });

  const flushDeferred = throttle(() => {
    const isFlood =
      getRows().length >= FLOOD.rowCount &&
      deferredChanges.size >= FLOOD.newCount;
    if (isFlood) isHeld = true;
    // Colleagues can decide every deferred message, which leaves no pill to release the list with.
    else if (isIdle() && deferredChanges.size === 0) isHeld = false;
    list.trim(maxRowCount);
    if (isHeld) newCount.set(deferredChanges.size);
    else void releaseList();
  }, FLUSH_INTERVAL_MS);

  function getRows(): ChatMessage[] {
    return view.current().items ?? [];
  }

  function isIdle(): boolean {
    return !idleTimer && holdReasons.size === 0;
  }

  function isListed(message: ChatMessage): boolean {
    return (
      matchesFilter(message, filter) &&
      (!filter.q || searchResultPositions.has(message.id))
    );
  }

  function getPosition({ id, position }: ChatMessage): number {
    return searchResultPositions.get(id) ?? position;
  }

  function compareRows(a: ChatMessage, b: ChatMessage): number {
    const difference = getPosition(a) - getPosition(b);
    return oldestFirst ? difference : -difference;
  }

  function updateRetainedRow(
    row: ChatMessage,
    { stamp, data }: ChatChange,
  ): void {
    if (!isHeld || stamp <= row.stamp) return;
    const latest: ChatMessage = isRemoved(data)
      ? { ...row, stamp, state: 'deleted', decision: 'delete' }
      : { ...data, position: row.position };
    if (isListed(latest)) retainedRows.delete(row.id);
    else retainedRows.set(row.id, latest);
  }

  /** Defers the changes that would insert a row above another, and returns the rest. */
  function routeChanges(changes: Change[]): ChatChange[] {
    const chatChanges = changesOf(changes, 'chat.message', 'chat.update');
    // The deferred messages may have been decided in the changes that were missed.
    if (changesOf(changes, 'reset').length > 0) clearHeldChanges();
    const rowsById = new Map(getRows().map(row => [row.id, row]));
    const lastRow = getRows().at(-1);
    const immediateChanges: ChatChange[] = [];
    for (const change of chatChanges) {
      const { data } = change;
      const row = rowsById.get(data.id);
      const isOwnAction = optimisticRows.has(data.id);
      const isInsertion =
        !row &&
        lastRow &&
        !isRemoved(data) &&
        isListed(data) &&
        compareRows(data, lastRow) < 0;
      deferredChanges.delete(data.id);
      if (row && !isOwnAction) updateRetainedRow(row, change);
      if (!isInsertion || isOwnAction) immediateChanges.push(change);
      else if (deferredChanges.size < MAX_DEFERRED_CHANGES)
        deferredChanges.set(data.id, change);
      else isReloadNeeded = true;
    }
    // Runs after the list has applied `immediateChanges`.
    if (chatChanges.length > 0) setTimeout(flushDeferred, 0);
    return immediateChanges;
  }

  function clearHeldChanges(): void {
    deferredChanges.clear();
    retainedRows.clear();
    newCount.set(0);
  }

  function buildRows(storedRows: ChatMessage[]): ChatMessage[] {
    const rowsById = new Map(
      [...retainedRows.values(), ...storedRows].map(row => [row.id, row]),
    );
    for (const row of optimisticRows.values()) {
      if (isListed(row)) rowsById.set(row.id, row);
      else rowsById.delete(row.id);
    }
    return [...rowsById.values()].sort(compareRows);
  }

  function updateView(): void {
    if (isReloading) return;
    const { items, next, failure } = list.current();
    view.set({ items: items && buildRows(items), next, failure });
    if (getRows().length === 0 && (deferredChanges.size > 0 || isReloadNeeded))
      void releaseList();
  }

  async function releaseList(): Promise<void> {
    if (isReloading) return;
    if (isReloadNeeded) {
      isReloadNeeded = false;
      isReloading = true;
      deferredChanges.clear();
      await list.reload();
      isReloading = false;
    }
    const changes = [...deferredChanges.values()];
    clearHeldChanges();
    holdReasons.delete('touch');
    holdReasons.delete('scroll');
    isHeld = holdReasons.size > 0;
    list.applyChanges(changes);
    maxRowCount = WINDOW_SIZE;
    list.trim(maxRowCount);
    updateView();
  }

  function holdList(): void {
    isHeld = true;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      idleTimer = undefined;
      if (isIdle() && deferredChanges.size === 0) void releaseList();
    }, IDLE_TIMEOUT_MS);
  }

  return {
    newCount,
    holdList,
    releaseList,
    releaseIfIdle() {
      if (isIdle()) void releaseList();
    },
    current: view.current,
    subscribe(listener) {
      const subscriptions = [
        view.subscribe(listener),
        list.subscribe(updateView),
      ];
      return () => {
        clearTimeout(idleTimer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
    reload() {
      isReloadNeeded = true;
      return releaseList();
    },
    async loadMore() {
      maxRowCount = Math.max(
        maxRowCount,
        getRows().length + optimisticRows.size + QUEUE_PAGE_SIZE,
      );
      await list.loadMore();
    },
    setHoldReason(reason, isActive) {
      if (holdReasons.has(reason) === isActive) return;
      if (isActive) holdReasons.add(reason);
      else holdReasons.delete(reason);
      holdList();
    },
    applyOptimistic(messages) {
      messages.forEach(message => optimisticRows.set(message.id, message));
      updateView();
      return () => {
        for (const message of messages) {
          // A later action on the same message may still be in flight.
          if (optimisticRows.get(message.id) === message)
            optimisticRows.delete(message.id);
        }
        updateView();
      };
    },
  };
}
