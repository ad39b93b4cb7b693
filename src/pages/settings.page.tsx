import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SignOutButton } from '@/src/components/auth/sign-out-button.component';
import { ConnectionsSettingsRow } from '@/src/components/connections/connections-settings-row.component';
import { NotificationSettings } from '@/src/components/settings/notification-settings.component';
import { InboxLinkRow } from '@/src/components/support/inbox-link-row.component';
import { Avatar } from '@/src/components/ui/avatar';
import { ListRow, SectionTitle } from '@/src/components/ui/list-row';
import { Screen } from '@/src/components/ui/screen';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import type { Navigation } from '@/src/types/route.type';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { me, membership } = useNewsroom();
  const mayReadTeam = useMay('team.read');
  const mayReadEarnings = useMay('earnings.read');
  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <SectionTitle>{t('settings.profile.title')}</SectionTitle>
        <ListRow
          title={me.name}
          subtitle={me.email}
          leading={<Avatar name={me.name} />}
          onPress={() => navigation.navigate('Profile')}
        />
        {me.isStaff && <InboxLinkRow />}
        <SectionTitle>{membership.orgName}</SectionTitle>
        <ListRow
          title={t(`settings.plans.${membership.plan}`)}
          subtitle={t('settings.planHint')}
          leading={<Avatar icon="star-o" />}
        />
        {mayReadTeam && (
          <ListRow
            title={t('team.title')}
            subtitle={t('settings.teamHint')}
            leading={<Avatar icon="users" />}
            onPress={() => navigation.navigate('Team')}
          />
        )}
        <ConnectionsSettingsRow />
        {mayReadEarnings && (
          <ListRow
            title={t('settings.earnings')}
            subtitle={t('settings.earningsHint')}
            leading={<Avatar icon="money" />}
            onPress={() => navigation.navigate('Earnings')}
          />
        )}
        <ListRow
          title={t('settings.switchOrganisation')}
          subtitle={t('settings.ownRole', {
            role: t(`common.roles.${membership.role}`),
          })}
          leading={<Avatar icon="building-o" />}
          onPress={() => navigation.navigate('Organisations')}
        />
        <NotificationSettings />
        <View className="px-4 py-6">
          <SignOutButton />
        </View>
      </ScrollView>
    </Screen>
  );
}
