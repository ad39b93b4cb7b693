import type { MessagePage } from '@pressrow/contract/chat.type';
import type { IncidentPage } from '@pressrow/contract/sports.type';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import type { Unsubscribe } from '@/src/types/device.type';
import type { Api } from './api.service';
import type { Socket } from './socket.service';

const QUEUE_NAMES = ['pendingChat', 'queuedIncidents'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export interface QueueAlert {
  eventId: string;
  queueName: QueueName;
  itemCount: number;
}

interface QueueNotifierOptions {
  api: Api;
  socket: Pick<Socket, 'listen'>;
  /** Items that arrive while this returns true never cause an alert. */
  isMuted(eventId: string, queueName: QueueName): boolean;
  showAlert(alert: QueueAlert): Promise<void>;
}

interface QueueState {
  itemCount: number;
  newestItemStamp: number | undefined;
  eventStamp: number;
}

const MIN_REQUEST_INTERVAL_MS = 3 * SECOND;
const MIN_ALERT_INTERVALS_MS: Record<QueueName, number> = {
  pendingChat: 5 * MINUTE,
  queuedIncidents: 30 * SECOND,
};

async function fetchQueueState(
  api: Api,
  eventId: string,
  queueName: QueueName,
): Promise<QueueState> {
  if (queueName === 'pendingChat') {
    const { counts, items, stamp } = await api.get<MessagePage>(
      `/events/${eventId}/messages`,
      { state: 'pending', limit: 1 },
    );
    return {
      itemCount: counts.pending,
      newestItemStamp: items[0]?.stamp,
      eventStamp: stamp,
    };
  }
  const { queuedCount, items, stamp } = await api.get<IncidentPage>(
    `/events/${eventId}/incidents`,
    { state: 'queued', limit: 1 },
  );
  return {
    itemCount: queuedCount,
    newestItemStamp: items[0]?.stamp,
    eventStamp: stamp,
  };
}

/** Returns a function that takes each new stamp of `eventId`. Items up to the first stamp cause no alert. */
function createQueueWatcher(
  { api, isMuted, showAlert }: QueueNotifierOptions,
  eventId: string,
  queueName: QueueName,
): (latestStamp: number) => void {
  let checkedStamp: number | undefined;
  let nextRequestAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function checkQueue(): Promise<void> {
    nextRequestAt = Date.now() + MIN_REQUEST_INTERVAL_MS;
    const {
      itemCount,
      newestItemStamp = 0,
      eventStamp,
    } = await fetchQueueState(api, eventId, queueName);
    const previousStamp = checkedStamp ?? 0;
    checkedStamp = Math.max(previousStamp, eventStamp);
    if (newestItemStamp <= previousStamp || isMuted(eventId, queueName)) return;
    nextRequestAt = Date.now() + MIN_ALERT_INTERVALS_MS[queueName];
    await showAlert({ eventId, queueName, itemCount });
  }

  return function handleStamp(latestStamp) {
    if (timer) clearTimeout(timer);
    if (checkedStamp === undefined || isMuted(eventId, queueName))
      checkedStamp = latestStamp;
    if (latestStamp <= checkedStamp) return;
    const delayMs = nextRequestAt - Date.now();
    if (delayMs > 0) {
      timer = setTimeout(() => handleStamp(latestStamp), delayMs);
      return;
    }
    // Android pauses timers in the background, so a check that is due uses none. The next stamp retries a failed check.
    checkQueue().catch(() => {});
  };
}

/** Calls `showAlert` when an event of the socket's organisation has new items that need approval. */
export function startQueueNotifier(options: QueueNotifierOptions): Unsubscribe {
  const watchersByEventId = new Map<
    string,
    ((latestStamp: number) => void)[]
  >();
  let isStopped = false;
  const watcherOptions: QueueNotifierOptions = {
    ...options,
    isMuted: (eventId, queueName) =>
      isStopped || options.isMuted(eventId, queueName),
  };

  const unsubscribe = options.socket.listen(changes => {
    for (const change of changes) {
      if (change.type !== 'presence') continue;
      const { eventId, latestStamp = 0 } = change.data;
      const watchers =
        watchersByEventId.get(eventId) ??
        QUEUE_NAMES.map(queueName =>
          createQueueWatcher(watcherOptions, eventId, queueName),
        );
      watchersByEventId.set(eventId, watchers);
      for (const handleStamp of watchers) handleStamp(latestStamp);
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
