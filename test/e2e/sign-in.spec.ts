import { createNewsroom, takeMailedCode } from '../helpers/newsroom';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  expectEventsScreen,
  getField,
  receiveLink,
  restartApp,
  signIn,
  test,
} from './fixtures';

test('a wrong password shows the error', async ({
  newsroom,
  openSignedOut,
}) => {
  const app = await openSignedOut();
  await signIn(app, { email: newsroom.owner.email, password: 'wrong' });
  await expect(app.getByText('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(app);
});

test('a typed magic code signs in', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const app = await openSignedOut();
  await getField(app, 'E-mail').fill(newsroom.owner.email);
  await clickButton(app, 'Use a magic link');
  await clickButton(app, 'Send link');
  await getField(app, 'Code').fill(
    await takeMailedCode(server, newsroom.owner.email),
  );
  await clickButton(app, 'Sign in');
  await expectEventsScreen(app);
});

test('an invite link leads through the profile to Events', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const { code } = await newsroom.inviteMember('editor');
  const app = await openSignedOut();
  await receiveLink(
    app,
    `pressrow://invite?${new URLSearchParams({ code, server: server.url })}`,
  );
  await expect(getField(app, 'Invite code')).toHaveValue(code);
  await clickButton(app, 'Accept invite');
  await getField(app, 'Your name').fill('Wen Adler');
  await app.getByLabel('Choose a password').fill('a long password');
  await clickButton(app, 'Join the newsroom');
  await expectEventsScreen(app);
});

test('a member of two organisations picks one', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const otherNewsroom = await createNewsroom(server, {
    name: 'Fen Radio',
    ownerEmail: newsroom.owner.email,
  });
  await otherNewsroom.createLiveEvent({ title: 'Flood watch' });
  const app = await openSignedOut();
  await signIn(app, newsroom.owner);
  await app.getByText('Fen Radio').click();
  await expect(app.getByText('Flood watch')).toBeVisible();
});

test('the server address can be changed', async ({
  server,
  site,
  newsroom,
  openSignedOut,
}) => {
  const app = await openSignedOut({
    serverUrl: site.publish('Not a Pressrow server'),
  });
  await app.getByRole('button', { name: /^Server:/ }).click();
  await getField(app, 'Server address').fill(` ${server.url}/ `);
  await clickSheetButton(app, 'Save');
  await signIn(app, newsroom.owner);
  await expectEventsScreen(app);
});

test('signing out persists across a restart', async ({ newsroom, openApp }) => {
  const app = await openApp(newsroom.owner);
  await app.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(app, 'Sign out');
  await clickSheetButton(app, 'Sign out');
  await expect(getField(app, 'E-mail')).toBeVisible();
  await restartApp(app);
  await expect(getField(app, 'E-mail')).toBeVisible();
});
