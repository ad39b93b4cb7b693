import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import { v4 as generateUuid } from 'uuid';
import type { CapturedMedia } from '@/src/types/device.type';
import type { Attachment } from '@/src/types/draft.type';
import type { Session } from './session.service';
import { readJson } from './storage.service';

/** An attachment's upload state, stored on the device so that the upload resumes after a restart. */
interface UploadRecord {
  /** The resized or compressed file in `device.files`. */
  fileName: string;
  bytes: number;
  mediaId: string | null;
}

/** A photo or video that cannot be published, found on the device. */
export class MediaError extends Error {
  constructor(
    readonly code: 'video_too_long' | 'media_too_large' | 'media_unreadable',
  ) {
    super(`Media rejected: ${code}`);
  }
}

const COMPRESSED_SUFFIX = '.compressed';

function getRecordKey(attachmentId: string): string {
  return `upload/${attachmentId}`;
}

function throwUnreadable(): never {
  throw new MediaError('media_unreadable');
}

export function saveUploadRecord(
  { storage }: Session,
  attachmentId: string,
  record: UploadRecord,
): Promise<void> {
  return storage.set(getRecordKey(attachmentId), JSON.stringify(record));
}

export async function removeAttachmentFiles(
  { device, storage }: Session,
  attachmentId: string,
): Promise<void> {
  await storage.remove(getRecordKey(attachmentId));
  await device.files.remove(attachmentId + COMPRESSED_SUFFIX);
  await device.files.remove(attachmentId);
}

/** Lists the ids of this user's attachments that have a file on the device. */
export async function listStoredAttachmentIds({
  storage,
}: Session): Promise<string[]> {
  const prefix = getRecordKey('');
  return (await storage.entries(prefix)).map(([key]) =>
    key.slice(prefix.length),
  );
}

/** Moves `media` to permanent storage. A photo is resized now. A video is compressed later, so that posting does not wait. */
export async function importMedia(
  session: Session,
  media: CapturedMedia,
): Promise<Attachment> {
  const { device, storage } = session;
  if (Math.round(media.durationSec ?? 0) > MEDIA_LIMITS.videoSeconds)
    throw new MediaError('video_too_long');
  const id = generateUuid();
  const isPhoto = media.kind === 'photo';
  const { uri, ...properties } = isPhoto
    ? await device
        .resizePhoto(media, MEDIA_LIMITS.photoLongEdge)
        .catch(throwUnreadable)
    : media;
  // The empty record is written first, so that `listStoredAttachmentIds` finds the file after a crash.
  await storage.set(getRecordKey(id), 'null');
  const bytes = await device.files.keep(uri, id);
  if (isPhoto && bytes > MEDIA_LIMITS.photoBytes) {
    await removeAttachmentFiles(session, id);
    throw new MediaError('media_too_large');
  }
  if (isPhoto)
    await saveUploadRecord(session, id, { fileName: id, bytes, mediaId: null });
  return { ...properties, id, caption: '', credit: '', alt: '', remote: null };
}

/** Returns the upload record of `attachment`, after compressing it if it is a video that has none yet. */
export async function prepareUpload(
  session: Session,
  attachment: Attachment,
  onProgress: (fraction: number) => void,
): Promise<UploadRecord> {
  const { device, storage } = session;
  const storedRecord = await readJson<UploadRecord>(
    storage,
    getRecordKey(attachment.id),
  );
  if (storedRecord) return storedRecord;
  const source = {
    ...attachment,
    uri: await device.files.uriOf(attachment.id),
  };
  const { uri } = await device
    .compressVideo(source, MEDIA_LIMITS.videoShortEdge, onProgress)
    .catch(throwUnreadable);
  const fileName = attachment.id + COMPRESSED_SUFFIX;
  const record = {
    fileName,
    bytes: await device.files.keep(uri, fileName),
    mediaId: null,
  };
  if (record.bytes > MEDIA_LIMITS.videoBytes)
    throw new MediaError('media_too_large');
  await saveUploadRecord(session, attachment.id, record);
  return record;
}
