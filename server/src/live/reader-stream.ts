import type { IncomingMessage, ServerResponse } from 'node:http';
import { sinceSchema } from '@pressrow/contract/field.schema';
import {
  CHANGES_PER_REPLY,
  MAX_REPLIES_BEHIND,
} from '@pressrow/contract/limits';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../context.type';
import { createSharedDelay } from '../platform/concurrency';
import { NotFoundError } from '../platform/http-error';
import { parseQueryString } from '../platform/request';
import { parseInput } from '../platform/validation';
import { queryChanges } from './change.queries';
import type { Channel } from './channel';
import { encodeServerSentEvent, type Replay } from './reader-group';

/** A reconnecting audience sends the same few values, so each is validated only once. */
const stampsByText = new LRUCache<string, number>({
  max: 100,
  memoMethod: since => parseInput(sinceSchema, { since }).since,
});
/** Node accepts one connection in each turn of the event loop. Answering them in batches takes less CPU. */
const waitForBatch = createSharedDelay(10);
const MAX_REPLAY_ROWS = MAX_REPLIES_BEHIND * CHANGES_PER_REPLY;

/** Without a stamp, the stream starts at the present and replays nothing. */
function parseReaderStamp(request: IncomingMessage): number {
  const since =
    request.headers['last-event-id'] || parseQueryString(request).since;
  return since === undefined
    ? Number.MAX_SAFE_INTEGER
    : stampsByText.memo(String(since));
}

async function loadReplay(
  { db, live }: AppContext,
  eventId: string,
  since: number,
): Promise<Replay> {
  const batch = await queryChanges(db, live.changeSources, {
    eventId,
    since,
    limit: MAX_REPLAY_ROWS,
    publicOnly: true,
  });
  if (batch.isEventDeleted) throw new NotFoundError('liveblog');
  const body = batch.more
    ? Buffer.from('data: [{"type":"reset"}]\n\n')
    : encodeServerSentEvent(batch.toPublicChanges());
  return { body, stamp: batch.stamp };
}

/** Answers with server-sent events: first the changes after the reader's stamp, then live ones. */
export async function openReaderStream(
  context: AppContext,
  channel: Channel,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const since = parseReaderStamp(request);
  await waitForBatch();
  // Without chunked encoding, the same encoded bytes can be written directly to every socket.
  response.removeHeader('Transfer-Encoding');
  response.writeHead(200, {
    'Access-Control-Allow-Origin': '*',
    'Cache-Control': 'no-cache, no-transform',
    Connection: 'close',
    'Content-Type': 'text/event-stream; charset=utf-8',
    'X-Accel-Buffering': 'no',
  });
  if (request.method === 'HEAD') {
    response.end();
    return;
  }
  // A cached replay is ready within this turn of the event loop, and then shares the headers' system call.
  request.socket.cork();
  setImmediate(() => request.socket.uncork());
  response.flushHeaders();
  const writeReplay = channel.readers.addReader(request.socket);
  writeReplay(
    await channel.getCached(`replay ${since}`, () =>
      loadReplay(context, channel.eventId, since),
    ),
  );
}
