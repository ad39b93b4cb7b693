import { expect } from 'vitest';
import { test } from '../../../test/helpers/play-by-play-fixtures';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';
import { GOAL_TEXT, listIncidents } from '../../../test/helpers/sports';

test('an auto event created mid-match queues the earlier incidents, newest first', async ({
  newsroom,
  feed,
  match,
}) => {
  await feed.putIncident(match, '9', { text: 'First' });
  await feed.putIncident(match, '10', { text: 'Second' });
  await feed.putIncident(match, '9', { text: 'First, corrected' });
  const event = await newsroom.createEvent({
    topic: 'sports',
    startsAt: new Date().toISOString(),
    matchId: match.id,
    pbpMode: 'auto',
  });
  expect((await listIncidents(newsroom.owner, event)).items).toMatchObject([
    { text: 'Second', state: 'queued' },
    { text: 'First, corrected', state: 'queued' },
  ]);
});

test('linking a match sends its earlier incidents to open consoles', async ({
  server,
  newsroom,
  feed,
  match,
}) => {
  await feed.putIncident(match, 'goal');
  const event = await newsroom.createLiveEvent({ topic: 'sports' });
  const socket = await openConsoleSocket(
    server.url,
    newsroom.owner.accessToken,
    `eventId=${event.id}`,
  );
  await newsroom.owner.patch(`/events/${event.id}`, { matchId: match.id });
  const { data } = await socket.waitForChange(
    ({ type }) => type === 'pbp.incident',
  );
  expect(data).toMatchObject({ text: GOAL_TEXT, state: 'queued' });
});

test('turning play-by-play back on queues only the missed incidents', async ({
  newsroom,
  feed,
  match,
  autoEvent,
}) => {
  await feed.putIncident(match, 'before', { text: 'Before' });
  await newsroom.owner.patch(`/events/${autoEvent.id}`, { pbpMode: 'off' });
  await feed.putIncident(match, 'missed', { text: 'Missed' });
  await newsroom.owner.patch(`/events/${autoEvent.id}`, { pbpMode: 'auto' });
  expect((await listIncidents(newsroom.owner, autoEvent)).items).toMatchObject([
    { text: 'Missed', state: 'queued' },
    { text: 'Before', state: 'published' },
  ]);
});

test('a withdrawn incident is not backfilled', async ({
  newsroom,
  feed,
  match,
}) => {
  await feed.putIncident(match, 'goal');
  await feed.withdrawIncident(match, 'goal');
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
  });
  expect((await listIncidents(newsroom.owner, event)).items).toEqual([]);
});

test('linking a match in off mode backfills nothing', async ({
  newsroom,
  feed,
  match,
}) => {
  await feed.putIncident(match, 'goal');
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
    pbpMode: 'off',
  });
  expect((await listIncidents(newsroom.owner, event)).items).toEqual([]);
});
