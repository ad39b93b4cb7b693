import type { Earning } from '@pressrow/contract/earnings.type';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Text } from '@/src/components/ui/text';
import { formatMoney } from '@/src/libs/money';

export function EarningRow({
  earning: { month, amountMinor, currency, status },
}: {
  earning: Earning;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="article"
      className="flex-row flex-wrap items-center gap-x-3 border-b border-line px-4 py-3"
    >
      <View className="items-start gap-0.5">
        <Text variant="title">
          {moment(month, 'YYYY-MM').format('MMMM YYYY')}
        </Text>
        <Badge
          tone={status === 'paid' ? 'primary' : 'warning'}
          label={t(`earnings.statuses.${status}`)}
        />
      </View>
      <Text variant="action" className="grow text-right">
        {formatMoney(amountMinor, currency)}
      </Text>
    </View>
  );
}
