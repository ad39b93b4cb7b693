import { connectNetwork } from '../helpers/social';
import { createSocialClient } from '../helpers/social-client';
import {
  clickButton,
  clickSheetButton,
  expect,
  expectAccessible,
  getButton,
  getField,
  getPost,
} from './fixtures';
import { test } from './support/social-fixtures';

const FAN = { network: 'twitter', handle: 'ferryfran', name: 'Fran' } as const;

test('an editor follows a hashtag, then adds, dismisses and undoes', async ({
  newsroom,
  networks,
  liveConsole: { app, event },
  openReader,
}) => {
  await connectNetwork(newsroom, 'twitter');
  for (const text of ['Oldest', 'Middle', 'Newest'])
    networks.addPost({ ...FAN, text: `${text} #derby` });
  const reader = await openReader(event);
  await app.getByRole('tab', { name: 'Social' }).click();
  await clickButton(app, 'Choose what to follow');
  await getField(app, 'Keywords and hashtags').fill('#derby');
  await getField(app, 'Accounts and feeds').fill('facebook #derby');
  await expectAccessible(app);
  await clickButton(app, 'Save');
  await expect(app.getByText('Last read')).toBeVisible();
  await expect(
    app.getByText('Facebook does not let apps follow hashtags'),
  ).toBeVisible();
  await expectAccessible(app);
  await clickSheetButton(app, 'Close');
  await expectAccessible(app);

  await clickButton(getPost(app, 'Newest'), 'Add');
  await expect(getPost(reader, 'Newest')).toContainText('@ferryfran');
  await clickButton(app, 'Undo');
  await expect(getPost(reader, 'Newest')).toBeHidden();

  await clickButton(getPost(app, 'Middle'), 'More actions');
  await clickSheetButton(app, 'Dismiss this and the 1 below');
  await expect(app.getByRole('article')).toHaveCount(1);
  await clickButton(
    app.getByRole('status').filter({ hasText: '2 dismissed' }),
    'Undo',
  );
  await expect(app.getByRole('article')).toHaveCount(3);
});

test('a source without a connection leads an owner to Connections', async ({
  server,
  newsroom,
  liveConsole: { app, event },
}) => {
  await createSocialClient(server, newsroom, event).createRule({
    sources: ['@townfc'],
  });
  await app.getByRole('tab', { name: 'Social' }).click();
  await clickButton(app, 'See why');
  await clickSheetButton(app, 'Open Connections');
  await expect(getButton(app, 'Connect X (Twitter)')).toBeVisible();
});

test('undoing a mute restores the author and their items', async ({
  server,
  newsroom,
  networks,
  liveConsole: { app, event },
}) => {
  const social = createSocialClient(server, newsroom, event);
  networks.addPost({ network: 'news', handle: 'gossip', text: 'Rumour' });
  await social.createRule({ sources: [networks.getFeedUrl('gossip')] });
  await app.getByRole('tab', { name: 'Social' }).click();
  await clickButton(getPost(app, 'Rumour'), 'More actions');
  await clickSheetButton(app, 'Mute gossip');
  await expect(getPost(app, 'Rumour')).toBeHidden();

  await clickButton(app, 'Undo');
  await expect(getButton(getPost(app, 'Rumour'), 'Add')).toBeVisible();
  expect((await social.getStatus()).mutedAuthors).toEqual([]);
});

test('rows do not move when items arrive or a colleague dismisses one', async ({
  server,
  newsroom,
  networks,
  liveConsole: { app, event },
}) => {
  const social = createSocialClient(server, newsroom, event);
  const addStory = (text: string) =>
    networks.addPost({ network: 'news', handle: 'steady', text });
  ['Lower', 'Upper'].forEach(addStory);
  await social.createRule({ sources: [networks.getFeedUrl('steady')] });
  await app.getByRole('tab', { name: 'Social' }).click();
  await getButton(getPost(app, 'Lower'), 'Add').hover();
  const initialBox = await getPost(app, 'Lower').boundingBox();

  const [upperItem] = await social.listItems();
  await newsroom.owner.post(`/social-items/${upperItem.id}/dismiss`);
  addStory('Arrival');
  await social.pollSources();
  await expect(getButton(app, '1 new')).toBeVisible();
  await expect(getPost(app, 'Upper')).toContainText('Dismissed');
  expect(await getPost(app, 'Lower').boundingBox()).toEqual(initialBox);

  await clickButton(app, '1 new');
  await expect(getPost(app, 'Arrival')).toBeInViewport();
  await expect(getPost(app, 'Upper')).toBeHidden();
});

test('auto-post is reviewed first, labels its posts, and can be skipped and stopped', async ({
  server,
  newsroom,
  networks,
  liveConsole: { app, event },
  openReader,
}) => {
  const social = createSocialClient(server, newsroom, event);
  const addStory = (text: string) =>
    networks.addPost({ network: 'news', handle: 'wire', text });
  addStory('Earlier story');
  await social.createRule({ sources: [networks.getFeedUrl('wire')] });
  await app.getByRole('tab', { name: 'Social' }).click();
  await clickButton(app, 'Rules');
  await app.getByRole('switch', { name: 'Auto-post' }).click();
  await expect(app.getByRole('dialog').last()).toContainText('Earlier story');
  await clickSheetButton(app, 'Save with auto-post on');
  await clickSheetButton(app, 'Close');

  ['First result', 'Second result', 'Third result'].forEach(addStory);
  await social.pollSources();
  await expect(app.getByText(/^Posting in \d+ s · 1 more$/)).toBeVisible();
  await clickButton(app, 'Skip');
  await expect(app.getByText('Third result')).toBeVisible();
  await clickButton(app, 'Stop auto-post');
  await expect(getButton(app, 'Stop auto-post')).toBeHidden();

  const reader = await openReader(event);
  await expect(reader.getByRole('article')).toHaveText([
    /First result.*Posted automatically/,
  ]);
});

test('a link in the composer becomes a card, and its second form is already added', async ({
  networks,
  liveConsole: { app },
}) => {
  const { id } = networks.addPost({ ...FAN, text: 'Queue round the block' });
  await getField(app, 'Write an update').fill(
    `Seen in Eastmere https://x.com/ferryfran/status/${id}?s=20`,
  );
  await clickButton(app, 'Publish this link as a card');
  await clickSheetButton(app, 'Add to blog');
  await expect(getPost(app, 'Seen in Eastmere')).toContainText(
    'Queue round the block',
  );
  await expect(getField(app, 'Write an update')).toHaveValue('');

  await app.getByRole('tab', { name: 'Social' }).click();
  await clickButton(app, 'Add a link');
  await getField(app, 'Link').fill(`mobile.twitter.com/ferryfran/status/${id}`);
  await clickButton(app, 'Preview');
  await expect(app.getByText('Already added')).toBeVisible();
});

test('a reader’s card shows text as text, and contacts the network only after a tap', async ({
  server,
  newsroom,
  networks,
  openBrowser,
}) => {
  await connectNetwork(newsroom, 'twitter');
  const social = createSocialClient(
    server,
    newsroom,
    await newsroom.createLiveEvent(),
  );
  const text = '<img src=x> & </script>';
  const { id } = networks.addPost({ ...FAN, text, photoCount: 1 });
  const { body: item } = await social.pasteLink(`https://x.com/i/status/${id}`);
  await newsroom.owner.post(`/social-items/${item.id}/add`);

  const reader = await openBrowser();
  const requestedOrigins = new Set();
  reader.on('request', request =>
    requestedOrigins.add(new URL(request.url()).origin),
  );
  await reader.goto(social.event.hostedUrl);
  await expect(getPost(reader, text)).toBeVisible();
  await expectAccessible(reader);
  expect([...requestedOrigins]).toEqual([server.url]);

  await clickButton(reader, 'Load from X');
  await expect(reader.frameLocator('iframe').getByText(text)).toBeVisible();
});

test('a reader’s card of a post on X links its author, its entities and the post', async ({
  server,
  newsroom,
  networks,
  openReader,
}) => {
  await connectNetwork(newsroom, 'twitter');
  const event = await newsroom.createLiveEvent();
  const { id } = networks.addPost({ ...FAN, text: 'Go @townfc #derby' });
  const permalink = `https://x.com/ferryfran/status/${id}`;
  const { body: item } = await createSocialClient(
    server,
    newsroom,
    event,
  ).pasteLink(permalink);
  await newsroom.owner.post(`/social-items/${item.id}/add`);

  const card = (await openReader(event)).getByRole('figure');
  for (const [name, url] of Object.entries({
    'Fran @ferryfran': 'https://x.com/ferryfran',
    '@townfc': 'https://x.com/townfc',
    '#derby': 'https://x.com/search?q=%23derby',
    X: permalink,
    'View on X': permalink,
  }))
    await expect(card.getByRole('link', { name, exact: true })).toHaveAttribute(
      'href',
      url,
    );
});
