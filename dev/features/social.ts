import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Page } from '@pressrow/contract/api.type';
import { CONNECTION_NETWORKS } from '@pressrow/contract/connection.type';
import { CROSS_POST_NETWORKS } from '@pressrow/contract/post.type';
import { NETWORK_NAMES, type SocialItem } from '@pressrow/contract/social.type';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import type { StandInPost } from '../networks/post-store';
import {
  generateClubPost,
  generateFanPost,
  SAMPLE_POSTS,
} from '../networks/sample-posts';
import { STAND_IN_CREDENTIALS } from '../networks/stand-in-endpoints';
import {
  authorizeOwnAccount,
  createStandInRoutes,
  createStandInState,
} from '../networks/stand-in-networks';
import type { SampleNewsroom } from '../sample/newsroom';
import type { DevButton, DevFeature } from './feature.type';

export const NETWORKS_PATH = '/networks';
const FAN_POST_INTERVAL_MS = 15 * SECOND;

let baseUrl = '';
const networks = createStandInState(() => baseUrl);

/** Without this, a restart would look to the server as if every added post had been deleted at its source. */
function persistPosts(directory: string): void {
  const filePath = path.join(directory, 'stand-in-posts.json');
  const savedPosts: StandInPost[] = existsSync(filePath)
    ? JSON.parse(readFileSync(filePath, 'utf8'))
    : [];
  savedPosts.forEach(networks.addPost);
  process.on('exit', () => {
    mkdirSync(directory, { recursive: true });
    writeFileSync(filePath, JSON.stringify(networks.listPosts()));
  });
}

async function connectNetworks({
  owner,
  orgId,
}: SampleNewsroom): Promise<void> {
  for (const network of CONNECTION_NETWORKS) {
    const route = `/orgs/${orgId}/connections/${network}`;
    const { authorizeUrl } = await owner<{ authorizeUrl: string }>(
      'POST',
      route,
    );
    await owner(
      'POST',
      `${route}/confirm`,
      await authorizeOwnAccount(network, authorizeUrl),
    );
  }
}

async function seedSocial(newsroom: SampleNewsroom): Promise<void> {
  const { editor, events } = newsroom;
  for (const { id } of networks.listPosts()) networks.deletePost(id);
  SAMPLE_POSTS.forEach((post, index) =>
    networks.addPost({
      ...post,
      postedAt: new Date(
        Date.now() - (SAMPLE_POSTS.length - index) * 3 * MINUTE,
      ).toISOString(),
    }),
  );
  await connectNetworks(newsroom);

  for (const { handle, id } of networks.listPosts('twitter', 'harbourcityfc')) {
    const item = await editor<SocialItem>(
      'POST',
      `/events/${events.match.id}/social-items`,
      { url: `https://x.com/${handle}/status/${id}` },
    );
    await editor('POST', `/social-items/${item.id}/add`, {
      body: 'The club’s photographer has climbed to the back row.',
    });
  }
  await editor('POST', `/events/${events.match.id}/social-rules`, {
    sources: [
      '@harbourcityfc',
      'facebook:harbourcityfc',
      'youtube:@harbourcityfc',
      networks.getFeedUrl('sportswire'),
    ],
  });
  await editor('POST', `/events/${events.match.id}/social-rules`, {
    keywords: ['#HARvNOR'],
    sources: ['instagram:#HARvNOR'],
  });
  await editor('POST', `/events/${events.election.id}/social-rules`, {
    keywords: ['#HarbourVotes'],
    sources: [networks.getFeedUrl('politicswire')],
  });
}

const expiryButtons: DevButton[] = CROSS_POST_NETWORKS.map(network => ({
  label: `Expire the ${NETWORK_NAMES[network]} token`,
  async press() {
    networks.expireTokens(network);
    return 'The next read or cross-post will find it expired.';
  },
}));

export const socialFeature: DevFeature = {
  name: 'Social',
  start({ routes, url }) {
    baseUrl = url + NETWORKS_PATH;
    routes.use(NETWORKS_PATH, createStandInRoutes(networks));
    persistPosts(process.env.MEDIA_DIR ?? '.dev');
    return {
      env: { ...STAND_IN_CREDENTIALS, FEED_ALLOW_HOSTS: new URL(url).hostname },
    };
  },
  seed: seedSocial,
  controls: [
    {
      label: 'Fans and the club post about the match',
      startsOn: true,
      async run(_newsroom, signal) {
        for (let postCount = 1; !signal.aborted; postCount++) {
          await setTimeout(FAN_POST_INTERVAL_MS, undefined, { signal });
          networks.addPost(
            postCount % 3 === 0 ? generateClubPost() : generateFanPost(),
          );
        }
      },
    },
    {
      label: 'Rate-limit X for two minutes',
      async run(_newsroom, signal) {
        networks.rateLimitedNetworks.add('twitter');
        await setTimeout(2 * MINUTE, undefined, { signal }).finally(() =>
          networks.rateLimitedNetworks.delete('twitter'),
        );
      },
    },
    ...expiryButtons,
    {
      label: 'Delete an added item at its source',
      async press({ editor, events }) {
        const { items } = await editor<Page<SocialItem>>(
          'GET',
          `/events/${events.match.id}/social-items?state=added&network=twitter`,
        );
        const item = items.find(({ externalId }) =>
          networks.findPost(externalId),
        );
        if (!item) return 'Add a post from X to the match first.';
        networks.deletePost(item.externalId);
        return `${item.author} deleted a post. It leaves the blog within a minute.`;
      },
    },
  ],
};
