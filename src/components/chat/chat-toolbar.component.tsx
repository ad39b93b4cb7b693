import {
  LISTED_STATES,
  type MessageFilter,
} from '@pressrow/contract/chat.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { SearchField } from '@/src/components/ui/search-field';
import {
  SegmentedTab,
  SegmentedTabs,
} from '@/src/components/ui/segmented-tabs';
import { Text } from '@/src/components/ui/text';
import { useMessageCounts } from './useMessageCounts';

interface FilterProps {
  filter: MessageFilter;
  onChange(change: MessageFilter): void;
}

function FlaggedToggle({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const counts = useMessageCounts();
  const flaggedCounts = {
    pending: counts?.flaggedPending,
    live: counts?.flaggedLive,
    hidden: undefined,
  };
  const count = filter.state && flaggedCounts[filter.state];
  const uncheckedTone = count ? 'warning' : 'muted';
  const tone = filter.flagged ? 'on-primary' : uncheckedTone;
  return (
    <Pressable
      role="checkbox"
      aria-label={
        count
          ? t('chat.filters.flaggedWithCount', { count })
          : t('chat.filters.flagged')
      }
      aria-checked={Boolean(filter.flagged)}
      className={`items-center justify-center gap-0.5 self-stretch rounded-xl px-1 ${filter.flagged ? 'bg-primary' : 'bg-sunken'}`}
      onPress={() => onChange({ flagged: !filter.flagged })}
    >
      <Icon name="flag" size={16} color={tone} />
      {count !== undefined && (
        <Text variant="label" tone={tone}>
          {t('chat.count', { count })}
        </Text>
      )}
    </Pressable>
  );
}

export function ChatToolbar({
  filter,
  onChange,
  onOpenMenu,
}: FilterProps & { onOpenMenu(): void }): ReactNode {
  const { t } = useTranslation();
  const counts = useMessageCounts();
  return (
    <SegmentedTabs
      actions={
        <>
          <FlaggedToggle filter={filter} onChange={onChange} />
          <IconButton
            icon="sliders"
            label={t('chat.menu')}
            onPress={onOpenMenu}
          />
        </>
      }
    >
      {LISTED_STATES.map(state => (
        <SegmentedTab
          key={state}
          label={t(`chat.states.${state}`)}
          detail={
            counts ? t('chat.count', { count: counts[state] }) : undefined
          }
          isUrgent={state === 'pending' && Boolean(counts?.pending)}
          isSelected={state === filter.state}
          onPress={() => onChange({ state })}
        />
      ))}
    </SegmentedTabs>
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
    <View className="flex-row items-center gap-1 border-b border-line p-1">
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
