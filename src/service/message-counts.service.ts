import { changesOf } from '@pressrow/contract/catch-up';
import type { MessageCounts } from '@pressrow/contract/chat.type';
import { SECOND } from '@pressrow/contract/time';
import { createObservable } from '@/src/libs/observable';
import { throttle } from '@/src/libs/throttle';
import type { Observed } from '@/src/types/device.type';
import type { Api } from './api.service';
import { fetchMessages } from './chat.service';
import type { EventFeed } from './event-feed.service';

export interface StampedCounts extends MessageCounts {
  /** The event's stamp when the counts were read. */
  stamp: number;
}

type ObservedCounts = Observed<StampedCounts | null>;

const countsByFeed = new WeakMap<EventFeed, ObservedCounts>();

/** A change does not carry a message's previous state, so counts are fetched, at most once a second. */
function createMessageCounts(
  api: Api,
  feed: EventFeed,
  eventId: string,
): ObservedCounts {
  const counts = createObservable<StampedCounts | null>(null);
  const refreshCounts = throttle(async () => {
    // After a failure the last counts stay until the next change or reconnect.
    const page = await fetchMessages(api, eventId, {
      state: 'pending',
      limit: 1,
    }).catch(() => null);
    if (!page || page.stamp <= (counts.current()?.stamp ?? 0)) return;
    counts.set({ ...page.counts, stamp: page.stamp });
  }, SECOND);

  feed.listen(changes => {
    if (
      changesOf(changes, 'chat.message', 'chat.update', 'ready', 'reset')
        .length > 0
    )
      refreshCounts();
  });
  return {
    current: counts.current,
    subscribe(listener) {
      refreshCounts();
      return counts.subscribe(listener);
    },
  };
}

/** Returns the live counts of the event that `feed` follows, shared by all callers. */
export function getMessageCounts(
  api: Api,
  feed: EventFeed,
  eventId: string,
): ObservedCounts {
  const counts =
    countsByFeed.get(feed) ?? createMessageCounts(api, feed, eventId);
  countsByFeed.set(feed, counts);
  return counts;
}
