import type { Page } from '@pressrow/contract/api.type';
import { useRef, useState } from 'react';
import type { ListControls, ListState } from '@/src/types/list.type';
import { useRequest } from './useRequest';

interface PagedRequest<Reply extends Page<unknown>>
  extends ListState<Reply['items'][number]>, ListControls {
  /** For the fields that the reply has beside its rows. */
  firstPage: Reply | null;
}

/** The rows of `firstPage` and of the pages loaded after it. */
interface LoadedPages<Reply extends Page<unknown>> extends Page<
  Reply['items'][number]
> {
  firstPage: Reply;
  failure: unknown;
}

/** Like `useRequest`, for a paged list. `loadPage` must be memoised: a new function restarts the list. */
export function usePagedRequest<Reply extends Page<{ id: string }>>(
  loadPage: (cursor?: string) => Promise<Reply>,
): PagedRequest<Reply> {
  const { data: firstPage, failure, reload } = useRequest(loadPage);
  const [loadedPages, setLoadedPages] = useState<LoadedPages<Reply>>();
  const isLoadingMore = useRef(false);
  // Pages that follow an earlier first page are stale.
  const currentPages =
    loadedPages?.firstPage === firstPage ? loadedPages : undefined;
  const list = currentPages ?? firstPage;

  async function loadMore(): Promise<void> {
    if (failure) return reload();
    if (!firstPage || !list?.next || isLoadingMore.current) return;
    const { items, next } = list;
    isLoadingMore.current = true;
    try {
      const page = await loadPage(next);
      const loadedIds = new Set(items.map(item => item.id));
      const newItems = page.items.filter(item => !loadedIds.has(item.id));
      setLoadedPages({
        firstPage,
        items: [...items, ...newItems],
        next: page.next,
        failure: null,
      });
    } catch (error) {
      setLoadedPages({ firstPage, items, next, failure: error });
    }
    isLoadingMore.current = false;
  }

  return {
    firstPage,
    items: list?.items ?? null,
    next: list?.next ?? null,
    failure: failure ?? currentPages?.failure ?? null,
    reload,
    loadMore,
  };
}
