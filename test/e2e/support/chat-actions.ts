import { expect, type Locator, type Page } from '@playwright/test';
import { clickButton, getField } from './app-actions';

export function getChatRoom(readerPage: Page) {
  return readerPage.getByRole('region', { name: 'Chat' });
}

/** Returns the chat room, or opens the comments of the page's only post and returns that post. */
export async function openThread(readerPage: Page, kind: 'chat' | 'comments') {
  if (kind === 'chat') return getChatRoom(readerPage);
  const post = readerPage.getByRole('article');
  await post.getByRole('button', { name: /comment/i }).click();
  return post;
}

export async function submitMessage(
  thread: Locator,
  text: string,
  name?: string,
) {
  if (name) await getField(thread, 'Your name').fill(name);
  await getField(thread, 'Your message').fill(text);
  await clickButton(thread, 'Send');
}

/** Submits `text` and waits until the server has accepted it. Give `name` with a reader's first message. */
export async function sendInThread(
  thread: Locator,
  text: string,
  name?: string,
) {
  await submitMessage(thread, text, name);
  await expect(getField(thread, 'Your message')).toHaveValue('');
}

/** Locates the row of the console's Chat tab that contains `text`. */
export function getMessageRow(app: Page, text: string | RegExp) {
  return app.getByRole('article').filter({ hasText: text });
}
