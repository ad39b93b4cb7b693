import { sinceSchema } from '@pressrow/contract/field.schema';
import { authorizeEvent } from '../accounts/access';
import type { AppContext } from '../context.type';
import { parseInput } from '../platform/validation';
import { queryChanges } from './change.queries';
import { registerPresence } from './presence';

export function registerLive(context: AppContext): void {
  const { api, db, live } = context;
  context.backgroundTasks.push(live.channels.startPolling);
  registerPresence(context);

  api.get('/events/:id/changes', async (request, response) => {
    const { eventId, role } = await authorizeEvent(
      context,
      request,
      'events.read',
    );
    const { since } = parseInput(sinceSchema, request.query);
    const { toConsoleChanges, stamp, more } = await queryChanges(
      db,
      live.changeSources,
      { eventId, since },
    );
    response.json({ items: toConsoleChanges(role), stamp, more });
  });
}
