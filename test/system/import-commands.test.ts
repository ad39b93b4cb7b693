import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeCsvFile } from '../helpers/csv-file';
import { startDeployment, type Deployment } from '../helpers/deployment';
import { createHttpClient } from '../helpers/http-client';
import { createNewsroom, type Newsroom } from '../helpers/newsroom';

const LOCAL_TIME_MATCH_CSV =
  'id,competition,home,away,starts_at\nfinal,Cup,City,Rovers,01/07/2027 18:30';

let deployment: Deployment;
let newsroom: Newsroom;

beforeAll(async () => {
  deployment = await startDeployment();
  newsroom = await createNewsroom(deployment);
}, 120_000);

afterAll(() => deployment.close());

async function getEarnings() {
  return (await newsroom.owner.get(`/orgs/${newsroom.orgId}/earnings`)).body;
}

test('`matches import` applies --time-zone and --date-order', async () => {
  const options = ['--time-zone', 'Europe/London', '--date-order', 'dmy'];
  await deployment.runAdmin(
    'matches',
    'import',
    await writeCsvFile(LOCAL_TIME_MATCH_CSV),
    ...options,
  );
  const { body } = await newsroom.owner.get('/sports/matches/final');
  expect(body.startsAt).toBe('2027-07-01T17:30:00.000Z');
});

test('an invalid file exits with code 1 and names the line', async () => {
  const filePath = await writeCsvFile('id,name\nsato,');
  await expect(
    deployment.runAdmin('athletes', 'import', filePath),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'Line 2: name is empty\nNothing was imported.\n',
  });
});

test('`earnings import` prints its summary', async () => {
  const filePath = await writeCsvFile(
    `org_id,month,amount,currency,status\n${newsroom.orgId},2027-01,12.50,EUR,pending`,
  );
  const { stdout } = await deployment.runAdmin('earnings', 'import', filePath);
  expect(JSON.parse(stdout)).toEqual({ total: 1, changed: 1 });
});

test('`partner set` changes the status that the owner sees', async () => {
  await deployment.runAdmin(
    'partner',
    'set',
    '--org-id',
    newsroom.orgId,
    '--status',
    'active',
  );
  expect((await getEarnings()).partnerStatus).toBe('active');
});

test('`partner list` prints the payout details', async () => {
  const { owner, orgId } = newsroom;
  const payee = {
    name: 'Gazette Ltd',
    country: 'GB',
    email: 'pay@gazette.test',
  };
  const { body: link } = await owner.post(`/orgs/${orgId}/payout-link`);
  await fetch(link.url, { method: 'POST', body: new URLSearchParams(payee) });
  const { stdout } = await deployment.runAdmin('partner', 'list');
  expect(JSON.parse(stdout)).toMatchObject([
    { orgId, payee: { ...payee, updatedBy: owner.email } },
  ]);
});

test('the feed is closed when SPORTS_FEED_KEY is not set', async () => {
  const { status } = await createHttpClient(deployment.url).put(
    '/sports/feed/matches/final',
    {},
  );
  expect(status).toBe(401);
});
