import { DAY } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { createNewsroom, generateEmail } from '../../../test/helpers/newsroom';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';

const PROFILE = { name: 'Runa Holt', password: 'a long password' };
const INVALID_INVITE = {
  status: 422,
  body: { error: { message: 'Invite no longer valid' } },
};

describe('invites', () => {
  test('a missing profile does not consume the code', async ({
    newsroom,
    anonymous,
  }) => {
    const { code } = await newsroom.inviteMember('editor');
    expect(
      (await anonymous.post('/auth/invite/accept', { code })).body.error.code,
    ).toBe('profile_required');
    expect(
      (await anonymous.post('/auth/invite/accept', { code, ...PROFILE }))
        .status,
    ).toBe(200);
  });

  test('a pasted code works with spaces and in lower case', async ({
    newsroom,
    anonymous,
  }) => {
    const { code } = await newsroom.inviteMember('editor');
    const { body } = await anonymous.post('/auth/invite/accept', {
      code: ` ${code.toLowerCase()}\n`,
      ...PROFILE,
    });
    expect(body.memberships).toMatchObject([
      { orgId: newsroom.orgId, role: 'editor' },
    ]);
  });

  test('an existing user keeps their name and password', async ({
    server,
    newsroom,
    anonymous,
  }) => {
    const { owner: existingUser } = await createNewsroom(server);
    const { code } = await newsroom.inviteMember('editor', existingUser.email);
    await anonymous.post('/auth/invite/accept', { code, ...PROFILE });
    const { body } = await anonymous.post('/auth/login', {
      email: existingUser.email,
      password: existingUser.password,
    });
    expect(body.user.name).toBe(existingUser.name);
    expect(body.memberships).toHaveLength(2);
  });

  test('a used code is invalid', async ({ newsroom, anonymous }) => {
    const { code } = await newsroom.inviteMember('editor');
    await anonymous.post('/auth/invite/accept', { code, ...PROFILE });
    expect(
      await anonymous.post('/auth/invite/accept', { code, ...PROFILE }),
    ).toMatchObject(INVALID_INVITE);
  });

  test('a revoked code is invalid', async ({ newsroom, anonymous }) => {
    const { code, memberId } = await newsroom.inviteMember('editor');
    await newsroom.owner.delete(`/members/${memberId}`);
    expect(
      await anonymous.post('/auth/invite/accept', { code, ...PROFILE }),
    ).toMatchObject(INVALID_INVITE);
  });

  test('a code is invalid after 7 days', async ({
    server,
    newsroom,
    anonymous,
  }) => {
    const { code } = await newsroom.inviteMember('editor');
    server.clock.advanceTime(7 * DAY);
    expect(
      await anonymous.post('/auth/invite/accept', { code, ...PROFILE }),
    ).toMatchObject(INVALID_INVITE);
  });

  test('resending replaces the earlier code', async ({
    newsroom,
    anonymous,
  }) => {
    const first = await newsroom.inviteMember('editor');
    const second = await newsroom.inviteMember('editor', first.email);
    expect(
      await anonymous.post('/auth/invite/accept', {
        code: first.code,
        ...PROFILE,
      }),
    ).toMatchObject(INVALID_INVITE);
    expect(
      (
        await anonymous.post('/auth/invite/accept', {
          code: second.code,
          ...PROFILE,
        })
      ).status,
    ).toBe(200);
  });

  test('no response contains a code', async ({
    newsroom: { owner, orgId },
  }) => {
    const invite = await owner.post(`/orgs/${orgId}/invites`, {
      email: generateEmail(),
      role: 'editor',
    });
    const members = await owner.get(`/orgs/${orgId}/members`);
    expect(members.body.items).toHaveLength(2);
    expect(JSON.stringify([invite.body, members.body])).not.toMatch(
      /code|hash/i,
    );
  });
});

describe('members', () => {
  test('the last owner cannot be removed or demoted', async ({
    newsroom: { owner },
  }) => {
    expect(
      (await owner.delete(`/members/${owner.memberId}`)).body.error.code,
    ).toBe('last_owner');
    expect(
      (await owner.patch(`/members/${owner.memberId}`, { role: 'editor' })).body
        .error.code,
    ).toBe('last_owner');
  });

  test('one owner remains when two demote each other concurrently', async ({
    newsroom,
  }) => {
    const { owner, orgId } = newsroom;
    const secondOwner = await newsroom.addMember('owner');
    await Promise.all([
      owner.patch(`/members/${secondOwner.memberId}`, { role: 'editor' }),
      secondOwner.patch(`/members/${owner.memberId}`, { role: 'editor' }),
    ]);
    const { body } = await owner.get(`/orgs/${orgId}/members`);
    expect(body.items.map(member => member.role).sort()).toEqual([
      'editor',
      'owner',
    ]);
  });

  test('a removal applies to the next request and to open sockets', async ({
    server,
    newsroom,
  }) => {
    const editor = await newsroom.addMember('editor');
    const socket = await openConsoleSocket(
      server.url,
      editor.accessToken,
      `orgId=${newsroom.orgId}`,
    );
    await newsroom.owner.delete(`/members/${editor.memberId}`);
    expect((await editor.get(`/orgs/${newsroom.orgId}/events`)).status).toBe(
      404,
    );
    expect(await socket.waitForClose()).toBe(4403);
  });

  test('a role change closes the socket on another instance', async ({
    server,
    newsroom,
  }) => {
    const editor = await newsroom.addMember('editor');
    const socket = await openConsoleSocket(
      await server.startReplica(),
      editor.accessToken,
      `orgId=${newsroom.orgId}`,
    );
    await newsroom.owner.patch(`/members/${editor.memberId}`, {
      role: 'moderator',
    });
    expect(await socket.waitForClose()).toBe(4409);
  });
});
