import {
  newReaderSchema,
  publicMessageFilterSchema,
} from '@pressrow/contract/chat.schema';
import { MINUTE } from '@pressrow/contract/time';
import { sendCachedJson } from '../audience/encoded-response';
import type { AppContext } from '../context.type';
import { NotFoundError } from '../platform/http-error';
import { createSharedRateLimiter } from '../platform/rate-limiter';
import { getClientAddress } from '../platform/request';
import { parseInput, parseUuid } from '../platform/validation';
import { listPublicMessages } from './message.queries';
import { authenticateReader, createReader } from './reader.service';
import { reportMessage } from './report.service';

export function registerReaderRoutes(context: AppContext): void {
  const { api, db } = context;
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

  api.get('/public/:embedKey/messages', async (request, response) => {
    const channel = await openByEmbedKey(request.params.embedKey);
    const filter = parseInput(publicMessageFilterSchema, request.query);
    await sendCachedJson(
      response,
      channel,
      `messages ${filter.postId} ${filter.cursor} ${filter.limit} ${channel.writeCount}`,
      () => listPublicMessages(db, channel.eventId, filter),
    );
  });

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
