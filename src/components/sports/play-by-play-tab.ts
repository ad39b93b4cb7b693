import { MAX_PAGE_SIZE } from '@pressrow/contract/limits';
import { may } from '@pressrow/contract/roles';
import { useEffect } from 'react';
import { useLiveList } from '@/src/providers/console.provider';
import { QUEUED_INCIDENTS_SOURCE } from '@/src/service/sports.service';
import type { ConsoleTab } from '@/src/types/console.type';
import { PlayByPlayPane } from './play-by-play-pane.component';

/** Exact up to `MAX_PAGE_SIZE`, which is more than the tab's pill displays. */
function useQueuedCount(): number {
  const { items, next, loadMore } = useLiveList(QUEUED_INCIDENTS_SOURCE);
  const loadedCount = items?.length ?? 0;
  useEffect(() => {
    if (next && loadedCount < MAX_PAGE_SIZE) void loadMore();
  }, [next, loadedCount, loadMore]);
  return loadedCount;
}

export const PLAY_BY_PLAY_TAB: ConsoleTab = {
  key: 'play-by-play',
  label: 'sports.tab',
  isShown: (role, event) =>
    event.topic === 'sports' && may(role, 'incidents.decide'),
  useCount: useQueuedCount,
  Pane: PlayByPlayPane,
};
