import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { insertPosts } from '../../../test/helpers/bulk-rows';
import { authorizeResource, EVENT_RESOURCE } from '../accounts/access';
import { generateEventExport } from './post-export';

test('a draft that is published during an export is exported once', async ({
  server,
  newsroom,
}) => {
  const event = await newsroom.createLiveEvent();
  const draft = await newsroom.createPost(event, { state: 'draft' });
  // More pages than the export reads ahead.
  await insertPosts(server.db, event.id, 4001);
  const actor = await authorizeResource(
    server.context,
    newsroom.owner.accessToken,
    { type: EVENT_RESOURCE, id: event.id },
    'posts.write',
  );
  let json = '';
  for await (const chunk of generateEventExport(server.context, actor)) {
    json += chunk;
    if (chunk.includes('"state":"published"'))
      await newsroom.owner.patch(`/posts/${draft.id}`, {
        version: 1,
        editId: 'publish',
        state: 'published',
      });
  }
  expect(
    JSON.parse(json).posts.filter(({ id }: { id: string }) => id === draft.id),
  ).toHaveLength(1);
});
