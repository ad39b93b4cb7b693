import { parseAtomFeed } from 'feedsmith';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { insertPosts } from '../../../test/helpers/bulk-rows';
import {
  EXPECTED_LINKS,
  SPECIAL_CHARACTER_TEXTS,
  TEXT_WITH_LINKS,
} from '../../../test/helpers/sample-texts';

describe('the first page', () => {
  test('includes a pinned post that is older than the page', async ({
    server,
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.createPost(event, { body: 'Five hurt', pinned: true });
    await insertPosts(server.db, event.id, 50);
    const { body } = await anonymous.get(`/public/${event.embedKey}`);
    expect(body.pinned).toMatchObject([{ body: 'Five hurt' }]);
    expect(body.posts.items).toHaveLength(20);
  });

  test('contains no private identifier', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event);
    const text = JSON.stringify(
      (await anonymous.get(`/public/${event.embedKey}`)).body,
    );
    for (const value of [
      newsroom.owner.email,
      newsroom.owner.userId,
      post.clientId,
    ])
      expect(text).not.toContain(value);
  });

  test('answers 304 until something is published', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const url = `${server.url}/public/${event.embedKey}`;
    const headers = {
      'If-None-Match': (await fetch(url)).headers.get('ETag')!,
    };
    expect((await fetch(url, { headers })).status).toBe(304);
    await newsroom.createPost(event);
    expect((await fetch(url, { headers })).status).toBe(200);
  });

  test('lists the links in a post without surrounding punctuation', async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.createPost(event, { body: TEXT_WITH_LINKS });
    expect(
      (await anonymous.get(`/public/${event.embedKey}`)).body.posts.items[0]
        .links,
    ).toEqual(EXPECTED_LINKS);
  });
});

describe('the hosted page', () => {
  test('has a Content-Security-Policy', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    const { headers } = await anonymous.get(`/live/${event.embedKey}`);
    expect(headers.get('Content-Security-Policy')).toContain(
      "script-src 'self'",
    );
  });

  test('answers an unknown key with an HTML 404', async ({ anonymous }) => {
    const { status, headers } = await anonymous.get('/live/unknown');
    expect(status).toBe(404);
    expect(headers.get('Content-Type')).toContain('text/html');
  });
});

describe.for(SPECIAL_CHARACTER_TEXTS)('the text %s', text => {
  test('is exact in the Atom feed', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.createPost(event, { body: text });
    const feed = parseAtomFeed(
      (await anonymous.get(`/live/${event.embedKey}/feed.atom`)).body,
    );
    expect(feed.entries[0].content.value).toBe(text);
  });

  test("is exact in the hosted page's JSON-LD", async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.createPost(event, { headline: text, body: text });
    const { body: html } = await anonymous.get(`/live/${event.embedKey}`);
    const jsonLd = JSON.parse(
      /application\/ld\+json">(.*?)<\/script>/.exec(html)![1],
    );
    expect(jsonLd.liveBlogUpdate).toMatchObject([
      { headline: text, articleBody: text },
    ]);
  });
});
