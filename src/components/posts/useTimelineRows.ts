import { useMemo } from 'react';
import { buildTimelineRows, type TimelineRow } from '@/src/libs/timeline-rows';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { PINNED_SOURCE, TIMELINE_SOURCE } from '@/src/service/post.service';
import { useObserved } from '@/src/store/useObserved';
import type { ListControls, ListState } from '@/src/types/list.type';

/** Returns the open event's loaded or cached posts, merged with the outbox. */
export function useTimelineRows(): ListState<TimelineRow> & ListControls {
  const { event } = useConsole();
  const posts = useLiveList(TIMELINE_SOURCE);
  const pinnedPosts = useLiveList(PINNED_SOURCE);
  const entries = useObserved(useOutbox().entries);
  const rows = useMemo(
    () =>
      buildTimelineRows(
        event,
        posts.items ?? [],
        pinnedPosts.items ?? [],
        entries,
      ),
    [event, posts.items, pinnedPosts.items, entries],
  );

  async function reloadPosts(): Promise<void> {
    await Promise.all([posts.reload(), pinnedPosts.reload()]);
  }

  // Queued posts are shown even when the timeline has never loaded.
  const items = posts.items || rows.some(row => row.entry) ? rows : null;
  return { ...posts, items, reload: reloadPosts };
}
