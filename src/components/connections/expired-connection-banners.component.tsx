import {
  CONNECTION_NETWORKS,
  type ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { useMay } from '@/src/providers/newsroom.provider';
import { useConnectionList } from './useConnectionList';
import { useConnectNetwork } from './useConnectNetwork';

function ExpiredConnectionBanner({
  network,
}: {
  network: ConnectionNetwork;
}): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('connections.manage');
  const { openConsentPage } = useConnectNetwork(network);
  return (
    <Banner
      tone="warning"
      message={t(
        mayManage ? 'connections.expired' : 'connections.expiredAskOwner',
        { network: t(`connections.names.${network}`) },
      )}
      action={
        mayManage
          ? { label: t('connections.reconnect'), onPress: openConsentPage }
          : undefined
      }
    />
  );
}

export function ExpiredConnectionBanners({
  networks = CONNECTION_NETWORKS,
}: {
  networks?: readonly ConnectionNetwork[];
}): ReactNode {
  return useConnectionList()
    ?.items.filter(
      ({ status, network }) =>
        status === 'expired' && networks.includes(network),
    )
    .map(({ network }) => (
      <ExpiredConnectionBanner key={network} network={network} />
    ));
}
