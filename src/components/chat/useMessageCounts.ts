import type { MessageCounts } from '@pressrow/contract/chat.type';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { getMessageCounts } from '@/src/service/message-counts.service';
import { useObserved } from '@/src/store/useObserved';

/** Returns null until the counts have loaded. */
export function useMessageCounts(): MessageCounts | null {
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  return useObserved(getMessageCounts(api, feed, event.id));
}
