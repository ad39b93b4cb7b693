import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createNewsroom } from '../helpers/newsroom';
import { createStaffClient } from '../helpers/support-staff';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  flipSwitches,
  getField,
  pickFiles,
  restartApp,
  signIn,
  test,
} from './fixtures';
import { getRow, selectTab } from './support/settings-actions';

async function sendMessage(app: Page, text: string) {
  await getField(app, 'Write a message').fill(text);
  await clickButton(app, 'Send');
}

function getMessage(app: Page, text: string) {
  return app.getByRole('article').filter({ hasText: text });
}

test('staff answer a newsroom that has no events', async ({
  server,
  openApp,
  openSignedOut,
}) => {
  const { owner } = await createNewsroom(server, { name: 'Fen Radio' });
  const app = await openApp(owner);
  await selectTab(app, 'Support');
  await expect(app.getByText('How can we help?')).toBeVisible();
  await sendMessage(app, 'Where is the snippet?');

  const staffApp = await openSignedOut();
  await signIn(staffApp, await createStaffClient(server));
  await expect(getRow(staffApp, 'Fen Radio')).toBeVisible();
  await expectAccessible(staffApp);
  await getRow(staffApp, 'Fen Radio').click();
  await expect(getMessage(staffApp, 'Where is the snippet?')).toBeVisible();
  await sendMessage(staffApp, 'On the event’s Embed tab.');

  await expect(getMessage(app, 'On the event’s Embed tab.')).toContainText(
    'Noor Haddad · Support',
  );
  await expectAccessible(app);
});

test('a message written offline survives a restart and is sent once', async ({
  newsroom: { owner, orgId },
  openApp,
}) => {
  const app = await openApp(owner);
  await selectTab(app, 'Support');
  await flipSwitches(app, { airplane: true });
  await sendMessage(app, 'No signal here');
  await expect(getMessage(app, 'No signal here')).toContainText('Queued');

  await restartApp(app);
  await flipSwitches(app, { airplane: false });
  await selectTab(app, 'Support');

  await expect(getMessage(app, 'No signal here')).toContainText(owner.name);
  const { body } = await owner.get(`/orgs/${orgId}/support-messages`);
  expect(body.items).toMatchObject([
    { text: 'No signal here', device: { appVersion: expect.any(String) } },
  ]);
});

test('an attached file can be downloaded', async ({ newsroom, openApp }) => {
  const app = await openApp(newsroom.owner);
  await selectTab(app, 'Support');
  await clickButton(app, 'Attach');
  await pickFiles(app, () => clickSheetButton(app, 'File'), {
    name: 'log.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('upload stalled'),
  });
  await clickButton(app, 'Send');

  const [download] = await Promise.all([
    app.waitForEvent('download'),
    clickButton(app, 'Download log.txt'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe('upload stalled');
});

test('the Support tab counts a reply until it is read', async ({
  server,
  newsroom: { owner, orgId },
  openApp,
}) => {
  const staff = await createStaffClient(server);
  await owner.post(`/orgs/${orgId}/support-messages`, { text: 'Hello' });
  const app = await openApp(owner);

  await staff.post(`/staff/threads/${orgId}/messages`, { text: 'Welcome' });

  await selectTab(app, 'Support, 1 unread');
  await expect(
    app.getByRole('tab', { name: 'Support', exact: true }),
  ).toBeVisible();
});

test.describe('a long thread', () => {
  test.beforeEach(async ({ newsroom: { owner, orgId } }) => {
    for (let number = 1; number <= 60; number++)
      await owner.post(`/orgs/${orgId}/support-messages`, {
        text: `Question ${number}.`,
      });
  });

  test('scrolls to its oldest message, and returns to the end after a send', async ({
    newsroom,
    openApp,
  }) => {
    const app = await openApp(newsroom.owner);
    await selectTab(app, 'Support');
    await getMessage(app, 'Question 60.').hover();
    await expect(async () => {
      await app.mouse.wheel(0, -1500);
      await expect(getMessage(app, 'Question 1.')).toBeInViewport({
        timeout: 200,
      });
    }).toPass({ intervals: [50], timeout: 20_000 });

    await sendMessage(app, 'One more');

    await expect(getMessage(app, 'One more')).toBeInViewport();
  });

  test('opens at its end and follows a reply', async ({
    server,
    newsroom,
    openApp,
  }) => {
    const staff = await createStaffClient(server);
    const app = await openApp(newsroom.owner);
    await selectTab(app, 'Support');
    await expect(getMessage(app, 'Question 60.')).toBeInViewport({
      ratio: 0.9,
    });

    await staff.post(`/staff/threads/${newsroom.orgId}/messages`, {
      text: 'Answer',
    });

    await expect(getMessage(app, 'Answer')).toBeInViewport({ ratio: 0.9 });
  });
});
