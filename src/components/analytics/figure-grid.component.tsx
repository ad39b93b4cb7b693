import type {
  AnalyticsSnapshot,
  AnalyticsTotals,
} from '@pressrow/contract/analytics.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Text } from '@/src/components/ui/text';

interface FigureProps {
  snapshot: AnalyticsSnapshot;
  name: keyof AnalyticsTotals | 'liveViewers';
}

function Figure({ snapshot, name }: FigureProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`analytics.${name}`);
  const value = t(
    name === 'avgSessionSec' ? 'analytics.seconds' : 'analytics.number',
    { count: snapshot[name] },
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('analytics.figure', { label, value })}
      className="flex-1 justify-between gap-0.5 px-4 py-3"
    >
      <Text variant="secondary">{label}</Text>
      {name === 'liveViewers' ? (
        <Text
          variant="display"
          tone="primary"
          className="text-4xl leading-[44px]"
        >
          {value}
        </Text>
      ) : (
        <Text variant="display">{value}</Text>
      )}
    </View>
  );
}

export function FigureGrid({
  snapshot,
}: {
  snapshot: AnalyticsSnapshot;
}): ReactNode {
  return (
    <View>
      <View className="flex-row items-center border-b border-line pr-4">
        <Figure snapshot={snapshot} name="liveViewers" />
        <Avatar icon="eye" />
      </View>
      <View className="flex-row border-b border-line">
        <Figure snapshot={snapshot} name="pageViews" />
        <View className="w-px bg-line" />
        <Figure snapshot={snapshot} name="avgSessionSec" />
      </View>
      <View className="flex-row border-b border-line">
        <Figure snapshot={snapshot} name="chatMessages" />
        <View className="w-px bg-line" />
        <Figure snapshot={snapshot} name="newReaders" />
      </View>
    </View>
  );
}
