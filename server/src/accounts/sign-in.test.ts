import { MINUTE } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { generateEmail, takeMailedCode } from '../../../test/helpers/newsroom';

describe('password sign-in', () => {
  test('returns tokens, the user and their memberships', async ({
    newsroom,
    anonymous,
  }) => {
    const { email, password } = newsroom.owner;
    const { body } = await anonymous.post('/auth/login', { email, password });
    expect(body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: { email, name: 'Oda Brenn' },
      memberships: [
        { orgId: newsroom.orgId, orgName: 'The Gazette', role: 'owner' },
      ],
    });
  });

  test('ignores case and surrounding spaces in the address', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    const response = await anonymous.post('/auth/login', {
      email: ` ${owner.email.toUpperCase()} `,
      password: owner.password,
    });
    expect(response.status).toBe(200);
  });

  test('answers a wrong password and an unknown address identically', async ({
    newsroom,
    anonymous,
  }) => {
    const expected = {
      status: 401,
      body: {
        error: { code: 'unauthorized', message: 'Wrong e-mail or password' },
      },
    };
    expect(
      await anonymous.post('/auth/login', {
        email: newsroom.owner.email,
        password: 'wrong',
      }),
    ).toMatchObject(expected);
    expect(
      await anonymous.post('/auth/login', {
        email: generateEmail(),
        password: 'wrong',
      }),
    ).toMatchObject(expected);
  });

  test('is rate-limited after 10 failures', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    for (let attempt = 0; attempt < 10; attempt++)
      await anonymous.post('/auth/login', {
        email: owner.email,
        password: 'wrong',
      });
    const response = await anonymous.post('/auth/login', {
      email: owner.email,
      password: owner.password,
    });
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('does not count successful attempts, even parallel ones', async ({
    newsroom: { owner },
    anonymous,
  }) => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () =>
        anonymous.post('/auth/login', {
          email: owner.email,
          password: owner.password,
        }),
      ),
    );
    expect(responses.map(response => response.status)).toEqual(
      Array(15).fill(200),
    );
  });
});

describe('magic link', () => {
  test('works once', async ({ server, newsroom: { owner }, anonymous }) => {
    await anonymous.post('/auth/magic', { email: owner.email });
    const code = await takeMailedCode(server, owner.email);
    expect(
      (await anonymous.post('/auth/magic/verify', { code })).body.user.id,
    ).toBe(owner.userId);
    expect((await anonymous.post('/auth/magic/verify', { code })).status).toBe(
      401,
    );
  });

  test('is not consumed by opening its page', async ({
    server,
    newsroom: { owner },
    anonymous,
  }) => {
    await anonymous.post('/auth/magic', { email: owner.email });
    const code = await takeMailedCode(server, owner.email);
    expect((await anonymous.get(`/open/magic?code=${code}`)).body).toContain(
      `pressrow://magic?code=${code}`,
    );
    expect((await anonymous.post('/auth/magic/verify', { code })).status).toBe(
      200,
    );
  });

  test('expires after 15 minutes', async ({
    server,
    newsroom: { owner },
    anonymous,
  }) => {
    await anonymous.post('/auth/magic', { email: owner.email });
    const code = await takeMailedCode(server, owner.email);
    server.clock.advanceTime(15 * MINUTE);
    expect((await anonymous.post('/auth/magic/verify', { code })).status).toBe(
      401,
    );
  });

  test('answers 202 for an unknown address and sends no mail', async ({
    server,
    anonymous,
  }) => {
    const email = generateEmail();
    expect((await anonymous.post('/auth/magic', { email })).status).toBe(202);
    await server.runDueJobs();
    expect(server.mails.filter(mail => mail.to === email)).toEqual([]);
  });
});

test('no password, token or code appears in the log or the database', async ({
  server,
  newsroom: { owner },
  anonymous,
}) => {
  await anonymous.post('/auth/magic', { email: owner.email });
  const code = await takeMailedCode(server, owner.email);
  await anonymous.get(`/open/magic?code=${code}`);
  await owner.get('/me');
  const tables = ['users', 'members', 'session_tokens', 'magic_links', 'mails'];
  const rows = await Promise.all(
    tables.map(table =>
      server.db.queryRows(`SELECT ${table}::text FROM ${table}`),
    ),
  );
  const storedText = JSON.stringify(rows) + server.logLines.join('');
  for (const secret of [
    owner.password,
    owner.accessToken,
    owner.refreshToken,
    code,
  ])
    expect(storedText).not.toContain(secret);
});
