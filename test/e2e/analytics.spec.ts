import type { Page } from '@playwright/test';
import { SECOND } from '@pressrow/contract/time';
import type { Newsroom } from '../helpers/newsroom';
import {
  articleAround,
  expect,
  expectAccessible,
  getPost,
  test,
} from './fixtures';
import { selectTab } from './support/settings-actions';

function pollAnalytics({ owner }: Newsroom, event: { id: string }) {
  return expect.poll(
    async () => (await owner.get(`/events/${event.id}/analytics`)).body,
  );
}

/** Headless Chromium never hides a tab, so this overrides the property and dispatches its event. */
function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

test('Analytics shows a reader who opens the embed', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  await newsroom.createPost(event, { body: 'First result' });
  await selectTab(app, 'Analytics');
  await expect(app.getByText('Waiting for readers')).toBeVisible();

  const reader = await openReader(event);
  await expect(app.getByLabel('Live viewers: 1')).toBeVisible({
    timeout: 20 * SECOND,
  });
  await Promise.all([
    reader.waitForResponse('**/visits'),
    setVisibility(reader, 'hidden'),
  ]);
  await app.getByRole('radio', { name: '7 d' }).click();

  await expect(app.getByText('Page views per 6 hours')).toBeVisible();
  await expect(app.getByLabel('Page views: 1')).toBeVisible();
  await expect(app.getByRole('list', { name: 'Top posts' })).toContainText(
    'First result',
  );
  await expectAccessible(app);
});

test('the embed counts only the seconds for which it is visible', async ({
  newsroom,
  site,
  openBrowser,
}) => {
  const event = await newsroom.createLiveEvent();
  const reader = await openBrowser();
  await reader.clock.install({ time: 0 });
  await reader.clock.pauseAt(Date.now());
  await reader.goto(site.publish(articleAround(event.embedSnippet)));
  await pollAnalytics(newsroom, event).toMatchObject({ pageViews: 1 });

  await reader.clock.runFor(12 * SECOND);
  await setVisibility(reader, 'hidden');
  await reader.clock.runFor(100 * SECOND);
  await setVisibility(reader, 'visible');
  await reader.clock.runFor(18 * SECOND);

  await pollAnalytics(newsroom, event).toMatchObject({
    pageViews: 1,
    avgSessionSec: 30,
  });
});

test('leaving the page reports only the posts that were in view', async ({
  newsroom,
  site,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: 'Outside the viewport' });
  const longPost = await newsroom.createPost(event, {
    body: 'Long read\n'.repeat(100),
  });
  const reader = await openReader(event);
  await expect(getPost(reader, 'Long read')).toBeInViewport();

  await reader.goto(site.publish(articleAround('Another article')));

  await pollAnalytics(newsroom, event).toMatchObject({
    topPosts: [{ id: longPost.id, views: 1 }],
  });
});
