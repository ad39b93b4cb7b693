import { HOUR } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import {
  createHttpClient,
  type HttpClient,
} from '../../../test/helpers/http-client';
import { takeMailedCode } from '../../../test/helpers/newsroom';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';

function refreshTokens(
  client: HttpClient,
  { refreshToken }: { refreshToken: string },
) {
  return client.post('/auth/refresh', { refreshToken });
}

describe('tokens', () => {
  test('a refresh replaces an expired access token', async ({
    server,
    newsroom: { owner },
    anonymous,
  }) => {
    server.clock.advanceTime(HOUR);
    expect((await owner.get('/me')).status).toBe(401);
    const { body } = await refreshTokens(anonymous, owner);
    expect(
      (await createHttpClient(server.url, body.accessToken).get('/me')).status,
    ).toBe(200);
  });

  test('a refresh token can be reused when its response was lost', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    await refreshTokens(anonymous, owner);
    expect((await refreshTokens(anonymous, owner)).status).toBe(200);
  });

  test('using a successor revokes its parent and its siblings', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    const { body: first } = await refreshTokens(anonymous, owner);
    const { body: second } = await refreshTokens(anonymous, owner);
    expect((await refreshTokens(anonymous, first)).status).toBe(200);
    expect((await refreshTokens(anonymous, owner)).status).toBe(401);
    expect((await refreshTokens(anonymous, second)).status).toBe(401);
  });

  test('signing out revokes both tokens', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    await anonymous.post('/auth/logout', { refreshToken: owner.refreshToken });
    expect((await owner.get('/me')).status).toBe(401);
    expect((await refreshTokens(anonymous, owner)).status).toBe(401);
  });

  test('signing out closes open sockets', async ({
    server,
    newsroom: { owner, orgId },
    anonymous,
  }) => {
    const socket = await openConsoleSocket(
      server.url,
      owner.accessToken,
      `orgId=${orgId}`,
    );
    await anonymous.post('/auth/logout', { refreshToken: owner.refreshToken });
    expect(await socket.waitForClose()).toBe(4401);
  });
});

describe('changing the password', () => {
  const password = 'a new password';

  test('requires the current one', async ({ newsroom: { owner } }) => {
    const { body } = await owner.patch('/me', {
      password,
      currentPassword: 'wrong',
    });
    expect(body.error.fields).toEqual({
      currentPassword: 'That is not your current password',
    });
  });

  test('does not require it right after a magic link', async ({
    server,
    newsroom: { owner },
    anonymous,
  }) => {
    await anonymous.post('/auth/magic', { email: owner.email });
    const { body } = await anonymous.post('/auth/magic/verify', {
      code: await takeMailedCode(server, owner.email),
    });
    await createHttpClient(server.url, body.accessToken).patch('/me', {
      password,
    });
    expect(
      (await anonymous.post('/auth/login', { email: owner.email, password }))
        .status,
    ).toBe(200);
  });

  test('signs out only the other devices', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    const { body: otherDevice } = await anonymous.post('/auth/login', {
      email: owner.email,
      password: owner.password,
    });
    await owner.patch('/me', { password, currentPassword: owner.password });
    expect((await refreshTokens(anonymous, otherDevice)).status).toBe(401);
    expect((await owner.get('/me')).status).toBe(200);
  });
});
