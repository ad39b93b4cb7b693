import { DAY, HOUR, MINUTE } from '@pressrow/contract/time';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';

function getTimeFromNow(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

describe('creating an event', () => {
  test('applies the defaults', async ({ newsroom }) => {
    expect(await newsroom.createEvent()).toMatchObject({
      status: 'scheduled',
      language: 'en',
      chatEnabled: true,
      moderationMode: 'pre',
      pbpMode: 'off',
      liveViewers: 0,
      unreadChat: 0,
    });
  });

  test('a repeated clientId returns the same event', async ({ newsroom }) => {
    const [firstEvent, secondEvent] = await Promise.all([
      newsroom.createEvent({ clientId: 'form-1' }),
      newsroom.createEvent({ clientId: 'form-1' }),
    ]);
    expect(secondEvent.id).toBe(firstEvent.id);
  });

  test.for([
    { field: 'title', value: 'ab', expected: 'At least 3 characters' },
    {
      field: 'title',
      value: '👨‍👩‍👧'.repeat(121),
      expected: 'At most 120 characters',
    },
    {
      field: 'startsAt',
      value: '2027-03-01T18:30',
      expected: 'Must be a time with its zone, such as 2027-03-01T18:30:00Z',
    },
    {
      field: 'endsAt',
      value: '2020-01-01T00:00:00Z',
      expected: 'The end must be after the start time',
    },
    {
      field: 'pageUrl',
      value: 'javascript:alert(1)',
      expected: 'Must be a web address that starts with https:// or http://',
    },
    {
      field: 'matchId',
      value: 'missing',
      expected: 'That match is not in the calendar',
    },
  ])(
    'rejects $field with $expected',
    async ({ field, value, expected }, { newsroom: { owner, orgId } }) => {
      const newEvent = {
        title: 'Budget day',
        topic: 'finance',
        startsAt: getTimeFromNow(HOUR),
        [field]: value,
      };
      expect(
        (await owner.post(`/orgs/${orgId}/events`, newEvent)).body.error.fields,
      ).toEqual({ [field]: expected });
    },
  );

  test('escapes the title in the embed snippet', async ({ newsroom }) => {
    const { embedSnippet } = await newsroom.createEvent({
      title: '<b>Q&A</b>',
    });
    expect(embedSnippet).toContain('>&lt;b&gt;Q&amp;A&lt;/b&gt;</a>');
  });

  test('notifies the organisation socket', async ({ server, newsroom }) => {
    const socket = await openConsoleSocket(
      server.url,
      newsroom.owner.accessToken,
      `orgId=${newsroom.orgId}`,
    );
    const event = await newsroom.createEvent();
    expect(
      (await socket.waitForChange(change => change.type === 'event.updated'))
        .data.id,
    ).toBe(event.id);
  });
});

test('scheduled events are listed newest first by default', async ({
  newsroom,
}) => {
  await newsroom.createEvent({ title: 'Older' });
  await newsroom.createEvent({ title: 'Newer' });
  const { body } = await newsroom.owner.get(
    `/orgs/${newsroom.orgId}/events?status=scheduled`,
  );
  expect(body.items).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

test('`order=earliest` pages events by start time', async ({ newsroom }) => {
  for (const hours of [3, 1, 2])
    await newsroom.createEvent({
      title: `In ${hours} h`,
      startsAt: getTimeFromNow(hours * HOUR),
    });
  const path = `/orgs/${newsroom.orgId}/events?status=scheduled&order=earliest&limit=2`;
  const { body: firstPage } = await newsroom.owner.get(path);
  const { body: secondPage } = await newsroom.owner.get(
    `${path}&cursor=${firstPage.next}`,
  );
  expect(
    [...firstPage.items, ...secondPage.items].map(event => event.title),
  ).toEqual(['In 1 h', 'In 2 h', 'In 3 h']);
  expect(secondPage).toMatchObject({
    next: null,
    counts: { scheduled: 3, live: 0 },
  });
});

describe('status', () => {
  test('follows the start and end times', async ({ server, newsroom }) => {
    const event = await newsroom.createEvent({
      startsAt: getTimeFromNow(MINUTE),
      endsAt: getTimeFromNow(10 * MINUTE),
    });
    const getStatus = async () =>
      (await newsroom.owner.get(`/events/${event.id}`)).body.status;
    server.clock.advanceTime(MINUTE);
    await expect.poll(getStatus).toBe('live');
    server.clock.advanceTime(9 * MINUTE);
    await expect.poll(getStatus).toBe('ended');
  });

  test('go-live does not revive an ended event', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.owner.post(`/events/${event.id}/end`);
    expect(
      (await newsroom.owner.post(`/events/${event.id}/go-live`)).status,
    ).toBe(422);
  });

  test('reopening clears a past end time', async ({ newsroom }) => {
    const event = await newsroom.createEvent({
      startsAt: getTimeFromNow(-2 * HOUR),
      endsAt: getTimeFromNow(-HOUR),
    });
    expect(
      (await newsroom.owner.post(`/events/${event.id}/reopen`)).body,
    ).toMatchObject({ status: 'live', endsAt: null });
  });

  test('reopening is rejected after 24 hours', async ({ newsroom }) => {
    const event = await newsroom.createEvent({
      startsAt: getTimeFromNow(-2 * DAY),
      endsAt: getTimeFromNow(-DAY - MINUTE),
    });
    expect(
      (await newsroom.owner.post(`/events/${event.id}/reopen`)).body.error.code,
    ).toBe('reopen_expired');
  });
});

describe('a deleted event', () => {
  test('is gone for readers immediately', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    await anonymous.get(`/public/${event.embedKey}`);
    await newsroom.owner.delete(`/events/${event.id}`);
    expect((await anonymous.get(`/public/${event.embedKey}`)).status).toBe(404);
    expect((await anonymous.get(`/live/${event.embedKey}`)).status).toBe(404);
  });

  test('is restored with its posts', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event);
    await newsroom.owner.delete(`/events/${event.id}`);
    await newsroom.owner.post(`/events/${event.id}/restore`);
    expect(
      (await anonymous.get(`/public/${event.embedKey}`)).body.posts.items,
    ).toMatchObject([{ id: post.id }]);
  });

  test('is purged after 30 days and not before', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.owner.delete(`/events/${event.id}`);
    const countRows = () =>
      server.db.execute('SELECT FROM events WHERE id = $1', [event.id]);
    server.clock.advanceTime(29 * DAY);
    await server.runDueJobs();
    expect(await countRows()).toBe(1);
    server.clock.advanceTime(DAY);
    await server.runDueJobs();
    expect(await countRows()).toBe(0);
  });

  test('is not due for a purge while one is running', async ({
    server,
    newsroom,
  }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.owner.delete(`/events/${event.id}`);
    const { dueRowsSql } = server.context.jobs.find(
      job => job.name === 'purge_event',
    )!;
    const dueRows = await server.db.runTransaction(async db => {
      await db.execute('DELETE FROM events WHERE id = $1', [event.id]);
      return server.db.queryRows(dueRowsSql, [getTimeFromNow(31 * DAY)]);
    });
    expect(dueRows).not.toContainEqual({ id: event.id });
  });

  test('cannot be restored after the owner purges it', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    await newsroom.owner.delete(`/events/${event.id}`);
    expect(
      (await newsroom.owner.post(`/events/${event.id}/purge`)).status,
    ).toBe(204);
    expect(
      (await newsroom.owner.post(`/events/${event.id}/restore`)).status,
    ).toBe(404);
  });
});
