import type { Page } from '@pressrow/contract/api.type';
import { useMemo } from 'react';
import {
  createCachedRestList,
  type RestList,
} from '@/src/service/rest-list.service';
import type { Session } from '@/src/service/session.service';
import type { ListState } from '@/src/types/list.type';
import { useObserved } from './useObserved';

/** Returns the cached list at `path`, in the form that `PagedList` takes. Nothing is fetched until `reload` is called. */
export function useRestList<Item extends { id: string }>(
  session: Session,
  path: string,
): ListState<Item> & RestList<Page<Item>> {
  const list = useMemo(
    () => createCachedRestList<Item>(session, path),
    [session, path],
  );
  return { ...list, ...useObserved(list) };
}
