import { DAY, MINUTE } from '@pressrow/contract/time';
import { generateEmail, takeMailedCode } from '../helpers/newsroom';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  getButton,
  getField,
  test,
} from './fixtures';
import { getRow, openSettingsRow, selectTab } from './support/settings-actions';

test('acceptance 11: a moderator has no Team or Earnings, and the event fields are read-only', async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openApp(await newsroom.addMember('moderator'));

  await selectTab(app, 'Settings');
  await expect(getRow(app, 'Switch organisation')).toBeVisible();
  await expect(getRow(app, 'Team')).toBeHidden();
  await expect(getRow(app, 'Earnings')).toBeHidden();

  await selectTab(app, 'Events');
  await clickButton(app, `Actions for ${event.title}`);
  await clickSheetButton(app, 'Event details');
  await expect(getField(app, 'Title')).not.toBeEditable();
  await expect(app.getByRole('radio', { name: 'Sports' })).toBeDisabled();
  await expect(
    app.getByRole('switch', { name: 'Chat and comments' }),
  ).toBeDisabled();
  await expect(getButton(app, 'Save')).toBeHidden();
});

test('acceptance 12: an invite older than 7 days is no longer valid', async ({
  server,
  newsroom,
  openSignedOut,
}) => {
  const { code } = await newsroom.inviteMember('editor');
  server.clock.advanceTime(7 * DAY + MINUTE);
  const app = await openSignedOut();

  await clickButton(app, 'Accept invite');
  await getField(app, 'Invite code').fill(code);
  await clickButton(app, 'Accept invite');

  await expect(app.getByText('Invite no longer valid')).toBeVisible();
});

test('an owner sends an invite and sees its expiry', async ({
  server,
  newsroom,
  openApp,
}) => {
  const email = generateEmail();
  const app = await openApp(newsroom.owner);
  await openSettingsRow(app, 'Team');

  await clickButton(app, 'Invite a colleague');
  await getField(app, 'E-mail').fill(` ${email.toUpperCase()} `);
  await app.getByRole('radio', { name: 'Moderator' }).click();
  await clickSheetButton(app, 'Send invite');

  await expect(app.getByText(/^Expires: /)).toBeVisible();
  await expect
    .poll(() => server.mails.find(({ to }) => to === email)?.text)
    .toContain('as moderator');
  await expectAccessible(app);
});

test('an owner resends an invite, then revokes it', async ({
  server,
  newsroom,
  openApp,
}) => {
  const { email, code } = await newsroom.inviteMember('editor');
  const app = await openApp(newsroom.owner);
  await openSettingsRow(app, 'Team');

  await clickButton(app, `Actions for ${email}`);
  await clickSheetButton(app, 'Resend invite');
  expect(await takeMailedCode(server, email)).not.toBe(code);

  await clickButton(app, `Actions for ${email}`);
  await clickSheetButton(app, 'Revoke invite');
  await clickSheetButton(app, 'Revoke invite');
  await expect(app.getByText(email, { exact: true })).toBeHidden();
});

test('an owner changes a member’s role', async ({ newsroom, openApp }) => {
  const editor = await newsroom.addMember('editor');
  const app = await openApp(newsroom.owner);
  await openSettingsRow(app, 'Team');

  await clickButton(app, `Actions for ${editor.name}`);
  await clickSheetButton(app, 'Make moderator');
  await clickSheetButton(app, 'Make moderator');

  await expect(app.getByText('Moderator', { exact: true })).toBeVisible();
});

test('the last owner is told why they cannot leave', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  await openSettingsRow(app, 'Team');

  await clickButton(app, `Actions for ${newsroom.owner.name}`);
  await clickSheetButton(app, 'Leave team');
  await clickSheetButton(app, 'Leave team');

  await expect(
    app.getByText('The last owner cannot be removed or demoted'),
  ).toBeVisible();
});
