import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import { buildTimelineRows, type TimelineRow } from '@/src/libs/timeline-rows';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { PINNED_SOURCE, TIMELINE_SOURCE } from '@/src/service/post.service';
import { useObserved } from '@/src/store/useObserved';
import { PostList } from './post-list.component';

/** Leaves the end of the preceding row in view. That row anchors the scroll position, so later posts appear on screen. */
const ENQUEUED_ROW_OFFSET = -44;

export function Timeline({
  enqueuedPostKey,
}: {
  /** The post that the composer enqueued last. The list scrolls to it once, because pinned posts can fill the screen. */
  enqueuedPostKey: string | null;
}): ReactNode {
  const { t } = useTranslation();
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

  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const scrollToRow = useEffectEvent((rowId: string) => {
    const index = rows.findIndex(row => row.id === rowId);
    if (index > 0)
      void listRef.current?.scrollToIndex({
        index,
        viewOffset: ENQUEUED_ROW_OFFSET,
      });
    else listRef.current?.scrollToTop();
  });

  useEffect(() => {
    if (enqueuedPostKey) scrollToRow(enqueuedPostKey);
  }, [enqueuedPostKey]);

  async function reloadPosts(): Promise<void> {
    await Promise.all([posts.reload(), pinnedPosts.reload()]);
  }

  // Queued posts are shown even when the timeline has never loaded.
  const items = posts.items || rows.some(row => row.entry) ? rows : null;
  return (
    <PostList
      ref={listRef}
      list={{ ...posts, items, reload: reloadPosts }}
      empty={
        <EmptyState
          icon="pencil-square-o"
          title={t('posts.empty')}
          hint={t('posts.emptyHint')}
        />
      }
    />
  );
}
