import type { Match } from '@pressrow/contract/sports.type';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchMatches } from '@/src/service/sports.service';
import { usePagedRequest } from '@/src/store/usePagedRequest';
import { MatchList } from './match-list.component';

interface UpcomingMatchesProps {
  from: string;
  /** Empty for every team. */
  searchTerm: string;
  onSelect(match: Match): void;
}

export function UpcomingMatches({
  from,
  searchTerm,
  onSelect,
}: UpcomingMatchesProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const list = usePagedRequest(
    useCallback(
      (cursor?: string) =>
        fetchMatches(api, { from, q: searchTerm, order: 'earliest' }, cursor),
      [api, from, searchTerm],
    ),
  );
  const emptyState = searchTerm ? (
    <EmptyState
      icon="search"
      title={t('calendar.emptySearch', { searchTerm })}
      hint={t('calendar.emptySearchHint')}
    />
  ) : (
    <EmptyState
      icon="calendar-o"
      title={t('calendar.emptyUpcoming')}
      hint={t('calendar.emptyUpcomingHint')}
      action={{ label: t('calendar.refresh'), onPress: list.reload }}
    />
  );
  return (
    <MatchList
      list={list}
      groupBy="day"
      empty={emptyState}
      onSelect={onSelect}
    />
  );
}
