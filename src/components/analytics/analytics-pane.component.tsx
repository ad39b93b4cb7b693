import {
  ANALYTICS_RANGES,
  type Analytics,
  type AnalyticsRange,
} from '@pressrow/contract/analytics.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/src/components/ui/banner';
import { ChoiceChips } from '@/src/components/ui/chips';
import { EmptyState, PendingState } from '@/src/components/ui/states';
import { failureText } from '@/src/libs/i18n';
import { useIsOnline } from '@/src/providers/device.provider';
import type { PaneProps } from '@/src/types/console.type';
import { FigureGrid } from './figure-grid.component';
import { PageViewChart } from './page-view-chart.component';
import { TopPosts } from './top-posts.component';
import { useAnalytics } from './useAnalytics';

function AnalyticsReport({ analytics }: { analytics: Analytics }): ReactNode {
  const { t } = useTranslation();
  const { liveViewers, pageViews, chatMessages, newReaders } = analytics;
  if (liveViewers + pageViews + chatMessages + newReaders === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title={t('analytics.empty')}
        hint={t('analytics.emptyHint')}
      />
    );
  }
  return (
    // Without a focusable child, a hardware keyboard can scroll the view only if it is focusable itself.
    <ScrollView tabIndex={0} contentContainerClassName="pb-6">
      <FigureGrid snapshot={analytics} />
      <PageViewChart
        series={analytics.series}
        intervalHours={analytics.intervalHours}
      />
      <TopPosts posts={analytics.topPosts} />
    </ScrollView>
  );
}

export function AnalyticsPane({ isVisible }: PaneProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<AnalyticsRange>('24h');
  const { analytics, failure, reload } = useAnalytics(range, isVisible);
  return (
    <View className="flex-1">
      <View className="border-b border-line py-1">
        <ChoiceChips
          isStrip
          label={t('analytics.range')}
          options={ANALYTICS_RANGES.map(value => ({
            value,
            label: t(`analytics.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      </View>
      {analytics ? (
        <AnalyticsReport analytics={analytics} />
      ) : (
        <PendingState failure={failure} onRetry={reload} />
      )}
      {analytics && Boolean(failure) && isOnline && (
        <Banner
          tone="danger"
          message={failureText(failure)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
    </View>
  );
}
