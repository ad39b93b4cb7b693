import type { Page } from '@playwright/test';
import { createReader } from '../helpers/chat';
import { createHttpClient, requireSuccess } from '../helpers/http-client';
import { waitUntil } from '../helpers/wait-until';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectEventsScreen,
  flipSwitches,
  getField,
  notificationsOn,
  openConsole,
  signIn,
  test,
  type Login,
} from './fixtures';

const SPORTS_FEED_KEY = 'a-feed-key-that-only-the-tests-use';
test.use({ serverOptions: { env: { SPORTS_FEED_KEY } } });

/** Signs in and waits for the first `presence`, because only items that arrive after it cause a notification. */
async function signInAndWaitForPresence(app: Page, login: Login) {
  const frames: string[] = [];
  app.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await signIn(app, login);
  await expectEventsScreen(app);
  await waitUntil(() => frames.some(frame => frame.includes('"presence"')));
}

async function sendChatMessage(serverUrl: string, event: { embedKey: string }) {
  const reader = await createReader(serverUrl, event);
  await reader.sendMessage('Good evening');
}

test('a pending message’s notification opens Chat', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openSignedOut();
  await signInAndWaitForPresence(app, newsroom.owner);
  await flipSwitches(app, { background: true });

  await sendChatMessage(server.url, event);

  await notificationsOn(app)
    .filter({ hasText: '1 message is waiting for approval' })
    .click();
  await expect(
    app.getByRole('tab', { name: 'Chat', selected: true }),
  ).toBeVisible();
});

test('the event that is on screen causes no notification', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const openEvent = await newsroom.createLiveEvent();
  const otherEvent = await newsroom.createLiveEvent({ title: 'Flood watch' });
  const app = await openSignedOut();
  await signInAndWaitForPresence(app, newsroom.owner);
  await openConsole(app, openEvent);

  await sendChatMessage(server.url, openEvent);
  await sendChatMessage(server.url, otherEvent);

  await notificationsOn(app).filter({ hasText: otherEvent.title }).waitFor();
  expect(await notificationsOn(app).count()).toBe(1);
});

test('with Pending chat off, only a queued incident causes a notification', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const feed = createHttpClient(
    `${server.url}/sports/feed/matches/derby`,
    SPORTS_FEED_KEY,
  );
  await requireSuccess(
    feed.put('', {
      competition: 'League',
      home: 'City',
      away: 'Rovers',
      startsAt: new Date(),
      athletes: [],
    }),
  );
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: 'derby',
  });
  await newsroom.owner.patch('/me', { notifications: { pendingChat: false } });
  const app = await openSignedOut();
  await signInAndWaitForPresence(app, newsroom.owner);

  await sendChatMessage(server.url, event);
  await requireSuccess(
    feed.put('/incidents/1', { minute: 9, type: 'goal', text: 'City score' }),
  );

  await notificationsOn(app)
    .filter({ hasText: '1 incident is waiting for approval' })
    .waitFor();
  expect(await notificationsOn(app).count()).toBe(1);
});

test('signing out clears notifications', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openSignedOut();
  await signInAndWaitForPresence(app, newsroom.owner);
  await app.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(app, 'Sign out');
  await sendChatMessage(server.url, event);
  await expect(notificationsOn(app)).toHaveCount(1);

  await clickSheetButton(app, 'Sign out');

  await expect(getField(app, 'E-mail')).toBeVisible();
  // The short timeout stops the banner's own expiry from passing the test.
  await expect(notificationsOn(app)).toHaveCount(0, { timeout: 2000 });
});
