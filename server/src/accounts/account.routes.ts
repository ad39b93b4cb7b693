import {
  loginSchema,
  magicRequestSchema,
  magicVerifySchema,
  profileEditSchema,
  refreshSchema,
} from '@pressrow/contract/account.schema';
import { MINUTE } from '@pressrow/contract/time';
import type { AppContext } from '../context.type';
import { createSharedRateLimiter } from '../platform/rate-limiter';
import { getClientAddress } from '../platform/request';
import { parseInput } from '../platform/validation';
import { authenticateUser } from './access';
import { createAttemptLimiter } from './attempt-limiter';
import { CODE_PURPOSES, renderCodePage } from './code-link';
import {
  getProfile,
  updateProfile,
  verifyCurrentPassword,
} from './profile.service';
import { deleteSession, refreshSession } from './session.service';
import {
  sendMagicLink,
  signInWithMagicCode,
  signInWithPassword,
} from './sign-in.service';

const MAGIC_LINK_LIMIT = {
  windowMs: 15 * MINUTE,
  message: 'Too many links were asked for. Try again in a few minutes',
};

export function registerAccounts(context: AppContext): void {
  const { api, db } = context;
  const limitFailedAttempts = createAttemptLimiter(db);
  const magicLinksByAddress = createSharedRateLimiter(db, {
    ...MAGIC_LINK_LIMIT,
    name: 'magic-address',
    maxCount: 100,
  });
  const magicLinksByEmail = createSharedRateLimiter(db, {
    ...MAGIC_LINK_LIMIT,
    name: 'magic-email',
    maxCount: 5,
  });

  context.cleanupStatements.push(
    'DELETE FROM sessions WHERE expires_at < $1',
    'DELETE FROM magic_links WHERE expires_at < $1',
  );

  api.post('/auth/login', async (request, response) => {
    const { email, password } = parseInput(loginSchema, request.body);
    response.json(
      await limitFailedAttempts(
        request,
        () => signInWithPassword(context, email, password),
        email,
      ),
    );
  });

  api.post('/auth/magic', async (request, response) => {
    const { email } = parseInput(magicRequestSchema, request.body);
    await magicLinksByAddress.consume(getClientAddress(request));
    await magicLinksByEmail.consume(email);
    await sendMagicLink(context, email);
    response.status(202).json({});
  });

  api.post('/auth/magic/verify', async (request, response) => {
    const { code } = parseInput(magicVerifySchema, request.body);
    response.json(
      await limitFailedAttempts(request, () =>
        signInWithMagicCode(context, code),
      ),
    );
  });

  api.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  api.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    await deleteSession(context, refreshToken);
    response.sendStatus(204);
  });

  api.get('/me', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getProfile(context, user));
  });

  api.patch('/me', async (request, response) => {
    const user = await authenticateUser(context, request);
    const edit = parseInput(profileEditSchema, request.body);
    if (edit.password) {
      await limitFailedAttempts(
        request,
        () => verifyCurrentPassword(context, user, edit.currentPassword),
        user.userId,
      );
    }
    await updateProfile(context, user, edit);
    response.json(await getProfile(context, user));
  });

  for (const purpose of CODE_PURPOSES) {
    api.get(`/open/${purpose}`, (request, response) => {
      const { code } = parseInput(magicVerifySchema, request.query);
      response.send(renderCodePage(context, purpose, code));
    });
  }
}
