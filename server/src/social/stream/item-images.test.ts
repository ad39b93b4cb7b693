import { expect } from 'vitest';
import { test } from '../../../../test/helpers/social-fixtures';

const VIDEO = { network: 'youtube', handle: 'fan', text: 'Clip' } as const;

test('a card’s public image is not served after its post is deleted', async ({
  social,
  networks,
  newsroom: { owner },
}) => {
  const { body: item } = await social.pasteLink(
    `https://youtu.be/${networks.addPost(VIDEO).id}`,
  );
  await owner.post(`/social-items/${item.id}/add`);
  const [post] = await social.listPublicPosts();
  expect((await fetch(post.socialItem.mediaUrl)).status).toBe(200);
  await owner.delete(`/posts/${post.id}`);
  expect((await fetch(post.socialItem.mediaUrl)).status).toBe(404);
});

test('an unpublished item’s image is served only with its signature', async ({
  social,
  networks,
}) => {
  const { body: item } = await social.pasteLink(
    `https://youtu.be/${networks.addPost(VIDEO).id}`,
  );
  const { origin, pathname } = new URL(item.mediaUrl);
  expect((await fetch(item.mediaUrl)).status).toBe(200);
  expect((await fetch(origin + pathname)).status).toBe(404);
});
