import type { ServerResponse } from 'node:http';
import {
  newMessageSchema,
  newReaderSchema,
  publicMessageFilterSchema,
} from '@pressrow/contract/chat.schema';
import { MINUTE } from '@pressrow/contract/time';
import { sendCachedJson } from '../audience/encoded-response';
import type { AppContext } from '../context.type';
import { parseSmallJsonBody } from '../platform/express-app';
import { NotFoundError } from '../platform/http-error';
import { createSharedRateLimiter } from '../platform/rate-limiter';
import {
  CROSS_ORIGIN_HEADERS,
  type ReaderRequest,
} from '../platform/reader-router';
import { getClientAddress, parseQueryString } from '../platform/request';
import { parseInput, parseUuid } from '../platform/validation';
import { createMessageIntake } from './intake.service';
import { listPublicMessages } from './message.queries';
import { authenticateReader, createReader } from './reader.service';
import { reportMessage } from './report.service';

export function registerReaderRoutes(context: AppContext): void {
  const { api, readerApi, db } = context;
  const { openByEmbedKey } = context.live.channels;
  // The limit is high because everyone on a stadium's network shares one address.
  const newReaderLimiter = createSharedRateLimiter(db, {
    name: 'new-reader',
    maxCount: 3000,
    windowMs: MINUTE,
    message: 'Too many people are joining from your network. Try again shortly',
  });
  const reportLimiter = createSharedRateLimiter(db, {
    name: 'report',
    maxCount: 20,
    windowMs: MINUTE,
    message: 'You are reporting too quickly. Try again shortly',
  });

  const submitMessage = createMessageIntake(context);

  readerApi.post(
    '/public/:embedKey/messages',
    parseSmallJsonBody,
    async (request: ReaderRequest, response: ServerResponse) => {
      const reader = await authenticateReader(
        context,
        request.params.embedKey,
        request,
      );
      const body = JSON.stringify(
        await submitMessage(reader, parseInput(newMessageSchema, request.body)),
      );
      response.writeHead(202, {
        ...CROSS_ORIGIN_HEADERS,
        'Content-Length': Buffer.byteLength(body),
        'Content-Type': 'application/json',
      });
      response.end(body);
    },
  );

  readerApi.get(
    '/public/:embedKey/messages',
    async (request: ReaderRequest, response: ServerResponse) => {
      const channel = await openByEmbedKey(request.params.embedKey);
      const filter = parseInput(
        publicMessageFilterSchema,
        parseQueryString(request),
      );
      await sendCachedJson(
        response,
        channel,
        `messages ${filter.postId} ${filter.cursor} ${filter.limit} ${channel.writeCount}`,
        () => listPublicMessages(db, channel.eventId, filter),
      );
    },
  );

  api.post('/public/:embedKey/readers', async (request, response) => {
    const channel = await openByEmbedKey(request.params.embedKey);
    const { name } = parseInput(newReaderSchema, request.body);
    await newReaderLimiter.consume(getClientAddress(request));
    response.status(201).json(await createReader(context, channel, name));
  });

  api.post(
    '/public/:embedKey/messages/:id/report',
    async (request, response) => {
      const reader = await authenticateReader(
        context,
        request.params.embedKey,
        request,
      );
      const id = parseUuid(request.params.id);
      if (!id) throw new NotFoundError('message');
      await reportLimiter.consume(reader.readerId);
      await reportMessage(context, reader, id);
      response.status(202).json({ id });
    },
  );
}
