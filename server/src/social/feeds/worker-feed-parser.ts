import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@pressrow/contract/time';
import { createKeyedMutex } from '../../platform/concurrency';
import {
  parseFeedDocument,
  type FeedDocument,
  type FeedParser,
} from './feed-parser';

/** A feed up to this size parses in less time than a worker takes to start. */
const MAX_MAIN_THREAD_BYTES = 128 * 1024;
const WORKER_TIMEOUT_MS = 20 * SECOND;
const WORKER_HEAP_MB = 512;

async function parseInWorker(
  workerPath: string,
  workerData: Parameters<FeedParser>,
): Promise<FeedDocument> {
  const worker = new Worker(workerPath, {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const [document] = await once(worker, 'message', {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    return document;
  } finally {
    // Without a listener, an error that is emitted during termination would end the process.
    await worker.on('error', () => undefined).terminate();
  }
}

/** Returns a parser that runs `workerPath`, the bundle of feed-worker.ts, for large feeds, one at a time. */
export function createWorkerFeedParser(workerPath: string): FeedParser {
  const workerMutex = createKeyedMutex();
  return (bytes, feedUrl, charset) =>
    bytes.length <= MAX_MAIN_THREAD_BYTES
      ? parseFeedDocument(bytes, feedUrl, charset)
      : workerMutex.runExclusive(workerPath, () =>
          parseInWorker(workerPath, [bytes, feedUrl, charset]),
        );
}
