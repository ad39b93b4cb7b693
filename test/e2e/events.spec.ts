import { readFile } from 'node:fs/promises';
import { MINUTE } from '@pressrow/contract/time';
import {
  clickButton,
  clickSheetButton,
  clipboardOf,
  expect,
  expectAccessible,
  getButton,
  getField,
  openConsole,
  PHONE,
  test,
} from './fixtures';

test('acceptance 1: empty start', async ({ newsroom, openApp }) => {
  const app = await openApp(newsroom.owner);
  await expect(app.getByText('No events yet, create your first')).toBeVisible();
  await expect(getButton(app, 'Create event')).toBeVisible();
  await expectAccessible(app);
});

test('acceptance 2: create event', async ({ newsroom, openApp }) => {
  const app = await openApp(newsroom.owner);
  await clickButton(app, 'New event');
  await getField(app, 'Title').fill('EU');
  await clickButton(app, 'Save');
  await expect(app.getByText('At least 3 characters')).toBeVisible();
  await expectAccessible(app);
  await getField(app, 'Title').fill('EU summit');
  await clickButton(app, 'Save');
  await expect(
    app.getByRole('tab', { name: 'Scheduled', selected: true }),
  ).toBeVisible();
  await expect(app.getByText('EU summit')).toBeVisible();
});

test('saving again after a lost response updates the event that was created', async ({
  newsroom,
  openApp,
}) => {
  const eventsPath = `/orgs/${newsroom.orgId}/events`;
  const app = await openApp(newsroom.owner);
  await app.route(
    `**${eventsPath}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(app, 'New event');
  await getField(app, 'Title').fill('EU sumit');
  await clickButton(app, 'Save');
  await expect(app.getByRole('alert')).toBeVisible();
  await getField(app, 'Title').fill('EU summit');
  await clickButton(app, 'Save');
  await expect(app.getByText('Event created')).toBeVisible();
  const { body } = await newsroom.owner.get(eventsPath);
  expect(body.items).toMatchObject([{ title: 'EU summit' }]);
});

test("saving an edit preserves a colleague's change to another field", async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openApp(newsroom.owner);
  await clickButton(app, `Actions for ${event.title}`);
  await clickSheetButton(app, 'Edit event');
  await getField(app, 'Page address').fill('gazette.example/live');
  await newsroom.owner.patch(`/events/${event.id}`, { title: 'Count night' });
  await clickButton(app, 'Save');
  await expect(app.getByText('Event saved')).toBeVisible();
  expect((await newsroom.owner.get(`/events/${event.id}`)).body).toMatchObject({
    title: 'Count night',
    pageUrl: 'https://gazette.example/live',
  });
});

test('the Embed tab copies the snippet', async ({ newsroom, openApp }) => {
  const event = await newsroom.createEvent();
  const app = await openApp(newsroom.owner);
  await clickButton(app, `Actions for ${event.title}`);
  await clickSheetButton(app, 'Embed on your site');
  await clickButton(app, 'Copy snippet');
  await expect.poll(() => clipboardOf(app)).toBe(event.embedSnippet);
});

test('Save scrolls with the form on a phone in landscape', async ({
  newsroom,
  openApp,
}) => {
  const app = await openApp(newsroom.owner, {
    viewport: { width: PHONE.height, height: PHONE.width },
  });
  await clickButton(app, 'New event');
  await expect(getField(app, 'Title')).toBeInViewport();
  await expect(getButton(app, 'Save')).not.toBeInViewport();
  await getButton(app, 'Save').scrollIntoViewIfNeeded();
  await expect(getButton(app, 'Save')).toBeInViewport();
});

test('the list shows the live viewer count', async ({
  newsroom,
  openApp,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openApp(newsroom.owner);
  const reader = await openReader(event);
  await expect(app.getByText('1 watching')).toBeVisible();
  await reader.close();
  await expect(app.getByText('0 watching')).toBeVisible();
});

test('a deleted event is restored from Recently deleted', async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  const app = await openApp(newsroom.owner);
  await clickButton(app, `Actions for ${event.title}`);
  await clickSheetButton(app, 'Delete event');
  await clickSheetButton(app, 'Delete event');
  await clickButton(app, 'Recently deleted');
  await clickButton(app, 'Restore');
  await clickButton(app, 'Back');
  await expect(getButton(app, `Actions for ${event.title}`)).toBeVisible();
});

test('readers see an event end and reopen', async ({
  newsroom,
  openApp,
  openReader,
}) => {
  const event = await newsroom.createLiveEvent();
  const [app, reader] = await Promise.all([
    openApp(newsroom.owner),
    openReader(event),
  ]);
  await openConsole(app, event);
  await clickButton(app, 'Event menu');
  await clickSheetButton(app, 'End event');
  await clickSheetButton(app, 'End event');
  await expect(reader.getByText('Ended', { exact: true })).toBeVisible();
  await clickButton(app, 'Reopen');
  await clickSheetButton(app, 'Reopen');
  await expect(reader.getByText('Live', { exact: true })).toBeVisible();
});

test('Extend adds 30 minutes to an event that is about to end', async ({
  newsroom,
  openApp,
}) => {
  const endTime = Date.now() + 9 * MINUTE;
  const event = await newsroom.createEvent({
    startsAt: new Date().toISOString(),
    endsAt: new Date(endTime).toISOString(),
  });
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await clickButton(app, 'Extend');
  await expect(app.getByText(/This event ends in/)).toBeHidden();
  expect((await newsroom.owner.get(`/events/${event.id}`)).body.endsAt).toBe(
    new Date(endTime + 30 * MINUTE).toISOString(),
  );
});

test('an event is exported as a JSON file', async ({ newsroom, openApp }) => {
  const event = await newsroom.createLiveEvent();
  const post = await newsroom.createPost(event);
  const app = await openApp(newsroom.owner);
  await clickButton(app, `Actions for ${event.title}`);
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    clickSheetButton(app, 'Export as JSON'),
  ]);
  expect(
    JSON.parse(await readFile(await download.path(), 'utf8')).posts,
  ).toMatchObject([{ id: post.id }]);
});
