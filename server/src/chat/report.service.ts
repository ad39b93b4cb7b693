import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import { NotFoundError } from '../platform/http-error';
import { findBannedReaderIds } from './ban.queries';
import { createFlagger } from './flags/flagger';
import { getMessage } from './message.queries';
import type { ReaderActor } from './reader.service';

const MAX_STORED_REPORTS = 100;
/** Only its `reported` reason is used, which no word list affects. */
const flagMessage = createFlagger({ blocked: [], allowed: [] });

/** Counts one report for each reader and flags the message. It stays live. A banned reader's report is ignored. */
export function reportMessage(
  context: AppContext,
  { eventId, readerId }: ReaderActor,
  messageId: string,
): Promise<void> {
  async function storeReport(transaction: EventTransaction): Promise<void> {
    const { db, event } = transaction;
    const { state, text, flagReasons, reportCount } = await getMessage(
      db,
      eventId,
      messageId,
    );
    if (state !== 'live' || !event.chatEnabled)
      throw new NotFoundError('message');
    const bannedReaderIds = await findBannedReaderIds(transaction, [readerId]);
    if (bannedReaderIds.has(readerId) || reportCount >= MAX_STORED_REPORTS)
      return;

    const reportReasons = flagMessage({
      text,
      language: event.language,
      reportCount: reportCount + 1,
    }).filter(({ rule }) => rule === 'reported');
    const otherReasons = flagReasons.filter(({ rule }) => rule !== 'reported');
    await db.execute(
      `UPDATE messages SET reporter_ids = reporter_ids || $2::uuid, flag_reasons = $3, is_flagged = is_flagged OR $4, stamp = $5
       WHERE id = $1 AND $2 <> ALL(reporter_ids)`,
      [
        messageId,
        readerId,
        JSON.stringify([...otherReasons, ...reportReasons]),
        reportReasons.length > 0,
        transaction.reserveStamps(),
      ],
    );
  }
  return runEventTransaction(context, eventId, storeReport, {
    isBatched: true,
  });
}
