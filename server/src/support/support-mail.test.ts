import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { createApiTest } from '../../../test/helpers/api-fixtures';
import { requireSuccess } from '../../../test/helpers/http-client';
import type { Newsroom } from '../../../test/helpers/newsroom';
import type { TestServer } from '../../../test/helpers/server';
import { createStaffClient } from '../../../test/helpers/support-staff';
import { waitUntil } from '../../../test/helpers/wait-until';

const SUPPORT_EMAIL = 'help@pressrow.test';
const test = createApiTest(() => ({ env: { SUPPORT_EMAIL } }));

async function createConversation(
  server: TestServer,
  { orgId, owner }: Newsroom,
) {
  const staff = await createStaffClient(server);
  const waitForEmptyMailQueue = () =>
    waitUntil(
      async () => !(await server.db.queryOptional('SELECT FROM mails')),
    );
  await waitForEmptyMailQueue();
  server.mails.length = 0;
  return {
    sendQuestion: (text: string, member = owner) =>
      requireSuccess(member.post(`/orgs/${orgId}/support-messages`, { text })),
    sendReply: (text: string) =>
      requireSuccess(staff.post(`/staff/threads/${orgId}/messages`, { text })),
    /** Returns the quoted message, which is the second paragraph, of each mail to `email`. */
    async listMailedTexts(email: string) {
      await waitForEmptyMailQueue();
      return server.mails
        .filter(({ to }) => to === email)
        .map(({ text }) => text.split('\n\n')[1])
        .sort();
    },
  };
}

test('SUPPORT_EMAIL gets one mail each time a thread starts waiting', async ({
  server,
  newsroom,
}) => {
  const { sendQuestion, sendReply, listMailedTexts } = await createConversation(
    server,
    newsroom,
  );
  await sendQuestion('Question 1');
  await sendQuestion('Question 2');
  await sendReply('Reply');
  await sendQuestion('Question 3');
  expect(await listMailedTexts(SUPPORT_EMAIL)).toEqual([
    'Question 1',
    'Question 3',
  ]);
});

test('a reply is mailed only to the members who wrote', async ({
  server,
  newsroom,
}) => {
  const editor = await newsroom.addMember('editor');
  const { sendQuestion, sendReply, listMailedTexts } = await createConversation(
    server,
    newsroom,
  );
  await sendQuestion('Question', editor);
  await sendReply('Reply');
  expect(await listMailedTexts(editor.email)).toEqual(['Reply']);
  expect(await listMailedTexts(newsroom.owner.email)).toEqual([]);
});

test('a follow-up is mailed only after 15 minutes', async ({
  server,
  newsroom,
}) => {
  const { sendQuestion, sendReply, listMailedTexts } = await createConversation(
    server,
    newsroom,
  );
  await sendQuestion('Question');
  await sendReply('Reply 1');
  await sendReply('Reply 2');
  server.clock.advanceTime(16 * MINUTE);
  await sendReply('Reply 3');
  expect(new Set(await listMailedTexts(newsroom.owner.email))).toEqual(
    new Set(['Reply 1', 'Reply 3']),
  );
});

test('a member with supportReplies off gets no mail', async ({
  server,
  newsroom,
}) => {
  const { sendQuestion, sendReply, listMailedTexts } = await createConversation(
    server,
    newsroom,
  );
  await newsroom.owner.patch('/me', {
    notifications: { supportReplies: false },
  });
  await sendQuestion('Question');
  await sendReply('Reply');
  expect(await listMailedTexts(newsroom.owner.email)).toEqual([]);
});

test('a removed member gets no mail', async ({ server, newsroom }) => {
  const editor = await newsroom.addMember('editor');
  const { sendQuestion, sendReply, listMailedTexts } = await createConversation(
    server,
    newsroom,
  );
  await sendQuestion('Question', editor);
  await newsroom.owner.delete(`/members/${editor.memberId}`);
  await sendReply('Reply');
  expect(await listMailedTexts(editor.email)).toEqual([]);
});
