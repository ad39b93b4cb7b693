import type { Match } from '@pressrow/contract/sports.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchCalendar } from '@/src/components/sports/match-calendar.component';
import { MatchSheet } from '@/src/components/sports/match-sheet.component';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { Screen } from '@/src/components/ui/screen';
import { useNewsroom } from '@/src/providers/newsroom.provider';

export function CalendarPage(): ReactNode {
  const { t } = useTranslation();
  const { socket } = useNewsroom();
  const [selectedMatch, setSelectedMatch] = useState<Match | null>(null);
  return (
    <Screen title={t('calendar.title')}>
      <ConnectionLine socket={socket} />
      <MatchCalendar onSelect={setSelectedMatch} />
      {selectedMatch && (
        <MatchSheet
          match={selectedMatch}
          onClosed={() => setSelectedMatch(null)}
        />
      )}
    </Screen>
  );
}
