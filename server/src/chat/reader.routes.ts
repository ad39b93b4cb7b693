import {
  newMessageSchema,
  newReaderSchema,
  publicMessageFilterSchema,
} from '@pressrow/contract/chat.schema';
import { MINUTE } from '@pressrow/contract/time';
import type { Request } from 'express';
import { sendCachedJson } from '../audience/encoded-response';
import type { AppContext } from '../context.type';
import { NotFoundError } from '../platform/http-error';
import { createSharedRateLimiter } from '../platform/rate-limiter';
import { getBearerToken, getClientAddress } from '../platform/request';
import { parseInput, parseUuid } from '../platform/validation';
import { createMessageIntake } from './intake.service';
import { listPublicMessages } from './message.queries';
import {
  createReader,
  verifyReaderToken,
  type ReaderActor,
} from './reader.service';
import { reportMessage } from './report.service';
import { createFlaggerLoader } from './word-list.service';

export function registerReaderRoutes(context: AppContext): void {
  const { api, db, settings } = context;
  const { openByEmbedKey } = context.live.channels;
  const loadFlagger = createFlaggerLoader(db);
  const submitMessage = createMessageIntake(context, loadFlagger);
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

  async function authenticateReader(
    request: Request<{ embedKey: string }>,
  ): Promise<ReaderActor> {
    const { orgId, eventId } = await openByEmbedKey(request.params.embedKey);
    const readerId = verifyReaderToken(
      settings.SECRET,
      orgId,
      getBearerToken(request),
    );
    return { orgId, eventId, readerId };
  }

  api.post('/public/:embedKey/messages', async (request, response) => {
    const reader = await authenticateReader(request);
    const message = parseInput(newMessageSchema, request.body);
    response.status(202).json(await submitMessage(reader, message));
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
      const reader = await authenticateReader(request);
      const id = parseUuid(request.params.id);
      if (!id) throw new NotFoundError('message');
      await reportLimiter.consume(reader.readerId);
      await reportMessage(context, await loadFlagger(reader.orgId), reader, id);
      response.status(202).json({ id });
    },
  );
}
