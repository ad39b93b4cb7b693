import type { Page } from '@pressrow/contract/api.type';
import { createObservable } from '@/src/libs/observable';
import type { Observed } from '@/src/types/device.type';
import type { ListControls, ListState } from '@/src/types/list.type';
import type { Session } from './session.service';

export interface RestList<Item>
  extends Observed<ListState<Item>>, ListControls {
  /** Shows a created or changed `item` immediately, then reloads the list. */
  upsertItem(item: Item): void;
}

export interface PositionedItem {
  id: string;
  position: number;
}

const ITEMS_PER_PAGE = 50;

/** Pages through the list at `path`, which has no change feed. Its cached copy is shown until the server answers. */
export function createRestList<Item extends PositionedItem>(
  { api, cache }: Session,
  path: string,
): RestList<Item> {
  const state = createObservable<ListState<Item>>({
    items: null,
    next: null,
    failure: null,
  });
  let lastRequest = Promise.resolve();
  let upsertCount = 0;

  async function appendNextPage({
    items,
    next,
  }: Page<Item>): Promise<Page<Item>> {
    const page = await api.get<Page<Item>>(path, {
      cursor: next ?? undefined,
      limit: ITEMS_PER_PAGE,
    });
    return { items: [...items, ...page.items], next: page.next };
  }

  /** Fetches from the first page to the oldest item that is shown, so that a reload keeps the scroll position. */
  async function refetchPages(): Promise<Page<Item>> {
    const oldestPosition = state.current().items?.at(-1)?.position ?? Infinity;
    let page = await appendNextPage({ items: [], next: null });
    while (
      page.next &&
      page.items.every(item => item.position > oldestPosition)
    )
      page = await appendNextPage(page);
    return page;
  }

  async function fetchOlderPage(): Promise<Page<Item>> {
    const { items, next } = state.current();
    const page = { items: items ?? [], next };
    return next ? appendNextPage(page) : page;
  }

  async function runRequest(
    fetchPage: () => Promise<Page<Item>>,
  ): Promise<void> {
    const initialUpsertCount = upsertCount;
    try {
      const page = await fetchPage();
      // `page` may lack an item that was upserted meanwhile. That upsert has queued a reload.
      if (upsertCount !== initialUpsertCount) return;
      state.set({ ...page, failure: null });
      cache.write(path, page);
    } catch (failure) {
      state.set({ ...state.current(), failure });
    }
  }

  /** Requests run one at a time, so that a reload and an older page never overwrite each other. */
  function enqueueRequest(fetchPage: () => Promise<Page<Item>>): Promise<void> {
    lastRequest = lastRequest.then(() => runRequest(fetchPage));
    return lastRequest;
  }

  void cache.read<Page<Item>>(path).then(cachedPage => {
    if (cachedPage && !state.current().items)
      state.set({ ...state.current(), ...cachedPage });
  });

  return {
    current: state.current,
    subscribe: state.subscribe,
    reload: () => enqueueRequest(refetchPages),
    loadMore: () => enqueueRequest(fetchOlderPage),
    upsertItem(item) {
      upsertCount++;
      const otherItems = (state.current().items ?? []).filter(
        ({ id }) => id !== item.id,
      );
      const items = [item, ...otherItems].sort(
        (first, second) => second.position - first.position,
      );
      state.set({ ...state.current(), items });
      void enqueueRequest(refetchPages);
    },
  };
}
