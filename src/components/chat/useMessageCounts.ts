import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import {
  getMessageCounts,
  type StampedCounts,
} from '@/src/service/message-counts.service';
import { useObserved } from '@/src/store/useObserved';

/** Returns null until the counts have loaded. */
export function useMessageCounts(): StampedCounts | null {
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  return useObserved(getMessageCounts(api, feed, event.id));
}
