import { CROSS_POST_NETWORKS } from '@pressrow/contract/post.type';
import { HOUR, MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { uploadPhoto } from '../../../../test/helpers/media';
import type { TestServer } from '../../../../test/helpers/server';
import {
  connectNetwork,
  CREATE_POST_REQUESTS,
} from '../../../../test/helpers/social';
import { type SocialClient } from '../../../../test/helpers/social-client';
import { test as base } from '../../../../test/helpers/social-fixtures';
import { waitUntil } from '../../../../test/helpers/wait-until';

const BOTH_NETWORKS = { twitter: true, facebook: true };

const test = base.extend({
  async publishPost({ newsroom, social }, use) {
    for (const network of CROSS_POST_NETWORKS)
      await connectNetwork(newsroom, network);
    await use((fields = {}) =>
      newsroom.createPost(social.event, {
        body: 'Solt concedes',
        crossPost: BOTH_NETWORKS,
        ...fields,
      }),
    );
  },
});

/** Waits until none of the newest post's cross-posts is pending. With `server`, it skips the retry delays. */
function waitForResults(social: SocialClient, server?: TestServer) {
  return waitUntil(async () => {
    await server?.db.execute(
      `UPDATE cross_posts SET due_at = 'epoch' WHERE status = 'pending' AND claim_id IS NULL`,
    );
    await server?.runDueJobs();
    const [{ crossPostResults }] = await social.listPosts();
    return (
      crossPostResults.every(result => result.status !== 'pending') &&
      crossPostResults
    );
  });
}

function waitForDeletionFailures(server: TestServer, failureCount: number) {
  return waitUntil(async () => {
    await server.runDueJobs();
    return server.db.queryOptional(
      'SELECT id FROM cross_posts WHERE is_withdrawn AND failure_count >= $1',
      [failureCount],
    );
  });
}

test('a post goes to both networks with its photo and a link back', async ({
  publishPost,
  social,
  newsroom,
  networks,
}) => {
  const photo = await uploadPhoto(newsroom);
  const post = await publishPost({ media: [{ id: photo.id }] });
  expect(await waitForResults(social)).toMatchObject(
    CROSS_POST_NETWORKS.map(network => ({
      network,
      status: 'sent',
      error: null,
    })),
  );
  for (const network of CROSS_POST_NETWORKS)
    expect(networks.listCrossPosts(network)).toMatchObject([
      {
        text: `Solt concedes\n${social.event.hostedUrl}?pressrow-post=${post.id}`,
        photoCount: 1,
      },
    ]);
});

test('a long post is shortened for X only, as the preview shows', async ({
  publishPost,
  social,
  newsroom,
  networks,
}) => {
  const body = '開票 continues. '.repeat(100).trim();
  const { body: preview } = await newsroom.owner.post(
    `${social.path}/cross-post-preview`,
    { body },
  );
  await publishPost({ body });
  await waitForResults(social);
  expect(preview.isTruncated).toBe(true);
  expect(
    CROSS_POST_NETWORKS.map(
      network => networks.listCrossPosts(network)[0].text.split('\n')[0],
    ),
  ).toEqual([preview.text, body]);
});

test('an expired connection fails only its own result, and Retry works after reconnecting', async ({
  publishPost,
  social,
  newsroom,
  networks,
}) => {
  networks.expireTokens('twitter');
  const post = await publishPost();
  expect(await waitForResults(social)).toMatchObject([
    { status: 'failed', error: expect.stringContaining('expired') },
    { status: 'sent' },
  ]);
  expect(await social.listPublicPosts()).toEqual([
    expect.not.objectContaining({ crossPostResults: expect.anything() }),
  ]);

  await connectNetwork(newsroom, 'twitter');
  for (const network of CROSS_POST_NETWORKS)
    await newsroom.owner.post(`/posts/${post.id}/cross-posts/${network}/retry`);
  expect(await waitForResults(social)).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
  expect(networks.countRequests(CREATE_POST_REQUESTS.facebook)).toBe(1);
});

test('a draft is sent when it is published, and an edit never sends again', async ({
  publishPost,
  social,
  newsroom,
  networks,
  server,
}) => {
  const draft = await publishPost({ state: 'draft' });
  expect(draft.crossPostResults).toEqual([]);
  await newsroom.owner.patch(`/posts/${draft.id}`, {
    version: 1,
    state: 'published',
  });
  await waitForResults(social);
  const edit = await newsroom.owner.patch(`/posts/${draft.id}`, {
    version: 2,
    body: 'Changed',
    crossPost: BOTH_NETWORKS,
  });
  await server.runDueJobs();
  expect(edit.status).toBe(200);
  expect(networks.countRequests(CREATE_POST_REQUESTS.twitter)).toBe(1);
});

test.for(CROSS_POST_NETWORKS)(
  'a lost response from %s is looked up instead of sent again',
  async (network, { publishPost, social, networks, server }) => {
    const heldResponse = networks.holdNextResponse(
      CREATE_POST_REQUESTS[network],
    );
    await publishPost({ crossPost: { [network]: true } });
    (await heldResponse).dropConnection();
    expect(await waitForResults(social, server)).toMatchObject([
      {
        status: 'sent',
        externalId: expect.stringContaining(
          networks.listCrossPosts(network)[0].id,
        ),
      },
    ]);
    expect(networks.countRequests(CREATE_POST_REQUESTS[network])).toBe(1);
  },
);

test('the claim of a stalled process expires within a minute, and its post is found', async ({
  publishPost,
  social,
  networks,
  server,
}) => {
  const heldResponse = networks.holdNextResponse(CREATE_POST_REQUESTS.twitter);
  await publishPost({ crossPost: { twitter: true } });
  const { dropConnection } = await heldResponse;
  server.clock.advanceTime(MINUTE);
  expect(await waitForResults(social)).toMatchObject([{ status: 'sent' }]);
  dropConnection();
  expect(networks.countRequests(CREATE_POST_REQUESTS.twitter)).toBe(1);
});

test('nothing is sent again while the lookup fails', async ({
  publishPost,
  social,
  networks,
  server,
}) => {
  networks.overrideResponses(/tweets$/, 503);
  await publishPost({ crossPost: { twitter: true } });
  expect(await waitForResults(social, server)).toMatchObject([
    { status: 'failed' },
  ]);
  expect(networks.countRequests(CREATE_POST_REQUESTS.twitter)).toBe(1);
});

test('a create call that did not arrive is sent again', async ({
  publishPost,
  social,
  networks,
  server,
}) => {
  const restoreResponses = networks.overrideResponses(
    CREATE_POST_REQUESTS.twitter,
    503,
  );
  await publishPost({ crossPost: { twitter: true } });
  await waitUntil(() => networks.countRequests(CREATE_POST_REQUESTS.twitter));
  restoreResponses();
  expect(await waitForResults(social, server)).toMatchObject([
    { status: 'sent' },
  ]);
  expect(networks.listCrossPosts('twitter')).toHaveLength(1);
});

test('deleting a post deletes its cross-posts', async ({
  publishPost,
  social,
  newsroom,
  networks,
}) => {
  const post = await publishPost();
  await waitForResults(social);
  expect(networks.listPosts()).toHaveLength(2);
  await newsroom.owner.delete(`/posts/${post.id}`);
  await expect.poll(() => networks.listPosts()).toEqual([]);
});

test('a post deleted during its create call is deleted from the network afterwards', async ({
  publishPost,
  newsroom,
  networks,
}) => {
  const heldResponse = networks.holdNextResponse(CREATE_POST_REQUESTS.twitter);
  const post = await publishPost({ crossPost: { twitter: true } });
  const { sendResponse } = await heldResponse;
  await newsroom.owner.delete(`/posts/${post.id}`);
  sendResponse();
  await expect.poll(() => networks.listPosts()).toEqual([]);
});

test.for(CROSS_POST_NETWORKS)(
  'a pending deletion on %s outlives the purge of its event',
  async (network, { publishPost, social, newsroom, networks, server }) => {
    const post = await publishPost({ crossPost: { [network]: true } });
    await waitForResults(social);
    const restoreResponses = networks.overrideResponses(/^DELETE/, 503);
    await newsroom.owner.delete(`/posts/${post.id}`);
    await waitForDeletionFailures(server, 1);
    await social.purgeEvent();
    expect(networks.listPosts()).toHaveLength(1);

    restoreResponses();
    server.clock.advanceTime(MINUTE);
    await server.runDueJobs();
    await expect.poll(() => networks.listPosts()).toEqual([]);
  },
);

test('a post deleted and purged during its create call is deleted from the network afterwards', async ({
  publishPost,
  social,
  newsroom,
  networks,
  server,
}) => {
  const heldResponse = networks.holdNextResponse(CREATE_POST_REQUESTS.twitter);
  const post = await publishPost({ crossPost: { twitter: true } });
  const { sendResponse } = await heldResponse;
  await newsroom.owner.delete(`/posts/${post.id}`);
  await social.purgeEvent();
  sendResponse();
  server.clock.advanceTime(MINUTE);
  await server.runDueJobs();
  await expect.poll(() => networks.listPosts()).toEqual([]);
});

test('a deletion is retried throughout a long outage', async ({
  publishPost,
  social,
  newsroom,
  networks,
  server,
}) => {
  const post = await publishPost({ crossPost: { twitter: true } });
  await waitForResults(social);
  const restoreResponses = networks.overrideResponses(/^DELETE/, 503);
  await newsroom.owner.delete(`/posts/${post.id}`);
  await waitForDeletionFailures(server, 1);
  for (const failureCount of [2, 3, 4]) {
    server.clock.advanceTime(HOUR);
    await waitForDeletionFailures(server, failureCount);
  }

  restoreResponses();
  server.clock.advanceTime(HOUR);
  await server.runDueJobs();
  await expect.poll(() => networks.listPosts()).toEqual([]);
});

test('a deletion that an expired connection blocked runs after reconnecting', async ({
  publishPost,
  social,
  newsroom,
  networks,
  server,
}) => {
  const post = await publishPost({ crossPost: { twitter: true } });
  await waitForResults(social);
  networks.expireTokens('twitter');
  await newsroom.owner.delete(`/posts/${post.id}`);
  await waitForDeletionFailures(server, 1);

  await connectNetwork(newsroom, 'twitter');
  await server.runDueJobs();
  await expect.poll(() => networks.listPosts()).toEqual([]);
});

test('a purge erases the records of cross-posts that were not deleted', async ({
  publishPost,
  social,
  server,
}) => {
  await publishPost();
  await waitForResults(social);
  await social.purgeEvent();
  expect(await server.db.queryRows('SELECT id FROM cross_posts')).toEqual([]);
});
