import { holdBack } from '@pressrow/contract/live-list';
import type {
  SocialItem,
  SocialItemFilter,
} from '@pressrow/contract/social.type';
import { useEffect, useMemo, useState } from 'react';
import { useLiveList } from '@/src/providers/console.provider';
import { createItemSource } from '@/src/service/social.service';
import type { ListControls, ListState } from '@/src/types/list.type';

export interface ItemStream extends ListState<SocialItem>, ListControls {
  /** The number of arrivals that `reload` would show. */
  newCount: number;
  /** Lets `itemIds` leave the list when their state changes. Call it before the user's own action. */
  releaseItems(itemIds: string[]): void;
}

/**
 * Returns a list whose rows move only through this user's actions, so that a tap never lands on another item.
 * Arrivals wait for `reload`, and an item that someone else adds or dismisses stays until then. `filter` must not change.
 */
export function useItemStream(filter: SocialItemFilter): ItemStream {
  const [isRetainedById] = useState(() => new Map<string, boolean>());
  const [source] = useState(() =>
    createItemSource(filter, itemId => isRetainedById.get(itemId) === true),
  );
  const list = useLiveList(source);
  const [shownPosition, setShownPosition] = useState(0);
  const maxPosition = Math.max(shownPosition, list.firstPage?.stamp ?? 0);
  const { shown, newCount } = useMemo(
    () => holdBack(list.items ?? [], maxPosition, source.rule),
    [list.items, maxPosition, source],
  );

  const newestItem = list.items?.[0];
  if (newestItem && shown.length === 0) setShownPosition(newestItem.position);

  useEffect(() => {
    for (const { id } of shown)
      if (!isRetainedById.has(id)) isRetainedById.set(id, true);
  }, [shown, isRetainedById]);

  return {
    ...list,
    items: list.items && shown,
    newCount,
    reload() {
      isRetainedById.clear();
      return list.reload();
    },
    releaseItems: itemIds =>
      itemIds.forEach(id => isRetainedById.set(id, false)),
  };
}
