import type { Analytics } from '@pressrow/contract/analytics.type';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { formatTime } from '@/src/libs/time';

export function PageViewChart({
  series,
  intervalHours,
}: Pick<Analytics, 'series' | 'intervalHours'>): ReactNode {
  const { t } = useTranslation();
  const maxPageViews = Math.max(1, ...series.map(point => point.pageViews));
  const peakPoint = series.find(point => point.pageViews === maxPageViews);
  if (!peakPoint) return null;

  const isHourly = intervalHours === 1;
  const peakEnd = moment(peakPoint.at).add(intervalHours, 'hours');
  const peakLabel = t('analytics.chart.peak', {
    count: maxPageViews,
    start: moment(peakPoint.at).format(isHourly ? 'HH:mm' : 'D MMM HH:mm'),
    end: isHourly
      ? formatTime(peakEnd)
      : `${peakEnd.format('D MMM')} ${formatTime(peakEnd)}`,
  });
  const formatAxisLabel = (index: number): string =>
    moment(series[index]?.at).format(isHourly ? 'ddd HH:mm' : 'D MMM');

  return (
    <View>
      <SectionTitle>
        {t('analytics.chart.title', { count: intervalHours })}
      </SectionTitle>
      <Text variant="secondary" className="px-4">
        {peakLabel}
      </Text>
      <View aria-hidden className="gap-1.5 px-4 pt-3">
        <View className="h-32 flex-row items-end gap-0.5 border-b border-line">
          {series.map(point => (
            <View
              key={point.at}
              className={`flex-1 rounded-t ${point === peakPoint ? 'bg-primary' : 'bg-accent/70'}`}
              style={{
                height: `${(100 * point.pageViews) / maxPageViews}%`,
                minHeight: point.pageViews > 0 ? 2 : 0,
              }}
            />
          ))}
        </View>
        <View className="flex-row">
          <Text variant="label" className="flex-1">
            {formatAxisLabel(0)}
          </Text>
          <Text variant="label" className="flex-1 text-center">
            {formatAxisLabel(Math.floor(series.length / 2))}
          </Text>
          <Text variant="label" className="flex-1 text-right">
            {t('analytics.chart.now')}
          </Text>
        </View>
      </View>
    </View>
  );
}
