import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { PostList } from './post-list.component';
import { useTimelineRows } from './useTimelineRows';

/** Leaves the end of the preceding row in view. That row anchors the scroll position, so later posts appear on screen. */
const ENQUEUED_ROW_OFFSET = -44;

export function Timeline({
  enqueuedPostKey,
}: {
  /** The post that the composer enqueued last. The list scrolls to it once, because pinned posts can fill the screen. */
  enqueuedPostKey: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const timeline = useTimelineRows();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const scrollToRow = useEffectEvent((rowId: string) => {
    const index = timeline.items?.findIndex(row => row.id === rowId) ?? 0;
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

  return (
    <PostList
      ref={listRef}
      list={timeline}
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
