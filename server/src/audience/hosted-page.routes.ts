import type { ServerResponse } from 'node:http';
import { pagingSchema } from '@pressrow/contract/field.schema';
import { PAGE_SIZE } from '@pressrow/contract/limits';
import { POST_PARAMETER } from '@pressrow/contract/post-rules';
import type { Liveblog } from '@pressrow/contract/public.type';
import { renderMissingPage, renderPage } from '@pressrow/embed/page';
import { liveBlogPosting } from '@pressrow/embed/structured-data';
import type { RequestHandler } from 'express';
import type { AppContext } from '../context.type';
import { NotFoundError } from '../platform/http-error';
import type { ReaderRequest } from '../platform/reader-router';
import { parseQueryString } from '../platform/request';
import { parseInput, parseUuid } from '../platform/validation';
import { renderAtomFeed } from './atom-feed';
import {
  encodeResponse,
  sendEncodedResponse,
  type EncodedResponse,
} from './encoded-response';
import {
  findPublicPost,
  getLiveblog,
  listPublicPosts,
} from './liveblog.queries';

const DOCUMENTS = [
  {
    fileName: 'feed.atom',
    contentType: 'application/atom+xml',
    renderDocument: renderAtomFeed,
  },
  {
    fileName: 'schema.json',
    contentType: 'application/ld+json',
    renderDocument: (liveblog: Liveblog): string =>
      JSON.stringify(liveBlogPosting(liveblog)),
  },
];

async function getHostedPage(
  context: AppContext,
  request: ReaderRequest,
): Promise<EncodedResponse> {
  const channel = await context.live.channels.openByEmbedKey(
    request.params.embedKey,
  );
  const query = parseQueryString(request);
  const cursor =
    query.cursor && parseInput(pagingSchema, { cursor: query.cursor }).cursor;
  const linkedPostId = parseUuid(query[POST_PARAMETER]);
  return channel.getCached(`page ${cursor} ${linkedPostId}`, async () => {
    // The liveblog is read first, so that catching up from its stamp also covers the two later reads.
    const liveblog = await getLiveblog(context, channel.eventId);
    const olderPage = cursor
      ? await listPublicPosts(context, channel.eventId, {
          cursor,
          limit: PAGE_SIZE,
        })
      : null;
    const linkedPost = linkedPostId
      ? await findPublicPost(context, channel.eventId, linkedPostId)
      : null;
    return encodeResponse(
      'text/html',
      renderPage(liveblog, { olderPage, linkedPost }),
    );
  });
}

export function registerHostedPages(
  context: AppContext,
  setSecurityHeaders: RequestHandler,
): void {
  const { api, readerApi, live } = context;

  readerApi.get(
    '/live/:embedKey',
    setSecurityHeaders,
    async (request: ReaderRequest, response: ServerResponse) => {
      try {
        sendEncodedResponse(
          request,
          response,
          await getHostedPage(context, request),
        );
      } catch (error) {
        if (!(error instanceof NotFoundError)) throw error;
        response
          .writeHead(404, {
            'Cache-Control': 'no-store',
            'Content-Type': 'text/html; charset=utf-8',
          })
          .end(renderMissingPage());
      }
    },
  );

  for (const { fileName, contentType, renderDocument } of DOCUMENTS) {
    api.get(`/live/:embedKey/${fileName}`, async (request, response) => {
      const channel = await live.channels.openByEmbedKey(
        request.params.embedKey,
      );
      const document = await channel.getCached(fileName, async () =>
        encodeResponse(
          contentType,
          renderDocument(await getLiveblog(context, channel.eventId)),
        ),
      );
      sendEncodedResponse(request, response, document);
    });
  }
}
