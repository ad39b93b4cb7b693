import { DAY, HOUR, SECOND } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { runEventTransaction } from '../../live/event-transaction';
import { addMilliseconds } from '../../platform/clock';
import type { Job } from '../../platform/jobs';
import { runWithAccount } from '../connections/account-access';
import { toNetworkError, type NetworkError } from '../networks/network-error';
import type { PublishedPost } from '../networks/network.type';
import {
  CLAIM_TIMEOUT_MS,
  findEarlierAttempt,
  sendCrossPost,
  type ClaimedCrossPost,
  type OutgoingCrossPost,
} from './cross-post-sender';

export const CROSS_POST_JOB_NAME = 'send_cross_post';
const MAX_SEND_ATTEMPTS = 3;
/** Gives a post whose create call went unanswered time to appear in the account's timeline. */
const RETRY_DELAY_MS = 20 * SECOND;
const MAX_RETRY_DELAY_MS = HOUR;
const MAX_DELETE_ATTEMPTS = (30 * DAY) / MAX_RETRY_DELAY_MS;

async function scheduleRetry(
  { db, clock }: AppContext,
  { id, claimId, failureCount }: ClaimedCrossPost,
  error: NetworkError,
): Promise<void> {
  const backoffMs = Math.min(
    RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  const delayMs = Math.max(backoffMs, error.options.retryAfterMs ?? 0);
  await db.execute(
    'UPDATE cross_posts SET failure_count = failure_count + 1, claim_id = NULL, due_at = $3 WHERE id = $1 AND claim_id = $2',
    [id, claimId, addMilliseconds(clock.now(), delayMs)],
  );
}

/** If the post was deleted during the call, the row stays due, so that the next run withdraws it. */
function recordResult(
  context: AppContext,
  { id, claimId, eventId, postId }: OutgoingCrossPost,
  result: Partial<PublishedPost> & { error?: string },
): Promise<void> {
  return runEventTransaction(
    context,
    eventId,
    async ({ db, now, restampRows }) => {
      await db.execute(
        `UPDATE cross_posts SET status = $3, external_id = $4, url = $5, error = $6, failure_count = 0,
           due_at = CASE WHEN is_withdrawn THEN $7::timestamptz END
         WHERE id = $1 AND claim_id = $2`,
        [
          id,
          claimId,
          result.error ? 'failed' : 'sent',
          result.externalId,
          result.url,
          result.error,
          now,
        ],
      );
      await restampRows('posts', [postId]);
    },
    { includeDeleted: true },
  );
}

async function publishCrossPost(
  context: AppContext,
  crossPost: OutgoingCrossPost,
): Promise<void> {
  const outcome = await runWithAccount(context, crossPost, account =>
    sendCrossPost(context, crossPost, account),
  ).catch(toNetworkError);
  if ('externalId' in outcome) return recordResult(context, crossPost, outcome);
  context.logger.warn(
    { err: outcome, network: crossPost.network },
    'Cross-post failed',
  );
  if (
    outcome.kind === 'transient' &&
    crossPost.failureCount + 1 < MAX_SEND_ATTEMPTS
  )
    return scheduleRetry(context, crossPost, outcome);
  return recordResult(context, crossPost, {
    error: outcome.getUserMessage(crossPost.network),
  });
}

async function deleteFromNetwork(
  context: AppContext,
  crossPost: ClaimedCrossPost,
): Promise<void> {
  if (!crossPost.firstSentAt) return;
  const publisher = context.social.publishers[crossPost.network];
  await runWithAccount(context, crossPost, async account => {
    const externalId =
      crossPost.externalId ??
      (await findEarlierAttempt(context, crossPost, account))?.externalId;
    if (externalId) await publisher.deletePost(account, externalId);
  });
}

/** Retries after any failure, including an expired connection, because the deleted post has no Retry button. */
async function withdrawCrossPost(
  context: AppContext,
  crossPost: ClaimedCrossPost,
): Promise<void> {
  const { network, failureCount } = crossPost;
  try {
    await deleteFromNetwork(context, crossPost);
  } catch (err) {
    context.logger.warn({ err, network }, 'Cross-post deletion failed');
    const error = toNetworkError(err);
    if (error.kind !== 'gone' && failureCount + 1 < MAX_DELETE_ATTEMPTS)
      return scheduleRetry(context, crossPost, error);
  }
  await context.db.execute('DELETE FROM cross_posts WHERE id = $1', [
    crossPost.id,
  ]);
}

async function processCrossPost(
  context: AppContext,
  crossPostId: string,
): Promise<void> {
  const now = context.clock.now();
  const crossPost = await context.db.queryOptional<ClaimedCrossPost>(
    `UPDATE cross_posts SET claim_id = gen_random_uuid(), due_at = $3 WHERE id = $1 AND due_at <= $2
     RETURNING id, claim_id AS "claimId", org_id AS "orgId",
       event_id AS "eventId", post_id AS "postId", network, external_id AS "externalId", first_sent_at AS "firstSentAt",
       failure_count AS "failureCount"`,
    [crossPostId, now, addMilliseconds(now, CLAIM_TIMEOUT_MS)],
  );
  if (!crossPost) return;
  const { eventId } = crossPost;
  if (eventId) await publishCrossPost(context, { ...crossPost, eventId });
  else await withdrawCrossPost(context, crossPost);
}

export function createCrossPostJob(context: AppContext): Job {
  return {
    name: CROSS_POST_JOB_NAME,
    dueRowsSql: 'SELECT id FROM cross_posts WHERE due_at <= $1',
    processRow: id => processCrossPost(context, id),
  };
}
