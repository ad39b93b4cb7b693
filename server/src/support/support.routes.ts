import { pagingSchema } from '@pressrow/contract/field.schema';
import {
  newSupportMessageSchema,
  staffReplySchema,
  threadListQuerySchema,
} from '@pressrow/contract/support.schema';
import type { NewSupportMessage } from '@pressrow/contract/support.type';
import type { Request } from 'express';
import type Joi from 'joi';
import {
  authenticateUser,
  authorizeOrg,
  type AuthenticatedUser,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { ForbiddenError, NotFoundError } from '../platform/http-error';
import { parseInput, parseUuid } from '../platform/validation';
import {
  getSupportMessage,
  listSupportMessages,
  listThreads,
} from './support.queries';
import {
  createSupportMessage,
  registerMessageDelivery,
  type ThreadParticipant,
} from './support.service';

interface ThreadRouteOptions {
  path: string;
  messageSchema: Joi.Schema<NewSupportMessage>;
  authorizeRequest(
    context: AppContext,
    request: Request,
  ): Promise<ThreadParticipant>;
}

async function authenticateStaff(
  context: AppContext,
  request: Request,
): Promise<AuthenticatedUser> {
  const user = await authenticateUser(context, request);
  if (!user.isStaff) throw new ForbiddenError();
  return user;
}

/** Staff can reach only the organisations that have written to support. */
async function authorizeStaff(
  context: AppContext,
  request: Request,
): Promise<ThreadParticipant> {
  const user = await authenticateStaff(context, request);
  const thread = await context.db.queryOptional<{ orgId: string }>(
    'SELECT org_id AS "orgId" FROM support_threads WHERE org_id = $1',
    [parseUuid(request.params.orgId)],
  );
  if (!thread) throw new NotFoundError('thread');
  return { ...user, orgId: thread.orgId, fromStaff: true };
}

async function authorizeMember(
  context: AppContext,
  request: Request,
): Promise<ThreadParticipant> {
  const actor = await authorizeOrg(context, request, 'support.use');
  return { ...actor, fromStaff: false };
}

function registerThreadRoutes(
  context: AppContext,
  { path, messageSchema, authorizeRequest }: ThreadRouteOptions,
): void {
  const { api } = context;

  api.get(path, async (request, response) => {
    const { orgId } = await authorizeRequest(context, request);
    const paging = parseInput(pagingSchema, request.query);
    response.json(await listSupportMessages(context, orgId, paging));
  });

  api.get(`${path}/:id`, async (request, response) => {
    const { orgId } = await authorizeRequest(context, request);
    response.json(await getSupportMessage(context, orgId, request.params.id));
  });

  api.post(path, async (request, response) => {
    const author = await authorizeRequest(context, request);
    const message = parseInput(messageSchema, request.body);
    response
      .status(201)
      .json(await createSupportMessage(context, author, message));
  });
}

export function registerSupport(context: AppContext): void {
  registerMessageDelivery(context);
  registerThreadRoutes(context, {
    path: '/orgs/:orgId/support-messages',
    messageSchema: newSupportMessageSchema,
    authorizeRequest: authorizeMember,
  });
  registerThreadRoutes(context, {
    path: '/staff/threads/:orgId/messages',
    messageSchema: staffReplySchema,
    authorizeRequest: authorizeStaff,
  });

  context.api.get('/staff/threads', async (request, response) => {
    await authenticateStaff(context, request);
    const query = parseInput(threadListQuerySchema, request.query);
    response.json(await listThreads(context.db, query));
  });

  context.live.requestHandlers.set('support.send', {
    permission: 'support.use',
    handleRequest: ({ actor }, data) =>
      createSupportMessage(
        context,
        { ...actor, fromStaff: false },
        parseInput(newSupportMessageSchema, data),
      ),
  });
}
