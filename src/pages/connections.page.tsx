import { CONNECTION_NETWORKS } from '@pressrow/contract/connection.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ConnectionRow } from '@/src/components/connections/connection-row.component';
import { ExpiredConnectionBanners } from '@/src/components/connections/expired-connection-banners.component';
import { GrantConfirmation } from '@/src/components/connections/grant-confirmation.component';
import { useConnectionList } from '@/src/components/connections/useConnectionList';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { Screen } from '@/src/components/ui/screen';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { useConnections } from '@/src/store/useConnections';
import type { PageProps } from '@/src/types/route.type';

export function ConnectionsPage({
  route,
}: PageProps<'Connections'>): ReactNode {
  const { t } = useTranslation();
  const { me, socket } = useNewsroom();
  const mayManage = useMay('connections.manage');
  const mayRead = useMay('connections.read');
  const list = useConnectionList();
  const { failure, reload } = useConnections();
  // Any app can open this link, so only known values reach the request path.
  const callback = route.params?.callback;
  const grantedNetwork = CONNECTION_NETWORKS.find(
    network => network === callback?.network,
  );
  const grantedOrgId = me.memberships.find(
    ({ orgId }) => orgId === callback?.orgId,
  )?.orgId;

  return (
    <Screen title={t('connections.title')}>
      <ConnectionLine socket={socket} />
      {callback?.grant && grantedNetwork && grantedOrgId ? (
        <GrantConfirmation
          key={callback.grant}
          grant={callback.grant}
          network={grantedNetwork}
          orgId={grantedOrgId}
        />
      ) : null}
      {mayRead && !list ? (
        <PendingState failure={failure} onRetry={reload} />
      ) : (
        <ScrollView>
          <ExpiredConnectionBanners />
          {list &&
            CONNECTION_NETWORKS.map(network => (
              <ConnectionRow
                key={network}
                network={network}
                connection={list.items.find(item => item.network === network)}
                isConfigured={list.configuredNetworks.includes(network)}
              />
            ))}
          {!mayManage && (
            <Text variant="secondary" className="p-4">
              {t('connections.ownersOnly')}
            </Text>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
