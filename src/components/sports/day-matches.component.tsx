import type { Match } from '@pressrow/contract/sports.type';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '@/src/components/ui/chips';
import { EmptyState } from '@/src/components/ui/states';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchMatches } from '@/src/service/sports.service';
import { usePagedRequest } from '@/src/store/usePagedRequest';
import { MatchList } from './match-list.component';

interface DayMatchesProps {
  date: string;
  onSelect(match: Match): void;
  onShowUpcoming(): void;
}

export function DayMatches({
  date,
  onSelect,
  onShowUpcoming,
}: DayMatchesProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const [competition, setCompetition] = useState<string>();
  // Stored apart from the list, so that the chips stay while another competition loads.
  const [competitions, setCompetitions] = useState<string[]>([]);
  const list = usePagedRequest(
    useCallback(
      async (cursor?: string) => {
        const page = await fetchMatches(
          api,
          { date, competition, order: 'competition' },
          cursor,
        );
        setCompetitions(page.competitions);
        return page;
      },
      [api, date, competition],
    ),
  );
  return (
    <>
      {(competitions.length > 1 || competition !== undefined) && (
        <View className="pt-2">
          <ChoiceChips
            isStrip
            label={t('calendar.competition')}
            options={[
              { value: undefined, label: t('calendar.allCompetitions') },
              ...competitions.map(name => ({ value: name, label: name })),
            ]}
            value={competition}
            onChange={setCompetition}
          />
        </View>
      )}
      <MatchList
        list={list}
        groupBy="competition"
        empty={
          <EmptyState
            icon="calendar-o"
            title={t('calendar.emptyDay')}
            action={{
              label: t('calendar.showUpcoming'),
              onPress: onShowUpcoming,
            }}
          />
        }
        onSelect={onSelect}
      />
    </>
  );
}
