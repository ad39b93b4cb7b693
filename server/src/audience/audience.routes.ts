import type { ServerResponse } from 'node:http';
import { pagingSchema, sinceSchema } from '@pressrow/contract/field.schema';
import type { AppContext } from '../context.type';
import { openReaderStream } from '../live/reader-stream';
import { NotFoundError } from '../platform/http-error';
import type { ReaderRequest } from '../platform/reader-router';
import { parseInput } from '../platform/validation';
import {
  encodeResponse,
  sendCachedJson,
  sendEncodedResponse,
} from './encoded-response';
import {
  findPublicPost,
  getLiveblog,
  listPublicChanges,
  listPublicPosts,
} from './liveblog.queries';

export function registerAudience(
  context: AppContext,
  embedScript: string,
): void {
  const { api, readerApi } = context;
  const { openByEmbedKey } = context.live.channels;
  const encodedScript = encodeResponse('text/javascript', embedScript);

  readerApi.get(
    '/public/:embedKey',
    async (request: ReaderRequest, response: ServerResponse) => {
      const channel = await openByEmbedKey(request.params.embedKey);
      await sendCachedJson(response, channel, 'first page', () =>
        getLiveblog(context, channel.eventId),
      );
    },
  );

  readerApi.get(
    '/public/:embedKey/stream',
    async (request: ReaderRequest, response: ServerResponse) => {
      const channel = await openByEmbedKey(request.params.embedKey);
      await openReaderStream(context, channel, request, response);
    },
  );

  readerApi.get('/embed.js', async (request, response) =>
    sendEncodedResponse(request, response, await encodedScript),
  );

  api.get('/public/:embedKey/posts', async (request, response) => {
    const channel = await openByEmbedKey(request.params.embedKey);
    const paging = parseInput(pagingSchema, request.query);
    await sendCachedJson(
      response,
      channel,
      `posts ${paging.cursor} ${paging.limit}`,
      () => listPublicPosts(context, channel.eventId, paging),
    );
  });

  api.get('/public/:embedKey/posts/:id', async (request, response) => {
    const channel = await openByEmbedKey(request.params.embedKey);
    await sendCachedJson(
      response,
      channel,
      `post ${request.params.id}`,
      async () => {
        const post = await findPublicPost(
          context,
          channel.eventId,
          request.params.id,
        );
        if (!post) throw new NotFoundError('post');
        return post;
      },
    );
  });

  api.get('/public/:embedKey/changes', async (request, response) => {
    const channel = await openByEmbedKey(request.params.embedKey);
    const { since } = parseInput(sinceSchema, request.query);
    await sendCachedJson(
      response,
      channel,
      `changes ${since} ${channel.writeCount}`,
      () => listPublicChanges(context, channel.eventId, since),
    );
  });
}
