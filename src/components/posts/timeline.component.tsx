import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import { buildTimelineRows, type TimelineRow } from '@/src/libs/timeline-rows';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { PINNED_SOURCE, TIMELINE_SOURCE } from '@/src/service/post.service';
import { useObserved } from '@/src/store/useObserved';
import { PostList } from './post-list.component';

export function Timeline({
  ref,
}: {
  ref: Ref<FlashListRef<TimelineRow>>;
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

  async function reloadPosts(): Promise<void> {
    await Promise.all([posts.reload(), pinnedPosts.reload()]);
  }

  // Queued posts are shown even when the timeline has never loaded.
  const items = posts.items || rows.some(row => row.entry) ? rows : null;
  return (
    <PostList
      ref={ref}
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
