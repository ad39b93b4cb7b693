import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@pressrow/contract/time';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/src/components/support/message-composer.component';
import { MessageList } from '@/src/components/support/message-list.component';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { Screen } from '@/src/components/ui/screen';
import { usePolling } from '@/src/components/ui/usePolling';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useSupport } from '@/src/providers/support.provider';
import { useObserved } from '@/src/store/useObserved';

/** Replies arrive on the socket. Polling recovers one whose notification between server processes was lost. */
const REFRESH_INTERVAL_MS = 30 * SECOND;

export function SupportPage(): ReactNode {
  const { t } = useTranslation();
  const { socket } = useNewsroom();
  const { thread, unreadReplies } = useSupport();
  const unreadCount = useObserved(unreadReplies);
  const isFocused = useIsFocused();
  usePolling(thread.messages.reload, REFRESH_INTERVAL_MS);

  useEffect(() => {
    if (isFocused && unreadCount > 0) unreadReplies.markAllRead();
  }, [isFocused, unreadCount, unreadReplies]);

  return (
    <Screen title={t('support.tab')}>
      <ConnectionLine socket={socket} />
      <MessageList thread={thread} />
      <MessageComposer thread={thread} />
    </Screen>
  );
}
