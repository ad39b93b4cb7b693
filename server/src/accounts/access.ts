import { may, type Permission, type Role } from '@pressrow/contract/roles';
import { SECOND } from '@pressrow/contract/time';
import type { Request } from 'express';
import type { AppContext } from '../context.type';
import { hashToken } from '../platform/crypto';
import {
  ForbiddenError,
  NotFoundError,
  UnauthorizedError,
} from '../platform/http-error';
import {
  createLocalRateLimiter,
  type RateLimiter,
} from '../platform/rate-limiter';
import { getBearerToken } from '../platform/request';
import { parseUuid } from '../platform/validation';

export interface AuthenticatedUser {
  userId: string;
  name: string;
  isStaff: boolean;
  sessionId: string;
}

export interface OrgActor extends AuthenticatedUser {
  orgId: string;
  role: Role;
}

export interface EventActor extends OrgActor {
  eventId: string;
}

interface ResourceType {
  /** Used in the 404 message. */
  name: string;
  /** Selects `org_id` and `event_id` of the row whose id is $3. */
  ownerSql: string;
}

/** Published after a sign-out, a removal or a role change, so that every process rechecks its sockets. */
export const ACCESS_CHANGED_TOPIC = 'access.changed';

export const ORG_RESOURCE: ResourceType = {
  name: 'organisation',
  ownerSql: 'SELECT $3::uuid AS org_id, NULL AS event_id',
};

export const EVENT_RESOURCE: ResourceType = {
  name: 'event',
  ownerSql:
    'SELECT org_id, id AS event_id FROM events WHERE id = $3 AND deleted_at IS NULL',
};

export function createUserRateLimiter(): RateLimiter {
  return createLocalRateLimiter({
    name: 'user',
    maxCount: 2000,
    windowMs: SECOND,
    message: 'Too many requests. Try again in a moment',
  });
}

export function requirePermission(
  { role }: OrgActor,
  permission: Permission,
): void {
  if (!may(role, permission)) throw new ForbiddenError();
}

/** Resolves `accessToken` and the user's role for the resource in one query. `role` is null for a non-member. */
async function findActor(
  { db, clock, userRateLimiter }: AppContext,
  accessToken: string,
  resourceType: ResourceType,
  resourceId: unknown,
): Promise<Omit<EventActor, 'role'> & { role: Role | null }> {
  const actor = await db.queryOptional<EventActor>(
    `SELECT users.id AS "userId", users.name, users.is_staff AS "isStaff", sessions.id AS "sessionId",
       members.org_id AS "orgId", members.role, resource.event_id AS "eventId"
     FROM session_tokens
     JOIN sessions ON sessions.id = session_tokens.session_id
     JOIN users ON users.id = sessions.user_id
     LEFT JOIN (${resourceType.ownerSql}) resource ON true
     LEFT JOIN members
       ON members.org_id = resource.org_id AND members.user_id = users.id AND members.status = 'active'
     WHERE access_hash = $1 AND access_expires_at > $2`,
    [hashToken(accessToken), clock.now(), parseUuid(resourceId)],
  );
  if (!actor) throw new UnauthorizedError();
  await userRateLimiter.consume(actor.userId);
  return actor;
}

/** Throws 401 for a bad token, 404 for a missing or foreign resource, and 403 for a role without `permission`. */
export async function authorizeResource(
  context: AppContext,
  accessToken: string,
  resource: { type: ResourceType; id: unknown },
  permission: Permission,
): Promise<EventActor> {
  const { role, ...user } = await findActor(
    context,
    accessToken,
    resource.type,
    resource.id,
  );
  if (!role) throw new NotFoundError(resource.type.name);
  const actor = { ...user, role };
  requirePermission(actor, permission);
  return actor;
}

export function authenticateUser(
  context: AppContext,
  request: Request,
): Promise<AuthenticatedUser> {
  return findActor(context, getBearerToken(request), ORG_RESOURCE, null);
}

/** For routes with `:orgId`. */
export function authorizeOrg(
  context: AppContext,
  request: Request,
  permission: Permission,
): Promise<OrgActor> {
  return authorizeResource(
    context,
    getBearerToken(request),
    { type: ORG_RESOURCE, id: request.params.orgId },
    permission,
  );
}

/** For routes whose `:id` is an event. A deleted event is a 404. */
export function authorizeEvent(
  context: AppContext,
  request: Request,
  permission: Permission,
): Promise<EventActor> {
  return authorizeResource(
    context,
    getBearerToken(request),
    { type: EVENT_RESOURCE, id: request.params.id },
    permission,
  );
}

/** Declares a resource whose `table` has an `event_id` column. Rows of a deleted event are a 404. */
export function defineEventResource(name: string, table: string): ResourceType {
  return {
    name,
    ownerSql: `SELECT events.org_id, events.id AS event_id FROM ${table} JOIN events ON events.id = ${table}.event_id
      WHERE ${table}.id = $3 AND events.deleted_at IS NULL`,
  };
}

/** Declares a resource whose `table` has an `org_id` column. */
export function defineOrgResource(name: string, table: string): ResourceType {
  return {
    name,
    ownerSql: `SELECT org_id, NULL AS event_id FROM ${table} WHERE id = $3`,
  };
}

/** For routes whose `:id` is a row of `type`. `eventId` is set only for a type from `defineEventResource`. */
export function authorizeRow(
  context: AppContext,
  request: Request,
  type: ResourceType,
  permission: Permission,
): Promise<EventActor> {
  return authorizeResource(
    context,
    getBearerToken(request),
    { type, id: request.params.id },
    permission,
  );
}
