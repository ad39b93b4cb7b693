import type { Page } from '@pressrow/contract/api.type';
import type {
  NewSupportMessage,
  SupportMessage,
} from '@pressrow/contract/support.type';
import type { Unsubscribe } from '@/src/types/device.type';
import { createCachedRestList, type RestList } from '../rest-list.service';
import type { Session } from '../session.service';
import type { Socket } from '../socket.service';
import {
  createSupportOutbox,
  type SupportOutbox,
} from './support-outbox.service';

export interface SupportThread {
  /** True when the user takes part as support staff, and false as a member of the organisation. */
  isStaffView: boolean;
  messages: RestList<Page<SupportMessage>>;
  outbox: SupportOutbox;
  /** Downloads the attachment of `messageId` in the system browser. */
  openAttachment(messageId: string): Promise<void>;
}

interface ThreadOptions {
  orgId: string;
  onStorageError(error: unknown): void;
}

interface ThreadEndpoint {
  isStaffView: boolean;
  path: string;
  createMessage(message: NewSupportMessage): Promise<SupportMessage>;
}

function createThread(
  session: Session,
  options: ThreadOptions,
  { isStaffView, path, createMessage }: ThreadEndpoint,
): SupportThread {
  const messages = createCachedRestList<SupportMessage>(session, path);
  return {
    isStaffView,
    messages,
    outbox: createSupportOutbox(session, {
      ...options,
      storageKey: `support-outbox${path}`,
      sendMessage: message => createMessage(message).then(messages.upsertItem),
    }),
    async openAttachment(messageId) {
      // The signed URL in the list may have expired.
      const { attachment } = await session.api.get<SupportMessage>(
        `${path}/${messageId}`,
      );
      if (attachment) await session.device.links.open(attachment.url);
    },
  };
}

export function createMemberThread(
  session: Session,
  socket: Pick<Socket, 'request'>,
  options: ThreadOptions,
): SupportThread {
  return createThread(session, options, {
    isStaffView: false,
    path: `/orgs/${options.orgId}/support-messages`,
    createMessage: message =>
      socket.request('support.send', {
        ...message,
        device: session.device.details(),
      }) as Promise<SupportMessage>,
  });
}

export function createStaffThread(
  session: Session,
  options: ThreadOptions,
): SupportThread {
  const path = `/staff/threads/${options.orgId}/messages`;
  return createThread(session, options, {
    isStaffView: true,
    path,
    createMessage: message => session.api.post(path, message),
  });
}

/** Keeps a member's `thread` current from the organisation's `socket`, which has no catch-up after a reconnect. */
export function subscribeToThread(
  { messages, outbox }: SupportThread,
  socket: Socket,
): Unsubscribe {
  return socket.listen(changes => {
    for (const change of changes) {
      if (change.type === 'support.message') messages.upsertItem(change.data);
      if (change.type === 'ready') {
        void messages.reload();
        void outbox.flushQueue();
      }
    }
  });
}

export function getInboxPath(isWaiting: boolean): string {
  return `/staff/threads?waiting=${isWaiting}`;
}
