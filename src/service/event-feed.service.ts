import type { Presence, StoredChange } from '@pressrow/contract/change.type';
import type { EventRecord } from '@pressrow/contract/event.type';
import { asChange, isRemoved } from '@pressrow/contract/live-list';
import { isRefusal } from '@/src/libs/failure';
import { createEmitter, createObservable } from '@/src/libs/observable';
import type { Observed } from '@/src/types/device.type';
import { createChangeCursor } from './change-cursor.service';
import { getEvent } from './event.service';
import {
  createFeedList,
  type FeedList,
  type ListHost,
  type ListSource,
  type Row,
} from './feed-list.service';
import type { Session } from './session.service';
import type { Change } from './socket-transport.service';
import { createSocket, type Socket } from './socket.service';

interface EventState {
  event: EventRecord | null;
  /** Deleted, or no longer this user's to see. */
  isGone: boolean;
  failure: unknown;
}

/** One event, kept current. `listen` hears notices and stored changes, caught-up ones too; a change may come twice. */
export interface EventFeed extends Socket {
  state: Observed<EventState>;
  presence: Observed<Presence | null>;
  reloadEvent(): Promise<void>;
  /** The same source always gives the same list, so a tab's count and its pane can share one. */
  list<Item extends Row, Extra>(
    source: ListSource<Item, Extra>,
  ): FeedList<Item, Extra>;
  /** Shows a write's reply in every list, ahead of the socket. */
  apply(changes: StoredChange[]): void;
}

function isStored(change: Change): change is StoredChange {
  return 'stamp' in change;
}

export function createEventFeed(session: Session, eventId: string): EventFeed {
  const { api, cache } = session;
  const socket = createSocket(session, 'eventId', eventId);
  const state = createObservable<EventState>({
    event: null,
    isGone: false,
    failure: null,
  });
  const presence = createObservable<Presence | null>(null);
  const { emit, subscribe: listen } = createEmitter<Change[]>();
  const cursor = createChangeCursor({
    changesSince: since => api.get(`/events/${eventId}/changes`, { since }),
    deliver,
    onTooFarBehind: () => deliver([{ type: 'reset' }]),
  });
  const listHost: ListHost = {
    api,
    cache,
    eventId,
    listen,
    cover: cursor.cover,
  };
  const lists = new WeakMap<object, unknown>();

  function markGone(): void {
    state.set({ ...state.current(), isGone: true });
    void cache.clear(`${eventId}/`);
  }

  async function reloadEvent(): Promise<void> {
    try {
      note({
        type: 'event.updated',
        ...asChange(await getEvent(api, eventId)),
      });
    } catch (failure) {
      if (isRefusal(failure, 403, 404)) markGone();
      else state.set({ ...state.current(), failure });
    }
  }

  function note(change: Change): void {
    if (change.type === 'presence') presence.set(change.data);
    if (change.type === 'reset') cursor.forget();
    if (change.type === 'reset' || change.type === 'ready') void reloadEvent();
    if (
      change.type === 'event.updated' &&
      change.stamp > (state.current().event?.stamp ?? -1)
    ) {
      if (isRemoved(change.data) || change.data.deletedAt) markGone();
      else state.set({ ...state.current(), event: change.data, failure: null });
    }
  }

  function deliver(changes: Change[]): void {
    changes.forEach(note);
    emit(changes);
  }

  socket.connection.subscribe(connection => {
    cursor.setSubscribed(connection === 'ready');
    if (connection === 'refused') markGone();
  });
  socket.listen(changes => {
    const notices = changes.filter(change => !isStored(change));
    if (notices.length > 0) deliver(notices);
    cursor.receive(changes.filter(isStored));
  });

  return {
    ...socket,
    state,
    presence,
    listen,
    reloadEvent,
    apply: deliver,
    open() {
      void reloadEvent();
      return socket.open();
    },
    list<Item extends Row, Extra>(source: ListSource<Item, Extra>) {
      if (!lists.has(source))
        lists.set(source, createFeedList(listHost, source));
      return lists.get(source) as FeedList<Item, Extra>;
    },
  };
}
