import type { Page } from '@pressrow/contract/api.type';
import type { Paging } from '@pressrow/contract/field.schema';
import type { ThreadListQuery } from '@pressrow/contract/support.schema';
import type {
  SupportMessage,
  SupportThreadSummary,
} from '@pressrow/contract/support.type';
import { createDownloadUrl } from '../media/upload.service';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import { buildPage, MAX_POSITION } from '../platform/pagination';
import type { Platform } from '../platform/platform.type';
import { parseUuid } from '../platform/validation';

interface MessageRow extends Omit<SupportMessage, 'attachment'> {
  mediaId: string | null;
  fileName: string | null;
  bytes: number;
}

/** Selects the messages of organisation $1. */
const MESSAGES_SQL = `
  SELECT message.id, message.org_id AS "orgId", client_id AS "clientId", author_id AS "authorId",
    users.name AS "authorName", from_staff AS "fromStaff", text, device, position,
    format_iso(message.created_at) AS "createdAt",
    media.id AS "mediaId", media.object_key AS "attachmentKey", media.file_name AS "fileName", media.bytes
  FROM support_messages message
  JOIN users ON users.id = author_id
  LEFT JOIN media ON media.id = media_id
  WHERE message.org_id = $1`;

function toSupportMessage(
  platform: Platform,
  { mediaId, fileName, bytes, ...message }: MessageRow,
): SupportMessage {
  const attachment = mediaId
    ? { fileName, bytes, url: createDownloadUrl(platform, mediaId) }
    : null;
  return { ...message, attachment };
}

export async function getSupportMessage(
  platform: Platform,
  orgId: string,
  messageId: unknown,
): Promise<SupportMessage> {
  const row = await platform.db.queryOptional<MessageRow>(
    `${MESSAGES_SQL} AND message.id = $2`,
    [orgId, parseUuid(messageId)],
  );
  if (!row) throw new NotFoundError('message');
  return toSupportMessage(platform, row);
}

export async function listSupportMessages(
  platform: Platform,
  orgId: string,
  { cursor = MAX_POSITION, limit }: Paging,
): Promise<Page<SupportMessage>> {
  const rows = await platform.db.queryRows<MessageRow>(
    `${MESSAGES_SQL} AND position < $2 ORDER BY position DESC LIMIT $3`,
    [orgId, cursor, limit + 1],
  );
  return buildPage(
    rows.map(row => toSupportMessage(platform, row)),
    limit,
  );
}

export async function listThreads(
  db: Queryable,
  { cursor = MAX_POSITION, limit, waiting }: ThreadListQuery,
): Promise<Page<SupportThreadSummary>> {
  const rows = await db.queryRows<SupportThreadSummary>(
    `SELECT org_id AS id, org_id AS "orgId", organisations.name AS "orgName", is_waiting AS "isWaiting", position,
       json_build_object('authorName', users.name, 'text', text, 'createdAt', format_iso(message.created_at))
         AS "lastMessage"
     FROM (SELECT * FROM support_threads WHERE position < $1 AND ($3::boolean IS NULL OR is_waiting = $3)
       ORDER BY position DESC LIMIT $2) thread
     CROSS JOIN LATERAL (SELECT author_id, text, created_at FROM support_messages
       WHERE org_id = thread.org_id AND position = thread.position LIMIT 1) message
     JOIN organisations ON organisations.id = org_id
     JOIN users ON users.id = author_id
     ORDER BY position DESC`,
    [cursor, limit + 1, waiting],
  );
  return buildPage(rows, limit);
}
