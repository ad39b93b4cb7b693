import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { SearchField } from '@/src/components/ui/search-field';
import { EmptyState } from '@/src/components/ui/states';
import { buildPostRows } from '@/src/libs/timeline-rows';
import { useConsole, useLiveList } from '@/src/providers/console.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { createSearchSource } from '@/src/service/post.service';
import { useObserved } from '@/src/store/useObserved';
import { PostList } from './post-list.component';

export function PostSearch({
  draftsOnly,
  onClose,
}: {
  draftsOnly: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { event } = useConsole();
  const [searchTerm, setSearchTerm] = useState('');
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
  const emptyVariant = draftsOnly && !searchTerm ? 'noDrafts' : 'noResults';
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
      <PostList
        list={{ ...posts, items: rows }}
        empty={
          <EmptyState
            icon="search"
            title={t(`posts.search.${emptyVariant}`)}
            hint={t(`posts.search.${emptyVariant}Hint`)}
          />
        }
      />
    </>
  );
}
