import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  flipSwitches,
  getField,
  getPost,
  openConsole,
  publishText,
  restartApp,
  selectPostAction,
  test,
} from './fixtures';

test('a correction reaches an open reader page', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  await newsroom.createPost(event, { body: 'Five hurt' });
  const reader = await openReader(event);
  await selectPostAction(app, 'Five hurt', 'Edit');
  await getField(app, 'Text').fill('Two hurt');
  await getField(app, 'Correction').fill('We first said five');
  await expectAccessible(app);
  await clickButton(app, 'Save');
  await expect(getPost(reader, 'Two hurt')).toContainText(
    /CorrectionWe first said five.*Updated/,
  );
});

test('earlier versions are listed', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  const post = await newsroom.createPost(event, { body: 'Five hurt' });
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Two hurt',
  });
  await selectPostAction(app, 'Two hurt', 'Earlier versions');
  await expect(app.getByRole('dialog')).toContainText(
    /Replaced by Oda Brenn.*Five hurt/,
  );
});

test('a colleague sees who is editing', async ({
  newsroom,
  liveConsole: { app, event },
  openApp,
}) => {
  await newsroom.createPost(event, { body: 'Shared' });
  const colleagueApp = await openApp(await newsroom.addMember('editor'));
  await openConsole(colleagueApp, event);
  await selectPostAction(app, 'Shared', 'Edit');
  await expect(getPost(colleagueApp, 'Shared')).toContainText(
    'Oda Brenn is editing',
  );
  await expect(colleagueApp.getByText('Also here: Oda Brenn')).toBeVisible();
  await selectPostAction(colleagueApp, 'Shared', 'Edit');
  await expect(app.getByText('Idris Vale is also editing')).toBeVisible();
});

test('a stale edit shows both texts and can be merged', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  const post = await newsroom.createPost(event, { body: 'Original' });
  await selectPostAction(app, 'Original', 'Edit');
  await getField(app, 'Text').fill('My text');
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Colleague text',
  });
  await clickButton(app, 'Compare both');
  await expect(
    app.getByText('Colleague text').filter({ visible: true }),
  ).toBeVisible();
  await expect(getField(app, 'Text')).toHaveValue('My text');
  await getField(app, 'Text').fill('Merged text');
  await clickButton(app, 'Save mine');
  await expect(getPost(await openReader(event), 'Merged text')).toBeVisible();
});

test("resolving a conflict keeps the colleague's correction", async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  const post = await newsroom.createPost(event, { body: 'Five hurt' });
  await selectPostAction(app, 'Five hurt', 'Edit');
  await getField(app, 'Text').fill('Two hurt, one badly');
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Two hurt',
    correction: 'We first said five',
  });
  await clickButton(app, 'Compare both');
  await expect(getField(app, 'Correction')).toHaveValue('We first said five');
});

test("an offline edit that conflicts can be saved with the colleague's correction", async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  const post = await newsroom.createPost(event, { body: 'Five hurt' });
  await selectPostAction(app, 'Five hurt', 'Edit');
  await flipSwitches(app, { airplane: true });
  await getField(app, 'Text').fill('Two hurt, one badly');
  await clickButton(app, 'Save');
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Two hurt',
    correction: 'We first said five',
  });
  await flipSwitches(app, { airplane: false });
  await clickButton(getPost(app, 'one badly'), 'Compare both');
  await clickButton(app, 'Save mine');
  await expect(getPost(await openReader(event), 'one badly')).toContainText(
    'We first said five',
  );
});

test("an edit restored after a restart is compared with a colleague's newer one", async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  const post = await newsroom.createPost(event, { body: 'Original' });
  await selectPostAction(app, 'Original', 'Edit');
  await getField(app, 'Text').fill('My text');
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    body: 'Colleague text',
  });
  await restartApp(app);
  await openConsole(app, event);
  await selectPostAction(app, 'Colleague text', 'Edit');
  await clickButton(app, 'Compare both');
  await expect(getField(app, 'Text')).toHaveValue('My text');
});

test('publishing a draft that has an unsaved edit opens that edit', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'Five hurt', state: 'draft' });
  await selectPostAction(app, 'Five hurt', 'Edit');
  await getField(app, 'Text').fill('Two hurt');
  await restartApp(app);
  await openConsole(app, event);
  await selectPostAction(app, 'Five hurt', 'Publish');
  await expect(getField(app, 'Text')).toHaveValue('Two hurt');
});

test('saving an unchanged post keeps its version', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'Original' });
  await selectPostAction(app, 'Original', 'Edit');
  await clickButton(app, 'Save');
  await publishText(app, 'Later');
  await expect
    .poll(
      async () =>
        (await newsroom.owner.get(`/events/${event.id}/posts`)).body.items,
    )
    .toMatchObject([{ body: 'Later' }, { body: 'Original', version: 1 }]);
});

test('an edit to a deleted post says so and can be removed', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  const post = await newsroom.createPost(event, { body: 'Original' });
  await selectPostAction(app, 'Original', 'Edit');
  await getField(app, 'Text').fill('My text');
  await newsroom.owner.delete(`/posts/${post.id}`);
  await clickButton(app, 'Save');
  await expect(getPost(app, 'My text')).toContainText('This post was deleted');
  await clickButton(app, 'Remove from this device');
  await clickSheetButton(app, 'Discard');
  await expect(getPost(app, 'My text')).toHaveCount(0);
});

test('a takedown reaches readers of an ended event', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  await newsroom.createPost(event, { body: 'Libel', keyMoment: true });
  await newsroom.owner.post(`/events/${event.id}/end`);
  const reader = await openReader(event);
  await expect(getPost(reader, 'Libel')).toBeVisible();
  await selectPostAction(app, 'Libel', 'Delete');
  await clickSheetButton(app, 'Delete');
  await expect(reader.getByText('Libel')).toHaveCount(0);
  await expect(getPost(app, 'Libel')).toHaveCount(0);
});

test('pinning moves a post to the top', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'Older' });
  await newsroom.createPost(event, { body: 'Newer' });
  await expect(getPost(app, 'Newer')).toBeVisible();
  await selectPostAction(app, 'Older', 'Pin');
  const getTop = async (text: string) =>
    (await getPost(app, text).boundingBox())!.y;
  await expect
    .poll(async () => (await getTop('Newer')) - (await getTop('Older')))
    .toBeGreaterThan(0);
});
