import { randomUUID } from 'node:crypto';
import type {
  ListedState,
  MessageReceipt,
  NewMessage,
  Reader,
} from '@pressrow/contract/chat.type';
import type { Queryable } from '../../server/src/platform/database';
import {
  createHttpClient,
  requireSuccess,
  type HttpClient,
} from './http-client';

/** Returns `reader` with a client for the public routes of `event` on `serverUrl`. */
export function connectReader(
  serverUrl: string,
  event: { embedKey: string },
  { id, name, token }: Reader,
) {
  const client = createHttpClient(
    `${serverUrl}/public/${event.embedKey}`,
    token,
  );
  /** Resolves with the response, whatever its status. */
  const postMessage = (text: string, fields: Partial<NewMessage> = {}) =>
    client.post('/messages', { clientId: randomUUID(), text, ...fields });
  return {
    ...client,
    id,
    name,
    token,
    postMessage,
    /** Resolves with the receipt, and throws if the message is refused. */
    sendMessage: (
      text: string,
      fields?: Partial<NewMessage>,
    ): Promise<MessageReceipt> => requireSuccess(postMessage(text, fields)),
  };
}

export async function createReader(
  serverUrl: string,
  event: { embedKey: string },
  name = 'Grum',
) {
  const reader = await requireSuccess(
    createHttpClient(serverUrl).post(`/public/${event.embedKey}/readers`, {
      name,
    }),
  );
  return connectReader(serverUrl, event, reader);
}

/** Returns the text of each message on the page at `path`. */
export async function listTexts(
  client: HttpClient,
  path: string,
): Promise<string[]> {
  const { items } = await requireSuccess(client.get(path));
  return items.map((message: { text: string }) => message.text);
}

const READER_COUNT = 1000;
/** Keeps each statement within the pool's query timeout. */
const ROWS_PER_STATEMENT = 20_000;

/** Inserts `count` chat messages, "Message 1" first and every 20th flagged, directly into the database. It sends no NOTIFY. */
export async function insertMessages(
  db: Queryable,
  eventId: string,
  count: number,
  state: ListedState = 'live',
) {
  const readers = await db.queryRows<{ id: string }>(
    `INSERT INTO readers (org_id, name, created_at)
     SELECT org_id, 'Reader ' || index, now() FROM events, generate_series(1, $2) index WHERE id = $1 RETURNING id`,
    [eventId, Math.min(count, READER_COUNT)],
  );
  for (let offset = 0; offset < count; offset += ROWS_PER_STATEMENT) {
    await db.execute(
      `WITH event AS (UPDATE events SET latest_stamp = latest_stamp + $2 WHERE id = $1 RETURNING latest_stamp),
       generated AS (
         SELECT $3 + index AS number, ($3 + index - 1) % cardinality($4::uuid[]) + 1 AS reader_number,
           latest_stamp - $2 + index AS stamp
         FROM event, generate_series(1, $2::integer) index)
       INSERT INTO messages (id, event_id, reader_id, reader_name, text, state, state_before_hide, is_flagged, flag_reasons,
         created_at, stamp, created_stamp, published_stamp)
       SELECT gen_random_uuid(), $1, ($4::uuid[])[reader_number], 'Reader ' || reader_number, 'Message ' || number, $5::text,
         'pending', number % 20 = 0, CASE WHEN number % 20 = 0 THEN '[{"rule": "repeat"}]' ELSE '[]' END::jsonb,
         now(), stamp, stamp, CASE WHEN $5 = 'live' THEN stamp END
       FROM generated`,
      [
        eventId,
        Math.min(ROWS_PER_STATEMENT, count - offset),
        offset,
        readers.map(reader => reader.id),
        state,
      ],
    );
  }
}
