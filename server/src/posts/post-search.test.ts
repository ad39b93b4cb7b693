import { expect } from 'vitest';
import { test } from '../../../test/helpers/chat-fixtures';

test('search finds a promoted post only while its message is live', async ({
  chat,
}) => {
  const { id } = await chat.reader.sendMessage('Quokka sighting');
  const { body: post } = await chat.owner.post(`/messages/${id}/promote`);
  const searchPath = `${chat.eventPath}/posts?q=quokka`;
  expect((await chat.owner.get(searchPath)).body.items).toMatchObject([
    { id: post.id },
  ]);
  await chat.owner.post(`/messages/${id}/hide`);
  expect((await chat.owner.get(searchPath)).body.items).toEqual([]);
});
