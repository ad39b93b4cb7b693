import type { SupportMessage } from '@pressrow/contract/support.type';
import type { FlashListRef } from '@shopify/flash-list';
import moment from 'moment';
import {
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/src/components/ui/paged-list';
import { EmptyState } from '@/src/components/ui/states';
import type { SupportThread } from '@/src/service/support/support-thread.service';
import { useObserved } from '@/src/store/useObserved';
import type { QueuedSupportMessage } from '@/src/types/support.type';
import { QueuedMessage } from './queued-message.component';
import { SentMessage } from './sent-message.component';

type MessageRow =
  | { id: string; kind: 'queued'; message: QueuedSupportMessage }
  | {
      id: string;
      kind: 'sent';
      message: SupportMessage;
      isFirstOfDay: boolean;
    };

/** The list opens at its end, and follows new messages while it is within a fifth of its height from there. */
const FOLLOW_AT_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

/** Returns the rows oldest first. A queued message that the server already lists is left out. */
function buildRows(
  messages: SupportMessage[],
  queue: QueuedSupportMessage[],
): MessageRow[] {
  const sentClientIds = new Set(messages.map(message => message.clientId));
  const queuedRows = queue
    .filter(message => !sentClientIds.has(message.clientId))
    .map((message): MessageRow => ({
      id: message.clientId,
      kind: 'queued',
      message,
    }));
  const sentRows = messages.map((message, index): MessageRow => {
    const olderMessage = messages[index + 1];
    const isFirstOfDay =
      !olderMessage ||
      !moment(message.createdAt).isSame(olderMessage.createdAt, 'day');
    return { id: message.id, kind: 'sent', message, isFirstOfDay };
  });
  return [...sentRows.reverse(), ...queuedRows];
}

export function MessageList({ thread }: { thread: SupportThread }): ReactNode {
  const { t } = useTranslation();
  const { messages, outbox } = thread;
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const { items, next, failure } = useObserved(messages);
  // Subscribing to `queue` alone avoids a render for each keystroke in the draft.
  const queue = useSyncExternalStore(
    outbox.subscribe,
    () => outbox.current().queue,
  );
  const rows = useMemo(
    () => (items || queue.length > 0 ? buildRows(items ?? [], queue) : null),
    [items, queue],
  );
  const lastQueuedId = queue.at(-1)?.clientId;

  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastQueuedId]);

  return (
    <PagedList
      ref={listRef}
      list={{ ...messages, items: rows, next, failure }}
      tabIndex={0}
      maintainVisibleContentPosition={FOLLOW_AT_BOTTOM}
      // Older pages load at the start of this list, where other lists refresh.
      onStartReached={messages.loadMore}
      onEndReached={undefined}
      onRefresh={undefined}
      ListFooterComponent={null}
      getItemType={row => row.kind}
      empty={
        <EmptyState
          icon="life-ring"
          title={t('support.empty')}
          hint={t('support.emptyHint')}
        />
      }
      renderItem={({ item: row }) =>
        row.kind === 'sent' ? (
          <SentMessage
            thread={thread}
            message={row.message}
            isFirstOfDay={row.isFirstOfDay}
          />
        ) : (
          <QueuedMessage outbox={outbox} message={row.message} />
        )
      }
    />
  );
}
