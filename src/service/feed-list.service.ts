import type { StampedPage } from '@pressrow/contract/api.type';
import type { RowChange } from '@pressrow/contract/change.type';
import { PAGE_SIZE } from '@pressrow/contract/limits';
import {
  appendPage,
  applyChanges,
  listFrom,
  trimList,
  type ListRule,
  type LiveList,
} from '@pressrow/contract/live-list';
import { createObservable } from '@/src/libs/observable';
import type { Observed, Unsubscribe } from '@/src/types/device.type';
import type { ListControls, ListState } from '@/src/types/list.type';
import type { Api } from './api.service';
import type { Change } from './socket-transport.service';
import type { Socket } from './socket.service';
import type { Cache } from './storage.service';

export interface Row {
  id: string;
  stamp: number;
}

/** Describes one list within an event. A change of filter is another source. */
export interface ListSource<Item extends Row, Extra = unknown> {
  loadPage(
    api: Api,
    eventId: string,
    cursor?: string,
  ): Promise<StampedPage<Item> & Extra>;
  /** Picks this list's changes, usually with `changesOf`. */
  select(changes: Change[]): RowChange<string, Item>[];
  rule: ListRule<Item>;
  /** A name under which the first rows are kept, to be shown when there is no signal. */
  cacheAs?: string;
}

export interface FeedListState<Item, Extra> extends ListState<Item> {
  /** As it was loaded, for what it holds beside the rows. */
  firstPage: (StampedPage<Item> & Extra) | null;
}

/** Loads with its first subscriber, and keeps current until the last one leaves. */
export interface FeedList<Item, Extra>
  extends Observed<FeedListState<Item, Extra>>, ListControls {
  /** Lets go of all but the first rows. The rest can be paged in again. */
  trim(size: number): void;
  /** Applies changes that the source's `select` left out earlier. */
  applyChanges(changes: RowChange<string, Item>[]): void;
}

export interface ListHost extends Pick<Socket, 'listen'> {
  api: Api;
  cache: Cache;
  eventId: string;
  cover(stamp: number): void;
}

export function createFeedList<Item extends Row, Extra>(
  { api, cache, eventId, cover, listen }: ListHost,
  { loadPage, select, rule, cacheAs }: ListSource<Item, Extra>,
): FeedList<Item, Extra> {
  type State = FeedListState<Item, Extra>;
  const unloaded: State = {
    items: null,
    next: null,
    failure: null,
    firstPage: null,
  };
  const state = createObservable(unloaded);
  const cacheKey = cacheAs && `${eventId}/${cacheAs}`;
  let list: LiveList<Item> | null = null;
  let loadedAt = 0;
  /** Changes heard while a first page is on its way. Each attempt has its own array. */
  let heard: RowChange<string, Item>[] | null = null;
  let isStale = false;
  let isPaging = false;
  let subscribers = 0;
  let stopListening: Unsubscribe | undefined;

  function update(change: Partial<State>): void {
    state.set({ ...state.current(), ...change });
  }

  function show(changed: LiveList<Item>, more?: Partial<State>): void {
    list = changed;
    const { items, next } = changed;
    if (!more && items === state.current().items) return;
    update({ items, next, ...more });
    if (cacheKey) cache.write(cacheKey, items.slice(0, PAGE_SIZE));
  }

  /** The first page already reflects whatever came before its stamp. */
  function withChanges(
    base: LiveList<Item>,
    changes: RowChange<string, Item>[],
  ): LiveList<Item> {
    return applyChanges(
      base,
      changes.filter(({ stamp }) => stamp > loadedAt),
      rule,
    );
  }

  async function reload(): Promise<void> {
    const changes: RowChange<string, Item>[] = [];
    heard = changes;
    isStale = false;
    update({ failure: null });
    try {
      const firstPage = await loadPage(api, eventId);
      if (heard !== changes) return;
      loadedAt = firstPage.stamp;
      show(withChanges(listFrom(firstPage), changes), { firstPage });
      cover(firstPage.stamp);
    } catch (failure) {
      if (heard !== changes) return;
      isStale = true;
      update({ failure });
    }
    if (heard === changes) heard = null;
  }

  async function loadMore(): Promise<void> {
    if (isStale) return reload();
    const { next, firstPage } = state.current();
    if (!next || isPaging) return;
    isPaging = true;
    update({ failure: null });
    try {
      const page = await loadPage(api, eventId, next);
      if (list && firstPage === state.current().firstPage)
        show(appendPage(list, next, page, rule), {});
    } catch (failure) {
      update({ failure });
    }
    isPaging = false;
  }

  function applyRowChanges(changes: RowChange<string, Item>[]): void {
    heard?.push(...changes);
    if (list) show(withChanges(list, changes));
  }

  function hear(changes: Change[]): void {
    applyRowChanges(select(changes));
    if (
      changes.some(
        ({ type }) => type === 'reset' || (type === 'ready' && isStale),
      )
    )
      void reload();
  }

  async function start(): Promise<void> {
    stopListening = listen(hear);
    void reload();
    const items = cacheKey && (await cache.read<Item[]>(cacheKey));
    if (items && !list) update({ items });
  }

  function stop(): void {
    stopListening?.();
    list = null;
    heard = null;
    state.set(unloaded);
  }

  return {
    current: state.current,
    subscribe(listener) {
      const unsubscribe = state.subscribe(listener);
      if (++subscribers === 1) void start();
      return () => {
        unsubscribe();
        if (--subscribers === 0) stop();
      };
    },
    reload,
    loadMore,
    applyChanges: applyRowChanges,
    trim(size) {
      if (list) show(trimList(list, size, rule));
    },
  };
}
