import type { Page } from '@pressrow/contract/api.type';
import { createObservable } from '@/src/libs/observable';
import type { Observed } from '@/src/types/device.type';
import type { ListControls, ListState } from '@/src/types/list.type';
import type { Session } from './session.service';

export type RestPage = Page<{ id: string }>;
export type PageLoader<Result> = (cursor?: string) => Promise<Result>;

type ItemOf<Result extends RestPage> = Result['items'][number];

export interface RestListState<Result extends RestPage> extends ListState<
  ItemOf<Result>
> {
  /** The first page's response with the items of every loaded page, for the fields that it has beside them. */
  response: Result | null;
}

export interface RestList<Result extends RestPage>
  extends Observed<RestListState<Result>>, ListControls {
  /** Shows a created or changed `item` immediately, then reloads the list. A created item goes first. */
  upsertItem(item: ItemOf<Result>): void;
}

interface CacheEntry<Result> {
  read(): Promise<Result | null>;
  write(response: Result): void;
}

const ITEMS_PER_PAGE = 50;

/** Pages through a list that has no change feed. */
export function createRestList<Result extends RestPage>(
  loadPage: PageLoader<Result>,
  cacheEntry?: CacheEntry<Result>,
): RestList<Result> {
  const state = createObservable<RestListState<Result>>({
    response: null,
    items: null,
    next: null,
    failure: null,
  });
  let lastRequest = Promise.resolve();
  let upsertCount = 0;
  /** `loadMore` repeats it, because a list's Retry button calls `loadMore` whenever there is a next page. */
  let failedRequest: (() => Promise<Result>) | null = null;

  function updateState(patch: Partial<RestListState<Result>>): void {
    state.set({ ...state.current(), ...patch });
  }

  function showResponse(response: Result, failure: unknown): void {
    state.set({
      response,
      items: response.items,
      next: response.next,
      failure,
    });
  }

  async function appendNextPage(response: Result): Promise<Result> {
    if (!response.next) return response;
    const { items, next } = await loadPage(response.next);
    const loadedIds = new Set(response.items.map(({ id }) => id));
    const newItems = items.filter(({ id }) => !loadedIds.has(id));
    return { ...response, items: [...response.items, ...newItems], next };
  }

  /** Fetches from the first page to the last item that is shown, so that a reload keeps the scroll position. */
  async function refetchPages(): Promise<Result> {
    const shownItems = state.current().items ?? [];
    const lastShownId = shownItems.at(-1)?.id;
    let response: Result = await loadPage();
    while (
      response.next &&
      response.items.length <= shownItems.length &&
      !response.items.some(({ id }) => id === lastShownId)
    )
      response = await appendNextPage(response);
    return response;
  }

  function fetchNextPage(): Promise<Result> {
    const { response, items } = state.current();
    return response ? appendNextPage({ ...response, items }) : loadPage();
  }

  async function runRequest(fetchPages: () => Promise<Result>): Promise<void> {
    const initialUpsertCount = upsertCount;
    // A retry of the first page shows the loading state again.
    if (!state.current().items) updateState({ failure: null });
    try {
      const response = await fetchPages();
      failedRequest = null;
      // `response` may lack an item that was upserted meanwhile. That upsert has queued a reload.
      if (upsertCount !== initialUpsertCount) return;
      showResponse(response, null);
      cacheEntry?.write(response);
    } catch (failure) {
      failedRequest = fetchPages;
      updateState({ failure });
    }
  }

  /** Requests run one at a time, so that a reload and a next page never overwrite each other. */
  function enqueueRequest(fetchPages: () => Promise<Result>): Promise<void> {
    lastRequest = lastRequest.then(() => runRequest(fetchPages));
    return lastRequest;
  }

  void cacheEntry?.read().then(cachedResponse => {
    const { items, failure } = state.current();
    if (cachedResponse && !items) showResponse(cachedResponse, failure);
  });

  return {
    current: state.current,
    subscribe: state.subscribe,
    reload: () => enqueueRequest(refetchPages),
    loadMore: () => enqueueRequest(failedRequest ?? fetchNextPage),
    upsertItem(item) {
      upsertCount++;
      const shownItems = state.current().items ?? [];
      const items = shownItems.some(({ id }) => id === item.id)
        ? shownItems.map(shownItem =>
            shownItem.id === item.id ? item : shownItem,
          )
        : [item, ...shownItems];
      updateState({ items });
      void enqueueRequest(refetchPages);
    },
  };
}

/** Pages through the list at `path`. Its cached copy is shown until the server responds. */
export function createCachedRestList<Item extends { id: string }>(
  { api, cache }: Session,
  path: string,
): RestList<Page<Item>> {
  return createRestList<Page<Item>>(
    cursor => api.get(path, { cursor, limit: ITEMS_PER_PAGE }),
    { read: () => cache.read(path), write: page => cache.write(path, page) },
  );
}
