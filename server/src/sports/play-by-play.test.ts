import { describe, expect } from 'vitest';
import { createNewsroom } from '../../../test/helpers/newsroom';
import { test } from '../../../test/helpers/play-by-play-fixtures';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';
import { GOAL_TEXT, listIncidents } from '../../../test/helpers/sports';

describe('auto mode', () => {
  test('publishes a post with the minute and the headshot', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putHeadshot(match.athletes[0]!.id);
    await feed.putIncident(match, 'goal');
    const athlete = {
      name: 'Tobi Adeyemi',
      headshotUrl: expect.stringMatching(/^http/),
    };
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      {
        body: GOAL_TEXT,
        origin: 'incident',
        authorName: null,
        incident: { minute: 58, type: 'goal', athlete },
      },
    ]);
  });

  test('creates one post when an incident is sent twice at once', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await Promise.all([
      feed.putIncident(match, 'goal'),
      feed.putIncident(match, 'goal'),
    ]);
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { editedAt: null },
    ]);
  });

  test('publishes an incident whose athlete is unknown', async ({
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await feed.putIncident(match, 'goal', { athleteId: 'unknown' });
    expect(await listPublicPosts(autoEvent)).toMatchObject([
      { incident: { athlete: null } },
    ]);
  });

  test('queues an incident while the event is not live', async ({
    newsroom,
    feed,
    match,
    autoEvent,
    listPublicPosts,
  }) => {
    await newsroom.owner.post(`/events/${autoEvent.id}/end`);
    await feed.putIncident(match, 'goal');
    expect(await listPublicPosts(autoEvent)).toEqual([]);
    expect((await listIncidents(newsroom.owner, autoEvent)).queuedCount).toBe(
      1,
    );
  });
});

describe('moderated mode', () => {
  test('sends a queued incident to open consoles', async ({
    server,
    newsroom,
    feed,
    match,
    moderatedEvent,
  }) => {
    const socket = await openConsoleSocket(
      server.url,
      newsroom.owner.accessToken,
      `eventId=${moderatedEvent.id}`,
    );
    await feed.putIncident(match, 'goal');
    const { data } = await socket.waitForChange(
      ({ type }) => type === 'pbp.incident',
    );
    expect(data).toMatchObject({
      state: 'queued',
      text: GOAL_TEXT,
      matchId: match.id,
    });
  });

  test('hides a queued incident from readers', async ({
    anonymous,
    moderatedEvent,
    queuedGoal,
  }) => {
    const { body } = await anonymous.get(
      `/public/${moderatedEvent.embedKey}/changes?since=${queuedGoal.stamp - 1}`,
    );
    expect(body.items).toEqual([]);
  });

  test('makes the approving moderator the author', async ({
    newsroom,
    moderatedEvent,
    queuedGoal,
  }) => {
    const moderator = await newsroom.addMember('moderator');
    const { body: incident } = await moderator.post(
      `/incidents/${queuedGoal.id}/approve`,
    );
    const { body: posts } = await moderator.get(
      `/events/${moderatedEvent.id}/posts`,
    );
    expect(posts.items).toMatchObject([
      { id: incident.postId, authorId: moderator.userId, origin: 'incident' },
    ]);
  });

  test('creates one post when two members approve at once', async ({
    newsroom,
    moderatedEvent,
    queuedGoal,
    listPublicPosts,
  }) => {
    const members = [newsroom.owner, await newsroom.addMember('moderator')];
    const responses = await Promise.all(
      members.map(member => member.post(`/incidents/${queuedGoal.id}/approve`)),
    );
    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await listPublicPosts(moderatedEvent)).toHaveLength(1);
  });

  test.for([
    ['approve', 'skip'],
    ['skip', 'approve'],
  ])(
    'rejects %s after %s',
    async ([secondDecision, firstDecision], { newsroom, queuedGoal }) => {
      await newsroom.owner.post(`/incidents/${queuedGoal.id}/${firstDecision}`);
      const { status } = await newsroom.owner.post(
        `/incidents/${queuedGoal.id}/${secondDecision}`,
      );
      expect(status).toBe(409);
    },
  );

  test('rejects an approval after the event has ended', async ({
    newsroom,
    moderatedEvent,
    queuedGoal,
  }) => {
    await newsroom.owner.post(`/events/${moderatedEvent.id}/end`);
    const { body } = await newsroom.owner.post(
      `/incidents/${queuedGoal.id}/approve`,
    );
    expect(body.error.code).toBe('event_ended');
  });

  test('hides an incident from another organisation', async ({
    server,
    queuedGoal,
  }) => {
    const { owner } = await createNewsroom(server);
    expect(
      (await owner.post(`/incidents/${queuedGoal.id}/approve`)).status,
    ).toBe(404);
  });
});

test('switching to auto does not flush the queue, even when the feed resends', async ({
  newsroom,
  feed,
  match,
  moderatedEvent,
  queuedGoal,
}) => {
  await newsroom.owner.patch(`/events/${moderatedEvent.id}`, {
    pbpMode: 'auto',
  });
  await feed.putIncident(match, 'goal');
  expect((await listIncidents(newsroom.owner, moderatedEvent)).items).toEqual([
    queuedGoal,
  ]);
});

test('off mode ignores incidents', async ({
  newsroom,
  feed,
  match,
  autoEvent,
}) => {
  await newsroom.owner.patch(`/events/${autoEvent.id}`, { pbpMode: 'off' });
  await feed.putIncident(match, 'goal');
  expect((await listIncidents(newsroom.owner, autoEvent)).items).toEqual([]);
});

test('`state` filters the list, and `queuedCount` ignores the filter', async ({
  newsroom,
  feed,
  match,
  moderatedEvent,
  queuedGoal,
}) => {
  await feed.putIncident(match, 'second');
  await feed.putIncident(match, 'third');
  await newsroom.owner.post(`/incidents/${queuedGoal.id}/skip`);
  expect(
    await listIncidents(newsroom.owner, moderatedEvent, 'state=skipped'),
  ).toMatchObject({
    items: [{ id: queuedGoal.id }],
    queuedCount: 2,
  });
});

test('an incident of an unknown match is a 404', async ({ feed }) => {
  const content = { minute: 1, type: 'goal', text: GOAL_TEXT };
  const { status } = await feed.put(
    '/sports/feed/matches/unknown/incidents/1',
    content,
  );
  expect(status).toBe(404);
});

test('purging an event erases its incidents', async ({
  server,
  newsroom,
  feed,
  match,
  autoEvent,
}) => {
  await feed.putIncident(match, 'goal');
  await newsroom.owner.delete(`/events/${autoEvent.id}`);
  await newsroom.owner.post(`/events/${autoEvent.id}/purge`);
  expect(
    await server.db.queryRows('SELECT id FROM incidents WHERE event_id = $1', [
      autoEvent.id,
    ]),
  ).toEqual([]);
});
