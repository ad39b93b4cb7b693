import type { PieceUpload } from '@/src/types/device.type';

export interface UploadReply {
  status: number;
  body: string;
}

interface UploadResult {
  statusCode?: number;
  body: string;
}

interface RunningUpload {
  promise: Promise<UploadResult>;
  stop(): void;
}

/** iOS gives up after this long without progress. Android would wait for ever. */
const STALLED_AFTER_MS = 60_000;

async function replyOf(upload: RunningUpload): Promise<UploadReply> {
  const { statusCode, body } = await upload.promise.catch(
    (error: Error & { result?: UploadResult }) => {
      // react-native-fs rejects from status 400, with the reply on the error.
      if (error.result) return error.result;
      throw error;
    },
  );
  // On iOS a lost connection resolves, without a status.
  if (!statusCode) throw new Error('The upload got no reply');
  return { status: statusCode, body };
}

/** Starts an upload and waits for its reply. It never waits for a stop to take effect, since Android ignores one. */
export function awaitReply(
  start: (onProgress: PieceUpload['onProgress']) => RunningUpload,
  { signal, onProgress }: Pick<PieceUpload, 'signal' | 'onProgress'>,
): Promise<UploadReply> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('The upload was stopped');
    let waiting = true;
    const upload = start(sentBytes => {
      if (!waiting) return;
      clearTimeout(stall);
      stall = setTimeout(giveUp, STALLED_AFTER_MS);
      onProgress(sentBytes);
    });
    let stall = setTimeout(giveUp, STALLED_AFTER_MS);

    function stopWaiting(): void {
      waiting = false;
      clearTimeout(stall);
      signal.removeEventListener('abort', giveUp);
    }

    function giveUp(): void {
      stopWaiting();
      upload.stop();
      reject(new Error('The upload was stopped'));
    }

    signal.addEventListener('abort', giveUp);
    replyOf(upload).finally(stopWaiting).then(resolve, reject);
  });
}
