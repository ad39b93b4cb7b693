import { randomUUID } from 'node:crypto';
import { SECOND } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { connectReader, createReader } from '../../../test/helpers/chat';
import { test } from '../../../test/helpers/chat-fixtures';
import { createNewsroom } from '../../../test/helpers/newsroom';
import {
  EXPECTED_LINKS,
  SPECIAL_CHARACTER_TEXTS,
  TEXT_WITH_LINKS,
} from '../../../test/helpers/sample-texts';

test.for([
  'The Gazette',
  ' the  GAZETTE ',
  'Gazette Official',
  'Óda\u200b Brenn',
  'Ｏｄａ Brenn',
  'Moderator',
  '\u200b\u3164',
])('the reader name %j is refused', async (name, { chat }) => {
  const { status, body } = await chat.reader.post('/readers', { name });
  expect(status).toBe(422);
  expect(body.error.fields).toHaveProperty('name');
});

test.for(['<b>Oda</b>', 'ليلى', 'Theo', 'Gazette fan', '⚽'])(
  'the reader name %j is kept as typed',
  async (name, { chat }) => {
    expect((await chat.reader.post('/readers', { name })).body.name).toBe(name);
  },
);

test('a token from another organisation is refused', async ({
  server,
  chat,
}) => {
  const otherEvent = await (await createNewsroom(server)).createLiveEvent();
  const response = await connectReader(
    server.url,
    otherEvent,
    chat.reader,
  ).postMessage('Hello');
  expect(response.status).toBe(401);
});

test.for([
  ...SPECIAL_CHARACTER_TEXTS.map(text => ({ text, expected: text })),
  { text: '“One”\u00a0two\r\n\r\nThree', expected: '“One”\u00a0two\n\nThree' },
  { text: 'a\0b\ud83d', expected: 'ab\ufffd' },
])(
  'the text $text is published as $expected',
  async ({ text, expected }, { chat }) => {
    await chat.reader.sendMessage(text);
    expect(await chat.listPublicTexts()).toEqual([expected]);
  },
);

test('a public message lists its links and no private field', async ({
  chat: { reader },
}) => {
  await reader.sendMessage(TEXT_WITH_LINKS);
  const [message] = (await reader.get('/messages')).body.items;
  expect(message.links).toEqual(EXPECTED_LINKS);
  expect(Object.keys(message).join()).not.toMatch(/flag|readerId|decid|report/);
});

test('a message holds 1 to 500 graphemes', async ({ chat: { reader } }) => {
  expect((await reader.postMessage('👨‍👩‍👧'.repeat(500))).status).toBe(202);
  expect((await reader.postMessage('a'.repeat(501))).status).toBe(422);
  expect((await reader.postMessage(' \n')).status).toBe(422);
});

test('concurrent repeats of a clientId store one message', async ({ chat }) => {
  const receipts = await Promise.all(
    Array.from({ length: 8 }, () =>
      chat.reader.sendMessage('Goal', { clientId: 'a' }),
    ),
  );
  expect(new Set(receipts.map(receipt => receipt.id)).size).toBe(1);
  expect(await chat.listPublicTexts()).toEqual(['Goal']);
});

test('a repeat does not revive a deleted message', async ({ chat }) => {
  const receipt = await chat.reader.sendMessage('Goal', { clientId: 'a' });
  await chat.owner.delete(`/messages/${receipt.id}`);
  expect(await chat.reader.sendMessage('Goal', { clientId: 'a' })).toEqual(
    receipt,
  );
  expect(await chat.listConsoleTexts()).toEqual([]);
});

test('the burst limit of 5 holds across processes and refills in 2 s', async ({
  server,
  chat,
}) => {
  const replicaReader = connectReader(
    await server.startReplica(),
    chat.event,
    chat.reader,
  );
  const responses = await Promise.all(
    [1, 2, 3, 4].flatMap(index => [
      chat.reader.postMessage(`A${index}`),
      replicaReader.postMessage(`B${index}`),
    ]),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    202, 202, 202, 202, 202, 429, 429, 429,
  ]);
  server.clock.advanceTime(2 * SECOND);
  expect((await replicaReader.postMessage('Later')).status).toBe(202);
});

test('slow mode refuses a second message until its interval has passed', async ({
  server,
  chat,
}) => {
  await chat.setControls({ slowModeSec: 30 });
  await chat.reader.sendMessage('First');
  const { status, headers } = await chat.reader.postMessage('Second');
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(20);
  server.clock.advanceTime(30 * SECOND);
  expect((await chat.reader.postMessage('Second')).status).toBe(202);
});

test.for([
  {
    code: 'chat_paused',
    method: 'PATCH',
    path: '/chat-controls',
    body: { paused: true },
  },
  {
    code: 'chat_disabled',
    method: 'PATCH',
    path: '',
    body: { chatEnabled: false },
  },
  { code: 'event_ended', method: 'POST', path: '/end', body: {} },
])(
  'a message is refused with $code',
  async ({ code, method, path, body }, { chat }) => {
    await chat.owner.sendRequest(method, chat.eventPath + path, body);
    expect(await chat.reader.postMessage('Hello')).toMatchObject({
      status: 422,
      body: { error: { code } },
    });
  },
);

test('a comment on a draft or unknown post does not fail the rest of its batch', async ({
  newsroom,
  chat,
}) => {
  const draft = await newsroom.createPost(chat.event, { state: 'draft' });
  const responses = await Promise.all(
    [null, draft.id, randomUUID(), null].map(postId =>
      chat.reader.postMessage('Hello', { postId }),
    ),
  );
  expect(responses.map(response => response.status)).toEqual([
    202, 404, 404, 202,
  ]);
});

test.for([
  { text: 'bien conçu', state: 'live', flagReasons: [] },
  { text: 'feliz año', state: 'live', flagReasons: [] },
  {
    text: 'CON!',
    state: 'pending',
    flagReasons: [{ rule: 'blocked-word', match: 'con' }],
  },
  {
    text: 'de\u0301bile',
    state: 'pending',
    flagReasons: [{ rule: 'blocked-word', match: 'débile' }],
  },
])(
  'with blocked words, $text is $state',
  async (expected, { newsroom, chat }) => {
    await chat.reader.sendMessage('Sent before the list changed');
    await chat.owner.put(`/orgs/${newsroom.orgId}/word-lists`, {
      blocked: ['con', 'ano', 'débile'],
      allowed: [],
    });
    await chat.reader.sendMessage(expected.text);
    const { body } = await chat.owner.get(`${chat.eventPath}/messages`);
    expect(body.items[0]).toMatchObject(expected);
  },
);

test('a flag holds a message only with holdFlagged', async ({ chat }) => {
  expect((await chat.reader.sendMessage('See https://a.example')).state).toBe(
    'live',
  );
  await chat.setControls({ holdFlagged: true });
  expect((await chat.reader.sendMessage('See https://b.example')).state).toBe(
    'pending',
  );
});

test('holdNewReaders holds a reader until one of their messages is approved', async ({
  chat,
}) => {
  await chat.setControls({ holdNewReaders: true });
  const first = await chat.reader.sendMessage('First');
  expect(first.state).toBe('pending');
  await chat.owner.post(`/messages/${first.id}/approve`);
  expect((await chat.reader.sendMessage('Second')).state).toBe('live');
});

test('reports count once for each reader, and flag a message without hiding it', async ({
  server,
  chat,
}) => {
  const { id } = await chat.reader.sendMessage('Nice weather');
  for (const name of ['Ana', 'Bo', 'Cy']) {
    const reporter = await createReader(server.url, chat.event, name);
    await reporter.post(`/messages/${id}/report`);
    await reporter.post(`/messages/${id}/report`);
  }
  const { body } = await chat.owner.get(
    `${chat.eventPath}/messages?flagged=true`,
  );
  expect(body.items).toMatchObject([
    { state: 'live', reportCount: 3, flagReasons: [{ rule: 'reported' }] },
  ]);
});

test('a pending message cannot be reported', async ({
  premoderatedChat: { reader },
}) => {
  const { id } = await reader.sendMessage('Hello');
  expect((await reader.post(`/messages/${id}/report`)).status).toBe(404);
});

test.for([
  { body: '{"text":', status: 400 },
  { body: JSON.stringify({ text: 'a'.repeat(70_000) }), status: 413 },
  { body: undefined, status: 422 },
])(
  'an unusable body gets $status',
  async ({ body, status }, { server, chat }) => {
    const response = await fetch(
      `${server.url}/public/${chat.event.embedKey}/messages`,
      {
        method: 'POST',
        headers: { Authorization: `Bearer ${chat.reader.token}` },
        body,
      },
    );
    expect(response.status).toBe(status);
  },
);
