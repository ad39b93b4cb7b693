import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SignOutButton } from '@/src/components/auth/sign-out-button.component';
import { ConnectionsSettingsRow } from '@/src/components/connections/connections-settings-row.component';
import { Avatar } from '@/src/components/ui/avatar';
import { ListRow, SectionTitle } from '@/src/components/ui/list-row';
import { Screen } from '@/src/components/ui/screen';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { Navigation } from '@/src/types/route.type';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { me, membership } = useNewsroom();
  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <ListRow
          title={me.name}
          subtitle={me.email}
          leading={<Avatar name={me.name} />}
        />
        <SectionTitle>{membership.orgName}</SectionTitle>
        <ListRow
          title={t('settings.switchOrganisation')}
          subtitle={t(`common.roles.${membership.role}`)}
          leading={<Avatar icon="building-o" />}
          onPress={() => navigation.navigate('Organisations')}
        />
        <ConnectionsSettingsRow />
        <ListRow
          title="Earnings"
          leading={<Avatar icon="money" />}
          onPress={() => navigation.navigate('Earnings')}
        />
        <View className="p-4">
          <SignOutButton />
        </View>
      </ScrollView>
    </Screen>
  );
}
