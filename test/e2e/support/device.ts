import { expect, type FileChooser, type Page } from '@playwright/test';
import {
  APP_LINK_PATH,
  APP_PATH,
  SETTINGS_PATH,
} from '../../../dev/preview/addresses';
import type { Switches } from '../../../dev/preview/device/switches';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1080, height: 810 };
export const DESKTOP = { width: 1280, height: 900 };

const previewUrl = (path: string) => process.env.E2E_PREVIEW_URL + path;
export const appLinkBase = () => previewUrl(APP_LINK_PATH);

export async function previewIsBuilt() {
  const reply = await fetch(previewUrl(APP_PATH));
  const text = await reply.text();
  if (!reply.ok) throw new Error(`The app did not build. ${text}`);
}

const appIsDrawn = (page: Page) =>
  page.locator('#root > *').first().waitFor({ state: 'attached' });

export async function launchApp(page: Page, serverUrl: string) {
  await page.context().addCookies([
    {
      name: 'serverUrl',
      value: serverUrl,
      domain: '127.0.0.1',
      path: SETTINGS_PATH,
    },
  ]);
  await page.goto(previewUrl(APP_PATH));
  await appIsDrawn(page);
}

/** A reload aborts uncommitted IndexedDB writes. A read completes only after every earlier write has committed. */
async function waitForStorageWrites(page: Page) {
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) {
      const request = indexedDB.open(name!);
      await new Promise(resolve =>
        request.addEventListener('success', resolve),
      );
      const database = request.result;
      const storeName = database.objectStoreNames[0]!;
      const read = database
        .transaction(storeName)
        .objectStore(storeName)
        .count();
      await new Promise(resolve => read.addEventListener('success', resolve));
    }
  });
}

/** Kills and reopens the app. Its keychain, storage, kept files and the switches stay. */
export async function restartApp(page: Page) {
  await waitForStorageWrites(page);
  await page.reload();
  await appIsDrawn(page);
}

export interface Login {
  email: string;
  password: string;
}

/** Fills in and sends the Sign-in form, and waits for nothing. */
export async function signIn(page: Page, { email, password }: Login) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function expectEventsScreen(page: Page) {
  await expect(
    page.getByRole('heading', { name: 'Events', exact: true }),
  ).toBeVisible({ timeout: 30_000 });
}

/** Airplane mode, the signal, denied permissions, and going to the background. */
export async function flipSwitches(page: Page, change: Partial<Switches>) {
  await page.evaluate(flipped => window.flipSwitches!(flipped), change);
}

/** Answers the gallery or document picker that `tap` opens. No files is Cancel. */
export async function pickFiles(
  page: Page,
  tap: () => Promise<unknown>,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), tap()]);
  await picker.setFiles(files);
}

/** Hands the running app a `pressrow://` link, or one that the test server mailed. */
export async function receiveLink(page: Page, link: string) {
  const route = link.replace(appLinkBase(), '').replace('pressrow://', '');
  await page.evaluate(hash => void (location.hash = hash), route);
}

/** The address that `tap` hands to the system's browser, and the tab that opens. Only local addresses load. */
export async function linkOpenedBy(page: Page, tap: () => Promise<unknown>) {
  const [request, tab] = await Promise.all([
    page.context().waitForEvent('request', sent => sent.isNavigationRequest()),
    page.waitForEvent('popup'),
    tap(),
  ]);
  return { url: request.url(), tab };
}

/** The system's notification banners, newest first. Clicking one taps it. */
export function notificationsOn(page: Page) {
  return page
    .getByRole('log', { name: 'System notifications' })
    .getByRole('button');
}

export function clipboardOf(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
