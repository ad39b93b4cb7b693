import type { Upload } from '@pressrow/contract/media.type';
import { isPermanentRefusal, isRefusal } from '@/src/libs/failure';
import type { Device } from '@/src/types/device.type';
import type { Attachment } from '@/src/types/draft.type';
import type { OutboxTimings } from '@/src/types/outbox.type';
import { prepareUpload, saveUploadRecord } from '../attachment.service';
import type { Session } from '../session.service';
import { sendNextPiece, type TransferOptions } from '../upload.service';

interface AttachmentUploadOptions extends TransferOptions {
  orgId: string;
  timings: OutboxTimings;
}

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
/** The part of the progress bar that compression takes. */
const COMPRESSION_SHARE = { photo: 0, video: 0.25 };

/** Resolves after `delayMs` while online, as soon as the device reconnects, or when `signal` aborts. */
function waitForRetry(
  { online }: Device,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => online.current() && finishWaiting(),
      delayMs,
    );
    const unsubscribe = online.subscribe(
      isOnline => isOnline && finishWaiting(),
    );
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/**
 * Uploads `attachment` and returns its media id. A piece that fails while the server is reachable uses one of
 * `timings.uploadRetryDelaysMs`, and progress resets that count. An unreachable server is retried without limit.
 */
export async function uploadAttachment(
  session: Session,
  attachment: Attachment,
  { orgId, timings, signal, onProgress }: AttachmentUploadOptions,
): Promise<string> {
  const { api, device } = session;
  const { kind } = attachment;
  const compressionShare = COMPRESSION_SHARE[kind];
  const transferOptions: TransferOptions = {
    signal,
    onProgress: fraction =>
      onProgress(compressionShare + (1 - compressionShare) * fraction),
  };
  let record = await prepareUpload(session, attachment, fraction =>
    onProgress(compressionShare * fraction),
  );
  let confirmedBytes = 0;
  let pieceFailureCount = 0;
  let unreachableCount = 0;

  /** Starts a new upload when there is none, or when the server has expired the earlier one. */
  async function openUpload(): Promise<Upload> {
    try {
      if (record.mediaId)
        return await api.get<Upload>(`/media/${record.mediaId}`);
    } catch (error) {
      if (!isRefusal(error, 404)) throw error;
    }
    const upload = await api.post<Upload>('/media', {
      orgId,
      kind,
      contentType: CONTENT_TYPES[kind],
      bytes: record.bytes,
    });
    record = { ...record, mediaId: upload.id };
    await saveUploadRecord(session, attachment.id, record);
    return upload;
  }

  while (!signal.aborted) {
    let upload: Upload | undefined;
    try {
      upload = await openUpload();
      unreachableCount = 0;
      while (upload.uploadState !== 'done') {
        if (upload.receivedBytes !== confirmedBytes) pieceFailureCount = 0;
        confirmedBytes = upload.receivedBytes;
        upload = await sendNextPiece(
          device,
          record.fileName,
          upload,
          transferOptions,
        );
      }
      return upload.id;
    } catch (error) {
      // A 409 means that the offset was out of date, which the next `openUpload` corrects.
      if (signal.aborted || (isPermanentRefusal(error) && error.status !== 409))
        throw error;
      const isPieceFailure = upload !== undefined && device.online.current();
      const delayMs = isPieceFailure
        ? timings.uploadRetryDelaysMs[pieceFailureCount++]
        : timings.getRetryDelayMs(++unreachableCount);
      if (delayMs === undefined) throw error;
      await waitForRetry(device, delayMs, signal);
    }
  }
  throw new Error(`Upload of attachment ${attachment.id} was aborted`);
}
