import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from 'node:http';
import { pagingSchema, sinceSchema } from '@pressrow/contract/field.schema';
import type { AppContext } from '../context.type';
import { openReaderStream } from '../live/reader-stream';
import { sendError } from '../platform/error-response';
import { NotFoundError } from '../platform/http-error';
import { parseInput } from '../platform/validation';
import {
  encodeResponse,
  sendCachedJson,
  sendEncodedResponse,
} from './encoded-response';
import { registerHostedPages } from './hosted-page.routes';
import {
  findPublicPost,
  getLiveblog,
  listPublicChanges,
  listPublicPosts,
} from './liveblog.queries';

const FAST_ROUTE_PATTERN = /^\/public\/([\w-]+)(\/stream)?(?:\?|$)/;

async function sendFirstPage(
  context: AppContext,
  embedKey: string,
  _request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const channel = await context.live.channels.openByEmbedKey(embedKey);
  await sendCachedJson(response, channel, 'first page', () =>
    getLiveblog(context, channel.eventId),
  );
}

async function sendStream(
  context: AppContext,
  embedKey: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const channel = await context.live.channels.openByEmbedKey(embedKey);
  await openReaderStream(context, channel, request, response);
}

/** Handles the two routes that every reader calls before `expressApp`, whose middleware costs more than they do. */
export function createRequestListener(
  context: AppContext,
  expressApp: RequestListener,
): RequestListener {
  return (request, response) => {
    const [, embedKey, streamSuffix] =
      FAST_ROUTE_PATTERN.exec(request.url ?? '') ?? [];
    if (request.method !== 'GET' || !embedKey)
      return expressApp(request, response);
    const sendResponse = streamSuffix ? sendStream : sendFirstPage;
    sendResponse(context, embedKey, request, response).catch(error =>
      sendError(response, error, context.logger),
    );
  };
}

export function registerAudience(
  context: AppContext,
  embedScript: string,
): void {
  const { api } = context;
  const { openByEmbedKey } = context.live.channels;
  const encodedScript = encodeResponse('text/javascript', embedScript);
  registerHostedPages(context);

  api.get('/embed.js', async (request, response) =>
    sendEncodedResponse(request, response, await encodedScript),
  );

  // Express receives these two only for HEAD and for non-canonical paths.
  api.get('/public/:embedKey', (request, response) =>
    sendFirstPage(context, request.params.embedKey, request, response),
  );
  api.get('/public/:embedKey/stream', (request, response) =>
    sendStream(context, request.params.embedKey, request, response),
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
