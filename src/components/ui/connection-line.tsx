import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/src/providers/device.provider';
import type { Socket } from '@/src/service/socket.service';
import { useObserved } from '@/src/store/useObserved';
import { Banner } from './banner';

/** Says so while what is on screen may be out of date. */
export function ConnectionLine({ socket }: { socket: Socket }): ReactNode {
  const { t } = useTranslation();
  const connection = useObserved(socket.connection);
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <Banner tone="warning" icon="plane" message={t('common.offlineLine')} />
    );
  return (
    connection === 'reconnecting' && (
      <Banner
        tone="warning"
        icon="refresh"
        message={t('common.reconnecting')}
      />
    )
  );
}
