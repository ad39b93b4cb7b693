import type { LiveEvent, Topic } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge, CountPill } from '@/src/components/ui/badge';
import { IconButton } from '@/src/components/ui/button';
import { ListRow } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import type { IconName } from '@/src/types/ui.type';

const TOPIC_ICONS: Record<Topic, IconName> = {
  sports: 'futbol-o',
  news: 'newspaper-o',
  tech: 'microchip',
  finance: 'line-chart',
  other: 'bullhorn',
};
const STATUS_TONES = {
  live: 'live',
  scheduled: 'primary',
  ended: 'muted',
} as const;

interface EventRowProps {
  event: LiveEvent;
  onOpen(): void;
  onOpenMenu(): void;
}

export function EventRow({
  event,
  onOpen,
  onOpenMenu,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { title, topic, status, unreadChat } = event;
  return (
    <ListRow
      title={title}
      subtitle={`${t(`events.topics.${topic}`)} · ${formatDayAndTime(event.endedAt ?? event.startsAt)}`}
      leading={<Avatar icon={TOPIC_ICONS[topic]} />}
      actions={
        <IconButton
          icon="ellipsis-v"
          label={t('events.actions', { title })}
          onPress={onOpenMenu}
        />
      }
      onPress={onOpen}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <Badge
          label={t(`events.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
        <Text variant="secondary">
          {t('events.watching', { count: event.liveViewers })}
        </Text>
        <CountPill
          icon="comment"
          count={unreadChat}
          label={t('events.unread', { count: unreadChat })}
        />
      </View>
    </ListRow>
  );
}
