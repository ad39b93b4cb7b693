import type {
  IncidentSummary,
  IncidentType,
} from '@pressrow/contract/sports.type';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { Text } from '@/src/components/ui/text';
import type { IconName } from '@/src/types/ui.type';

const TYPE_ICONS: Record<IncidentType, IconName> = {
  goal: 'futbol-o',
  card: 'square',
  sub: 'exchange',
  score: 'trophy',
  other: 'flag',
};

/** `children` are further badges. */
export function IncidentHeader({
  incident: { minute, type, athlete, isWithdrawn },
  children,
}: PropsWithChildren<{ incident: IncidentSummary }>): ReactNode {
  const { t } = useTranslation();
  const typeLabel = t(`sports.types.${type}`);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar
        name={athlete?.name}
        uri={athlete?.headshotUrl}
        icon={TYPE_ICONS[type]}
      />
      <View className="flex-1">
        <Text variant="title" numberOfLines={2}>
          {athlete?.name ?? typeLabel}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {athlete && (
            <Badge
              tone={type === 'goal' ? 'primary' : 'muted'}
              icon={TYPE_ICONS[type]}
              label={typeLabel}
            />
          )}
          {isWithdrawn && (
            <Badge tone="danger" icon="undo" label={t('sports.withdrawn')} />
          )}
          {children}
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('sports.minuteLabel', { minute })}
      >
        <Text variant="heading" tone="primary">
          {t('sports.minute', { minute })}
        </Text>
      </View>
    </View>
  );
}
