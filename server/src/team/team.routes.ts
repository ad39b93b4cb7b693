import { inviteAcceptanceSchema } from '@pressrow/contract/account.schema';
import { pagingSchema } from '@pressrow/contract/field.schema';
import {
  newInviteSchema,
  roleChangeSchema,
} from '@pressrow/contract/team.schema';
import { HOUR } from '@pressrow/contract/time';
import {
  authorizeOrg,
  authorizeRow,
  defineOrgResource,
} from '../accounts/access';
import { createAttemptLimiter } from '../accounts/attempt-limiter';
import type { AppContext } from '../context.type';
import { createSharedRateLimiter } from '../platform/rate-limiter';
import { parseInput } from '../platform/validation';
import { acceptInvite, createInvite } from './invite.service';
import { listMembers } from './member.queries';
import { updateMember } from './member.service';

const MEMBER_RESOURCE = defineOrgResource('member', 'members');
const INVITE_LIMIT = {
  windowMs: HOUR,
  message: 'Too many invites were sent. Try again in an hour',
};

export function registerTeam(context: AppContext): void {
  const { api, db } = context;
  const limitFailedAttempts = createAttemptLimiter(db);
  const invitesByOrg = createSharedRateLimiter(db, {
    ...INVITE_LIMIT,
    name: 'invite-org',
    maxCount: 200,
  });
  const invitesByEmail = createSharedRateLimiter(db, {
    ...INVITE_LIMIT,
    name: 'invite-email',
    maxCount: 5,
  });

  api.get('/orgs/:orgId/members', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'team.read');
    response.json(
      await listMembers(db, orgId, parseInput(pagingSchema, request.query)),
    );
  });

  api.post('/orgs/:orgId/invites', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'team.manage');
    const invite = parseInput(newInviteSchema, request.body);
    await invitesByEmail.consume(`${orgId} ${invite.email}`);
    await invitesByOrg.consume(orgId);
    const { member } = await db.runTransaction(transaction =>
      createInvite(context, transaction, orgId, invite),
    );
    response.status(201).json(member);
  });

  api.post('/auth/invite/accept', async (request, response) => {
    const acceptance = parseInput(inviteAcceptanceSchema, request.body);
    response.json(
      await limitFailedAttempts(request, () =>
        acceptInvite(context, acceptance),
      ),
    );
  });

  api.patch('/members/:id', async (request, response) => {
    const { orgId } = await authorizeRow(
      context,
      request,
      MEMBER_RESOURCE,
      'team.manage',
    );
    const { role } = parseInput(roleChangeSchema, request.body);
    response.json(
      await updateMember(context, { orgId, memberId: request.params.id, role }),
    );
  });

  api.delete('/members/:id', async (request, response) => {
    const { orgId } = await authorizeRow(
      context,
      request,
      MEMBER_RESOURCE,
      'team.manage',
    );
    response.json(
      await updateMember(context, {
        orgId,
        memberId: request.params.id,
        status: 'removed',
      }),
    );
  });
}
