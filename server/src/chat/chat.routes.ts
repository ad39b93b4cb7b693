import {
  backlogApprovalSchema,
  bulkActionSchema,
  chatControlsSchema,
  messageFilterSchema,
  newBanSchema,
  newReplySchema,
  wordListsSchema,
} from '@pressrow/contract/chat.schema';
import { MESSAGE_ACTIONS } from '@pressrow/contract/chat.type';
import { pagingSchema } from '@pressrow/contract/field.schema';
import type { Permission } from '@pressrow/contract/roles';
import type { Request } from 'express';
import {
  authorizeEvent,
  authorizeOrg,
  authorizeRow,
  defineEventResource,
  defineOrgResource,
  type EventActor,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { loadStampedPage } from '../live/change.queries';
import { getEventForUser } from '../events/event.queries';
import { updateEventRow } from '../events/event.service';
import { parseInput } from '../platform/validation';
import { createBacklogApprover } from './backlog.service';
import { listBans } from './ban.queries';
import { banReader, liftBan } from './ban.service';
import { handleChatAction } from './chat-action';
import { MESSAGE_CHANGE_SOURCE } from './message.projection';
import { listMessages, markChatRead } from './message.queries';
import {
  moderateMessage,
  moderateMessages,
  promoteMessage,
  replyToMessage,
} from './moderation.service';
import { registerReaderRoutes } from './reader.routes';
import { getReaderRecord } from './reader.service';
import { startSearchIndexMerge } from './search-index';
import { getWordLists } from './word-list.queries';
import { saveWordLists } from './word-list.service';

const MESSAGE_RESOURCE = defineEventResource('message', 'messages');
const BAN_RESOURCE = defineOrgResource('ban', 'bans');

function registerMessageRoutes(context: AppContext): void {
  const { api, db } = context;
  const approveBacklog = createBacklogApprover(context);

  async function authorizeMessage(
    request: Request,
    permission: Permission = 'chat.moderate',
  ): Promise<{ actor: EventActor; messageId: string }> {
    const actor = await authorizeRow(
      context,
      request,
      MESSAGE_RESOURCE,
      permission,
    );
    return { actor, messageId: String(request.params.id).toLowerCase() };
  }

  api.get('/events/:id/messages', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    const filter = parseInput(messageFilterSchema, request.query);
    response.json(await listMessages(db, actor.eventId, filter));
  });

  api.post('/events/:id/messages/read', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    await markChatRead(db, actor);
    response.sendStatus(204);
  });

  api.post('/events/:id/messages/bulk', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    const bulkAction = parseInput(bulkActionSchema, request.body);
    response.json(await moderateMessages(context, actor, bulkAction));
  });

  api.post(
    '/events/:id/messages/approve-backlog',
    async (request, response) => {
      const actor = await authorizeEvent(context, request, 'chat.moderate');
      const approval = parseInput(backlogApprovalSchema, request.body);
      response.json(await approveBacklog(actor, approval));
    },
  );

  for (const action of MESSAGE_ACTIONS.filter(name => name !== 'delete')) {
    api.post(`/messages/:id/${action}`, async (request, response) => {
      const { actor, messageId } = await authorizeMessage(request);
      response.json(await moderateMessage(context, actor, action, messageId));
    });
  }

  api.delete('/messages/:id', async (request, response) => {
    const { actor, messageId } = await authorizeMessage(request);
    await moderateMessage(context, actor, 'delete', messageId);
    response.sendStatus(204);
  });

  api.post('/messages/:id/reply', async (request, response) => {
    const { actor, messageId } = await authorizeMessage(request);
    const reply = parseInput(newReplySchema, request.body);
    response
      .status(201)
      .json(await replyToMessage(context, actor, messageId, reply));
  });

  api.post('/messages/:id/promote', async (request, response) => {
    const { actor, messageId } = await authorizeMessage(request, 'posts.write');
    response.status(201).json(await promoteMessage(context, actor, messageId));
  });
}

function registerBanRoutes(context: AppContext): void {
  const { api } = context;

  api.get('/events/:id/readers/:readerId', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    response.json(
      await getReaderRecord(context, actor, request.params.readerId),
    );
  });

  api.get('/events/:id/bans', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    const paging = parseInput(pagingSchema, request.query);
    response.json(
      await loadStampedPage(context.db, actor.eventId, () =>
        listBans(context, actor, paging),
      ),
    );
  });

  api.post('/events/:id/bans', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    const newBan = parseInput(newBanSchema, request.body);
    response.status(201).json(await banReader(context, actor, newBan));
  });

  api.delete('/bans/:id', async (request, response) => {
    const actor = await authorizeRow(
      context,
      request,
      BAN_RESOURCE,
      'chat.moderate',
    );
    await liftBan(context, actor, request.params.id);
    response.sendStatus(204);
  });
}

function registerSettingsRoutes(context: AppContext): void {
  const { api, db } = context;

  api.patch('/events/:id/chat-controls', async (request, response) => {
    const actor = await authorizeEvent(context, request, 'chat.moderate');
    const controls = parseInput(chatControlsSchema, request.body);
    await updateEventRow(context, actor.eventId, transaction =>
      transaction.db.execute(
        'UPDATE events SET chat_controls = chat_controls || $2 WHERE id = $1',
        [actor.eventId, controls],
      ),
    );
    response.json(await getEventForUser(context, actor));
  });

  api.get('/orgs/:orgId/word-lists', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'chat.moderate');
    response.json(await getWordLists(db, orgId));
  });

  api.put('/orgs/:orgId/word-lists', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'chat.moderate');
    const wordLists = parseInput(wordListsSchema, request.body);
    response.json(await saveWordLists(db, orgId, wordLists));
  });
}

export function registerChat(context: AppContext): void {
  context.live.changeSources.push(MESSAGE_CHANGE_SOURCE);
  context.live.requestHandlers.set('chat.action', {
    permission: 'chat.moderate',
    handleRequest: (connection, data) =>
      handleChatAction(context, connection, data),
  });
  context.backgroundTasks.push(() => startSearchIndexMerge(context));
  registerReaderRoutes(context);
  registerMessageRoutes(context);
  registerBanRoutes(context);
  registerSettingsRoutes(context);
}
