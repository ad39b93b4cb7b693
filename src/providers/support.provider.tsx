import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { showFailure } from '@/src/libs/toast';
import {
  createMemberThread,
  subscribeToThread,
  type SupportThread,
} from '@/src/service/support/support-thread.service';
import {
  createUnreadReplies,
  type UnreadReplies,
} from '@/src/service/support/unread-replies.service';
import { useNewsroom } from './newsroom.provider';
import { requiredContext } from './required-context';

const [SupportContext, useSupport] = requiredContext<{
  thread: SupportThread;
  unreadReplies: UnreadReplies;
}>('SupportProvider');
export { useSupport };

/** Sends queued support messages and counts replies, whichever screen is shown. */
export function SupportProvider({ children }: PropsWithChildren): ReactNode {
  const { session, socket, membership } = useNewsroom();
  const { orgId } = membership;
  const support = useMemo(() => {
    const thread = createMemberThread(session, socket, {
      orgId,
      onStorageError: showFailure,
    });
    return {
      thread,
      unreadReplies: createUnreadReplies(session, orgId, thread),
    };
  }, [session, socket, orgId]);

  useEffect(() => support.thread.outbox.startSending(), [support]);
  useEffect(() => subscribeToThread(support.thread, socket), [support, socket]);

  return <SupportContext value={support}>{children}</SupportContext>;
}
