import type { Page } from '@playwright/test';

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Locates the list row whose accessible name starts with `title`. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function openSettingsRow(page: Page, title: string) {
  await selectTab(page, 'Settings');
  await getRow(page, title).click();
}
