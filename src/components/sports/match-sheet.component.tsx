import type { Match } from '@pressrow/contract/sports.type';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { SectionTitle } from '@/src/components/ui/list-row';
import { SheetFrame } from '@/src/components/ui/sheet-frame';
import { Text } from '@/src/components/ui/text';
import { formatMatchSubtitle, formatMatchTitle } from '@/src/libs/match-text';
import { useMay } from '@/src/providers/newsroom.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useEventList } from '@/src/store/useEventList';
import type { Navigation } from '@/src/types/route.type';
import { AthleteGrid } from './athlete-grid.component';
import { MatchEventRow } from './match-event-row.component';
import { useLoadedEvents } from './useLoadedEvents';

function MoreEventsButton(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, runAction } = useAsyncAction();
  const incompleteList = [useEventList('live'), useEventList('scheduled')].find(
    list => list.next,
  );
  return (
    incompleteList && (
      <Button
        variant="ghost"
        label={t('common.showMore')}
        isBusy={isBusy}
        onPress={() => runAction(incompleteList.loadMore)}
      />
    )
  );
}

/** Shows `match` with its events and athletes. Opens when mounted. */
export function MatchSheet({
  match,
  onClosed,
}: {
  match: Match;
  onClosed(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const mayManage = useMay('events.manage');
  const events = useLoadedEvents();
  const [isLinking, setIsLinking] = useState(false);
  // Set while the sheet closes. `navigate` runs once it has left the screen.
  const [closing, setClosing] = useState<{ navigate?(): void }>();

  const linkedEvents = events.filter(event => event.matchId === match.id);
  const linkableEvents = events.filter(
    event => event.matchId !== match.id && event.status !== 'ended',
  );
  const listedEvents = isLinking ? linkableEvents : linkedEvents;

  function openConsole(eventId: string): void {
    setClosing({ navigate: () => navigation.navigate('Console', { eventId }) });
  }

  function openEventForm(eventId?: string): void {
    setClosing({
      navigate: () =>
        navigation.navigate('EventForm', { eventId, matchId: match.id }),
    });
  }

  const openEvent = isLinking ? openEventForm : openConsole;
  return (
    <SheetFrame
      isOpen={!closing}
      title={formatMatchTitle(match)}
      onClose={() => setClosing(closing ?? {})}
      onClosed={() => {
        onClosed();
        closing?.navigate?.();
      }}
    >
      <Text variant="secondary" className="px-5 pb-1">
        {formatMatchSubtitle(match)}
      </Text>
      <ScrollView tabIndex={0} contentContainerClassName="px-1 pb-3">
        {listedEvents.length > 0 && (
          <SectionTitle>
            {t(isLinking ? 'calendar.chooseEvent' : 'calendar.yourEvents')}
          </SectionTitle>
        )}
        {listedEvents.map(event => (
          <MatchEventRow
            key={event.id}
            event={event}
            matchId={match.id}
            onPress={() => openEvent(event.id)}
          />
        ))}
        {isLinking ? (
          <MoreEventsButton />
        ) : (
          <>
            <SectionTitle>{t('calendar.athletes')}</SectionTitle>
            <AthleteGrid athletes={match.athletes} />
          </>
        )}
      </ScrollView>
      {mayManage && (
        <View className="flex-row flex-wrap gap-2 border-t border-line px-4 py-3">
          <Button
            className="max-w-full grow"
            variant={isLinking ? 'soft' : 'solid'}
            label={t('calendar.newEvent')}
            onPress={() => openEventForm()}
          />
          {!isLinking && linkableEvents.length > 0 && (
            <Button
              className="max-w-full grow"
              variant="soft"
              label={t('calendar.linkEvent')}
              onPress={() => setIsLinking(true)}
            />
          )}
        </View>
      )}
    </SheetFrame>
  );
}
