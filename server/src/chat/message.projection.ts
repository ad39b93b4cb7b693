import type { RowChange } from '@pressrow/contract/change.type';
import type {
  ChatChange,
  ChatMessage,
  PublicMessage,
} from '@pressrow/contract/chat.type';
import { findLinks } from '@pressrow/contract/find-links';
import type { ChangeSource } from '../live/live.type';

const POST_EXCERPT_LENGTH = 120;

/** Selects a `ChatMessage` from `messages`. */
export const MESSAGE_COLUMNS = `id, event_id AS "eventId", post_id AS "postId", reader_id AS "readerId",
  reader_name AS "readerName", reader_id IS NULL AS "fromPublisher", text, state, stamp, position,
  is_flagged AS flagged, flag_reasons AS "flagReasons", cardinality(reporter_ids) AS "reportCount",
  format_iso(created_at) AS "createdAt", decision, decided_by AS "decidedBy", format_iso(decided_at) AS "decidedAt",
  (SELECT name FROM users WHERE users.id = decided_by) AS "decidedByName", reply_to_id AS "replyToId",
  (SELECT json_build_object('readerName', quoted.reader_name, 'text', quoted.text) FROM messages quoted
   WHERE quoted.id = messages.reply_to_id AND quoted.state = 'live') AS "replyTo",
  (SELECT left(coalesce(headline, body), ${POST_EXCERPT_LENGTH}) FROM posts WHERE posts.id = messages.post_id) AS "postExcerpt"`;

/** True while readers may see the chat room or comment thread that a row of `messages` is in. $1 is its event's id. */
const IS_THREAD_PUBLIC_SQL = `((SELECT chat_enabled FROM events WHERE events.id = $1)
  AND (post_id IS NULL OR (SELECT is_public FROM posts WHERE posts.id = messages.post_id)))`;

/** Requires a live `message`. Fields are listed one by one, so that a new column is private by default. */
export function toPublicMessage(message: ChatMessage): PublicMessage {
  return {
    id: message.id,
    postId: message.postId,
    readerName: message.readerName,
    text: message.text,
    links: findLinks(message.text),
    fromPublisher: message.fromPublisher,
    replyTo: message.replyTo,
    createdAt: message.createdAt,
    stamp: message.stamp,
    position: message.position,
  };
}

function toRemoval({
  id,
  stamp,
}: ChatMessage): RowChange<'chat.update', never> {
  return { type: 'chat.update', stamp, data: { id, removed: true } };
}

function getChangeType({ stamp, position }: ChatMessage): ChatChange['type'] {
  return stamp === position ? 'chat.message' : 'chat.update';
}

export const MESSAGE_CHANGE_SOURCE: ChangeSource<
  ChatMessage & { isThreadPublic: boolean; wasPublished: boolean }
> = {
  selectSql: `SELECT ${MESSAGE_COLUMNS}, ${IS_THREAD_PUBLIC_SQL} AS "isThreadPublic",
      published_stamp IS NOT NULL AS "wasPublished"
    FROM messages WHERE event_id = $1`,
  everPublicSql: 'published_stamp IS NOT NULL',
  toConsoleChange({ isThreadPublic, wasPublished, ...message }) {
    if (message.state === 'deleted') return toRemoval(message);
    const type =
      message.decision === 'approve' ? 'chat.update' : getChangeType(message);
    return { type, stamp: message.stamp, data: message };
  },
  toPublicChange(row) {
    if (!row.wasPublished) return null;
    if (row.state !== 'live' || !row.isThreadPublic) return toRemoval(row);
    return {
      type: getChangeType(row),
      stamp: row.stamp,
      data: toPublicMessage(row),
    };
  },
};
