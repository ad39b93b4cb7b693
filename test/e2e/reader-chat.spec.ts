import type { LiveEvent } from '@pressrow/contract/event.type';
import { createReader, insertMessages } from '../helpers/chat';
import { SPECIAL_CHARACTER_TEXTS } from '../helpers/sample-texts';
import {
  articleAround,
  clickButton,
  expect,
  expectAccessible,
  getButton,
  getField,
  PHONE,
  test as base,
} from './fixtures';
import {
  getChatRoom,
  sendInThread,
  submitMessage,
} from './support/chat-actions';

const test = base.extend<{ event: LiveEvent }>({
  event: async ({ newsroom }, use) =>
    use(await newsroom.createLiveEvent({ moderationMode: 'post' })),
});

test('names and messages show as typed, each in its own direction', async ({
  server,
  event,
  openReader,
}) => {
  const page = await openReader(event, { viewport: PHONE });
  await page.getByRole('tab', { name: 'Chat' }).click();
  const room = getChatRoom(page);
  const text = SPECIAL_CHARACTER_TEXTS.join(' ');
  const arabicText = 'هدف رائع من Rovers في الدقيقة 88!';
  await sendInThread(room, text, '<b>Oda</b>');
  await (await createReader(server.url, event, 'ليلى')).sendMessage(arabicText);
  await expect(room.getByText(arabicText)).toHaveCSS('direction', 'rtl');
  await expect(room.getByText(text)).toHaveCSS('direction', 'ltr');
  await expect(room.getByText('<b>Oda</b>')).toBeVisible();
  await expectAccessible(page);
});

test('a reader picks a name once, without a cookie', async ({
  event,
  openReader,
}) => {
  const page = await openReader(event);
  await sendInThread(getChatRoom(page), 'First', 'Grum');
  await page.reload();
  await sendInThread(getChatRoom(page), 'Second');
  await expect(getChatRoom(page).getByText('Grum')).toHaveCount(2);
  expect(await page.context().cookies()).toEqual([]);
});

test.describe('with a pending message', () => {
  test('the sender still sees it after a reload', async ({
    newsroom,
    openReader,
  }) => {
    const page = await openReader(await newsroom.createLiveEvent());
    await sendInThread(getChatRoom(page), 'What a night', 'Grum');
    await page.reload();
    await expect(getChatRoom(page).getByRole('listitem')).toHaveText([
      /Waiting for approval.*What a night/,
    ]);
  });

  for (const laterCount of [2, 200]) {
    test(`approved while the page is unloaded, it is not shown as waiting behind ${laterCount} later messages`, async ({
      server,
      newsroom,
      openReader,
    }) => {
      const event = await newsroom.createLiveEvent();
      const page = await openReader(event);
      const room = getChatRoom(page);
      const articleUrl = page.url();
      await sendInThread(room, 'What a night', 'Grum');
      await page.goto('about:blank');
      const { body } = await newsroom.owner.get(
        `/events/${event.id}/messages?state=pending`,
      );
      await newsroom.owner.post(`/messages/${body.items[0].id}/approve`);
      await insertMessages(server.db, event.id, laterCount);
      await page.goto(articleUrl);
      await expect(getButton(room, 'Report').last()).toBeVisible();
      await expect(room).not.toContainText('Waiting for approval');
    });
  }
});

test('with localStorage throwing, two messages arrive under one reader', async ({
  newsroom,
  event,
  site,
  openBrowser,
}) => {
  const page = await openBrowser();
  await page.addInitScript(
    `Object.defineProperty(window, 'localStorage', { get() { throw new Error('Blocked'); } })`,
  );
  await page.goto(site.publish(articleAround(event.embedSnippet)));
  await sendInThread(getChatRoom(page), 'First', 'Grum');
  await sendInThread(getChatRoom(page), 'Second');
  const { body } = await newsroom.owner.get(`/events/${event.id}/messages`);
  expect(body.items[0].readerId).toBe(body.items[1].readerId);
});

test('a send whose response is lost keeps the text, and its retry makes no copy', async ({
  newsroom,
  event,
  openReader,
}) => {
  const page = await openReader(event);
  const room = getChatRoom(page);
  await page.route(
    '**/messages',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await submitMessage(room, 'Goal', 'Grum');
  await expect(room).toContainText('Not sent. Try again.');
  await expect(getField(room, 'Your message')).toHaveValue('Goal');
  await clickButton(room, 'Send');
  await expect(getField(room, 'Your message')).toHaveValue('');
  const { body } = await newsroom.owner.get(`/events/${event.id}/messages`);
  expect(body.items).toHaveLength(1);
});

test('slow mode says how long to wait', async ({
  newsroom,
  event,
  openReader,
}) => {
  await newsroom.owner.patch(`/events/${event.id}/chat-controls`, {
    slowModeSec: 60,
  });
  const room = getChatRoom(await openReader(event));
  await sendInThread(room, 'First', 'Grum');
  await submitMessage(room, 'Second');
  await expect(room).toContainText(
    /one message every 60\ss\. Not sent\. Wait \d+\ss/,
  );
});

test('a reader can report a message once they have entered a name', async ({
  server,
  newsroom,
  event,
  openReader,
}) => {
  await (await createReader(server.url, event)).sendMessage('Go home');
  const room = getChatRoom(await openReader(event));
  await clickButton(room, 'Report');
  await expect(room).toContainText('Enter your name first');
  await getField(room, 'Your name').fill('Ana');
  await clickButton(room, 'Report');
  await expect(getButton(room, 'Reported')).toBeVisible();
  const { body } = await newsroom.owner.get(`/events/${event.id}/messages`);
  expect(body.items).toMatchObject([{ reportCount: 1 }]);
});

test('chat and comments neither move nor redraw the timeline', async ({
  server,
  newsroom,
  event,
  openReader,
}) => {
  const post = await newsroom.createPost(event);
  const page = await openReader(event);
  const expectedBox = await page.getByRole('article').boundingBox();
  // Each redraw of the timeline replaces this text node.
  const structuredData = await page.evaluateHandle(
    () => document.querySelector('[type="application/ld+json"]')!.firstChild!,
  );
  await insertMessages(server.db, event.id, 50);
  await (
    await createReader(server.url, event)
  ).sendMessage('Hello', { postId: post.id });
  await expect(getButton(page, '1 comment')).toBeVisible();
  expect(await page.getByRole('article').boundingBox()).toEqual(expectedBox);
  expect(await structuredData.evaluate(node => node.isConnected)).toBe(true);
});

test('the room keeps only the newest 100 messages', async ({
  server,
  event,
  openReader,
}) => {
  const room = getChatRoom(await openReader(event));
  await expect(room).toContainText('No messages yet');
  await insertMessages(server.db, event.id, 400);
  await expect(room.getByText('Message 400')).toBeInViewport();
  await expect(room.getByRole('listitem')).toHaveCount(100);
});

test('a room that is scrolled back holds still until the reader returns', async ({
  server,
  event,
  openReader,
}) => {
  await insertMessages(server.db, event.id, 20);
  const room = getChatRoom(await openReader(event));
  const oldestMessage = room.getByText('Message 1', { exact: true });
  await oldestMessage.click();
  const expectedBox = await oldestMessage.boundingBox();
  await (await createReader(server.url, event)).sendMessage('Latest');
  await expect(getButton(room, 'New messages')).toBeVisible();
  expect(await oldestMessage.boundingBox()).toEqual(expectedBox);
  await clickButton(room, 'New messages');
  await expect(room.getByText('Latest')).toBeInViewport();
});
