import { createObservable } from '@/src/libs/observable';
import type { Observed } from '@/src/types/device.type';
import type { Session } from '../session.service';
import type { SupportThread } from './support-thread.service';

/** The number of staff messages that have not been shown on this device. */
export interface UnreadReplies extends Observed<number> {
  markAllRead(): void;
}

/** Storage errors are ignored, because their only effect is that read replies are counted again. */
export function createUnreadReplies(
  { storage }: Session,
  orgId: string,
  { messages }: SupportThread,
): UnreadReplies {
  const storageKey = `support-read-position/${orgId}`;
  const unreadCount = createObservable(0);
  let readPosition: number | undefined;

  function updateCount(): void {
    const unreadMessages = messages
      .current()
      .items?.filter(
        ({ fromStaff, position }) =>
          fromStaff && position > (readPosition ?? Infinity),
      );
    unreadCount.set(unreadMessages?.length ?? 0);
  }

  async function restoreReadPosition(): Promise<void> {
    const storedPosition = await storage.get(storageKey).catch(() => null);
    readPosition ??= Number(storedPosition ?? 0);
    updateCount();
  }

  messages.subscribe(updateCount);
  void restoreReadPosition();

  return {
    current: unreadCount.current,
    subscribe: unreadCount.subscribe,
    markAllRead() {
      const latestMessage = messages.current().items?.[0];
      if (!latestMessage) return;
      readPosition = latestMessage.position;
      storage.set(storageKey, String(readPosition)).catch(() => {});
      updateCount();
    },
  };
}
