import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDeployment, type Deployment } from '../helpers/deployment';
import { createHttpClient } from '../helpers/http-client';
import {
  acceptInvite,
  createNewsroom,
  generateEmail,
  takeMailedCode,
} from '../helpers/newsroom';
import {
  openConsoleSocket,
  openReaderStream,
} from '../helpers/realtime-clients';

let deployment: Deployment;
beforeAll(async () => {
  deployment = await startDeployment();
});
afterAll(() => deployment.close());

test('org create prints and mails a working invite code', async () => {
  const email = generateEmail();
  const { stdout } = await deployment.runAdmin(
    'org',
    'create',
    '--name',
    'The Gazette',
    '--owner-email',
    email,
  );
  const { orgId, inviteCode } = JSON.parse(stdout);
  expect(await takeMailedCode(deployment, email)).toBe(inviteCode);
  const owner = await acceptInvite(deployment.url, inviteCode, 'Oda Brenn');
  expect((await owner.get('/me')).body.memberships).toMatchObject([
    { orgId, role: 'owner' },
  ]);
});

test('org create names an invalid address', async () => {
  const command = deployment.runAdmin(
    'org',
    'create',
    '--name',
    'The Gazette',
    '--owner-email',
    'invalid',
  );
  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: 'Owner email: Enter a valid e-mail address\n',
  });
});

test('a post published through one process reaches a reader on another', async () => {
  const newsroom = await createNewsroom(deployment);
  const event = await newsroom.createLiveEvent();
  const stream = await openReaderStream(
    (await deployment.startProcess()).url,
    event.embedKey,
    event.stamp,
  );
  const post = await newsroom.createPost(event);
  await expect
    .poll(() => stream.changes)
    .toMatchObject([{ data: { id: post.id } }]);
});

test('the build renders the hosted page', async () => {
  const newsroom = await createNewsroom(deployment);
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: 'Rendered on the server' });
  expect(
    (await createHttpClient(deployment.url).get(`/live/${event.embedKey}`))
      .body,
  ).toContain('>Rendered on the server</p>');
});

test('SIGTERM closes open connections and exits with code 0', async () => {
  const newsroom = await createNewsroom(deployment);
  const event = await newsroom.createLiveEvent();
  const serverProcess = await deployment.startProcess();
  await openReaderStream(serverProcess.url, event.embedKey, 0);
  await openConsoleSocket(
    serverProcess.url,
    newsroom.owner.accessToken,
    `eventId=${event.id}`,
  );
  expect(await serverProcess.stopProcess('SIGTERM')).toBe(0);
});
