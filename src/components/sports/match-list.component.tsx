import type { Match } from '@pressrow/contract/sports.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { SectionTitle } from '@/src/components/ui/list-row';
import { PagedList } from '@/src/components/ui/paged-list';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import { formatDay, formatTime } from '@/src/libs/time';
import type { ListControls, ListState } from '@/src/types/list.type';
import { useLoadedEvents } from './useLoadedEvents';

interface MatchListProps {
  /** Already sorted by `groupBy`. */
  list: ListState<Match> & ListControls;
  groupBy: 'competition' | 'day';
  empty: ReactNode;
  onSelect(match: Match): void;
}

interface MatchRowProps {
  match: Match;
  showsCompetition: boolean;
  isCovered: boolean;
  onPress(): void;
}

function TeamLine({ name }: { name: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} icon="shield" size="small" />
      <Text
        variant="title"
        numberOfLines={2}
        className="min-w-0 flex-1 leading-5"
      >
        {name}
      </Text>
    </View>
  );
}

function MatchRow({
  match,
  showsCompetition,
  isCovered,
  onPress,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      feedback="fill"
      className="flex-row items-center gap-3 border-b border-line px-4 py-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <TeamLine name={match.home} />
        <TeamLine name={match.away} />
      </View>
      <View className="max-w-[38%] items-end gap-1">
        <Text variant="strong" className="text-right">
          {formatTime(match.startsAt)}
        </Text>
        {showsCompetition && (
          <Text
            variant="label"
            numberOfLines={2}
            className="max-w-full text-right font-inter"
          >
            {match.competition}
          </Text>
        )}
        {isCovered && (
          <Badge tone="primary" icon="check" label={t('calendar.covered')} />
        )}
      </View>
    </Pressable>
  );
}

export function MatchList({
  list,
  groupBy,
  empty,
  onSelect,
}: MatchListProps): ReactNode {
  const coveredMatchIds = new Set(
    useLoadedEvents().map(event => event.matchId),
  );

  function getSectionTitle(match: Match): string {
    return groupBy === 'day' ? formatDay(match.startsAt) : match.competition;
  }

  function selectMatch(match: Match): void {
    Keyboard.dismiss();
    onSelect(match);
  }

  return (
    <PagedList
      list={list}
      empty={empty}
      renderItem={({ item: match, index }) => {
        const previousMatch = list.items?.[index - 1];
        const sectionTitle = getSectionTitle(match);
        const startsSection =
          !previousMatch || getSectionTitle(previousMatch) !== sectionTitle;
        return (
          <>
            {startsSection && <SectionTitle>{sectionTitle}</SectionTitle>}
            <MatchRow
              match={match}
              showsCompetition={groupBy === 'day'}
              isCovered={coveredMatchIds.has(match.id)}
              onPress={() => selectMatch(match)}
            />
          </>
        );
      }}
    />
  );
}
