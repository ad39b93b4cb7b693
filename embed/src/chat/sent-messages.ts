import type {
  MessageReceipt,
  PublicMessage,
} from '@pressrow/contract/chat.type';

/** A live message, or the local copy of one that this reader sent, which has a `state`. */
export type ThreadMessage = Pick<
  PublicMessage,
  'id' | 'postId' | 'readerName' | 'text' | 'createdAt' | 'position'
> &
  Partial<PublicMessage & MessageReceipt>;

/** Local copies of this reader's messages that the server has not published yet. They survive a reload. */
export interface SentMessageStore {
  listMessages(): ThreadMessage[];
  addMessage(message: ThreadMessage): void;
  removeMessage(messageId: string): void;
}

export function createSentMessageStore(storageKey: string): SentMessageStore {
  let messagesById = new Map<string, ThreadMessage>();
  try {
    messagesById = new Map(JSON.parse(sessionStorage[storageKey]));
  } catch {
    // Storage is blocked, or has no entry for `storageKey`.
  }

  function saveMessages(): void {
    try {
      sessionStorage[storageKey] = JSON.stringify([...messagesById]);
    } catch {
      // Storage is blocked, so the copies last until the page unloads.
    }
  }

  return {
    listMessages: () => [...messagesById.values()],
    addMessage(message) {
      messagesById.set(message.id, message);
      saveMessages();
    },
    removeMessage(messageId) {
      if (messagesById.delete(messageId)) saveMessages();
    },
  };
}
