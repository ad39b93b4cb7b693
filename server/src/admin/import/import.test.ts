import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect } from 'vitest';
import { test } from '../../../../test/helpers/api-fixtures';
import { writeCsvFile } from '../../../../test/helpers/csv-file';
import { createPhoto } from '../../../../test/helpers/media';
import { importAthletes } from './athlete-import';
import { importEarnings } from './earnings-import';
import { importMatches } from './match-import';

function writeMatchesFile(...rows: string[]) {
  return writeCsvFile(
    ['id,competition,home,away,starts_at', ...rows].join('\n'),
  );
}

function writeEarningsFile(orgId: string, ...rows: string[]) {
  const lines = rows.map(row => `${orgId};${row}`);
  return writeCsvFile(
    ['org_id;month;amount;currency;status', ...lines].join('\n'),
  );
}

describe('matches import', () => {
  test('changes nothing the second time', async ({ server }) => {
    const filePath = await writeMatchesFile(
      'repeated,Cup,City,Rovers,2027-03-01T18:30Z',
    );
    expect(await importMatches(server.db, filePath)).toEqual({
      total: 1,
      changed: 1,
    });
    expect(await importMatches(server.db, filePath)).toEqual({
      total: 1,
      changed: 0,
    });
  });

  test('updates a match by its id', async ({ server, newsroom }) => {
    await importMatches(
      server.db,
      await writeMatchesFile('moved,Cup,City,Rovers,2027-03-01T18:30Z'),
    );
    await importMatches(
      server.db,
      await writeMatchesFile('moved,Cup,City,Rovers,2027-03-02T19:00Z'),
    );
    const { body } = await newsroom.owner.get('/sports/matches/moved');
    expect(body.startsAt).toBe('2027-03-02T19:00:00.000Z');
  });

  test('names every invalid line and writes nothing', async ({
    server,
    newsroom,
  }) => {
    const filePath = await writeMatchesFile(
      'valid,Cup,City,Rovers,2027-03-01T18:30Z',
      'no-home,Cup,,Rovers,2027-03-01T18:30Z',
      'no-time,Cup,City,Rovers,TBC',
    );
    await expect(importMatches(server.db, filePath)).rejects.toThrow(
      /^Line 3: home is empty\nLine 4: starts_at "TBC"/,
    );
    expect((await newsroom.owner.get('/sports/matches/valid')).status).toBe(
      404,
    );
  });

  test('rejects two different rows with one id', async ({ server }) => {
    const filePath = await writeMatchesFile(
      '1,Cup,City,Rovers,2027-03-01T18:30Z',
      '1,Cup,City,United,2027-03-01T18:30Z',
    );
    await expect(importMatches(server.db, filePath)).rejects.toThrow(
      'Line 3: Conflicts with line 2',
    );
  });

  test.for(['2.02703E+11', '1001.0', '1,001'])(
    'rejects the reformatted id %s',
    async (id, { server }) => {
      const filePath = await writeMatchesFile(
        `"${id}",Cup,City,Rovers,2027-03-01T18:30Z`,
      );
      await expect(importMatches(server.db, filePath)).rejects.toThrow(
        'formatted this id as a number',
      );
    },
  );
});

describe('athletes import', () => {
  async function writeAthletesFile(...rows: string[]) {
    const filePath = await writeCsvFile(
      ['id,name,match_id,headshot', ...rows].join('\n'),
    );
    const photo = await createPhoto({ width: 60, height: 80 });
    await writeFile(path.join(path.dirname(filePath), 'photo.jpg'), photo);
    return filePath;
  }

  test('adds athletes and their headshots to a match', async ({
    server,
    newsroom,
  }) => {
    await importMatches(
      server.db,
      await writeMatchesFile('final,Cup,City,Rovers,2027-03-01T18:30Z'),
    );
    await importAthletes(
      server.db,
      await writeAthletesFile(
        'sato,Ren Sato,final,photo.jpg',
        'lund,Anders Lund,final,',
      ),
    );
    const { body } = await newsroom.owner.get('/sports/matches/final');
    expect(body.athletes).toEqual([
      {
        id: 'sato',
        name: 'Ren Sato',
        headshotUrl: expect.stringMatching(/^http/),
      },
      { id: 'lund', name: 'Anders Lund', headshotUrl: null },
    ]);
  });

  test('changes nothing the second time', async ({ server }) => {
    const filePath = await writeAthletesFile('reid,Callum Reid,,photo.jpg');
    await importAthletes(server.db, filePath);
    expect(await importAthletes(server.db, filePath)).toEqual({
      total: 1,
      changed: 0,
    });
  });

  test.for([
    [
      'an unknown match',
      'kerr,Euan Kerr,unknown,',
      'Line 2: match_id "unknown"',
    ],
    [
      'a missing headshot file',
      'kerr,Euan Kerr,,kerr.png',
      'Line 2: headshot "kerr.png": Cannot read',
    ],
  ] as const)('rejects %s', async ([, row, expectedMessage], { server }) => {
    await expect(
      importAthletes(server.db, await writeAthletesFile(row)),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('earnings import', () => {
  test("stores each amount in its currency's minor units", async ({
    server,
    newsroom,
  }) => {
    const { orgId, owner } = newsroom;
    const filePath = await writeEarningsFile(
      orgId,
      '2027-01;1.284,50;eur;Pending',
      '2027-01;48000;JPY;paid',
      '2027-01;12,345;KWD;paid',
    );
    await importEarnings(server.db, filePath);
    const { body } = await owner.get(`/orgs/${orgId}/earnings`);
    expect(body.items).toMatchObject([
      { currency: 'EUR', amountMinor: 128450 },
      { currency: 'JPY', amountMinor: 48000 },
      { currency: 'KWD', amountMinor: 12345 },
    ]);
  });

  test('changes nothing the second time', async ({ server, newsroom }) => {
    const filePath = await writeEarningsFile(
      newsroom.orgId,
      '2027-01;10;EUR;pending',
    );
    await importEarnings(server.db, filePath);
    expect(await importEarnings(server.db, filePath)).toEqual({
      total: 1,
      changed: 0,
    });
  });

  test('marks an existing month as paid', async ({ server, newsroom }) => {
    const { orgId, owner } = newsroom;
    await importEarnings(
      server.db,
      await writeEarningsFile(orgId, '2027-01;10;EUR;pending'),
    );
    await importEarnings(
      server.db,
      await writeEarningsFile(orgId, '2027-01;10;EUR;paid'),
    );
    const { body } = await owner.get(`/orgs/${orgId}/earnings`);
    expect(body.balances).toEqual([
      { currency: 'EUR', amountMinor: 0, paidMinor: 1000 },
    ]);
  });

  test('rejects a repeated row', async ({ server, newsroom }) => {
    const row = '2027-01;10;EUR;pending';
    const filePath = await writeEarningsFile(newsroom.orgId, row, row);
    await expect(importEarnings(server.db, filePath)).rejects.toThrow(
      'Line 3: Conflicts with line 2',
    );
  });

  test('rejects an unknown organisation', async ({ server }) => {
    const filePath = await writeEarningsFile(
      'The Gazette',
      '2027-01;10;EUR;pending',
    );
    await expect(importEarnings(server.db, filePath)).rejects.toThrow(
      'Line 2: org_id "The Gazette"',
    );
  });
});
