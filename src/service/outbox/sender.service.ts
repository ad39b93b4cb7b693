import { isPermanentRefusal } from '@/src/libs/failure';
import { createObservable } from '@/src/libs/observable';
import { applyAcknowledgement, applyFailure } from '@/src/libs/outbox-entry';
import type { Observed } from '@/src/types/device.type';
import type {
  OutboxEntry,
  OutboxTimings,
  PostTarget,
} from '@/src/types/outbox.type';
import type { Session } from '../session.service';
import {
  sendEntryRequest,
  toOutboxFailure,
  type PostChange,
} from './entry-request.service';
import type { EntryStore } from './entry-store.service';
import {
  createUploadManager,
  type UploadProgress,
} from './upload-manager.service';

export interface Acknowledgement {
  /** Has the post's id, and the version that this device's write produced. */
  target: PostTarget;
  entryType: OutboxEntry['type'];
  change: PostChange;
}

export interface Sender {
  uploadProgress: Observed<UploadProgress>;
  /** The id of the entry whose request is in flight. */
  sendingEntryId: Observed<string | null>;
  /** Sends what is queued without waiting for the retry delay. */
  flushQueue(): void;
  stopSending(): void;
}

interface BlockingWindow {
  timer: ReturnType<typeof setTimeout>;
  hasElapsed: boolean;
}

/** Sends the entries of `store` one at a time, in order. Failed entries and slow uploads are skipped. */
export function startSender(
  session: Session,
  store: EntryStore,
  timings: OutboxTimings,
  onAcknowledged: (acknowledgement: Acknowledgement) => void,
): Sender {
  const { api, device } = session;
  const sendingEntryId = createObservable<string | null>(null);
  const blockingWindows = new Map<string, BlockingWindow>();
  const uploads = createUploadManager(session, timings, {
    onUploaded: flushQueue,
    onFailed: (entryId, error) =>
      store.updateEntry(
        entryId,
        entry => entry && applyFailure(entry, toOutboxFailure(error), false),
      ),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDraining = false;
  let isStopped = false;

  /** True for the first `uploadBlockingMs` after an uploading entry reaches the head of the queue. */
  function isBlockingQueue({ requestId }: OutboxEntry): boolean {
    const existingWindow = blockingWindows.get(requestId);
    if (existingWindow) return !existingWindow.hasElapsed;
    const timer = setTimeout(() => {
      blockingWindows.set(requestId, { timer, hasElapsed: true });
      flushQueue();
    }, timings.uploadBlockingMs);
    blockingWindows.set(requestId, { timer, hasElapsed: false });
    return true;
  }

  function resetBlockingWindows(): void {
    blockingWindows.forEach(({ timer }) => clearTimeout(timer));
    blockingWindows.clear();
  }

  function selectNextEntry(): OutboxEntry | null {
    if (isStopped || !device.online.current()) return null;
    for (const entry of store.current()) {
      if (entry.failure) continue;
      if (uploads.ensureUploaded(entry)) return entry;
      if (isBlockingQueue(entry)) return null;
    }
    return null;
  }

  /** Applies `updater` unless the user has replaced or removed `entry` in the meantime. */
  function updateIfUnchanged(
    entry: OutboxEntry,
    updater: (current: OutboxEntry) => OutboxEntry | null,
  ): Promise<OutboxEntry | null> {
    // After a stop, a newer outbox may own the stored entries.
    return store.updateEntry(entry.id, current =>
      !isStopped && current?.requestId === entry.requestId
        ? updater(current)
        : current,
    );
  }

  /** Rejects when `entry` must stay queued and be retried. */
  async function sendEntry(entry: OutboxEntry): Promise<void> {
    const triedEntry = await updateIfUnchanged(entry, current =>
      current.wasTried ? current : { ...current, wasTried: true },
    );
    if (
      isStopped ||
      triedEntry?.requestId !== entry.requestId ||
      !uploads.ensureUploaded(entry)
    )
      return;
    try {
      const change = await sendEntryRequest(api, entry, uploads.mediaIds);
      const target = {
        ...entry.target,
        postId: change?.data.id ?? null,
        version: entry.target.version + 1,
      };
      if (change) onAcknowledged({ target, entryType: entry.type, change });
      await updateIfUnchanged(entry, current =>
        applyAcknowledgement(current, target),
      );
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      // The server answers these only after checking that `clientId` or `editId` is new.
      const wasNeverApplied =
        error.status === 409 ||
        error.status === 422 ||
        error.code === 'media_not_found';
      await updateIfUnchanged(entry, current =>
        applyFailure(current, toOutboxFailure(error), wasNeverApplied),
      );
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    if (retryTimer) clearTimeout(retryTimer);
    try {
      for (let entry = selectNextEntry(); entry; entry = selectNextEntry()) {
        sendingEntryId.set(entry.id);
        await sendEntry(entry);
        failureCount = 0;
      }
    } catch {
      if (!isStopped)
        retryTimer = setTimeout(
          flushQueue,
          timings.getRetryDelayMs(++failureCount),
        );
    }
    sendingEntryId.set(null);
    isDraining = false;
  }

  function flushQueue(): void {
    if (!isDraining) void drainQueue();
  }

  const subscriptions = [
    store.subscribe(entries => {
      uploads.pruneUploads(entries);
      if (entries.length === 0) resetBlockingWindows();
      flushQueue();
    }),
    device.online.subscribe(() => {
      failureCount = 0;
      resetBlockingWindows();
      uploads.invalidateMediaIds();
      flushQueue();
    }),
    device.foreground.subscribe(flushQueue),
  ];
  flushQueue();

  return {
    uploadProgress: uploads.progress,
    sendingEntryId,
    flushQueue,
    stopSending() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      if (retryTimer) clearTimeout(retryTimer);
      resetBlockingWindows();
      uploads.pruneUploads([]);
    },
  };
}
