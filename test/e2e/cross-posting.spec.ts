import type { Page } from '@playwright/test';
import { connectNetwork } from '../helpers/social';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  flipSwitches,
  getButton,
  getField,
  getPost,
  linkOpenedBy,
  openConsole,
  publishText,
  restartApp,
} from './fixtures';
import { test } from './support/social-fixtures';

async function allowInBrowser(app: Page, buttonName: string) {
  const { tab } = await linkOpenedBy(app, () => clickButton(app, buttonName));
  await tab.getByRole('link', { name: 'Allow' }).click({ noWaitAfter: true });
}

async function enableCrossPosts(app: Page, ...networkNames: string[]) {
  await clickButton(app, 'Photos and more');
  for (const name of networkNames)
    await app.getByRole('checkbox', { name: `Cross-post to ${name}` }).click();
}

test('an owner connects a Facebook Page in the browser, then disconnects it', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner);
  await app.getByText('Settings', { exact: true }).click();
  await app.getByRole('button', { name: /^Connections/ }).click();
  await allowInBrowser(app, 'Connect Facebook');
  await clickSheetButton(app, 'Courier Sport');
  await expect(getButton(app, 'Disconnect Facebook')).toBeVisible();
  await expectAccessible(app);

  await clickButton(app, 'Disconnect Facebook');
  await clickSheetButton(app, 'Disconnect');
  await expect(getButton(app, 'Connect Facebook')).toBeVisible();
});

test('acceptance 10: cross-post failure', async ({
  newsroom,
  networks,
  liveConsole: { app, event },
  openReader,
}) => {
  await connectNetwork(newsroom, 'twitter');
  await connectNetwork(newsroom, 'facebook');
  networks.expireTokens('twitter');
  await enableCrossPosts(app, 'X', 'Facebook');
  await publishText(app, 'Solt concedes');

  const post = getPost(app, 'Solt concedes');
  await expect(post).toContainText('Cross-post to X failed');
  await expect(post).toContainText('Posted to Facebook');
  await expect(
    app.getByText('The X (Twitter) connection has expired.'),
  ).toBeVisible();
  await expect(getPost(await openReader(event), 'Solt concedes')).toBeVisible();
  await expectAccessible(app);

  await allowInBrowser(app, 'Reconnect');
  await expect(app.getByText('Connected @harbourcourier')).toBeVisible();
  await clickButton(app, 'Back');
  await clickButton(post, 'Retry');
  await expect(post).toContainText('Posted to X');
});

test('a post written after an offline restart is cross-posted when the signal returns', async ({
  newsroom,
  networks,
  liveConsole: { app, event },
}) => {
  await connectNetwork(newsroom, 'twitter');
  await clickButton(app, 'Photos and more');
  await expect(app.getByRole('checkbox', { name: /Cross-post/ })).toHaveCount(
    1,
  );
  await flipSwitches(app, { airplane: true });
  await restartApp(app);
  await openConsole(app, event);
  await enableCrossPosts(app, 'X');
  await publishText(app, 'Lead is 400');
  await flipSwitches(app, { airplane: false });
  await expect(getPost(app, 'Lead is 400')).toContainText('Posted to X');
  expect(
    networks
      .listCrossPosts('twitter')
      .filter(({ text }) => text.startsWith('Lead is 400')),
  ).toHaveLength(1);
});

test('the composer shows where X cuts a long post', async ({
  newsroom,
  liveConsole: { app },
}) => {
  await connectNetwork(newsroom, 'twitter');
  await enableCrossPosts(app, 'X');
  await getField(app, 'Write an update').fill('Counting. '.repeat(40));
  await expect(app.getByText('Shortened for X')).toBeVisible();
  await expect(app.getByText('Counting.…')).toBeVisible();
});
