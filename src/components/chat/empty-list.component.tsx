import type { MessageFilter } from '@pressrow/contract/chat.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';

const ICONS = {
  pending: 'check',
  live: 'comments',
  hidden: 'eye-slash',
  search: 'search',
  flagged: 'flag',
  chat: 'comments-o',
  comment: 'comment-o',
} as const;

export function EmptyList({
  filter,
  onClearFilters,
}: {
  filter: MessageFilter;
  onClearFilters(): void;
}): ReactNode {
  const { t } = useTranslation();
  const filterName = filter.flagged ? 'flagged' : filter.kind;
  const listName = filter.state ?? 'search';
  return filterName ? (
    <EmptyState
      icon={ICONS[filterName]}
      title={t(`chat.empty.${filterName}`)}
      action={{ label: t('chat.empty.clearFilters'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon={ICONS[listName]}
      title={t(`chat.empty.${listName}`)}
      hint={t(`chat.empty.${listName}Hint`)}
    />
  );
}
