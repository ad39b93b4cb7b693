import type { PieceUpload } from '@/src/types/device.type';

export function putPiece(
  file: Blob,
  { url, headers, start, length, signal, onProgress }: PieceUpload,
): Promise<{ status: number; body: string }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    let sent = 0;

    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.addEventListener('progress', ({ loaded }) => {
      sent = Math.max(sent, loaded);
      onProgress(sent);
    });
    request.addEventListener('loadend', () => {
      signal.removeEventListener('abort', abort);
      if (request.status === 0) reject(new Error('The upload got no reply'));
      else resolve({ status: request.status, body: request.responseText });
    });
    signal.addEventListener('abort', abort);
    request.send(file.slice(start, start + length));
  });
}
