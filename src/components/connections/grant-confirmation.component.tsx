import type { PageChoice } from '@pressrow/contract/connection.type';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { isPermanentRefusal } from '@/src/libs/failure';
import { failureText } from '@/src/libs/i18n';
import { NETWORK_ICONS } from '@/src/libs/social-networks';
import { showToast } from '@/src/libs/toast';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import {
  confirmConnection,
  type ConnectionTarget,
} from '@/src/service/connection.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useConnections } from '@/src/store/useConnections';

/** Confirms `grant` when mounted, and asks for a Page if the account has several. */
export function GrantConfirmation({
  grant,
  ...target
}: ConnectionTarget & { grant: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const reload = useConnections(state => state.reload);
  const [pages, setPages] = useState<PageChoice[] | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const { isBusy, runAction } = useAsyncAction(setFailure);

  function submitGrant(pageId?: string): void {
    setFailure(null);
    void runAction(async () => {
      const reply = await confirmConnection(api, target, { grant, pageId });
      if ('pages' in reply) return setPages(reply.pages);
      await reload();
      showToast(t('connections.connected', { account: reply.accountName }));
    });
  }

  const submitOnMount = useEffectEvent(submitGrant);
  useEffect(() => submitOnMount(), []);

  if (pages) {
    return (
      <MenuSheet
        title={t('connections.choosePage')}
        actions={pages.map(({ id, name }) => ({
          icon: NETWORK_ICONS[target.network],
          label: name,
          onPress: () => submitGrant(id),
        }))}
        onClosed={() => setPages(null)}
      />
    );
  }
  if (failure)
    return (
      <Banner
        tone="danger"
        message={failureText(failure)}
        action={
          isPermanentRefusal(failure)
            ? undefined
            : { label: t('common.retry'), onPress: submitGrant }
        }
      />
    );
  return isBusy && <Banner message={t('connections.connecting')} />;
}
