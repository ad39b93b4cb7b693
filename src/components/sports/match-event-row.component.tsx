import type { LiveEvent } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';

interface MatchEventRowProps {
  event: LiveEvent;
  matchId: string;
  onPress(): void;
}

export function MatchEventRow({
  event,
  matchId,
  onPress,
}: MatchEventRowProps): ReactNode {
  const { t } = useTranslation();
  const hasOtherMatch = event.matchId !== null && event.matchId !== matchId;
  return (
    <ListRow
      title={event.title}
      subtitle={`${t(`events.status.${event.status}`)} · ${formatDayAndTime(event.startsAt)}`}
      onPress={onPress}
    >
      {hasOtherMatch && (
        <Text variant="secondary" tone="warning">
          {t('calendar.hasOtherMatch')}
        </Text>
      )}
    </ListRow>
  );
}
