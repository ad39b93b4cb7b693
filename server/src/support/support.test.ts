import { DAY, HOUR } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { uploadFile, uploadPhoto } from '../../../test/helpers/media';
import { createNewsroom } from '../../../test/helpers/newsroom';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';
import { createStaffClient } from '../../../test/helpers/support-staff';
import { addStaffAccount, removeStaffAccess } from './staff.service';

const getMemberPath = ({ orgId }: { orgId: string }) =>
  `/orgs/${orgId}/support-messages`;
const getStaffPath = ({ orgId }: { orgId: string }) =>
  `/staff/threads/${orgId}/messages`;
const LOG_FILE = Buffer.from('12:00 upload stalled');

test('support.send stores a moderator’s message with the device details', async ({
  server,
  newsroom,
}) => {
  const moderator = await newsroom.addMember('moderator');
  const socket = await openConsoleSocket(
    server.url,
    moderator.accessToken,
    `orgId=${newsroom.orgId}`,
  );
  const device = { appVersion: '1.0.0', system: 'iOS 19', model: 'iPhone 16' };

  await socket.sendRequest('support.send', { text: 'Chat is slow', device });

  const { body } = await newsroom.owner.get(getMemberPath(newsroom));
  expect(body.items).toMatchObject([
    {
      text: 'Chat is slow',
      authorName: moderator.name,
      fromStaff: false,
      device,
    },
  ]);
});

test('a staff reply reaches a socket on another server process', async ({
  server,
  newsroom,
}) => {
  const staff = await createStaffClient(server);
  await newsroom.owner.post(getMemberPath(newsroom), { text: 'Hello' });
  const socket = await openConsoleSocket(
    await server.startReplica(),
    newsroom.owner.accessToken,
    `orgId=${newsroom.orgId}`,
  );

  await staff.post(getStaffPath(newsroom), { text: 'How can I help?' });

  const { data } = await socket.waitForChange(
    change => change.type === 'support.message',
  );
  expect(data).toMatchObject({ text: 'How can I help?', fromStaff: true });
});

test('a message is not sent to another organisation’s socket', async ({
  server,
  newsroom,
}) => {
  const other = await createNewsroom(server);
  const socket = await openConsoleSocket(
    server.url,
    other.owner.accessToken,
    `orgId=${other.orgId}`,
  );

  await newsroom.owner.post(getMemberPath(newsroom), { text: 'Private' });

  await socket.sendRequest('ping');
  expect(socket.listChanges('support.message')).toEqual([]);
});

test('concurrent retries with one clientId store one message', async ({
  newsroom,
}) => {
  const message = { clientId: 'first', text: 'Hello' };
  const responses = await Promise.all(
    Array.from({ length: 5 }, () =>
      newsroom.owner.post(getMemberPath(newsroom), message),
    ),
  );

  const { body } = await newsroom.owner.get(getMemberPath(newsroom));
  expect(body.items).toHaveLength(1);
  for (const response of responses)
    expect(response.body.id).toBe(body.items[0].id);
});

test.for([
  ['blank', ' \n ', 'Required'],
  ['too long', 'a'.repeat(5001), 'At most 5000 characters'],
])(
  'a text that is %s is rejected',
  async ([, text, expectedMessage], { newsroom }) => {
    const { status, body } = await newsroom.owner.post(
      getMemberPath(newsroom),
      { text },
    );
    expect(status).toBe(422);
    expect(body.error.fields).toEqual({ text: expectedMessage });
  },
);

test('messages are paged, newest first', async ({ newsroom }) => {
  const path = getMemberPath(newsroom);
  for (const text of ['One', 'Two', 'Three'])
    await newsroom.owner.post(path, { text });

  const firstPage = await newsroom.owner.get(`${path}?limit=2`);
  const lastPage = await newsroom.owner.get(
    `${path}?cursor=${firstPage.body.next}`,
  );

  expect(firstPage.body.items).toMatchObject([
    { text: 'Three' },
    { text: 'Two' },
  ]);
  expect(lastPage.body).toMatchObject({ items: [{ text: 'One' }], next: null });
});

test('staff can download an attachment after unused uploads have expired', async ({
  server,
  newsroom,
}) => {
  const upload = await uploadFile(newsroom, 'attachment', LOG_FILE);
  const sent = await newsroom.owner.post(getMemberPath(newsroom), {
    attachmentKey: upload.body.objectKey,
  });
  server.clock.advanceTime(8 * DAY);
  await server.runDueJobs();
  const staff = await createStaffClient(server);

  const { body } = await staff.get(`${getStaffPath(newsroom)}/${sent.body.id}`);

  const download = await fetch(body.attachment.url);
  expect(await download.text()).toBe(LOG_FILE.toString());
});

test('an attachment’s URL expires', async ({ server, newsroom }) => {
  const upload = await uploadFile(newsroom, 'attachment', LOG_FILE);
  const { body } = await newsroom.owner.post(getMemberPath(newsroom), {
    attachmentKey: upload.body.objectKey,
  });
  server.clock.advanceTime(2 * HOUR);
  expect((await fetch(body.attachment.url)).status).toBe(403);
});

test('another organisation’s upload cannot be attached', async ({
  server,
  newsroom,
}) => {
  const upload = await uploadFile(
    await createNewsroom(server),
    'attachment',
    LOG_FILE,
  );
  const { status } = await newsroom.owner.post(getMemberPath(newsroom), {
    attachmentKey: upload.body.objectKey,
  });
  expect(status).toBe(404);
});

test('a public photo cannot be attached', async ({ newsroom }) => {
  const { objectKey } = await uploadPhoto(newsroom);
  const { body } = await newsroom.owner.post(getMemberPath(newsroom), {
    attachmentKey: objectKey,
  });
  expect(body.error.code).toBe('wrong_media_kind');
});

test('another organisation cannot read the thread', async ({
  server,
  newsroom,
}) => {
  const other = await createNewsroom(server);
  const sent = await newsroom.owner.post(getMemberPath(newsroom), {
    text: 'Private',
  });
  for (const path of [
    getMemberPath(newsroom),
    `${getMemberPath(other)}/${sent.body.id}`,
  ])
    expect((await other.owner.get(path)).status).toBe(404);
});

test('an owner cannot use the staff routes', async ({ newsroom }) => {
  const { owner } = newsroom;
  const responses = await Promise.all([
    owner.get('/staff/threads'),
    owner.get(getStaffPath(newsroom)),
    owner.post(getStaffPath(newsroom), { text: 'Hello' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('a thread is waiting until staff reply', async ({ server, newsroom }) => {
  const staff = await createStaffClient(server);
  async function listWaitingOrgIds() {
    const { body } = await staff.get('/staff/threads?waiting=true');
    return body.items.map(({ orgId }: { orgId: string }) => orgId);
  }

  await newsroom.owner.post(getMemberPath(newsroom), { text: 'Hello' });
  expect(await listWaitingOrgIds()).toContain(newsroom.orgId);

  await staff.post(getStaffPath(newsroom), { text: 'How can I help?' });
  expect(await listWaitingOrgIds()).not.toContain(newsroom.orgId);
});

test('an existing user who becomes staff keeps their name', async ({
  server,
  newsroom: { owner },
}) => {
  await addStaffAccount(server.context, { email: owner.email, name: 'Other' });
  expect((await owner.get('/me')).body).toMatchObject({
    name: owner.name,
    isStaff: true,
  });
});

test('removed staff lose the inbox immediately', async ({ server }) => {
  const staff = await createStaffClient(server);
  await removeStaffAccess(server.context, staff.email);
  expect((await staff.get('/staff/threads')).status).toBe(403);
});
