import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/play-by-play-fixtures';
import { GOAL_TEXT, listIncidents } from '../../../test/helpers/sports';

const CORRECTED_TEXT = 'Own goal by Haugen';

describe('a correction', () => {
  test('replaces the body of its post', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { body: CORRECTED_TEXT, editedAt: expect.any(String) },
    ]);
  });

  test('of the minute alone reaches readers as a change', async ({
    anonymous,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    const [post] = await listPublicPosts(autoEvent);
    await feed.putIncident(match, 'goal', { minute: 59 });
    const { body } = await anonymous.get(
      `/public/${autoEvent.embedKey}/changes?since=${post!.stamp}`,
    );
    expect(body.items).toMatchObject([
      { data: { id: post!.id, incident: { minute: 59 } } },
    ]);
  });

  test('keeps a body that a member has rewritten', async ({
    newsroom,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    const [post] = await listPublicPosts(autoEvent);
    await newsroom.owner.patch(`/posts/${post!.id}`, {
      version: 1,
      body: 'What a strike',
    });
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { body: 'What a strike', correction: CORRECTED_TEXT },
    ]);
  });

  test('keeps the correction within its length limit', async ({
    newsroom,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    const [post] = await listPublicPosts(autoEvent);
    await newsroom.owner.patch(`/posts/${post!.id}`, {
      version: 1,
      body: 'What a strike',
      correction: 'x'.repeat(500),
    });
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { correction: CORRECTED_TEXT },
    ]);
  });

  test('applies after the match is unlinked', async ({
    newsroom,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    await newsroom.owner.patch(`/events/${autoEvent.id}`, {
      matchId: null,
      pbpMode: 'off',
    });
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { body: CORRECTED_TEXT },
    ]);
  });

  test('does not restore a deleted post', async ({
    newsroom,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    const [post] = await listPublicPosts(autoEvent);
    await newsroom.owner.delete(`/posts/${post!.id}`);
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    expect(await listPublicPosts(autoEvent)).toEqual([]);
  });

  test('leaves a skipped incident skipped', async ({
    newsroom,
    feed,
    match,
    moderatedEvent,
    queuedGoal,
  }) => {
    await newsroom.owner.post(`/incidents/${queuedGoal.id}/skip`);
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    const { items } = await listIncidents(newsroom.owner, moderatedEvent);
    expect(items).toMatchObject([{ state: 'skipped', text: CORRECTED_TEXT }]);
  });
});

describe('a withdrawal', () => {
  test.for([
    ['en', 'This incident has been withdrawn and no longer stands.'],
    ['pt-BR', 'Este lance foi retirado e já não é válido.'],
    ['fi', 'This incident has been withdrawn and no longer stands.'],
  ])(
    'adds a correction to the post of an event in %s',
    async (
      [language, correction],
      { newsroom, feed, match, autoEvent, listPublicPosts },
    ) => {
      await newsroom.owner.patch(`/events/${autoEvent.id}`, { language });
      await feed.putIncident(match, 'goal');
      await feed.withdrawIncident(match, 'goal');
      expect(await listPublicPosts(autoEvent)).toMatchObject([
        { body: GOAL_TEXT, correction, incident: { isWithdrawn: true } },
      ]);
    },
  );

  test('is unaffected by later requests for the same incident', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal');
    await feed.withdrawIncident(match, 'goal');
    const expectedPosts = await listPublicPosts(autoEvent);
    await feed.putIncident(match, 'goal', { text: CORRECTED_TEXT });
    await feed.withdrawIncident(match, 'goal');
    expect(await listPublicPosts(autoEvent)).toEqual(expectedPosts);
  });

  test('prevents the approval of a queued incident', async ({
    newsroom,
    feed,
    match,
    queuedGoal,
  }) => {
    await feed.withdrawIncident(match, 'goal');
    expect(
      await newsroom.owner.post(`/incidents/${queuedGoal.id}/approve`),
    ).toMatchObject({
      status: 409,
      body: { error: { code: 'incident_withdrawn' } },
    });
  });

  test('that arrives before its incident prevents the post', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.withdrawIncident(match, 'goal');
    await feed.putIncident(match, 'goal');
    expect(await listPublicPosts(autoEvent)).toEqual([]);
  });
});
