import { SECOND } from '@pressrow/contract/time';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/src/components/support/message-composer.component';
import { MessageList } from '@/src/components/support/message-list.component';
import { OfflineBanner } from '@/src/components/support/offline-banner.component';
import { Screen } from '@/src/components/ui/screen';
import { usePolling } from '@/src/components/ui/usePolling';
import { showFailure } from '@/src/libs/toast';
import type { Session } from '@/src/service/session.service';
import type { SupportOutbox } from '@/src/service/support/support-outbox.service';
import { createStaffThread } from '@/src/service/support/support-thread.service';
import { confirm } from '@/src/store/useConfirm';
import { useSession } from '@/src/store/useSession';
import type { PageProps } from '@/src/types/route.type';

/** Staff are not members of the organisation, so they poll instead of opening its socket. */
const REFRESH_INTERVAL_MS = 3 * SECOND;

/** Asks before leaving while `outbox` has a queued reply, because it sends only while this page is open. */
function useUnsentReplyGuard(outbox: SupportOutbox): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsentReply = useSyncExternalStore(
    outbox.subscribe,
    () => outbox.current().queue.length > 0,
  );
  usePreventRemove(hasUnsentReply, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('support.unsentReply.title'),
      message: t('support.unsentReply.message'),
      confirmLabel: t('support.unsentReply.leave'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

function StaffThread({
  session,
  orgId,
}: {
  session: Session;
  orgId: string;
}): ReactNode {
  const thread = useMemo(
    () => createStaffThread(session, { orgId, onStorageError: showFailure }),
    [session, orgId],
  );
  useEffect(() => thread.outbox.startSending(), [thread]);
  usePolling(thread.messages.reload, REFRESH_INTERVAL_MS);
  useUnsentReplyGuard(thread.outbox);
  return (
    <>
      <MessageList thread={thread} />
      <MessageComposer thread={thread} />
    </>
  );
}

export function StaffThreadPage({
  route,
}: PageProps<'StaffThread'>): ReactNode {
  const { orgId, orgName } = route.params;
  const session = useSession(state => state.session);
  if (!session) return null;
  return (
    <Screen title={orgName}>
      <OfflineBanner />
      <StaffThread session={session} orgId={orgId} />
    </Screen>
  );
}
