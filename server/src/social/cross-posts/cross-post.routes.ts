import { randomUUID } from 'node:crypto';
import { postLink } from '@pressrow/contract/post-rules';
import type { Post } from '@pressrow/contract/post.type';
import { crossPostPreviewSchema } from '@pressrow/contract/social.schema';
import { authorizeEvent, authorizeRow } from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { getEventRecord } from '../../events/event.queries';
import { runEventTransaction } from '../../live/event-transaction';
import { NotFoundError } from '../../platform/http-error';
import { enqueueJob } from '../../platform/jobs';
import { parseInput } from '../../platform/validation';
import { getPost } from '../../posts/post.queries';
import { POST_RESOURCE } from '../../posts/post.routes';
import { fitTwitterText } from './cross-post-text';
import { CROSS_POST_JOB_NAME } from './cross-post.job';

/** Does nothing unless the cross-post has failed. */
function retryCrossPost(
  context: AppContext,
  eventId: string,
  { id: postId, network }: { id: string; network: string },
): Promise<Post> {
  return runEventTransaction(
    context,
    eventId,
    async ({ db, now, restampRows }) => {
      const post = await getPost(context, db, postId);
      const result = post.crossPostResults?.find(
        entry => entry.network === network,
      );
      if (!result) throw new NotFoundError('cross-post');
      if (result.status !== 'failed') return post;
      const { id } = await db.queryOne<{ id: string }>(
        `UPDATE cross_posts SET status = 'pending', error = NULL, due_at = $3 WHERE post_id = $1 AND network = $2 RETURNING id`,
        [postId, network, now],
      );
      await enqueueJob(db, CROSS_POST_JOB_NAME, id);
      await restampRows('posts', [postId]);
      return getPost(context, db, postId);
    },
  );
}

export function registerCrossPostRoutes(context: AppContext): void {
  const { api } = context;

  api.post(
    '/posts/:id/cross-posts/:network/retry',
    async (request, response) => {
      const { eventId } = await authorizeRow(
        context,
        request,
        POST_RESOURCE,
        'posts.write',
      );
      response.json(await retryCrossPost(context, eventId, request.params));
    },
  );

  api.post('/events/:id/cross-post-preview', async (request, response) => {
    const { eventId } = await authorizeEvent(context, request, 'posts.write');
    const post = parseInput(crossPostPreviewSchema, request.body);
    response.json(
      fitTwitterText(
        post,
        postLink(await getEventRecord(context, eventId), randomUUID()),
      ),
    );
  });
}
