import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import { useDevice } from '@/src/providers/device.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { startConnection } from '@/src/service/connection.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';

/** The consent page opens in the system browser, which returns to the Connections page with a grant. */
export function useConnectNetwork(network: ConnectionNetwork): {
  isOpening: boolean;
  openConsentPage(): void;
} {
  const { session, membership } = useNewsroom();
  const { links } = useDevice();
  const { isBusy, runAction } = useAsyncAction();
  return {
    isOpening: isBusy,
    openConsentPage: () =>
      runAction(async () => {
        const { authorizeUrl } = await startConnection(session.api, {
          orgId: membership.orgId,
          network,
        });
        await links.open(authorizeUrl);
      }),
  };
}
