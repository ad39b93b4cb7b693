import { createObservable } from '@/src/libs/observable';
import { listLocalAttachments } from '@/src/libs/post-draft';
import type { Observed } from '@/src/types/device.type';
import type { Attachment } from '@/src/types/draft.type';
import type { OutboxEntry, OutboxTimings } from '@/src/types/outbox.type';
import type { Session } from '../session.service';
import { uploadAttachment } from './attachment-upload.service';
import type { MediaIds } from './entry-request.service';

interface UploadListener {
  onUploaded(): void;
  /** The attachment is not started again until the returned promise settles. */
  onFailed(entryId: string, error: unknown): Promise<unknown>;
}

/** Whole percentages by attachment id. */
export type UploadProgress = Readonly<Record<string, number>>;

interface UploadManager {
  progress: Observed<UploadProgress>;
  mediaIds: MediaIds;
  /** Returns true when all attachments of `entry` are uploaded. Otherwise it starts the next one, if none is running. */
  ensureUploaded(entry: OutboxEntry): boolean;
  /** Aborts and forgets the uploads that none of `entries` needs. */
  pruneUploads(entries: OutboxEntry[]): void;
  /** Forgets finished uploads, so that each is checked against the server before its post is sent. */
  invalidateMediaIds(): void;
}

/** Lists the files that must be uploaded before `entry` can be sent. */
export function listRequiredUploads(entry: OutboxEntry): Attachment[] {
  return entry.type === 'write' && !entry.failure
    ? listLocalAttachments(entry.write.draft)
    : [];
}

export function createUploadManager(
  session: Session,
  timings: OutboxTimings,
  listener: UploadListener,
): UploadManager {
  const progress = createObservable<UploadProgress>({});
  const mediaIds = new Map<string, string>();
  const runningUploads = new Map<string, AbortController>();

  function setProgress(attachmentId: string, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (progress.current()[attachmentId] !== percent)
      progress.set({ ...progress.current(), [attachmentId]: percent });
  }

  async function runUpload(
    entry: OutboxEntry,
    attachment: Attachment,
  ): Promise<void> {
    const controller = new AbortController();
    const onProgress = (fraction: number): void =>
      setProgress(attachment.id, fraction);
    runningUploads.set(attachment.id, controller);
    onProgress(0);
    try {
      const options = {
        orgId: entry.target.orgId,
        timings,
        signal: controller.signal,
        onProgress,
      };
      mediaIds.set(
        attachment.id,
        await uploadAttachment(session, attachment, options),
      );
      onProgress(1);
    } catch (error) {
      if (!controller.signal.aborted) await listener.onFailed(entry.id, error);
    } finally {
      runningUploads.delete(attachment.id);
    }
    listener.onUploaded();
  }

  return {
    progress,
    mediaIds,
    ensureUploaded(entry) {
      const attachment = listRequiredUploads(entry).find(
        ({ id }) => !mediaIds.has(id),
      );
      // A rejection means that the failure could not be stored. The entry stays queued and is retried later.
      if (attachment && !runningUploads.has(attachment.id))
        runUpload(entry, attachment).catch(() => {});
      return !attachment;
    },
    pruneUploads(entries) {
      const requiredIds = new Set(
        entries.flatMap(listRequiredUploads).map(({ id }) => id),
      );
      for (const [id, controller] of runningUploads)
        if (!requiredIds.has(id)) controller.abort();
      for (const id of mediaIds.keys())
        if (!requiredIds.has(id)) mediaIds.delete(id);
      progress.set(
        Object.fromEntries(
          Object.entries(progress.current()).filter(([id]) =>
            requiredIds.has(id),
          ),
        ),
      );
    },
    invalidateMediaIds: () => mediaIds.clear(),
  };
}
