import type { Page } from '@playwright/test';
import { articleAround, expect, getPost, test } from './fixtures';

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

test('two snippets on one page are independent', async ({
  newsroom,
  openSite,
}) => {
  const firstEvent = await newsroom.createLiveEvent({ themeColor: '#0000AA' });
  const secondEvent = await newsroom.createLiveEvent({ themeColor: '#AA0000' });
  const reader = await openSite(
    articleAround(
      `${firstEvent.embedSnippet}<details><summary>More</summary>${secondEvent.embedSnippet}</details>`,
    ),
  );
  await newsroom.createPost(firstEvent, { body: 'First blog' });
  await newsroom.createPost(secondEvent, { body: 'Second blog' });
  await reader.getByText('More', { exact: true }).click();
  await expect(reader.getByRole('article')).toHaveText([
    /First blog/,
    /Second blog/,
  ]);
  await expect(reader.locator('.masthead').first()).toHaveCSS(
    'background-color',
    'rgb(0, 0, 170)',
  );
  await expect(reader.locator('.masthead').last()).toHaveCSS(
    'background-color',
    'rgb(170, 0, 0)',
  );
});

test("the host page's styles do not affect a snippet added after load", async ({
  server,
  newsroom,
  openSite,
}) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: 'W'.repeat(200) });
  const hostStyles =
    '<style>html { font-size: 10px } * { color: red !important } img { width: 100% }</style>';
  const reader = await openSite(
    articleAround(
      `${hostStyles}<script src="${server.url}/embed.js"></script>`,
    ),
    { viewport: { width: 360, height: 700 } },
  );
  await reader.evaluate(
    html => document.body.insertAdjacentHTML('beforeend', html),
    event.embedSnippet,
  );
  const body = reader.getByText('WWW');
  await expect(body).toHaveCSS('font-size', '16px');
  await expect(body).not.toHaveCSS('color', 'rgb(255, 0, 0)');
  expect(
    await reader.evaluate(() => document.documentElement.scrollWidth),
  ).toBe(360);
});

for (const hostStyles of [
  'div { display: flex; flex-direction: column; align-items: center }',
  'body { display: flex; justify-content: center }',
]) {
  test(`the snippet fills the page's width under ${hostStyles}`, async ({
    newsroom,
    openSite,
  }) => {
    const event = await newsroom.createLiveEvent();
    const reader = await openSite(
      articleAround(
        `<style>body { margin: 0 } ${hostStyles}</style>${event.embedSnippet}`,
      ),
      { viewport: { width: 360, height: 700 } },
    );
    await expect(reader.locator('.masthead')).toHaveCSS('width', '360px');
  });
}

test('the snippet adds LiveBlogPosting data to the page', async ({
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: '</script> <3' });
  const reader = await openReader(event);
  const json = await reader
    .locator('script[type="application/ld+json"]')
    .textContent();
  expect(JSON.parse(json!)).toMatchObject({
    '@type': 'LiveBlogPosting',
    liveBlogUpdate: [{ articleBody: '</script> <3' }],
  });
});

test('the visible one of eight tabs updates', async ({
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  let tab = await openReader(event);
  const pageUrl = tab.url();
  for (let index = 1; index < 8; index++) {
    await expect(tab.getByText('Live', { exact: true })).toBeVisible();
    await setVisibility(tab, 'hidden');
    tab = await tab.context().newPage();
    await tab.goto(pageUrl);
  }
  await expect(tab.getByText('Live', { exact: true })).toBeVisible();
  await newsroom.createPost(event, { body: 'Just in' });
  await expect(getPost(tab, 'Just in')).toBeVisible();
});

test('a hidden tab catches up when it becomes visible', async ({
  newsroom,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  const reader = await openReader(event);
  await expect(reader.getByText('Live', { exact: true })).toBeVisible();
  await setVisibility(reader, 'hidden');
  await newsroom.createPost(event, { body: 'While hidden' });
  await setVisibility(reader, 'visible');
  await expect(getPost(reader, 'While hidden')).toBeVisible();
});
