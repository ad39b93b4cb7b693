import type { Match } from '@pressrow/contract/sports.type';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createApiTest } from '../../../test/helpers/api-fixtures';
import { requireSuccess } from '../../../test/helpers/http-client';
import type { Newsroom } from '../../../test/helpers/newsroom';
import {
  createSportsFeed,
  SPORTS_FEED_ENV,
  type SportsFeed,
} from '../../../test/helpers/sports';
import { getDayRange } from './time-zone';

const test = createApiTest(() => ({ env: SPORTS_FEED_ENV })).extend<{
  feed: SportsFeed;
}>({
  async feed({ server }, use) {
    await use(createSportsFeed(server.url));
    // Every organisation shares the calendar.
    await server.db.execute('DELETE FROM match_athletes; DELETE FROM matches');
  },
});

async function listMatchIds(
  { owner }: Newsroom,
  query: Record<string, string>,
) {
  const { items } = await requireSuccess(
    owner.get(`/sports/matches?${new URLSearchParams(query)}`),
  );
  return items.map((match: Match) => match.id);
}

async function getHeadshotUrl({ owner }: Newsroom, match: Match) {
  const { athletes } = await requireSuccess(
    owner.get(`/sports/matches/${match.id}`),
  );
  return athletes[0].headshotUrl;
}

describe('the calendar', () => {
  test('requires a signed-in user', async ({ anonymous }) => {
    expect((await anonymous.get('/sports/matches')).status).toBe(401);
  });

  test('reads `date` in the given time zone, and in UTC by default', async ({
    newsroom,
    feed,
  }) => {
    await feed.putMatch({ id: 'late', startsAt: '2027-03-01T23:30:00Z' });
    const timeZone = 'Asia/Kolkata';
    expect(await listMatchIds(newsroom, { date: '2027-03-01' })).toEqual([
      'late',
    ]);
    expect(
      await listMatchIds(newsroom, { date: '2027-03-01', timeZone }),
    ).toEqual([]);
    expect(
      await listMatchIds(newsroom, { date: '2027-03-02', timeZone }),
    ).toEqual(['late']);
  });

  test.for([
    ['Europe/London', '2027-10-31', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
    ['America/Havana', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
  ] as const)(
    'covers the whole day of a DST change in %s',
    ([timeZone, date, start, end]) => {
      expect(getDayRange(date, timeZone)).toEqual({
        start: new Date(start),
        end: new Date(end),
      });
    },
  );

  test.for([
    ['atletico', ['accented']],
    ['ÖSTERVIK', ['accented']],
    ['rovers', ['plain']],
    ['%', []],
  ] as const)(
    'searching for "%s" finds %j',
    async ([q, expectedIds], { newsroom, feed }) => {
      await feed.putMatch({ id: 'plain' });
      await feed.putMatch({
        id: 'accented',
        home: 'Atlético Ribeira',
        away: 'Ostervik IF',
      });
      expect(await listMatchIds(newsroom, { q })).toEqual(expectedIds);
    },
  );

  test('`from` omits earlier days', async ({ newsroom, feed }) => {
    await feed.putMatch({ id: 'past', startsAt: '2027-02-28T12:00:00Z' });
    await feed.putMatch({ id: 'future', startsAt: '2027-06-01T12:00:00Z' });
    expect(await listMatchIds(newsroom, { from: '2027-03-01' })).toEqual([
      'future',
    ]);
  });

  test('a filter by competition still names all competitions of the day', async ({
    newsroom,
    feed,
  }) => {
    const startsAt = '2027-03-01T12:00:00Z';
    await feed.putMatch({ id: 'cup', competition: 'Cup', startsAt });
    await feed.putMatch({ id: 'league', competition: 'League', startsAt });
    const { body } = await newsroom.owner.get(
      '/sports/matches?date=2027-03-01&competition=League',
    );
    expect(body).toMatchObject({
      items: [{ id: 'league' }],
      competitions: ['Cup', 'League'],
    });
  });

  test.for([
    ['', ['evening', 'noon']],
    ['earliest', ['noon', 'evening']],
  ] as const)(
    '`order=%s` pages matches as %j',
    async ([order, expectedIds], { newsroom, feed }) => {
      await feed.putMatch({ id: 'noon', startsAt: '2027-03-01T12:00:00Z' });
      await feed.putMatch({ id: 'evening', startsAt: '2027-03-01T20:00:00Z' });
      const path = `/sports/matches?order=${order}&limit=1`;
      const { body: firstPage } = await newsroom.owner.get(path);
      const { body: secondPage } = await newsroom.owner.get(
        `${path}&cursor=${firstPage.next}`,
      );
      expect(
        [...firstPage.items, ...secondPage.items].map(match => match.id),
      ).toEqual(expectedIds);
    },
  );

  test('`order=competition` pages a day by competition, then by start time', async ({
    newsroom,
    feed,
  }) => {
    await feed.putMatch({
      id: 'league',
      competition: 'League',
      startsAt: '2027-03-01T10:00:00Z',
    });
    await feed.putMatch({
      id: 'cup/late&1',
      competition: 'Cup',
      startsAt: '2027-03-01T20:00:00Z',
    });
    await feed.putMatch({
      id: 'cup/noon',
      competition: 'Cup',
      startsAt: '2027-03-01T12:00:00Z',
    });
    const path = '/sports/matches?date=2027-03-01&order=competition&limit=2';
    const { body: firstPage } = await newsroom.owner.get(path);
    const { body: secondPage } = await newsroom.owner.get(
      `${path}&cursor=${firstPage.next}`,
    );
    expect(firstPage.items).toMatchObject([
      { id: 'cup/noon' },
      { id: 'cup/late&1' },
    ]);
    expect(secondPage).toMatchObject({ items: [{ id: 'league' }], next: null });
  });

  test.for([
    ['date', '2027-02-30'],
    ['timeZone', 'Europe/Nowhere'],
  ] as const)('rejects an invalid %s', async ([field, value], { newsroom }) => {
    const { status, body } = await newsroom.owner.get(
      `/sports/matches?${field}=${value}`,
    );
    expect(status).toBe(422);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('the feed', () => {
  test.for([
    ['PUT', '/sports/feed/matches/1'],
    ['PUT', '/sports/feed/athletes/1/headshot'],
    ['PUT', '/sports/feed/matches/1/incidents/1'],
    ['DELETE', '/sports/feed/matches/1/incidents/1'],
  ] as const)(
    "rejects a member's token on %s %s",
    async ([method, path], { newsroom }) => {
      expect((await newsroom.owner.sendRequest(method, path)).status).toBe(401);
    },
  );

  test('replaces the line-up when a match is sent again', async ({ feed }) => {
    const { id } = await feed.putMatch();
    const match = await feed.putMatch({
      id,
      athletes: [{ id: 'sato', name: 'Ren Sato' }],
    });
    expect(match.athletes).toEqual([
      { id: 'sato', name: 'Ren Sato', headshotUrl: null },
    ]);
  });

  test('keeps the line-up when `athletes` is omitted', async ({ feed }) => {
    const { id, athletes } = await feed.putMatch();
    expect(await feed.putMatch({ id, athletes: undefined })).toMatchObject({
      athletes,
    });
  });

  test('accepts an integer as an athlete id', async ({ feed }) => {
    const match = await feed.putMatch();
    const { body } = await feed.put(`/sports/feed/matches/${match.id}`, {
      ...match,
      athletes: [{ id: 7, name: 'Ren Sato' }],
    });
    expect(body.athletes).toMatchObject([{ id: '7' }]);
  });
});

describe('a headshot', () => {
  test('is served without a token, square and without metadata', async ({
    newsroom,
    feed,
  }) => {
    const match = await feed.putMatch();
    await feed.putHeadshot(match.athletes[0]!.id);
    const response = await fetch(await getHeadshotUrl(newsroom, match));
    const { format, width, height, exif } = await sharp(
      await response.arrayBuffer(),
    ).metadata();
    expect({ format, width, height, exif }).toEqual({
      format: 'jpeg',
      width: 192,
      height: 192,
      exif: undefined,
    });
  });

  test('gets a new URL when it is replaced', async ({ newsroom, feed }) => {
    const match = await feed.putMatch();
    await feed.putHeadshot(match.athletes[0]!.id);
    const firstUrl = await getHeadshotUrl(newsroom, match);
    await feed.putHeadshot(match.athletes[0]!.id);
    expect(await getHeadshotUrl(newsroom, match)).not.toBe(firstUrl);
  });

  test.for([
    ['empty', ''],
    ['text', 'not an image'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ] as const)('is rejected when it is %s', async ([, content], { feed }) => {
    const match = await feed.putMatch();
    const response = await feed.putHeadshot(
      match.athletes[0]!.id,
      Buffer.from(content),
    );
    expect(response.status).toBe(422);
  });

  test('of an unknown athlete is a 404', async ({ feed }) => {
    expect((await feed.putHeadshot('unknown')).status).toBe(404);
  });
});
