import type { Balance, EarningsPage } from '@pressrow/contract/earnings.type';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { ListRow } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { formatMoney } from '@/src/libs/money';
import type { Navigation } from '@/src/types/route.type';

const STATUS_AVATARS = {
  none: { icon: 'handshake-o', tone: 'muted' },
  pending: { icon: 'hourglass-half', tone: 'warning' },
  active: { icon: 'handshake-o', tone: 'primary' },
  suspended: { icon: 'pause', tone: 'danger' },
} as const;

function BalanceTile({ currency, amountMinor, paidMinor }: Balance): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="max-w-full grow gap-0.5 rounded-control bg-tint p-4"
    >
      <Text variant="label" tone="primary">
        {t('earnings.balance', { currency })}
      </Text>
      <Text variant="display">{formatMoney(amountMinor, currency)}</Text>
      <Text variant="label" className="font-inter">
        {t('earnings.paidToDate', { amount: formatMoney(paidMinor, currency) })}
      </Text>
    </View>
  );
}

export function EarningsSummary({
  earnings: { partnerStatus, balances, payee },
}: {
  earnings: EarningsPage;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const needsSupport =
    partnerStatus === 'none' || partnerStatus === 'suspended';
  const openSupport = (): void =>
    navigation.popTo('Tabs', { screen: 'Support' });
  return (
    <>
      {balances.length > 0 && (
        <View className="flex-row flex-wrap gap-3 px-4 pb-2 pt-4">
          {balances.map(balance => (
            <BalanceTile key={balance.currency} {...balance} />
          ))}
        </View>
      )}
      <ListRow
        title={t(`earnings.partner.${partnerStatus}`)}
        subtitle={t(`earnings.partner.${partnerStatus}Hint`)}
        leading={<Avatar {...STATUS_AVATARS[partnerStatus]} />}
        onPress={needsSupport ? openSupport : undefined}
      />
      {payee && (
        <ListRow
          title={t('earnings.payout.payee', { name: payee.name })}
          subtitle={payee.email}
          leading={<Avatar icon="university" />}
        />
      )}
    </>
  );
}
