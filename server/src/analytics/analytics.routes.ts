import type { ServerResponse } from 'node:http';
import {
  analyticsQuerySchema,
  visitReportSchema,
} from '@pressrow/contract/analytics.schema';
import { authorizeEvent } from '../accounts/access';
import type { AppContext } from '../context.type';
import { parseSmallJsonBody } from '../platform/express-app';
import {
  CROSS_ORIGIN_HEADERS,
  type ReaderRequest,
} from '../platform/reader-router';
import { parseInput } from '../platform/validation';
import { getAnalytics } from './analytics.queries';
import { startSnapshotBroadcast } from './snapshot-broadcast';
import { BUCKET_CLEANUP_STATEMENTS } from './time-buckets';
import { createVisitRecorder } from './visit-recorder';

export function registerAnalytics(context: AppContext): void {
  const { api, readerApi, clock, live } = context;
  const recordVisit = createVisitRecorder(context);
  context.cleanupStatements.push(...BUCKET_CLEANUP_STATEMENTS);
  context.backgroundTasks.push(() => startSnapshotBroadcast(context));

  readerApi.post(
    '/public/:embedKey/visits',
    parseSmallJsonBody,
    async (request: ReaderRequest, response: ServerResponse) => {
      const { eventId } = await live.channels.openByEmbedKey(
        request.params.embedKey,
      );
      await recordVisit({
        ...parseInput(visitReportSchema, request.body),
        eventId,
      });
      response.writeHead(204, CROSS_ORIGIN_HEADERS).end();
    },
  );

  api.get('/events/:id/analytics', async (request, response) => {
    const { eventId } = await authorizeEvent(
      context,
      request,
      'analytics.read',
    );
    const { range } = parseInput(analyticsQuerySchema, request.query);
    response.json(
      await getAnalytics(context, { eventId, range, now: clock.now() }),
    );
  });
}
