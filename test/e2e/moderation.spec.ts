import type { Route } from '@playwright/test';
import { createReader, insertMessages, listTexts } from '../helpers/chat';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  expectEventsScreen,
  flipSwitches,
  getButton,
  getField,
  getPost,
  openConsole,
  selectPostAction,
  test,
} from './fixtures';
import {
  getChatRoom,
  getMessageRow,
  openThread,
  sendInThread,
} from './support/chat-actions';

for (const kind of ['chat', 'comments'] as const) {
  test(`acceptance 7: in ${kind}, a message shows on the site only after approval`, async ({
    newsroom,
    liveConsole: { app, event },
    openReader,
  }) => {
    await newsroom.createPost(event);
    await app.getByRole('tab', { name: 'Chat' }).click();
    const senderThread = await openThread(await openReader(event), kind);
    const otherThread = await openThread(await openReader(event), kind);
    await sendInThread(senderThread, 'What a night', 'Grum');
    await expect(senderThread).toContainText('Waiting for approval');
    await expect(app.getByRole('tab', { name: 'Pending 1' })).toBeVisible();
    await expect(otherThread).toContainText('No messages yet');

    await clickButton(getMessageRow(app, 'What a night'), 'Approve');
    await expect(otherThread).toContainText('What a night');
    await expect(senderThread).not.toContainText('Waiting for approval');
    await expect(senderThread.getByRole('listitem')).toHaveCount(1);
  });

  test(`acceptance 8: in ${kind}, a banned reader’s next message is in neither list`, async ({
    server,
    newsroom,
    openApp,
    openReader,
  }) => {
    const event = await newsroom.createLiveEvent({ moderationMode: 'post' });
    const post = await newsroom.createPost(event);
    const app = await openApp(await newsroom.addMember('moderator'));
    await openConsole(app, event);
    const senderThread = await openThread(await openReader(event), kind);
    const otherThread = await openThread(await openReader(event), kind);
    await sendInThread(senderThread, 'Before the ban', 'Grum');
    await expect(otherThread).toContainText('Before the ban');

    await app.getByText('Before the ban').click();
    await clickSheetButton(app, 'Ban');
    await expect(app.getByText('Banned Grum')).toBeVisible();
    await sendInThread(senderThread, 'After the ban');
    const ana = await createReader(server.url, event, 'Ana');
    await ana.sendMessage('Later', {
      postId: kind === 'chat' ? null : post.id,
    });
    await expect(otherThread.getByRole('listitem')).toHaveText([/Later/]);
    await expect(app.getByRole('article')).toHaveText([/Later/]);
    await app.getByRole('tab', { name: 'Pending' }).click();
    await expect(app.getByText('Nothing is waiting')).toBeVisible();
  });
}

test.describe('with one pending message', () => {
  let grum: Awaited<ReturnType<typeof createReader>>;

  test.beforeEach(async ({ server, liveConsole: { app, event } }) => {
    grum = await createReader(server.url, event);
    await grum.sendMessage('Who scored?');
    await app.getByRole('tab', { name: 'Chat' }).click();
    await expect(getMessageRow(app, 'Who scored?')).toBeVisible();
  });

  test('the list holds under a finger, Ban acts on the touched reader, and Undo restores them', async ({
    server,
    liveConsole: { app, event },
  }) => {
    const row = getMessageRow(app, 'Who scored?');
    const expectedBox = await row.boundingBox();
    await row.getByText('Who scored?').hover();
    await app.mouse.down();
    await insertMessages(server.db, event.id, 66, 'pending');
    await expect(getButton(app, '66 new')).toBeVisible();
    expect(await row.boundingBox()).toEqual(expectedBox);
    await app.mouse.up();

    await expect(app.getByRole('dialog', { name: 'Grum' })).toContainText(
      'Who scored?',
    );
    await clickSheetButton(app, 'Ban');
    await clickButton(app, 'Undo');
    await expect(app.getByRole('tab', { name: 'Pending 67' })).toBeVisible();
    await expect
      .poll(() =>
        server.db.queryRows('SELECT FROM bans WHERE reader_id = $1', [grum.id]),
      )
      .toEqual([]);
  });

  test('a swipe approves, and Undo puts the message back', async ({
    liveConsole: { app },
  }) => {
    const row = getMessageRow(app, 'Who scored?');
    const { y } = (await row.boundingBox())!;
    await app.mouse.move(30, y + 30);
    await app.mouse.down();
    await app.mouse.move(220, y + 30, { steps: 10 });
    await app.mouse.up();
    await expect
      .poll(() => listTexts(grum, '/messages'))
      .toEqual(['Who scored?']);
    await expect(app.getByRole('dialog')).toHaveCount(0);
    await clickButton(app, 'Undo');
    await expect(row).toBeVisible();
    await expect.poll(() => listTexts(grum, '/messages')).toEqual([]);
  });

  test('a decision that fails puts the row back and says why', async ({
    liveConsole: { app },
  }) => {
    await flipSwitches(app, { airplane: true });
    await clickButton(app, 'Approve');
    await expect(app.getByText('Can’t reach the server')).toBeVisible();
    await expect(getButton(app, 'Approve')).toBeVisible();
  });

  test('selecting the unflagged messages approves only those', async ({
    liveConsole: { app },
  }) => {
    await grum.sendMessage('Watch at https://streams.example');
    await grum.sendMessage('Great save');
    await expect(app.getByRole('article')).toHaveCount(3);
    await expectAccessible(app);
    await clickButton(app, 'Chat options');
    await clickSheetButton(app, 'Select messages');
    await clickButton(app, 'Unflagged');
    await expectAccessible(app);
    await clickButton(app, 'Approve');
    await expect(app.getByRole('article')).toHaveText([/Link/]);
    await expect
      .poll(() => listTexts(grum, '/messages'))
      .toEqual(['Great save', 'Who scored?']);
  });

  test('a reply reaches readers with a badge and the quoted message', async ({
    liveConsole: { app, event },
    openReader,
  }) => {
    await app.getByText('Who scored?').click();
    await expect(app.getByText('None so far')).toBeVisible();
    await expectAccessible(app);
    await clickSheetButton(app, 'Reply');
    await getField(app, 'Reply as the publisher').fill('Lund, with a header');
    await clickButton(app, 'Send reply');
    await expect(
      getChatRoom(await openReader(event)).getByRole('listitem'),
    ).toHaveText([
      /Grum.*Who scored\?/,
      /The GazetteNewsroom.*Grum: Who scored\?Lund, with a header/,
    ]);
  });

  test('a post made from the message takes a headline, and has no field for the reader’s words', async ({
    liveConsole: { app, event },
    openReader,
  }) => {
    await app.getByText('Who scored?').click();
    await clickSheetButton(app, 'Make a post');
    await app.getByRole('tab', { name: 'Posts' }).click();
    await selectPostAction(app, 'Who scored?', 'Edit');
    await getField(app, 'Headline').fill('Your questions');
    await expect(
      getField(app, 'Text').or(getField(app, 'Speaker')),
    ).toHaveCount(0);
    await clickButton(app, 'Save');
    await expect(
      getPost(await openReader(event), 'Your questions'),
    ).toContainText('Who scored?');
  });

  test('a pasted word list flags a message and names the word', async ({
    liveConsole: { app },
  }) => {
    await clickButton(app, 'Chat options');
    await clickSheetButton(app, 'Blocked and allowed words');
    await getField(app, 'Blocked words').fill('con, ano\ndébile');
    await clickSheetButton(app, 'Save');
    await grum.sendMessage('CON!');
    await expect(getMessageRow(app, 'CON!')).toContainText('Blocked word: con');
  });

  test('switching off pre-moderation publishes new messages and releases no pending one', async ({
    liveConsole: { app },
  }) => {
    await clickButton(app, 'Chat options');
    await clickSheetButton(app, 'Chat controls');
    const holdSwitch = app.getByRole('switch', { name: 'Hold every message' });
    await holdSwitch.click();
    await expect(holdSwitch).not.toBeChecked();
    await grum.sendMessage('Great save');
    expect(await listTexts(grum, '/messages')).toEqual(['Great save']);
  });

  test('pausing chat tells readers why they cannot write', async ({
    liveConsole: { app, event },
    openReader,
  }) => {
    const room = getChatRoom(await openReader(event));
    await clickButton(app, 'Chat options');
    await clickSheetButton(app, 'Chat controls');
    await app.getByRole('switch', { name: 'Pause chat' }).click();
    await expect(room).toContainText('Chat is paused');
    await expect(getButton(room, 'Send')).toBeDisabled();
    await expectAccessible(app);
  });
});

test('a bulk approval loads the next page while flagged messages fill the screen', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertMessages(server.db, event.id, 60, 'pending');
  for (let index = 0; index < 20; index++) {
    const reader = await createReader(server.url, event);
    await reader.sendMessage(`Watch at https://streams.example/${index}`);
  }
  const app = await openApp(newsroom.owner);
  await openConsole(app, event, 'Chat');
  await expect(app.getByRole('article').first()).toBeVisible();
  await clickButton(app, 'Chat options');
  await clickSheetButton(app, 'Select messages');
  await clickButton(app, 'Unflagged');
  await clickButton(app, 'Approve');
  await expect(app.getByText('0 selected', { exact: true })).toBeVisible();
  await expect(async () => {
    await clickButton(app, 'Unflagged');
    await expect(getButton(app, 'Approve')).toBeEnabled({ timeout: 1000 });
  }).toPass();
});

test('one confirmation approves a backlog that takes several requests', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertMessages(server.db, event.id, 300, 'pending');
  const app = await openApp(newsroom.owner);
  await openConsole(app, event, 'Chat');
  await clickButton(app, 'Approve 285 unflagged');
  await clickSheetButton(app, 'Approve 285');
  await expect(app.getByRole('tab', { name: 'Live 285' })).toBeVisible();
  await expect(app.getByRole('tab', { name: 'Pending 15' })).toBeVisible();
});

test('leaving the console stops a backlog approval after its current request', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertMessages(server.db, event.id, 300, 'pending');
  const app = await openApp(newsroom.owner);
  const heldRequests: Route[] = [];
  await app.route('**/approve-backlog', route => heldRequests.push(route));
  await openConsole(app, event, 'Chat');
  await clickButton(app, 'Approve 285 unflagged');
  await clickSheetButton(app, 'Approve 285');
  await expect.poll(() => heldRequests.length).toBe(1);
  await clickButton(app, 'Back');
  await expect(app.getByText('0 of 285 approved')).toHaveCount(0);

  await heldRequests[0]!.continue();
  await expect(app.getByText('250 approved')).toBeVisible();
});

test('opening the chat clears the unread count in the events list', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertMessages(server.db, event.id, 3, 'pending');
  const app = await openApp(newsroom.owner);
  const unreadPill = app.getByRole('img', { name: /unread/ });
  await expect(unreadPill).toHaveAccessibleName('3 unread in chat');
  await openConsole(app, event, 'Chat');
  await expect(app.getByRole('tab', { name: 'Pending 3' })).toBeVisible();
  await clickButton(app, 'Back');
  await expectEventsScreen(app);
  await expect(unreadPill).toHaveCount(0);
});
