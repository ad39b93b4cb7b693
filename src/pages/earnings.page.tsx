import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EarningRow } from '@/src/components/earnings/earning-row.component';
import { EarningsSummary } from '@/src/components/earnings/earnings-summary.component';
import { Button } from '@/src/components/ui/button';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { SectionTitle } from '@/src/components/ui/list-row';
import { PagedList } from '@/src/components/ui/paged-list';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, PendingState } from '@/src/components/ui/states';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchEarnings } from '@/src/service/earnings.service';
import { usePagedRequest } from '@/src/store/usePagedRequest';
import type { PageProps } from '@/src/types/route.type';

export function EarningsPage({ navigation }: PageProps<'Earnings'>): ReactNode {
  const { t } = useTranslation();
  const { session, membership, socket } = useNewsroom();
  const list = usePagedRequest(
    useCallback(
      (cursor?: string) => fetchEarnings(session.api, membership.orgId, cursor),
      [session.api, membership.orgId],
    ),
  );
  const { response: earnings, failure, reload } = list;

  // The payee may have changed on the payout page.
  useEffect(
    () => navigation.addListener('focus', reload),
    [navigation, reload],
  );

  if (!earnings) {
    return (
      <Screen title={t('earnings.title')}>
        <PendingState failure={failure} onRetry={reload} />
      </Screen>
    );
  }
  return (
    <Screen title={t('earnings.title')}>
      <ConnectionLine socket={socket} />
      <PagedList
        list={list}
        tabIndex={0}
        ListHeaderComponent={
          <>
            <EarningsSummary earnings={earnings} />
            <SectionTitle>{t('earnings.monthly')}</SectionTitle>
          </>
        }
        empty={
          <ScrollView tabIndex={0} contentContainerClassName="grow">
            <EarningsSummary earnings={earnings} />
            <EmptyState
              icon="money"
              title={t('earnings.empty')}
              hint={t('earnings.emptyHint')}
            />
          </ScrollView>
        }
        renderItem={({ item }) => <EarningRow earning={item} />}
      />
      <View className="border-t border-line px-4 py-3">
        <Button
          variant={earnings.payee ? 'soft' : 'solid'}
          label={t(
            earnings.payee ? 'earnings.payout.change' : 'earnings.payout.setUp',
          )}
          onPress={() => navigation.navigate('Payout')}
        />
      </View>
    </Screen>
  );
}
