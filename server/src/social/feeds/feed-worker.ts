// The entry point of the worker thread that `createWorkerFeedParser` starts for one feed.
import { parentPort, workerData } from 'node:worker_threads';
import { parseFeedDocument } from './feed-parser';

const [bytes, feedUrl, charset]: [Uint8Array, string, string?] = workerData;
parentPort?.postMessage(
  parseFeedDocument(Buffer.from(bytes), feedUrl, charset),
);
