import { useEffect, useMemo } from 'react';
import {
  createRestList,
  type PageLoader,
  type RestList,
  type RestListState,
  type RestPage,
} from '@/src/service/rest-list.service';
import { useObserved } from './useObserved';

/** Like `useRequest`, for a paged list. `loadPage` must be memoised: a new function restarts the list. */
export function usePagedRequest<Result extends RestPage>(
  loadPage: PageLoader<Result>,
): RestList<Result> & RestListState<Result> {
  const list = useMemo(() => createRestList(loadPage), [loadPage]);
  useEffect(() => void list.reload(), [list]);
  return { ...list, ...useObserved(list) };
}
