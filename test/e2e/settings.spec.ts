import { createHttpClient } from '../helpers/http-client';
import {
  clickButton,
  expect,
  expectAccessible,
  flipSwitches,
  getField,
  test,
} from './fixtures';
import { getRow, openSettingsRow, selectTab } from './support/settings-actions';

test('a member changes their name and password', async ({
  server,
  newsroom: { owner },
  openApp,
}) => {
  const password = 'a new long password';
  const app = await openApp(owner);
  await openSettingsRow(app, owner.name);

  await getField(app, 'Your name').fill('Oda Lund');
  await app.getByLabel('Current password').fill(owner.password);
  await app.getByLabel('New password').fill(password);
  await expectAccessible(app);
  await clickButton(app, 'Save');

  await expect(getRow(app, 'Oda Lund')).toBeVisible();
  const { status } = await createHttpClient(server.url).post('/auth/login', {
    email: owner.email,
    password,
  });
  expect(status).toBe(200);
});

test('an owner sees the plan, Team and Earnings', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  await selectTab(app, 'Settings');
  await expect(app.getByText('Free plan')).toBeVisible();
  await expect(app.getByText('Unlimited events')).toBeVisible();
  await expect(getRow(app, 'Team')).toBeVisible();
  await expect(getRow(app, 'Earnings')).toBeVisible();
  await expectAccessible(app);
});

test('a notification switch is saved to the account', async ({
  newsroom: { owner },
  openApp,
}) => {
  const app = await openApp(owner);
  await selectTab(app, 'Settings');
  await app.getByRole('switch', { name: 'Support replies' }).click();
  await expect
    .poll(
      async () => (await owner.get('/me')).body.notifications.supportReplies,
    )
    .toBe(false);
});

test('a switch that cannot be saved reverts', async ({ newsroom, openApp }) => {
  const app = await openApp(newsroom.owner);
  await selectTab(app, 'Settings');
  await flipSwitches(app, { airplane: true });
  const pendingChatSwitch = app.getByRole('switch', { name: 'Pending chat' });

  await pendingChatSwitch.click();

  await expect(app.getByText(/^Can’t reach the server/)).toBeVisible();
  await expect(pendingChatSwitch).toBeChecked();
});
