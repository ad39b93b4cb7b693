import type { IncomingMessage, ServerResponse } from 'node:http';
import { stamp } from '@pressrow/contract/field.schema';
import {
  CHANGES_PER_REPLY,
  MAX_REPLIES_BEHIND,
} from '@pressrow/contract/limits';
import Joi from 'joi';
import type { AppContext } from '../context.type';
import { NotFoundError } from '../platform/http-error';
import { parseQueryString } from '../platform/request';
import { parseInput } from '../platform/validation';
import { queryChanges } from './change.queries';
import type { Channel } from './channel';
import { encodeServerSentEvent, type Replay } from './reader-group';

/** Without `since`, the stream starts at the present and replays nothing. */
const streamQuerySchema = Joi.object<{ since: number }>({
  since: stamp.default(Number.MAX_SAFE_INTEGER),
});
const MAX_REPLAY_ROWS = MAX_REPLIES_BEHIND * CHANGES_PER_REPLY;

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
  const { since } = parseInput(streamQuerySchema, {
    since: request.headers['last-event-id'] || parseQueryString(request).since,
  });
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
