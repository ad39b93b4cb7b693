import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { SearchField } from '@/src/components/ui/search-field';
import { EmptyState } from '@/src/components/ui/states';
import {
  buildPostRows,
  filterRows,
  type RowFilter,
} from '@/src/libs/timeline-rows';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useIsOnline } from '@/src/providers/device.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { createSearchSource } from '@/src/service/post.service';
import { useObserved } from '@/src/store/useObserved';
import { PostList } from './post-list.component';
import { useTimelineRows } from './useTimelineRows';

function NoResults({ searchTerm, draftsOnly }: RowFilter): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const variant = draftsOnly && !searchTerm ? 'noDrafts' : 'noResults';
  return (
    <EmptyState
      icon={variant === 'noDrafts' ? 'file-text-o' : 'search'}
      title={t(`posts.search.${variant}`)}
      hint={t(`posts.search.${isOnline ? variant : 'offline'}Hint`)}
    />
  );
}

function ServerResults({ searchTerm, draftsOnly }: RowFilter): ReactNode {
  const { event } = useConsole();
  const posts = useLiveList(
    useMemo(
      () => createSearchSource(searchTerm, draftsOnly),
      [searchTerm, draftsOnly],
    ),
  );
  const entries = useObserved(useOutbox().entries);
  const rows = useMemo(
    () => posts.items && buildPostRows(event, posts.items, entries),
    [event, posts.items, entries],
  );
  return (
    <PostList
      list={{ ...posts, items: rows }}
      empty={<NoResults searchTerm={searchTerm} draftsOnly={draftsOnly} />}
    />
  );
}

/** Searches the posts that are on the device, including queued ones. */
function OfflineResults(filter: RowFilter): ReactNode {
  const timeline = useTimelineRows();
  const rows = filterRows(timeline.items ?? [], filter);
  return (
    <PostList
      list={{ ...timeline, items: rows, next: null }}
      empty={<NoResults {...filter} />}
    />
  );
}

export function PostSearch({
  draftsOnly,
  onClose,
}: {
  draftsOnly: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [searchTerm, setSearchTerm] = useState('');
  const Results = useIsOnline() ? ServerResults : OfflineResults;
  return (
    <>
      <View className="flex-row items-center gap-1 border-b border-line py-1.5 pl-1.5 pr-4">
        <IconButton
          icon="arrow-left"
          label={t('posts.search.close')}
          onPress={onClose}
        />
        <View className="flex-1">
          <SearchField
            label={t(draftsOnly ? 'posts.search.drafts' : 'posts.search.all')}
            autoFocus={!draftsOnly}
            onSearch={setSearchTerm}
          />
        </View>
      </View>
      <Results searchTerm={searchTerm} draftsOnly={draftsOnly} />
    </>
  );
}
