import {
  clickButton,
  expect,
  flipSwitches,
  getButton,
  getField,
  getPost,
  openConsole,
  publishText,
  restartApp,
  selectPostAction,
  test,
} from './fixtures';

test('acceptance 4: offline publish', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  const reader = await openReader(event);
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'From the tunnel');
  await expect(getPost(app, 'From the tunnel')).toContainText('Queued');
  await expect(reader.getByText('New posts will appear here.')).toBeVisible();
  await flipSwitches(app, { airplane: false });
  await expect(getPost(app, 'From the tunnel')).not.toContainText(
    /Queued|Sending/,
  );
  await expect(reader.getByRole('article')).toHaveText([/From the tunnel/]);
});

test('a queued post can be edited', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'Lead is 40');
  await selectPostAction(app, 'Lead is 40', 'Edit');
  await getField(app, 'Text').fill('Lead is 400');
  await clickButton(app, 'Save');
  await expect(getPost(app, 'Lead is 400')).toContainText('Queued');
  await flipSwitches(app, { airplane: false });
  await expect((await openReader(event)).getByRole('article')).toHaveText([
    /Lead is 400/,
  ]);
});

test('an offline start restores the timeline, the queue and the composer', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'Seen earlier' });
  await expect(getPost(app, 'Seen earlier')).toBeVisible();
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'Waiting');
  await expect(getPost(app, 'Waiting')).toBeVisible();
  await getField(app, 'Write an update').fill('Half written');
  await clickButton(app, 'Back');
  await restartApp(app);
  await openConsole(app, event);
  await expect(getPost(app, 'Seen earlier')).toBeVisible();
  await expect(getPost(app, 'Waiting')).toContainText('Queued');
  await expect(getField(app, 'Write an update')).toHaveValue('Half written');
});

test('the outbox sends while another screen is open', async ({
  liveConsole: { app, event },
  openReader,
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'In the background');
  await clickButton(app, 'Back');
  await expect(app.getByText('1 update is waiting to be sent')).toBeVisible();
  await flipSwitches(app, { airplane: false });
  await expect(
    getPost(await openReader(event), 'In the background'),
  ).toBeVisible();
});

test('a new post is in view at the top of a long timeline', async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  for (let index = 0; index < 12; index++)
    await newsroom.createPost(event, { body: `Fact ${index}` });
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await expect(getPost(app, 'Fact 11')).toBeInViewport();
  await publishText(app, 'From the tunnel');
  await expect(getPost(app, 'From the tunnel')).toBeInViewport({ ratio: 0.9 });
});

test('a new post is scrolled into view below many pinned posts', async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  for (let index = 0; index < 12; index++)
    await newsroom.createPost(event, { body: `Fact ${index}`, pinned: true });
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await expect(getPost(app, 'Fact 11')).toBeInViewport();
  await publishText(app, 'From the tunnel');
  await expect(getPost(app, 'From the tunnel')).toBeInViewport({ ratio: 0.9 });
});

test("a colleague's post appears on screen after the scroll below pinned posts", async ({
  newsroom,
  openApp,
}) => {
  const event = await newsroom.createLiveEvent();
  for (let index = 0; index < 12; index++)
    await newsroom.createPost(event, {
      body: `Fact ${index}`,
      pinned: index > 8,
    });
  const app = await openApp(newsroom.owner);
  await openConsole(app, event);
  await expect(getPost(app, 'Fact 11')).toBeInViewport();
  await publishText(app, 'From the tunnel');
  await expect(getPost(app, 'From the tunnel')).not.toContainText(
    /Queued|Sending/,
  );
  await newsroom.createPost(event, { body: 'From the desk' });
  await expect(getPost(app, 'From the desk')).toBeInViewport({ ratio: 0.9 });
});

test('the Outbox names a queued unpin and its post', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await newsroom.createPost(event, { body: 'Road closed', pinned: true });
  await expect(getPost(app, 'Road closed')).toBeVisible();
  await flipSwitches(app, { airplane: true });
  await selectPostAction(app, 'Road closed', 'Unpin');
  await clickButton(app, 'Back');
  await clickButton(app, 'View');
  await expect(getPost(app, 'Road closed')).toContainText('Waiting to unpin');
});

test('the Outbox menu closes when its post is sent', async ({
  liveConsole: { app },
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'From the tunnel');
  await clickButton(app, 'Back');
  await clickButton(app, 'View');
  await clickButton(app, 'Post actions');
  await expect(getButton(app, 'Withdraw')).toBeVisible();
  await flipSwitches(app, { airplane: false });
  await expect(getButton(app, 'Withdraw')).toBeHidden();
});

test('a post for an ended event offers Reopen and publish', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'One more thing');
  await newsroom.owner.post(`/events/${event.id}/end`);
  await flipSwitches(app, { airplane: false });
  await expect(getPost(app, 'One more thing')).toContainText(
    'This event has ended',
  );
  await clickButton(app, 'Reopen and publish');
  await expect(
    getPost(await openReader(event), 'One more thing'),
  ).toBeVisible();
});

test('a refused post offers Send now after a colleague reopens the event', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'One more thing');
  await newsroom.owner.post(`/events/${event.id}/end`);
  await flipSwitches(app, { airplane: false });
  await expect(getButton(app, 'Reopen and publish')).toBeVisible();
  await newsroom.owner.post(`/events/${event.id}/reopen`);
  await clickButton(app, 'Send now');
  await expect(
    getPost(await openReader(event), 'One more thing'),
  ).toBeVisible();
});

test('a post for a deleted event stays readable in the Outbox', async ({
  newsroom,
  liveConsole: { app, event },
}) => {
  await flipSwitches(app, { airplane: true });
  await publishText(app, 'An hour of work');
  await newsroom.owner.delete(`/events/${event.id}`);
  await flipSwitches(app, { airplane: false });
  await clickButton(app, 'Back to events');
  await clickButton(app, 'View');
  await expect(getPost(app, 'An hour of work')).toContainText(
    'That event was not found',
  );
});

test('a reader and a console apply missed edits and deletes on reconnect', async ({
  newsroom,
  liveConsole: { app, event },
  openReader,
}) => {
  const editedPost = await newsroom.createPost(event, { body: 'Five hurt' });
  const deletedPost = await newsroom.createPost(event, { body: 'A rumour' });
  const reader = await openReader(event);
  await expect(getPost(reader, 'A rumour')).toBeVisible();
  await Promise.all([
    flipSwitches(app, { airplane: true }),
    reader.context().setOffline(true),
  ]);
  await expect(reader.getByText('Reconnecting…')).toBeVisible();
  await newsroom.owner.patch(`/posts/${editedPost.id}`, {
    version: 1,
    body: 'Two hurt',
  });
  await newsroom.owner.delete(`/posts/${deletedPost.id}`);
  await Promise.all([
    flipSwitches(app, { airplane: false }),
    reader.context().setOffline(false),
  ]);
  await expect(reader.getByRole('article')).toHaveText([/Two hurt/]);
  await expect(app.getByRole('article')).toHaveText([/Two hurt/]);
  await expect(reader.getByText(/new post/)).toHaveCount(0);
});
