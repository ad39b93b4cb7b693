import type { Page } from '@playwright/test';
import { DAY, SECOND } from '@pressrow/contract/time';
import {
  createSportsFeed,
  GOAL_TEXT,
  SPORTS_FEED_ENV,
  type SportsFeed,
} from '../helpers/sports';
import {
  test as baseTest,
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  getButton,
  getField,
  getPost,
  openConsole,
} from './fixtures';

const test = baseTest.extend<{ feed: SportsFeed }>({
  feed: ({ server }, use) => use(createSportsFeed(server.url)),
});
test.use({ serverOptions: { env: SPORTS_FEED_ENV } });

const NEXT_WEEK = new Date(Date.now() + 7 * DAY).toISOString();

async function selectMatch(app: Page, searchTerm: string, teamName: string) {
  await app.getByRole('searchbox', { name: 'Search by team' }).fill(searchTerm);
  await app.getByRole('button', { name: teamName }).click();
}

test('acceptance 9: moderated play-by-play', async ({
  newsroom,
  feed,
  openApp,
  openReader,
}) => {
  const match = await feed.putMatch();
  await feed.putHeadshot(match.athletes[0]!.id);
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
    pbpMode: 'moderated',
  });
  const app = await openApp(await newsroom.addMember('moderator'));
  const reader = await openReader(event);
  await openConsole(app, event, 'Play-by-play');
  await expect(app.getByText('No incidents yet')).toBeVisible();

  await feed.putIncident(match, 'goal');
  const incident = getPost(app, GOAL_TEXT);
  await expect(incident.getByText('Queued')).toBeVisible();
  await expect(incident.locator('img')).toHaveJSProperty('naturalWidth', 192);
  await expect(app.getByRole('tab', { name: 'Play-by-play 1' })).toBeVisible();
  await expect(getPost(reader, GOAL_TEXT)).toBeHidden();
  await expectAccessible(app);

  await clickButton(incident, 'Approve');
  await expect(incident.getByText('Published')).toBeVisible();
  const post = getPost(reader, GOAL_TEXT);
  await expect(post.getByText('58′')).toBeVisible();
  await expect(post.locator('img')).toHaveJSProperty('naturalWidth', 192);
  await expectAccessible(reader);
});

test('a post shows initials for an athlete without a headshot', async ({
  newsroom,
  feed,
  openApp,
  openReader,
}) => {
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
    pbpMode: 'auto',
  });
  await feed.putIncident(match, 'goal');
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  const reader = await openReader(event);
  for (const page of [app, reader])
    await expect(
      getPost(page, GOAL_TEXT).getByText('TA', { exact: true }),
    ).toBeVisible();
});

test('a skipped incident keeps its row in To review', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
  });
  await feed.putIncident(match, 'goal');
  const app = await openApp(newsroom.owner);
  await openConsole(app, event, 'Play-by-play');
  await app.getByRole('radio', { name: 'To review' }).click();
  await clickButton(app, 'Skip');
  await expect(getPost(app, GOAL_TEXT).getByText('Skipped')).toBeVisible();
  await expect(getButton(app, 'Approve')).toBeHidden();
});

test('a new incident appears above a queued one, and briefly disables the decisions', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
  });
  await feed.putIncident(match, 'corner', { text: 'Corner' });
  const app = await openApp(newsroom.owner);
  await app.clock.install();
  await openConsole(app, event, 'Play-by-play');
  await expect(getButton(app, 'Skip')).toBeEnabled();
  await app.clock.pauseAt(Date.now() + 5 * SECOND);

  await feed.putIncident(match, 'goal');
  const skipButton = getButton(getPost(app, GOAL_TEXT), 'Skip');
  await expect(skipButton).toBeDisabled();
  await app.clock.resume();
  await expect(skipButton).toBeEnabled();
});

test('a scrolled list holds a new incident behind a pill', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
  });
  for (let minute = 1; minute <= 8; minute++)
    await feed.putIncident(match, `corner-${minute}`, {
      text: `Corner ${minute}`,
    });
  const app = await openApp(newsroom.owner);
  await openConsole(app, event, 'Play-by-play');
  await app.getByText('Corner 8').hover();
  await app.mouse.wheel(0, 400);
  await expect(app.getByText('Corner 8')).not.toBeInViewport();

  await feed.putIncident(match, 'goal');
  await clickButton(app, '1 new');
  await expect(getPost(app, GOAL_TEXT)).toBeInViewport();
});

test("the calendar lists a picked date in the viewer's zone", async ({
  newsroom,
  feed,
  openApp,
}) => {
  await feed.putMatch({ home: 'Port Ansel', startsAt: '2031-03-01T22:30:00Z' });
  const app = await openApp(newsroom.owner, { timezoneId: 'Asia/Tokyo' });
  await app.getByText('Calendar', { exact: true }).click();
  await clickButton(app, 'Go to a date');
  await app.getByRole('textbox', { name: 'Go to a date' }).fill('2031-03-02');
  await clickButton(app, 'Done');
  await expect(app.getByRole('button', { name: 'Port Ansel' })).toContainText(
    '07:30',
  );
  await expectAccessible(app);
});

test('a match in the calendar starts a new event', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch({
    home: 'Atlético Ribeira',
    startsAt: NEXT_WEEK,
  });
  const app = await openApp(newsroom.owner);
  await app.getByText('Calendar', { exact: true }).click();
  await selectMatch(app, 'atletico', match.home);
  await expect(app.getByRole('listitem')).toContainText('Tobi Adeyemi');
  await expectAccessible(app);
  await clickSheetButton(app, 'New event for this match');
  await clickButton(app, 'Save');
  await expect(app.getByText('Covered')).toBeVisible();
  const { body } = await newsroom.owner.get(`/orgs/${newsroom.orgId}/events`);
  expect(body.items).toMatchObject([
    {
      title: 'Atlético Ribeira v Northgate Rovers',
      topic: 'sports',
      startsAt: NEXT_WEEK,
      matchId: match.id,
      pbpMode: 'moderated',
    },
  ]);
});

test('a match in the calendar is linked to an existing event, in the selected mode', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch({
    home: 'Kestrel Vale',
    startsAt: NEXT_WEEK,
  });
  const { id, title, startsAt } = await newsroom.createEvent({
    topic: 'sports',
  });
  const app = await openApp(newsroom.owner);
  await app.getByText('Calendar', { exact: true }).click();
  await selectMatch(app, 'kestrel', match.home);
  await clickButton(app, 'Link to an existing event');
  await app.getByRole('dialog').getByText(title).click();
  await app.getByRole('radio', { name: 'Off' }).click();
  await clickButton(app, 'Save');
  await expect(app.getByText('Event saved')).toBeVisible();
  const { body } = await newsroom.owner.get(`/events/${id}`);
  expect(body).toMatchObject({
    title,
    startsAt,
    matchId: match.id,
    pbpMode: 'off',
  });
});

test('picking a match in the event form sets the start time and keeps a typed title', async ({
  newsroom,
  feed,
  openApp,
}) => {
  const match = await feed.putMatch({
    home: 'Saltmarsh Town',
    startsAt: NEXT_WEEK,
  });
  const app = await openApp(newsroom.owner);
  await clickButton(app, 'New event');
  await getField(app, 'Title').fill('Derby day');
  await app.getByRole('radio', { name: 'Sports' }).click();
  await clickButton(app, 'Match: Pick from the calendar');
  await selectMatch(app, 'saltmarsh', match.home);
  await app.getByRole('radio', { name: 'Auto' }).click();
  await expectAccessible(app);
  await clickButton(app, 'Save');
  await expect(app.getByText('Event created')).toBeVisible();
  const { body } = await newsroom.owner.get(`/orgs/${newsroom.orgId}/events`);
  expect(body.items).toMatchObject([
    {
      title: 'Derby day',
      startsAt: NEXT_WEEK,
      matchId: match.id,
      pbpMode: 'auto',
    },
  ]);
});
