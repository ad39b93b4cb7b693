import { useMemo } from 'react';
import {
  createRestList,
  type PositionedItem,
  type RestList,
} from '@/src/service/rest-list.service';
import type { Session } from '@/src/service/session.service';
import type { ListState } from '@/src/types/list.type';
import { useObserved } from './useObserved';

/** Returns the list at `path`, in the form that `PagedList` takes. Nothing is fetched until `reload` is called. */
export function useRestList<Item extends PositionedItem>(
  session: Session,
  path: string,
): ListState<Item> & RestList<Item> {
  const list = useMemo(
    () => createRestList<Item>(session, path),
    [session, path],
  );
  return { ...list, ...useObserved(list) };
}
