import { expect } from 'vitest';
import { connectNetwork } from '../../../../test/helpers/social';
import { test } from '../../../../test/helpers/social-fixtures';
import { buildCardTextRuns } from './card-text';

const TWEET = {
  network: 'twitter',
  permalink: 'https://x.com/i/status/1',
  shortLinks: [],
};

test.for([
  ['@town_fc', 'https://x.com/town_fc'],
  ['#Derby', 'https://x.com/search?q=%23Derby'],
  ['#開票', 'https://x.com/search?q=%23%E9%96%8B%E7%A5%A8'],
  ['$ACME', 'https://x.com/search?q=%24ACME'],
])('%s in a post on X links to %s', ([entityText, url]) => {
  expect(buildCardTextRuns({ ...TWEET, text: `👏🏽 ${entityText}!` })).toEqual([
    { text: '👏🏽 ' },
    { text: entityText, url },
    { text: '!' },
  ]);
});

test.for(['desk@courier.example', 'We are #1', 'It cost $20'])(
  '"%s" has no entity',
  text => {
    expect(buildCardTextRuns({ ...TWEET, text })).toEqual([{ text }]);
  },
);

test('the signs inside a URL are not entities', () => {
  const text = 'https://town.example/@desk/#report';
  expect(buildCardTextRuns({ ...TWEET, text })).toEqual([{ text, url: text }]);
});

test('another network’s hashtag does not link to X', () => {
  expect(
    buildCardTextRuns({ ...TWEET, network: 'instagram', text: '#derby' }),
  ).toEqual([{ text: '#derby' }]);
});

test('a card without text shows its permalink', () => {
  expect(buildCardTextRuns({ ...TWEET, text: '' })).toEqual([
    { text: TWEET.permalink, url: TWEET.permalink },
  ]);
});

test('a link in a post on X shows its display URL and points at t.co', async ({
  social,
  newsroom,
  networks,
}) => {
  await connectNetwork(newsroom, 'twitter');
  const { id } = networks.addPost({
    network: 'twitter',
    handle: 'townfc',
    text: 'Report https://www.town.example/matches/semi-final',
  });
  const { body: item } = await social.pasteLink(`https://x.com/i/status/${id}`);
  expect(item.textRuns).toEqual([
    { text: 'Report ' },
    { text: 'town.example/matches/semi-…', url: 'https://t.co/link0' },
  ]);
});
