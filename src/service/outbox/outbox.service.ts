import { reconnectDelay, SECOND } from '@pressrow/contract/time';
import { v4 as generateUuid } from 'uuid';
import { createEmitter } from '@/src/libs/observable';
import {
  applyWrite,
  getLatestWrite,
  getPostKey,
} from '@/src/libs/outbox-entry';
import type { Observed, Unsubscribe } from '@/src/types/device.type';
import type {
  FlagEntry,
  OutboxEntry,
  OutboxTimings,
  PostTarget,
  PostWrite,
} from '@/src/types/outbox.type';
import { openDraftStore, type DraftStore } from '../draft.service';
import type { Session } from '../session.service';
import { openEntryStore, type EntryStore } from './entry-store.service';
import { startFileCleanup, type FileCleanup } from './file-cleanup.service';
import {
  startSender,
  type Acknowledgement,
  type Sender,
} from './sender.service';

/** One user's unsent work. Each `enqueue` method resolves once its entry is on disk. */
export interface Outbox extends Pick<
  Sender,
  'uploadProgress' | 'sendingEntryId' | 'flushQueue'
> {
  entries: Observed<OutboxEntry[]>;
  drafts: DraftStore;
  retainFiles: FileCleanup['retainFiles'];
  /** Creates or edits the post `target`, then removes the draft stored under `draftKey`. */
  enqueueWrite(
    target: PostTarget,
    write: PostWrite,
    draftKey?: string,
  ): Promise<void>;
  enqueueFlag(
    target: PostTarget,
    flag: FlagEntry['flag'],
    value: boolean,
  ): Promise<void>;
  /** Deletes a published post or withdraws a queued one. */
  enqueueDelete(target: PostTarget): Promise<void>;
  retryEntry(entryId: string): Promise<void>;
  /** Retries, oldest first, every entry of `eventId` that failed with `failureCode`. */
  retryEventEntries(eventId: string, failureCode: string): Promise<void>;
  /** Drops an entry without telling the server. */
  discardEntry(entryId: string): Promise<void>;
  subscribeToAcknowledgements(
    listener: (acknowledgement: Acknowledgement) => void,
  ): Unsubscribe;
  close(): void;
}

export const DEFAULT_TIMINGS: OutboxTimings = {
  uploadBlockingMs: 10 * SECOND,
  uploadRetryDelaysMs: [2 * SECOND, 8 * SECOND, 30 * SECOND],
  getRetryDelayMs: reconnectDelay,
};

/** Removes drafts that were already enqueued when the app was killed, so that they cannot be published twice. */
async function removeEnqueuedDrafts(
  store: EntryStore,
  drafts: DraftStore,
): Promise<void> {
  for (const entry of store.current()) {
    if (entry.type !== 'write') continue;
    const enqueuedJson = JSON.stringify(getLatestWrite(entry).draft);
    for (const key of [entry.target.eventId, entry.id]) {
      if (JSON.stringify(drafts.current()[key]) === enqueuedJson)
        await drafts.removeDraft(key);
    }
  }
}

export async function openOutbox(
  session: Session,
  timings = DEFAULT_TIMINGS,
): Promise<Outbox> {
  const [store, drafts] = await Promise.all([
    openEntryStore(session.storage),
    openDraftStore(session.storage),
  ]);
  await removeEnqueuedDrafts(store, drafts);
  const fileCleanup = await startFileCleanup(session, store, drafts);
  const acknowledgements = createEmitter<Acknowledgement>();
  /** By post key. An editor that was opened on a queued post still holds the target from before it was sent. */
  const acknowledgedTargets = new Map<string, PostTarget>();
  const sender = startSender(session, store, timings, acknowledgement => {
    const { target, entryType } = acknowledgement;
    if (entryType === 'write')
      acknowledgedTargets.set(getPostKey(target), target);
    acknowledgements.emit(acknowledgement);
  });

  function createEntryBase(
    id: string,
    requestedTarget: PostTarget,
  ): Omit<OutboxEntry, 'type'> {
    const acknowledgedTarget = acknowledgedTargets.get(
      getPostKey(requestedTarget),
    );
    const target =
      acknowledgedTarget && acknowledgedTarget.version > requestedTarget.version
        ? acknowledgedTarget
        : requestedTarget;
    // The device's clock can be set back, so `createdAt` is forced above the last entry's.
    const createdAt = Math.max(
      Date.now(),
      (store.current().at(-1)?.createdAt ?? 0) + 1,
    );
    return {
      formatVersion: 1,
      id,
      requestId: generateUuid(),
      target,
      createdAt,
      wasTried: false,
      failure: null,
    };
  }

  async function retryEntry(entryId: string): Promise<void> {
    await store.updateEntry(
      entryId,
      entry => entry && { ...entry, failure: null },
    );
  }

  return {
    entries: store,
    drafts,
    retainFiles: fileCleanup.retainFiles,
    uploadProgress: sender.uploadProgress,
    sendingEntryId: sender.sendingEntryId,
    flushQueue: sender.flushQueue,
    subscribeToAcknowledgements: acknowledgements.subscribe,
    async enqueueWrite(target, write, draftKey) {
      const id = getPostKey(target);
      await store.updateEntry(id, entry =>
        entry?.type === 'write'
          ? applyWrite(entry, write, target.version)
          : {
              ...createEntryBase(id, target),
              type: 'write',
              write,
              nextWrite: null,
            },
      );
      if (draftKey) await drafts.removeDraft(draftKey);
    },
    async enqueueFlag(target, flag, value) {
      const id = `${flag}/${getPostKey(target)}`;
      await store.updateEntry(id, () => ({
        ...createEntryBase(id, target),
        type: 'flag',
        flag,
        value,
      }));
    },
    async enqueueDelete(target) {
      const id = getPostKey(target);
      await store.updateEntry(id, entry => {
        const isUnknownToServer =
          entry?.type === 'write' && !entry.target.postId && !entry.wasTried;
        return isUnknownToServer
          ? null
          : { ...createEntryBase(id, target), type: 'delete' };
      });
      await drafts.removeDraft(id);
    },
    retryEntry,
    async retryEventEntries(eventId, failureCode) {
      for (const { id, target, failure } of store.current()) {
        if (target.eventId === eventId && failure?.code === failureCode)
          await retryEntry(id);
      }
    },
    async discardEntry(entryId) {
      await store.updateEntry(entryId, () => null);
      await drafts.removeDraft(entryId);
    },
    close() {
      sender.stopSending();
      fileCleanup.stopCleanup();
    },
  };
}
