import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { PostMedia } from '@pressrow/contract/media.type';
import { postLink } from '@pressrow/contract/post-rules';
import type { CrossPostNetwork } from '@pressrow/contract/post.type';
import { MAX_CROSS_POST_PHOTOS } from '@pressrow/contract/social.type';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import type { AppContext } from '../../context.type';
import { getEventRecord } from '../../events/event.queries';
import { getMediaDirectory } from '../../media/media-storage';
import {
  listResizedFiles,
  MAIN_FILE_NAMES,
} from '../../media/media.projection';
import { addMilliseconds } from '../../platform/clock';
import { getPost } from '../../posts/post.queries';
import { NetworkError } from '../networks/network-error';
import type { NetworkAccount, PublishedPost } from '../networks/network.type';
import { buildCrossPostText } from './cross-post-text';

export interface ClaimedCrossPost {
  id: string;
  claimId: string;
  orgId: string;
  /** Null once the blog post is deleted. */
  eventId: string | null;
  postId: string;
  network: CrossPostNetwork;
  externalId: string | null;
  firstSentAt: Date | null;
  failureCount: number;
}

export interface OutgoingCrossPost extends ClaimedCrossPost {
  eventId: string;
}

/** Longer than the timeout of a create call, so that a claim never expires while that call is in progress. */
export const CLAIM_TIMEOUT_MS = 40 * SECOND;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE;
/** Under the limits of both networks. */
const MAX_PHOTO_BYTES = 4_000_000;

async function readPhoto(
  { settings }: AppContext,
  { objectKey, width }: PostMedia,
): Promise<Blob> {
  const directory = getMediaDirectory(settings, objectKey);
  const fullSize = await readFile(path.join(directory, MAIN_FILE_NAMES.photo));
  const smallerFile =
    fullSize.length > MAX_PHOTO_BYTES && listResizedFiles(width).at(-1);
  return new Blob(
    [
      smallerFile
        ? await readFile(path.join(directory, smallerFile.fileName))
        : fullSize,
    ],
    { type: 'image/jpeg' },
  );
}

/** Looks for the result of an earlier create call. The link back contains the post's id, which identifies it. */
export async function findEarlierAttempt(
  { social }: AppContext,
  { network, postId, firstSentAt }: ClaimedCrossPost,
  account: NetworkAccount,
): Promise<PublishedPost | undefined> {
  if (!firstSentAt) return undefined;
  return social.publishers[network].findPost(
    account,
    postId,
    addMilliseconds(firstSentAt, -MAX_CLOCK_SKEW_MS),
  );
}

/** Commits that a create call follows, and renews the claim. Throws if the claim was lost or the post was deleted. */
async function recordAttempt(
  { db, clock }: AppContext,
  { id, claimId }: ClaimedCrossPost,
): Promise<void> {
  const now = clock.now();
  const updatedCount = await db.execute(
    `UPDATE cross_posts SET first_sent_at = coalesce(first_sent_at, $3), due_at = $4
     WHERE id = $1 AND claim_id = $2 AND NOT is_withdrawn`,
    [id, claimId, now, addMilliseconds(now, CLAIM_TIMEOUT_MS)],
  );
  if (updatedCount === 0)
    throw new Error(`Cross-post ${id} is withdrawn or no longer claimed`);
}

export async function sendCrossPost(
  context: AppContext,
  crossPost: OutgoingCrossPost,
  account: NetworkAccount,
): Promise<PublishedPost> {
  const earlierPost = await findEarlierAttempt(context, crossPost, account);
  if (earlierPost) return earlierPost;

  const { network, postId, eventId } = crossPost;
  const publisher = context.social.publishers[network];
  const [post, event] = await Promise.all([
    getPost(context, context.db, postId),
    getEventRecord(context, eventId),
  ]);
  if (event.deletedAt)
    throw new NetworkError('rejected', {
      userMessage: 'The event was deleted before this was sent',
    });
  const photos = post.media
    .filter(({ kind }) => kind === 'photo')
    .slice(0, MAX_CROSS_POST_PHOTOS[network]);
  const mediaIds = await Promise.all(
    photos.map(async photo =>
      publisher.uploadPhoto(account, await readPhoto(context, photo)),
    ),
  );
  const link = postLink(event, postId);
  await recordAttempt(context, crossPost);
  return publisher.createPost(account, {
    text: buildCrossPostText(network, post, link),
    link,
    mediaIds,
  });
}
