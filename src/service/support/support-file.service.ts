import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import type { Upload } from '@pressrow/contract/media.type';
import { v4 as generateUuid } from 'uuid';
import type { Device, PickedDocument } from '@/src/types/device.type';
import type { SupportFile } from '@/src/types/support.type';
import type { Api } from '../api.service';
import { sendNextPiece } from '../upload.service';

export type FileSource = 'gallery' | 'document';

export class FileSizeError extends Error {
  constructor(readonly bytes: number) {
    super(
      `Expected 1 to ${MEDIA_LIMITS.attachmentBytes} bytes, received ${bytes}`,
    );
  }
}

const MAX_FILE_NAME_LENGTH = 200;

/** Shrinks the picked photo or video, because originals often exceed the attachment limit. */
async function pickFromGallery(device: Device): Promise<PickedDocument | null> {
  const [media] = await device.pickers.fromGallery(1);
  if (!media) return null;
  if (media.kind === 'photo') {
    const { uri } = await device.resizePhoto(media, MEDIA_LIMITS.photoLongEdge);
    return { uri, name: 'photo.jpg', contentType: 'image/jpeg' };
  }
  const { uri } = await device.compressVideo(
    media,
    MEDIA_LIMITS.videoShortEdge,
    () => {},
  );
  return { uri, name: 'video.mp4', contentType: 'video/mp4' };
}

/** Copies the file that the user picks from `source` to permanent storage. Returns null if they cancel. */
export async function importSupportFile(
  device: Device,
  source: FileSource,
): Promise<SupportFile | null> {
  const pickedFile =
    source === 'gallery'
      ? await pickFromGallery(device)
      : await device.pickers.document();
  if (!pickedFile) return null;
  const storedName = generateUuid();
  const bytes = await device.files.keep(pickedFile.uri, storedName);
  if (bytes === 0 || bytes > MEDIA_LIMITS.attachmentBytes) {
    await device.files.remove(storedName);
    throw new FileSizeError(bytes);
  }
  return {
    storedName,
    // Truncating at the start keeps the extension.
    fileName: pickedFile.name.slice(-MAX_FILE_NAME_LENGTH),
    contentType: pickedFile.contentType,
    bytes,
  };
}

export function createFileUpload(
  api: Api,
  orgId: string,
  { fileName, contentType, bytes }: SupportFile,
): Promise<Upload> {
  return api.post('/media', {
    orgId,
    kind: 'attachment',
    fileName,
    contentType,
    bytes,
  });
}

/** Sends the bytes of `file` that `initialUpload` has not received yet. */
export async function finishFileUpload(
  device: Device,
  file: SupportFile,
  initialUpload: Upload,
  signal: AbortSignal,
): Promise<void> {
  let upload = initialUpload;
  while (upload.uploadState !== 'done') {
    upload = await sendNextPiece(device, file.storedName, upload, {
      signal,
      onProgress: () => {},
    });
  }
}
