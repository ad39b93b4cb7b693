import { insertPosts } from '../helpers/bulk-rows';
import { SPECIAL_CHARACTER_TEXTS } from '../helpers/sample-texts';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  getButton,
  getField,
  getPost,
  openConsole,
  publishText,
  selectPostAction,
  test,
} from './fixtures';

test('acceptance 3: go live and publish', async ({
  newsroom,
  openApp,
  openReader,
}) => {
  const event = await newsroom.createEvent();
  const [app, reader] = await Promise.all([
    openApp(newsroom.owner),
    openReader(event),
  ]);
  await openConsole(app, event);
  await clickButton(app, 'Go live');
  await clickSheetButton(app, 'Go live');
  await expect(app.getByText('You’re live')).toBeVisible();
  await publishText(app, 'Polls have closed');
  await expect(getPost(reader, 'Polls have closed')).toBeVisible({
    timeout: 3000,
  });
  await expectAccessible(reader);
});

test('a scheduled event offers Go live and publish', async ({
  newsroom,
  openApp,
  openReader,
}) => {
  const event = await newsroom.createEvent();
  const [app, reader] = await Promise.all([
    openApp(newsroom.owner),
    openReader(event),
  ]);
  await openConsole(app, event);
  await publishText(app, 'Starting early');
  await clickSheetButton(app, 'Go live and publish');
  await expect(getPost(reader, 'Starting early')).toBeVisible();
});

test('special characters are shown exactly in the console and to readers', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  const reader = await openReader(event);
  for (const text of SPECIAL_CHARACTER_TEXTS) {
    await publishText(app, text);
    await expect(reader.getByText(text, { exact: true })).toBeVisible();
    await expect(app.getByText(text, { exact: true })).toBeVisible();
  }
});

test('a headline, a speaker, a pin and a key moment reach readers', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await clickButton(app, 'Photos and more');
  for (const name of ['Headline', 'Quote', 'Pin', 'Key moment'])
    await app.getByRole('checkbox', { name }).click();
  await getField(app, 'Headline').fill('Solt concedes');
  await getField(app, 'Speaker').fill('Ana Solt');
  await expectAccessible(app);
  await publishText(app, 'The voters have spoken');
  const reader = await openReader(event);
  await expect(getPost(reader, 'Pinned').getByRole('blockquote')).toHaveText(
    'The voters have spokenAna Solt',
  );
  await expect(
    reader.getByRole('navigation', { name: 'Key moments' }),
  ).toContainText('Solt concedes');
});

test('the preview shows the text with its byline', async ({
  liveConsole: { app },
}) => {
  await getField(app, 'Write an update').fill('Not yet public');
  await clickButton(app, 'Photos and more');
  await clickButton(app, 'Preview');
  await expect(app.getByRole('dialog')).toContainText(
    'Oda BrennNot yet public',
  );
});

test('a post can be published from its preview', async ({
  liveConsole: { app },
}) => {
  await getField(app, 'Write an update').fill('Checked first');
  await clickButton(app, 'Photos and more');
  await clickButton(app, 'Preview');
  await clickSheetButton(app, 'Publish');
  await expect(getPost(app, 'Checked first')).toBeVisible();
});

test('text over 5,000 characters cannot be published', async ({
  liveConsole: { app },
}) => {
  await getField(app, 'Write an update').fill('x'.repeat(5002));
  await expect(app.getByText('2 characters too long')).toBeVisible();
  await expect(getButton(app, 'Publish')).toBeDisabled();
});

test('a draft reaches readers only when it is published', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await getField(app, 'Write an update').fill('Embargoed');
  await clickButton(app, 'Photos and more');
  await clickButton(app, 'Save draft');
  await expect(getPost(app, 'Embargoed')).toContainText('Draft');
  const reader = await openReader(event);
  await expect(reader.getByText('New posts will appear here.')).toBeVisible();
  await selectPostAction(app, 'Embargoed', 'Publish');
  await expect(getPost(reader, 'Embargoed')).toBeVisible();
});

test('a long post is collapsed until Show more', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'A line\n'.repeat(20) });
  const getHeight = async () =>
    (await getPost(app, 'A line').boundingBox())!.height;
  await expect(getButton(app, 'Show more')).toBeVisible();
  const collapsedHeight = await getHeight();
  await clickButton(app, 'Show more');
  await expect.poll(getHeight).toBeGreaterThan(collapsedHeight + 200);
});

test('blank lines are shown only in an expanded post', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'A line\n\n'.repeat(20) });
  await clickButton(app, 'Show more');
  await expect(app.getByRole('article')).toContainText(/A line\n\nA line/);
  await clickButton(app, 'Show less');
  await expect(app.getByRole('article')).toContainText(/A line\nA line/);
});

test('a post that no longer fits after a rotation gets Show more', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await app.setViewportSize({ width: 740, height: 360 });
  await newsroom.createPost(event, {
    body: 'Road closed. '.repeat(12),
    pinned: true,
  });
  // The hidden copy of the text is removed once it has been measured.
  await expect(app.getByText('Road closed')).toHaveCount(1);
  await app.setViewportSize({ width: 360, height: 740 });
  await expect(getButton(app, 'Show more')).toBeVisible();
});

test('search finds a post beyond the loaded page', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: 'Recount in Malmö' });
  await insertPosts(server.db, event.id, 100);
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await clickButton(app, 'Search posts');
  await app.getByRole('searchbox').fill('malmo');
  await expect(app.getByRole('article')).toHaveText([/Recount in Malmö/]);
});

test('scrolling loads older posts', async ({ server, newsroom, openApp }) => {
  const event = await newsroom.createLiveEvent();
  await newsroom.createPost(event, { body: 'The very first' });
  await insertPosts(server.db, event.id, 45);
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await getPost(app, 'Update 45').hover();
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    await expect(getPost(app, 'The very first')).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

test('a timeline at the top shows the newest of a burst of posts', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  for (let index = 1; index <= 20; index++)
    await newsroom.createPost(event, { body: `Result ${index}` });
  await expect(getPost(app, 'Result 20')).toBeInViewport({ ratio: 1 });
});

test('a timeline that is scrolled down holds still when a post arrives', async ({
  server,
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  await insertPosts(server.db, event.id, 20);
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await getPost(app, 'Update 20').hover();
  await app.mouse.wheel(0, 550);
  await expect(getPost(app, 'Update 17')).not.toBeInViewport();
  // FlashList picks its anchor row shortly after scrolling ends.
  await app.waitForTimeout(1000);
  const expectedBox = await getPost(app, 'Update 13').boundingBox();
  await newsroom.createPost(event, { body: 'Just in' });
  // Changes arrive in order, so the new title shows that the post has arrived.
  await newsroom.owner.patch(`/events/${event.id}`, { title: 'Renamed' });
  await expect(app.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await expect
    .poll(() => getPost(app, 'Update 13').boundingBox())
    .toEqual(expectedBox);
});
