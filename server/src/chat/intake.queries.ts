import type { MessageReceipt } from '@pressrow/contract/chat.type';
import type { FlagReason } from '@pressrow/contract/flag.type';
import type { EventTransaction } from '../live/live.type';
import { aggregateAsJson } from '../platform/pagination';
import { RECENT_TEXT_COUNT, type Sender } from './intake-rules';

export interface IncomingMessage {
  id: string;
  readerId: string;
  postId: string | null;
  text: string;
}

export interface AcceptedMessage extends IncomingMessage, MessageReceipt {
  readerName: string;
  flagReasons: FlagReason[];
  rateLimitResetAt: Date;
}

/** What the database holds about the messages of one batch. */
interface BatchState {
  senders: Map<string, Sender>;
  /** By message id, for the messages that are already stored. */
  receipts: Map<string, MessageReceipt>;
  publicPostIds: Set<string>;
}

const SENDERS_SQL = `
  SELECT id, name, history.*,
    (SELECT true FROM bans WHERE reader_id = readers.id AND is_ban_active(bans, $1, $2) LIMIT 1) IS NOT NULL AS "isBanned",
    $6 AND (SELECT true FROM messages WHERE reader_id = readers.id AND state = 'live' ORDER BY event_id LIMIT 1) IS NULL
      AS "isHeldAsNew"
  FROM readers, LATERAL (
    SELECT coalesce(extract(epoch FROM max(created_at)) * 1000, 0) AS "lastSentAt",
      coalesce(extract(epoch FROM max(rate_limit_reset_at)) * 1000, 0) AS "rateLimitResetAt",
      coalesce(array_agg(text), '{}') AS "recentTexts"
    FROM (SELECT text, created_at, rate_limit_reset_at FROM messages WHERE reader_id = readers.id AND event_id = $1
      ORDER BY created_stamp DESC LIMIT ${RECENT_TEXT_COUNT}) recent) history
  WHERE id = ANY($3)`;

/** A receipt never tells the sender that their message was hidden or deleted. */
const RECEIPTS_SQL = `SELECT id, CASE WHEN published_stamp IS NULL THEN 'pending' ELSE 'live' END AS state
  FROM messages WHERE id = ANY($4)`;

export async function loadBatchState(
  { db, event, now }: EventTransaction,
  messages: readonly IncomingMessage[],
): Promise<BatchState> {
  const { senders, receipts, postIds } = await db.queryOne<{
    senders: Sender[];
    receipts: MessageReceipt[];
    postIds: string[];
  }>(
    `SELECT ${aggregateAsJson(SENDERS_SQL)} AS senders, ${aggregateAsJson(RECEIPTS_SQL)} AS receipts,
       ARRAY(SELECT id FROM posts WHERE id = ANY($5) AND event_id = $1 AND is_public) AS "postIds"`,
    [
      event.id,
      now,
      messages.map(message => message.readerId),
      messages.map(message => message.id),
      messages.flatMap(message => message.postId ?? []),
      event.chatControls.holdNewReaders,
    ],
  );
  return {
    senders: new Map(senders.map(sender => [sender.id, sender])),
    receipts: new Map(receipts.map(receipt => [receipt.id, receipt])),
    publicPostIds: new Set(postIds),
  };
}

export async function insertReaderMessages(
  { db, event, now, reserveStamps }: EventTransaction,
  messages: readonly AcceptedMessage[],
): Promise<void> {
  const rows = messages.map(message => ({
    ...message,
    stamp: reserveStamps(),
  }));
  await db.execute(
    `INSERT INTO messages (id, event_id, post_id, reader_id, reader_name, text, state, is_flagged, flag_reasons, created_at,
       rate_limit_reset_at, stamp, created_stamp, published_stamp)
     SELECT id, $1, "postId", "readerId", "readerName", text, state, "flagReasons" <> '[]', "flagReasons", $2,
       "rateLimitResetAt", stamp, stamp, CASE WHEN state = 'live' THEN stamp END
     FROM json_to_recordset($3) AS message (id uuid, "postId" uuid, "readerId" uuid, "readerName" text, text text,
       state text, "flagReasons" jsonb, "rateLimitResetAt" timestamptz, stamp bigint)`,
    [event.id, now, JSON.stringify(rows)],
  );
}
