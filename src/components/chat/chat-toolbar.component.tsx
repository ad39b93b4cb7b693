import {
  LISTED_STATES,
  MESSAGE_KINDS,
  type MessageFilter,
} from '@pressrow/contract/chat.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { Chip } from '@/src/components/ui/chips';
import { SearchField } from '@/src/components/ui/search-field';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useMessageCounts } from './useMessageCounts';

interface ChatToolbarProps {
  filter: MessageFilter;
  /** Buttons for the end of the filter row. */
  children: ReactNode;
  onChange(change: MessageFilter): void;
  onOpenSearch(): void;
}

/** A tab's pill stops at this count. A moderator needs the size of a backlog, so a larger one goes in the label. */
const MAX_PILL_COUNT = 99;

export function ChatToolbar({
  filter,
  children,
  onChange,
  onOpenSearch,
}: ChatToolbarProps): ReactNode {
  const { t } = useTranslation();
  const counts = useMessageCounts();
  const flaggedCounts = {
    pending: counts?.flaggedPending,
    live: counts?.flaggedLive,
    hidden: 0,
  };
  const isOldestFirst = filter.order === 'oldest';

  function appendCount(label: string, count = 0): string {
    return count > 0 ? t('chat.withCount', { label, count }) : label;
  }

  return (
    <>
      <View className="flex-row">
        <View className="flex-1">
          <TopTabs>
            {LISTED_STATES.map(state => {
              const count = counts?.[state] ?? 0;
              const fitsPill = count <= MAX_PILL_COUNT;
              return (
                <TopTab
                  key={state}
                  label={appendCount(
                    t(`chat.states.${state}`),
                    fitsPill ? 0 : count,
                  )}
                  count={fitsPill ? count : 0}
                  isQuiet={state !== 'pending'}
                  isChosen={state === filter.state}
                  onPress={() => onChange({ state })}
                />
              );
            })}
          </TopTabs>
        </View>
        <View className="justify-center border-b border-line">
          <IconButton
            icon="search"
            label={t('chat.search.open')}
            onPress={onOpenSearch}
          />
        </View>
      </View>
      <View className="flex-row items-center border-b border-line">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="border-r border-line"
          contentContainerClassName="gap-2 px-3 py-0.5"
        >
          <Chip
            label={appendCount(
              t('chat.filters.flagged'),
              filter.state && flaggedCounts[filter.state],
            )}
            isChosen={Boolean(filter.flagged)}
            onPress={() => onChange({ flagged: !filter.flagged })}
          />
          {filter.state === 'pending' && (
            <Chip
              label={t('chat.filters.oldest')}
              isChosen={isOldestFirst}
              onPress={() =>
                onChange({ order: isOldestFirst ? 'newest' : 'oldest' })
              }
            />
          )}
          {MESSAGE_KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`chat.filters.${kind}`)}
              isChosen={filter.kind === kind}
              onPress={() =>
                onChange({ kind: filter.kind === kind ? undefined : kind })
              }
            />
          ))}
        </ScrollView>
        {children}
      </View>
    </>
  );
}

export function SearchToolbar({
  children,
  onSearch,
}: {
  children: ReactNode;
  /** Null closes the search. */
  onSearch(searchTerm: string | null): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 border-b border-line p-1.5">
      <IconButton
        icon="arrow-left"
        label={t('chat.search.close')}
        onPress={() => onSearch(null)}
      />
      <View className="flex-1">
        <SearchField
          label={t('chat.search.field')}
          autoFocus
          onSearch={onSearch}
        />
      </View>
      {children}
    </View>
  );
}
