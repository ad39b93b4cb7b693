import type { IncomingMessage } from 'node:http';
import type { Reader, ReaderRecord } from '@pressrow/contract/chat.type';
import type { EventActor } from '../accounts/access';
import { incrementCounters } from '../analytics/counters';
import type { AppContext } from '../context.type';
import { isSameSecret, signText } from '../platform/crypto';
import {
  NotFoundError,
  RuleViolationError,
  UnauthorizedError,
} from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import { getBearerToken } from '../platform/request';
import { parseUuid } from '../platform/validation';
import { listReaderBans } from './ban.queries';
import { isNameReserved } from './reserved-names';

export interface ReaderActor {
  readerId: string;
  orgId: string;
  eventId: string;
}

const VISIBLE_CHARACTER =
  /[^\p{C}\p{Z}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export class UnknownReaderError extends UnauthorizedError {
  constructor() {
    super('Choose a name to join the chat');
  }
}

/** The token is signed, so a request with a bad one is refused without a query. */
export function createReaderToken(
  secret: string,
  orgId: string,
  readerId: string,
): string {
  return `${readerId}.${signText(secret, `reader:${orgId}:${readerId}`)}`;
}

/** Throws a 401 unless the request's token was issued by the organisation that owns `embedKey`. */
export async function authenticateReader(
  { live, settings }: AppContext,
  embedKey: string,
  request: IncomingMessage,
): Promise<ReaderActor> {
  const { orgId, eventId } = await live.channels.openByEmbedKey(embedKey);
  const token = getBearerToken(request);
  const readerId = parseUuid(token.split('.')[0]);
  if (
    !readerId ||
    !isSameSecret(token, createReaderToken(settings.SECRET, orgId, readerId))
  )
    throw new UnknownReaderError();
  return { orgId, eventId, readerId };
}

export async function createReader(
  { db, clock, settings }: Platform,
  { orgId, eventId }: Omit<ReaderActor, 'readerId'>,
  name: string,
): Promise<Reader> {
  if (!VISIBLE_CHARACTER.test(name))
    throw new RuleViolationError(
      'name_blank',
      'Choose a name that others can see',
      'name',
    );
  if (await isNameReserved(db, orgId, name))
    throw new RuleViolationError(
      'name_reserved',
      'That name belongs to the newsroom. Choose another',
      'name',
    );
  const now = clock.now();
  const { id } = await db.queryOne<{ id: string }>(
    'INSERT INTO readers (org_id, name, created_at) VALUES ($1, $2, $3) RETURNING id',
    [orgId, name, now],
  );
  await incrementCounters(db, eventId, now, { newReaders: 1 });
  return { id, name, token: createReaderToken(settings.SECRET, orgId, id) };
}

export async function getReaderRecord(
  { db, clock }: Platform,
  { orgId, eventId }: EventActor,
  readerId: unknown,
): Promise<ReaderRecord> {
  const record = await db.queryOptional<Omit<ReaderRecord, 'bans'>>(
    `SELECT id, name, format_iso(created_at) AS "createdAt", totals.*,
       (SELECT count(*) FROM bans WHERE reader_id = $1) AS "banCount"
     FROM readers, (
       SELECT count(*) AS "messageCount", count(*) FILTER (WHERE state IN ('hidden', 'deleted')) AS "removedCount"
       FROM messages WHERE reader_id = $1) totals
     WHERE id = $1 AND org_id = $2`,
    [parseUuid(readerId), orgId],
  );
  if (!record) throw new NotFoundError('reader');
  return {
    ...record,
    bans: await listReaderBans(db, record.id, eventId, clock.now()),
  };
}
