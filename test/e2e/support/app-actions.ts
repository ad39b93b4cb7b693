import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope: Page | Locator, name: string) {
  return getButton(scope, name).click();
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Clicks the button `name` in the open sheet, and waits for that sheet to close. */
export async function clickSheetButton(page: Page, name: string) {
  const button = await getButton(
    page.getByRole('dialog').last(),
    name,
  ).elementHandle();
  await button!.click();
  await button!.waitForElementState('hidden');
}

/** Opens the console of `event` from the Events screen, and optionally one of its tabs. */
export async function openConsole(
  page: Page,
  event: { title: string },
  tabName?: string,
) {
  await page.getByText(event.title, { exact: true }).click();
  await expect(getButton(page, 'Event menu')).toBeVisible();
  if (tabName) await page.getByRole('tab', { name: tabName }).click();
}

export async function publishText(page: Page, text: string) {
  await getField(page, 'Write an update').fill(text);
  await clickButton(page, 'Publish');
}

/** Locates the post that contains `text`, in the console or on a reader's page. */
export function getPost(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function selectPostAction(
  page: Page,
  postText: string,
  actionName: string,
) {
  await clickButton(getPost(page, postText), 'Post actions');
  await clickSheetButton(page, actionName);
}
