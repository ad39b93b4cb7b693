import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import type { Upload } from '@pressrow/contract/media.type';
import { NoReply } from '@/src/libs/failure';
import type { Device } from '@/src/types/device.type';
import { parseResponse } from './http.service';

export interface TransferOptions {
  signal: AbortSignal;
  /** Receives the fraction of the whole file that has been sent, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Sends the piece of `fileName` that starts at `upload.receivedBytes`, and returns the upload's new state. */
export async function sendNextPiece(
  device: Device,
  fileName: string,
  upload: Upload,
  { signal, onProgress }: TransferOptions,
): Promise<Upload> {
  const start = upload.receivedBytes;
  const length = Math.min(MEDIA_LIMITS.pieceBytes, upload.bytes - start);
  const { status, data } = await device.files
    .uploadPiece({
      name: fileName,
      start,
      length,
      url: upload.uploadUrl,
      headers: {
        'Content-Range': `bytes ${start}-${start + length - 1}/${upload.bytes}`,
      },
      onProgress: sentBytes => onProgress((start + sentBytes) / upload.bytes),
      signal,
    })
    .then(response => ({
      status: response.status,
      data: JSON.parse(response.body),
    }))
    .catch(() => {
      throw new NoReply();
    });
  return parseResponse<Upload>(status, data);
}
