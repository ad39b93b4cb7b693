import { DAY, MINUTE, SECOND } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { listen } from '../../../../dev/listen';
import { connectNetwork } from '../../../../test/helpers/social';
import { createSocialClient } from '../../../../test/helpers/social-client';
import { test } from '../../../../test/helpers/social-fixtures';

test('a feed is read at once, and again after 30 s', async ({
  social,
  networks,
  server,
}) => {
  networks.addPost({
    network: 'news',
    handle: 'wire',
    text: 'Swing <2% & <Eastmere>',
  });
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  expect(await social.listItems()).toMatchObject([
    { network: 'news', text: 'Swing <2% & <Eastmere>', state: 'new' },
  ]);
  networks.addPost({ network: 'news', handle: 'wire', text: 'Second' });
  server.clock.advanceTime(30 * SECOND);
  await expect.poll(social.listItems).toHaveLength(2);
});

test('two servers read a source once', async ({ social, networks, server }) => {
  await server.startReplica();
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  server.clock.advanceTime(30 * SECOND);
  await Promise.all([
    server.runDueJobs(),
    server.runDueJobs(),
    server.runDueJobs(),
  ]);
  await expect.poll(() => networks.countRequests(/wire/)).toBe(2);
});

test('unresponsive sources do not hold up another', async ({
  social,
  newsroom,
  networks,
  onTestFinished,
}) => {
  const { port, close } = await listen(() => {});
  onTestFinished(close);
  const rulesPath = `${social.path}/social-rules`;
  await newsroom.owner.post(rulesPath, {
    sources: Array.from(
      { length: 30 },
      (_, index) => `http://127.0.0.1:${port}/${index}`,
    ),
  });
  networks.addPost({ network: 'news', handle: 'wire', text: 'On time' });
  await newsroom.owner.post(rulesPath, {
    sources: [networks.getFeedUrl('wire')],
  });
  await expect.poll(social.listItems).toHaveLength(1);
  expect((await social.listSources()).filter(source => source.error)).toEqual(
    [],
  );
});

test('an ended event is not polled', async ({
  social,
  newsroom,
  networks,
  server,
}) => {
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  await newsroom.owner.post(`${social.path}/end`);
  server.clock.advanceTime(5 * MINUTE);
  await server.runDueJobs();
  expect(networks.countRequests(/wire/)).toBe(1);
});

test('an event that starts tomorrow reads X only once', async ({
  newsroom,
  networks,
  server,
}) => {
  await connectNetwork(newsroom, 'twitter');
  const event = await newsroom.createEvent({
    startsAt: new Date(Date.now() + DAY).toISOString(),
  });
  await createSocialClient(server, newsroom, event).createRule({
    keywords: ['goal'],
  });
  server.clock.advanceTime(5 * MINUTE);
  await server.runDueJobs();
  expect(networks.countRequests(/search/)).toBe(1);
});

test('a source waits for as long as Retry-After says', async ({
  social,
  networks,
  server,
}) => {
  networks.overrideResponses(/wire/, 429, '', { 'Retry-After': '600' });
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  server.clock.advanceTime(9 * MINUTE);
  await server.runDueJobs();
  expect(networks.countRequests(/wire/)).toBe(1);
  server.clock.advanceTime(MINUTE);
  await expect.poll(() => networks.countRequests(/wire/)).toBe(2);
});

test('each source explains its own failure', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  networks.overrideResponses(/article/, 200, '<html><p>Hello</p></html>');
  const privateFeedUrl = networks
    .getFeedUrl('private')
    .replace('127.0.0.1', 'localhost');
  await social.createRule({
    sources: [
      'facebook:#derby',
      'r/town',
      '@nobody',
      `${networks.url}/article`,
      `${networks.url}/missing`,
      privateFeedUrl,
    ],
  });
  const expectedErrors = [
    'does not let apps follow hashtags',
    'Paste links',
    'Not found on X',
    'not an RSS',
    'no feed at this address',
    'not on the public web',
  ];
  expect((await social.listSources()).map(source => source.error)).toEqual(
    expectedErrors.map(text => expect.stringContaining(text)),
  );
  expect(networks.countRequests(/private/)).toBe(0);
});

test('reading X stops at the event’s budget, and resumes when it is raised', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  await newsroom.owner.patch(`${social.path}/social`, { readBudget: 30 });
  await social.createRule({ keywords: ['goal'] });
  for (let index = 0; index < 50; index++)
    networks.addPost({
      network: 'twitter',
      handle: 'fan',
      text: `Goal ${index}`,
    });
  await social.pollSources();
  networks.addPost({ network: 'twitter', handle: 'fan', text: 'Late goal' });
  await social.pollSources();
  expect((await social.getStatus()).readCount).toBe(30);
  expect((await social.listSources())[0].error).toContain('budget');
  await newsroom.owner.patch(`${social.path}/social`, { readBudget: 100 });
  await expect.poll(social.listItems).toHaveLength(31);
});

test('a protected account’s post never enters the stream', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  networks.addPost({
    network: 'twitter',
    handle: 'locked',
    text: 'Private goal',
    isProtected: true,
  });
  await social.createRule({ keywords: ['goal'] });
  expect(await social.listItems()).toEqual([]);
});

test('an item with invalid fields does not lose the rest of its response', async ({
  social,
  networks,
}) => {
  const items = [
    {
      id: '1',
      title: 'Bad\u0000 bytes \ud83d',
      url: 'javascript:alert(1)',
      image: 'data:text/html,x',
      date_published: 'soon',
    },
    { id: '2', title: 'Good', url: 'https://wire.example/2' },
  ];
  networks.overrideResponses(/wire/, 200, {
    version: 'https://jsonfeed.org/version/1.1',
    title: 'Wire',
    items,
  });
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  expect(await social.listItems()).toMatchObject([
    {
      text: 'Bad bytes \ufffd',
      permalink: '',
      mediaUrl: null,
      isDateKnown: false,
    },
    { text: 'Good' },
  ]);
});

test('deleting a rule stops only the sources that no other rule follows', async ({
  social,
  newsroom,
  networks,
}) => {
  const rule = await social.createRule({
    sources: [networks.getFeedUrl('shared'), networks.getFeedUrl('single')],
  });
  await social.createRule({ sources: [networks.getFeedUrl('shared')] });
  await newsroom.owner.delete(`/social-rules/${rule.id}`);
  await social.pollSources();
  expect([
    networks.countRequests(/shared/),
    networks.countRequests(/single/),
  ]).toEqual([2, 1]);
});

test('muting dismisses present and future items', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  networks.addPost({ network: 'twitter', handle: 'troll', text: 'Goal' });
  await social.createRule({ keywords: ['goal'], autoPost: true });
  await newsroom.owner.patch(`${social.path}/social`, {
    mutedAuthors: ['https://x.com/Troll'],
    mutedWords: ['odds'],
  });
  networks.addPost({
    network: 'twitter',
    handle: 'fan',
    text: 'Next goal ODDS',
  });
  await social.pollSources();
  expect((await social.listItems()).map(item => item.state)).toEqual([
    'dismissed',
    'dismissed',
  ]);
});

test('the preview lists the recent items that an unsaved rule matches', async ({
  social,
  newsroom,
  networks,
}) => {
  for (const text of ['Recount ordered', 'Weather'])
    networks.addPost({ network: 'news', handle: 'wire', text });
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  const { body } = await newsroom.owner.post(
    `${social.path}/social-rules/preview`,
    { keywords: [' “recount” '] },
  );
  expect(body).toMatchObject({
    items: [{ text: 'Recount ordered' }],
    matchCount: 1,
    scannedCount: 2,
  });
});
