import type { MessageReceipt, NewMessage } from '@pressrow/contract/chat.type';
import { cleanText } from '@pressrow/contract/text';
import { SECOND } from '@pressrow/contract/time';
import { incrementCounters } from '../analytics/counters';
import type { AppContext } from '../context.type';
import { runEventTransaction } from '../live/event-transaction';
import type { EventTransaction } from '../live/live.type';
import {
  HttpError,
  NotFoundError,
  RateLimitError,
} from '../platform/http-error';
import type { Flagger } from './flags/flagger';
import { findSendError, getInitialState, recordSend } from './intake-rules';
import {
  insertReaderMessages,
  loadBatchState,
  type AcceptedMessage,
  type IncomingMessage,
} from './intake.queries';
import { deriveMessageId } from './message.queries';
import { UnknownReaderError, type ReaderActor } from './reader.service';
import { createFlaggerLoader } from './word-list.service';

interface QueuedMessage {
  message: IncomingMessage;
  resolve(receipt: MessageReceipt): void;
  reject(error: unknown): void;
}

/** Resolves after the message's transaction has committed. */
type SubmitMessage = (
  reader: ReaderActor,
  message: NewMessage,
) => Promise<MessageReceipt>;
type Outcome = MessageReceipt | HttpError;

/** Bounds how long a post can wait for the event's lock. */
const MAX_BATCH_SIZE = 200;
const MAX_QUEUE_LENGTH = 5000;

/** Checks, flags and stores `batch`. A refused message does not affect the others. */
async function storeBatch(
  transaction: EventTransaction,
  flagMessage: Flagger,
  batch: QueuedMessage[],
): Promise<Map<QueuedMessage, Outcome>> {
  const { db, event, now } = transaction;
  const { senders, receipts, publicPostIds } = await loadBatchState(
    transaction,
    batch.map(entry => entry.message),
  );
  const accepted: AcceptedMessage[] = [];

  function admitMessage(message: IncomingMessage): Outcome {
    const { id, readerId, postId, text } = message;
    const sender = senders.get(readerId);
    if (!sender) return new UnknownReaderError();
    const earlierReceipt = receipts.get(id);
    if (earlierReceipt) return earlierReceipt;
    const sendError = findSendError(event, sender, now.getTime());
    if (sendError) return sendError;
    if (postId && !publicPostIds.has(postId)) return new NotFoundError('post');

    const flagReasons = flagMessage({
      text,
      language: event.language,
      authorName: sender.name,
      recentTexts: sender.recentTexts,
    });
    const receipt = { id, state: getInitialState(event, sender, flagReasons) };
    // A ban is silent: the reader gets the usual receipt, and nothing is stored.
    if (sender.isBanned) return receipt;

    const updatedSender = recordSend(sender, text, now.getTime());
    senders.set(readerId, updatedSender);
    receipts.set(id, receipt);
    accepted.push({
      id,
      readerId,
      postId,
      text,
      state: receipt.state,
      readerName: sender.name,
      // A match that ends inside a surrogate pair is invalid as jsonb, and would fail the whole batch.
      flagReasons: flagReasons.map(({ rule, match }) => ({
        rule,
        match: match && cleanText(match),
      })),
      rateLimitResetAt: new Date(updatedSender.rateLimitResetAt),
    });
    return receipt;
  }

  const outcomes = new Map(
    batch.map(entry => [entry, admitMessage(entry.message)]),
  );
  if (accepted.length > 0) {
    const commentedPostIds = accepted
      .filter(message => message.state === 'live')
      .flatMap(message => message.postId ?? []);
    await insertReaderMessages(transaction, accepted);
    await transaction.restampRows('posts', [...new Set(commentedPostIds)]);
    await incrementCounters(db, event.id, now, {
      chatMessages: accepted.length,
    });
  }
  return outcomes;
}

/** Group commit: the messages that arrive for an event during one transaction share the next. */
export function createMessageIntake(context: AppContext): SubmitMessage {
  const loadFlagger = createFlaggerLoader(context.db);
  const queuesByEventId = new Map<string, QueuedMessage[]>();

  async function commitBatch(
    { orgId, eventId }: ReaderActor,
    batch: QueuedMessage[],
  ): Promise<void> {
    try {
      const flagger = await loadFlagger(orgId);
      const outcomes = await runEventTransaction(
        context,
        eventId,
        transaction => storeBatch(transaction, flagger, batch),
        { isBatched: true },
      );
      for (const [entry, outcome] of outcomes) {
        if (outcome instanceof HttpError) entry.reject(outcome);
        else entry.resolve(outcome);
      }
    } catch (error) {
      for (const entry of batch) entry.reject(error);
    }
  }

  async function drainQueue(
    reader: ReaderActor,
    queue: QueuedMessage[],
  ): Promise<void> {
    queuesByEventId.set(reader.eventId, queue);
    while (queue.length > 0)
      await commitBatch(reader, queue.splice(0, MAX_BATCH_SIZE));
    queuesByEventId.delete(reader.eventId);
  }

  return (reader, { clientId, text, postId = null }) =>
    new Promise((resolve, reject) => {
      const { eventId, readerId } = reader;
      const id = deriveMessageId(eventId, readerId, clientId);
      const entry = {
        message: { id, readerId, postId, text },
        resolve,
        reject,
      };
      const queue = queuesByEventId.get(eventId);
      if (!queue) void drainQueue(reader, [entry]);
      else if (queue.length < MAX_QUEUE_LENGTH) queue.push(entry);
      else
        reject(
          new RateLimitError(
            'Chat is very busy. Try again in a moment',
            2 * SECOND,
          ),
        );
    });
}
