import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  chromium,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import sharp from 'sharp';
import { openConsole, publishText } from '../test/e2e/support/app-actions';
import { chromiumLaunchOptions } from '../test/e2e/support/chromium';
import {
  flipSwitches,
  PHONE,
  signIn,
  TABLET,
} from '../test/e2e/support/device';
import { placesFrom, PROJECT } from './launch/places';
import { APP_PATH } from './preview/addresses';
import { LOGINS, PASSWORD } from './sample/logins';
import { match } from './sample/stories/match';

// Writes the README's images. `npm run dev` must be running.

const OUTPUT_DIRECTORY = path.join(PROJECT, 'docs/images');
/** Lets lists, images and animations finish. */
const SETTLE_MS = 2000;

const endpoints = placesFrom(process.env);
const browser = await chromium.launch(chromiumLaunchOptions());

async function openPage(
  url: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...options,
  });
  await page.goto(url);
  return page;
}

async function openApp(options: BrowserContextOptions): Promise<Page> {
  const page = await openPage(endpoints.page.url + APP_PATH, options);
  await signIn(page, { email: LOGINS.editor.email, password: PASSWORD });
  return page;
}

async function captureScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function writeSideBySide(
  fileName: string,
  images: Buffer[],
): Promise<void> {
  await sharp(images, {
    join: { across: images.length, shim: 16, background: '#8A9594' },
  })
    .webp({ quality: 90 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

async function capturePhoneScreens(): Promise<Buffer[]> {
  const page = await openApp({ viewport: PHONE });
  const events = await captureScreen(page);
  await openConsole(page, match.event, 'Social');
  const social = await captureScreen(page);
  await page.getByRole('tab', { name: 'Chat' }).click();
  const chat = await captureScreen(page);
  await page.getByRole('tab', { name: 'Posts' }).click();
  await flipSwitches(page, { airplane: true });
  await publishText(
    page,
    '79 min: Another City corner. The whole ground is standing.',
  );
  return [events, await captureScreen(page), social, chat];
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const reader = await openPage(endpoints.site.url, { viewport: TABLET });
await writeSideBySide('phone.webp', await capturePhoneScreens());
const tablet = await openApp({ viewport: TABLET, colorScheme: 'dark' });
await openConsole(tablet, match.event, 'Play-by-play');
await writeSideBySide('tablet-and-reader.webp', [
  await captureScreen(tablet),
  await captureScreen(reader),
]);
await browser.close();
