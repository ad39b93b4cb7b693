import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { databaseName } from '../../dev/launch/database';
import {
  checkFree,
  foldersOf,
  placesFrom,
  PROJECT,
} from '../../dev/launch/places';
import { LOGINS, PASSWORD } from '../../dev/sample/logins';
import { createTestDatabase } from '../helpers/database';
import { findFreePort } from '../helpers/server-env';
import { waitUntil } from '../helpers/wait-until';
import { test as base, expect } from './fixtures';

const STARTUP_TIMEOUT_MS = 240_000;

/** The dev environment takes four consecutive ports. */
function findFreePortRange() {
  return waitUntil(async () => {
    const PORT = String(await findFreePort());
    return checkFree(placesFrom({ PORT })).then(
      () => PORT,
      () => null,
    );
  });
}

const test = base.extend<{ devPageUrl: string }>({
  async devPageUrl({}, use) {
    const database = await createTestDatabase();
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: await findFreePortRange(),
    };
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: PROJECT,
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    let output = '';
    child.stdout.on('data', chunk => (output += chunk));
    try {
      await use(
        await waitUntil(
          () => /running at (\S+)/.exec(output)?.[1],
          STARTUP_TIMEOUT_MS,
        ),
      );
    } finally {
      child.kill();
      await exit;
      await database.drop();
      for (const directory of Object.values(
        foldersOf(databaseName(new URL(database.url))),
      )) {
        await rm(directory, { recursive: true, force: true });
      }
    }
  },
});

test.describe.configure({ timeout: 2 * STARTUP_TIMEOUT_MS });

test('the dev page publishes from the sample app to the sample site', async ({
  devPageUrl,
  openBrowser,
}) => {
  const page = await openBrowser({ viewport: { width: 1440, height: 1000 } });
  await page.goto(devPageUrl, { waitUntil: 'commit' });
  const app = page.getByTitle('The app').contentFrame();
  await app
    .getByLabel('E-mail')
    .fill(LOGINS.editor.email, { timeout: STARTUP_TIMEOUT_MS });
  await app.getByLabel('Password').fill(PASSWORD);
  await app.getByRole('button', { name: 'Sign in' }).click();
  await app.getByText('Harbour City v Northgate Rovers').click();
  await app.getByLabel('Write an update').fill('A first post');
  await app.getByRole('button', { name: 'Publish' }).click();
  await expect(
    page
      .getByTitle('The publisher’s site')
      .contentFrame()
      .getByText('A first post'),
  ).toBeVisible();
});
