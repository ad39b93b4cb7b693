import type { EventRecord } from '@pressrow/contract/event.type';
import type { EventFeed } from '@/src/service/event-feed.service';
import type {
  FeedList,
  FeedListState,
  ListSource,
  Row,
} from '@/src/service/feed-list.service';
import { useObserved } from '@/src/store/useObserved';
import { requiredContext } from './required-context';

/** The open console's event, for its panes, tabs and menu. */
export const [ConsoleProvider, useConsole] = requiredContext<{
  event: EventRecord;
  feed: EventFeed;
}>('ConsoleProvider');

/** A live list in the open console. Give it a constant source, or one memoised on its filters. */
export function useLiveList<Item extends Row, Extra>(
  source: ListSource<Item, Extra>,
): FeedListState<Item, Extra> &
  Pick<FeedList<Item, Extra>, 'reload' | 'loadMore' | 'trim'> {
  const list = useConsole().feed.list(source);
  const { reload, loadMore, trim } = list;
  return { ...useObserved(list), reload, loadMore, trim };
}
