import { pipeline } from 'node:stream/promises';
import { pagingSchema } from '@pressrow/contract/field.schema';
import {
  clientIdSchema,
  newPostSchema,
  postEditSchema,
  postFilterSchema,
} from '@pressrow/contract/post.schema';
import type { RequestHandler } from 'express';
import {
  authorizeEvent,
  authorizeRow,
  defineEventResource,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { loadStampedPage } from '../live/change.queries';
import { parseInput } from '../platform/validation';
import {
  createPostOnce,
  deletePostByClientId,
  deletePostById,
  editPost,
  setPostFlag,
} from './member-post.service';
import { generateEventExport } from './post-export';
import { createPostChangeSource } from './post.changes';
import { getPost, listPosts, listRevisions } from './post.queries';

export const POST_RESOURCE = defineEventResource('post', 'posts');

function createFlagHandler(
  context: AppContext,
  column: 'pinned' | 'key_moment',
  value: boolean,
): RequestHandler<{ id: string }> {
  return async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      POST_RESOURCE,
      'posts.write',
    );
    response.json(
      await setPostFlag(context, actor, request.params.id, { column, value }),
    );
  };
}

/** Call after `context.postExtensions` is complete. */
export function registerPosts(context: AppContext): void {
  const { api, db } = context;
  context.live.changeSources.push(createPostChangeSource(context));

  api.get('/events/:id/posts', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'events.read');
    response.json(
      await listPosts(
        context,
        actor,
        parseInput(postFilterSchema, request.query),
      ),
    );
  });

  api.post('/events/:id/posts', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'posts.write');
    const { clientId } = parseInput(clientIdSchema, request.body);
    const { post, isRepeat } = await createPostOnce(
      context,
      actor,
      clientId,
      () => parseInput(newPostSchema, request.body),
    );
    response.status(isRepeat ? 200 : 201).json(post);
  });

  api.delete('/events/:id/posts', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'posts.write');
    await deletePostByClientId(
      context,
      actor,
      parseInput(clientIdSchema, request.query).clientId,
    );
    response.sendStatus(204);
  });

  api.get('/events/:id/export', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'posts.write');
    await pipeline(
      generateEventExport(context, actor),
      response.attachment('liveblog.json'),
    );
  });

  api.patch('/posts/:id', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      POST_RESOURCE,
      'posts.editOwn',
    );
    response.json(
      await editPost(
        context,
        actor,
        request.params.id,
        parseInput(postEditSchema, request.body),
      ),
    );
  });

  api.delete('/posts/:id', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      POST_RESOURCE,
      'posts.editOwn',
    );
    await deletePostById(context, actor, request.params.id);
    response.sendStatus(204);
  });

  api.put('/posts/:id/pin', createFlagHandler(context, 'pinned', true));
  api.delete('/posts/:id/pin', createFlagHandler(context, 'pinned', false));
  api.put(
    '/posts/:id/key-moment',
    createFlagHandler(context, 'key_moment', true),
  );
  api.delete(
    '/posts/:id/key-moment',
    createFlagHandler(context, 'key_moment', false),
  );

  api.get('/posts/:id/revisions', async (request, response) => {
    await authorizeRow(context, request, POST_RESOURCE, 'posts.write');
    const post = await getPost(context, db, request.params.id);
    const paging = parseInput(pagingSchema, request.query);
    response.json(
      await loadStampedPage(db, post.eventId, () =>
        listRevisions(db, post.id, paging),
      ),
    );
  });
}
