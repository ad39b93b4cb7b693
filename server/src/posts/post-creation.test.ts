import { HOUR, MINUTE } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { SPECIAL_CHARACTER_TEXTS } from '../../../test/helpers/sample-texts';

describe('the body', () => {
  test.for(SPECIAL_CHARACTER_TEXTS)(
    'is stored exactly: %s',
    async (body, { newsroom }) => {
      expect(
        (await newsroom.createPost(await newsroom.createLiveEvent(), { body }))
          .body,
      ).toBe(body);
    },
  );

  test('keeps paragraphs, curly quotes and no-break spaces from a paste', async ({
    newsroom,
  }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
      body: '“One”\u00a0a\r\n\r\nTwo',
    });
    expect(post.body).toBe('“One”\u00a0a\n\nTwo');
  });

  test('is cleaned of NUL and unpaired surrogates', async ({ newsroom }) => {
    expect(
      (
        await newsroom.createPost(await newsroom.createLiveEvent(), {
          body: 'a\0b\ud83d',
        })
      ).body,
    ).toBe('ab\ufffd');
  });

  test.for([
    { characterCount: 0, expectedStatus: 422 },
    { characterCount: 5000, expectedStatus: 201 },
    { characterCount: 5001, expectedStatus: 422 },
  ])(
    'of $characterCount emoji gives $expectedStatus',
    async ({ characterCount, expectedStatus }, { newsroom }) => {
      const event = await newsroom.createLiveEvent();
      const response = await newsroom.owner.post(`/events/${event.id}/posts`, {
        clientId: 'a',
        body: '👨‍👩‍👧‍👦'.repeat(characterCount),
      });
      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('a repeated clientId', () => {
  test('makes one post from concurrent requests', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        newsroom.createPost(event, { clientId: 'a' }),
      ),
    );
    expect(
      (await newsroom.owner.get(`/events/${event.id}/posts`)).body.items,
    ).toHaveLength(1);
  });

  test('returns the unchanged post after the event has ended', async ({
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event, { clientId: 'a' });
    await newsroom.owner.post(`/events/${event.id}/end`);
    expect(
      await newsroom.createPost(event, { clientId: 'a', body: 'Different' }),
    ).toEqual(post);
  });

  test('does not revive a deleted post', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event, { clientId: 'a' });
    await newsroom.owner.delete(`/posts/${post.id}`);
    expect(await newsroom.createPost(event, { clientId: 'a' })).toMatchObject({
      id: post.id,
      removed: true,
      body: '',
    });
  });

  test('publishes nothing when its delete arrived first', async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.owner.delete(`/events/${event.id}/posts?clientId=a`);
    await newsroom.createPost(event, { clientId: 'a' });
    expect(
      (
        await anonymous.get(
          `/public/${event.embedKey}/changes?since=${event.stamp}`,
        )
      ).body.items,
    ).toEqual([]);
  });

  test('from another author is a new post', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const editor = await newsroom.addMember('editor');
    await newsroom.createPost(event, { clientId: 'a' });
    expect(
      (
        await editor.post(`/events/${event.id}/posts`, {
          clientId: 'a',
          body: 'Mine',
        })
      ).status,
    ).toBe(201);
  });
});

describe('event status', () => {
  test('a scheduled event accepts only drafts', async ({ newsroom }) => {
    const path = `/events/${(await newsroom.createEvent()).id}/posts`;
    expect(
      (await newsroom.owner.post(path, { clientId: 'a', body: 'Text' })).body
        .error.code,
    ).toBe('event_not_live');
    expect(
      (
        await newsroom.owner.post(path, {
          clientId: 'a',
          body: 'Text',
          state: 'draft',
        })
      ).status,
    ).toBe(201);
  });

  test('a post is rejected as soon as the end time passes', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent({
      endsAt: new Date(Date.now() + 40 * MINUTE).toISOString(),
    });
    server.clock.advanceTime(40 * MINUTE);
    const { body } = await newsroom.owner.post(`/events/${event.id}/posts`, {
      clientId: 'a',
      body: 'Text',
    });
    expect(body.error.code).toBe('event_ended');
  });
});

describe('filedAt', () => {
  test('is set for a post that arrives late', async ({ newsroom }) => {
    const createdAt = new Date(Date.now() - 5 * MINUTE).toISOString();
    expect(
      (
        await newsroom.createPost(await newsroom.createLiveEvent(), {
          createdAt,
        })
      ).filedAt,
    ).toBe(createdAt);
  });

  test('is null when only the device clock is behind', async ({ newsroom }) => {
    const deviceTime = new Date(Date.now() - HOUR).toISOString();
    const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
      createdAt: deviceTime,
      sentAt: deviceTime,
    });
    expect(post.filedAt).toBeNull();
  });
});

describe('the timeline', () => {
  test('hides drafts from moderators', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const moderator = await newsroom.addMember('moderator');
    await newsroom.createPost(event, { state: 'draft', pinned: true });
    expect(
      (await moderator.get(`/events/${event.id}/posts`)).body,
    ).toMatchObject({ items: [], pinned: [] });
    expect(
      (await moderator.get(`/events/${event.id}/changes?since=${event.stamp}`))
        .body.items,
    ).toEqual([]);
  });

  test.for([
    { searchTerm: 'MALMO', expected: ['Malmö votes'] },
    { searchTerm: '%', expected: ['Turnout is 61%'] },
  ])(
    'search for $searchTerm finds $expected',
    async ({ searchTerm, expected }, { newsroom }) => {
      const event = await newsroom.createLiveEvent();
      for (const body of ['Malmö votes', 'Turnout is 61%'])
        await newsroom.createPost(event, { body });
      const { body } = await newsroom.owner.get(
        `/events/${event.id}/posts?q=${encodeURIComponent(searchTerm)}`,
      );
      expect(body.items.map(post => post.body)).toEqual(expected);
    },
  );

  test('is exported with its exact text', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    for (const body of SPECIAL_CHARACTER_TEXTS)
      await newsroom.createPost(event, { body });
    const { body } = await newsroom.owner.get(`/events/${event.id}/export`);
    expect(body.posts.map(post => post.body)).toEqual(
      SPECIAL_CHARACTER_TEXTS.toReversed(),
    );
  });
});
