import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AccountActions } from '@/src/components/settings/account-actions.component';
import { InboxLinkRow } from '@/src/components/support/inbox-link-row.component';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { ListRow, SectionTitle } from '@/src/components/ui/list-row';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { showFailure } from '@/src/libs/toast';
import { useSession } from '@/src/store/useSession';
import type { PageProps } from '@/src/types/route.type';
import { StaffInboxPage } from './staff-inbox.page';

export function OrganisationsPage({
  navigation,
}: PageProps<'Organisations'>): ReactNode {
  const { t } = useTranslation();
  const { session, me, membership } = useSession();

  function selectOrganisation(orgId: string): void {
    if (orgId === membership?.orgId) navigation.goBack();
    else session?.chooseOrganisation(orgId).catch(showFailure);
  }

  if (me?.isStaff && me.memberships.length === 0) return <StaffInboxPage />;
  return (
    <Screen title={t('auth.organisations.title')}>
      {me?.memberships.length ? (
        <ScrollView contentContainerClassName="grow">
          <SectionTitle>{t('auth.organisations.hint')}</SectionTitle>
          {me.memberships.map(({ orgId, orgName, role }) => (
            <ListRow
              key={orgId}
              title={orgName}
              subtitle={t(`common.roles.${role}`)}
              leading={<Avatar name={orgName} icon="building-o" />}
              trailing={
                orgId === membership?.orgId ? (
                  <Badge
                    tone="primary"
                    label={t('auth.organisations.current')}
                  />
                ) : undefined
              }
              onPress={() => selectOrganisation(orgId)}
            />
          ))}
          {me.isStaff && <InboxLinkRow />}
          <View className="grow justify-end p-4 md:grow-0">
            <AccountActions />
          </View>
        </ScrollView>
      ) : (
        <EmptyState
          icon="building-o"
          title={t('auth.organisations.none')}
          hint={t('auth.organisations.noneHint', { email: me?.email })}
        >
          <View className="self-stretch pt-3">
            <AccountActions />
          </View>
        </EmptyState>
      )}
    </Screen>
  );
}
