import type {
  Connection,
  ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { NETWORK_ICONS } from '@/src/libs/social-networks';
import { formatDayAndTime } from '@/src/libs/time';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { deleteConnection } from '@/src/service/connection.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { confirm } from '@/src/store/useConfirm';
import { useConnections } from '@/src/store/useConnections';
import { useConnectNetwork } from './useConnectNetwork';

interface ConnectionRowProps {
  network: ConnectionNetwork;
  connection?: Connection;
  isConfigured: boolean;
}

const STATUS_TONES = {
  ok: 'primary',
  expired: 'warning',
  error: 'danger',
  none: 'muted',
} as const;

function ConnectionButtons({
  network,
  connection,
  isConfigured,
}: ConnectionRowProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const reload = useConnections(state => state.reload);
  const { isOpening, openConsentPage } = useConnectNetwork(network);
  const { isBusy, runAction } = useAsyncAction();
  const networkName = t(`connections.names.${network}`);
  const connectLabel = t(
    connection ? 'connections.reconnect' : 'connections.connect',
  );

  async function confirmDisconnect(target: Connection): Promise<void> {
    const isConfirmed = await confirm({
      title: t('connections.disconnectTitle', { account: target.accountName }),
      message: t('connections.disconnectMessage', { network: networkName }),
      confirmLabel: t('connections.disconnect'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runAction(() => deleteConnection(api, target).then(reload));
  }

  return (
    <View className="flex-row flex-wrap gap-2 pt-2">
      {isConfigured && connection?.status !== 'ok' && (
        <Button
          size="small"
          label={connectLabel}
          aria-label={t('connections.actionFor', {
            action: connectLabel,
            network: networkName,
          })}
          isBusy={isOpening}
          onPress={openConsentPage}
        />
      )}
      {connection && (
        <Button
          variant="outline"
          size="small"
          label={t('connections.disconnect')}
          aria-label={t('connections.actionFor', {
            action: t('connections.disconnect'),
            network: networkName,
          })}
          isBusy={isBusy}
          onPress={() => confirmDisconnect(connection)}
        />
      )}
    </View>
  );
}

export function ConnectionRow(props: ConnectionRowProps): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('connections.manage');
  const { network, connection, isConfigured } = props;
  const status = connection?.status ?? 'none';
  return (
    <View className="flex-row gap-3 border-b border-line p-4">
      <Avatar
        icon={NETWORK_ICONS[network]}
        tone={connection ? 'primary' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title">{t(`connections.names.${network}`)}</Text>
          <Badge
            tone={STATUS_TONES[status]}
            label={t(`connections.statuses.${status}`)}
          />
        </View>
        {connection && <Text variant="strong">{connection.accountName}</Text>}
        <Text variant="secondary">
          {t(
            isConfigured
              ? `connections.uses.${network}`
              : 'connections.notConfigured',
          )}
        </Text>
        {status === 'error' && (
          <Text variant="secondary" tone="danger">
            {connection?.lastError}
          </Text>
        )}
        {connection?.lastErrorAt ? (
          <Text variant="secondary">
            {t('connections.lastError', {
              time: formatDayAndTime(connection.lastErrorAt),
            })}
          </Text>
        ) : null}
        {mayManage && <ConnectionButtons {...props} />}
      </View>
    </View>
  );
}
