import { MINUTE } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';

test('a cached page shows a changed byline after a minute', async ({
  server,
  newsroom,
  anonymous,
}) => {
  const event = await newsroom.createLiveEvent();
  const { stamp } = await newsroom.createPost(event);
  await anonymous.get(`/public/${event.embedKey}`);
  await newsroom.owner.patch('/me', { name: 'Oda Solt' });
  const channel = await server.context.live.channels.openByEventId(event.id);
  channel.handlePoll(stamp, performance.now() + MINUTE);
  const { body } = await anonymous.get(`/public/${event.embedKey}`);
  expect(body.posts.items).toMatchObject([{ authorName: 'Oda Solt' }]);
});
