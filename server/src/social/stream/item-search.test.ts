import { expect } from 'vitest';
import { test } from '../../../../test/helpers/social-fixtures';

test('search finds a curated post by its card’s text', async ({
  social,
  networks,
  newsroom,
}) => {
  const { id } = networks.addPost({
    network: 'youtube',
    handle: 'fan',
    text: 'Café reopens',
  });
  const { body: item } = await social.pasteLink(`https://youtu.be/${id}`);
  const { body: post } = await newsroom.owner.post(
    `/social-items/${item.id}/add`,
  );
  await newsroom.createPost(social.event);
  const { body } = await newsroom.owner.get(`${social.path}/posts?q=cafe`);
  expect(body.items).toMatchObject([{ id: post.id }]);
});
