import { existsSync } from 'node:fs';
import { DAY } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { createUpload, uploadPhoto } from '../../../test/helpers/media';
import { createNewsroom } from '../../../test/helpers/newsroom';
import { createEraseMediaJob } from './media-retention';
import { getMediaDirectory } from './media-storage';

test('a post with an unfinished upload is rejected', async ({ newsroom }) => {
  const event = await newsroom.createLiveEvent();
  const { id } = await createUpload(newsroom, 'photo', 1000);
  const { body } = await newsroom.owner.post(`/events/${event.id}/posts`, {
    clientId: 'a',
    media: [{ id }],
  });
  expect(body.error.code).toBe('upload_incomplete');
});

test("a post with another organisation's upload gives 404", async ({
  server,
  newsroom,
}) => {
  const event = await newsroom.createLiveEvent();
  const { id } = await uploadPhoto(await createNewsroom(server));
  expect(
    (
      await newsroom.owner.post(`/events/${event.id}/posts`, {
        clientId: 'a',
        media: [{ id }],
      })
    ).status,
  ).toBe(404);
});

test('deleting a post erases its files', async ({ server, newsroom }) => {
  const photo = await uploadPhoto(newsroom);
  const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
    media: [{ id: photo.id }],
  });
  await newsroom.owner.delete(`/posts/${post.id}`);
  expect((await fetch(photo.url)).status).toBe(404);
  await expect
    .poll(() =>
      existsSync(getMediaDirectory(server.context.settings, photo.objectKey)),
    )
    .toBe(false);
});

test('a file stays while another post references it', async ({ newsroom }) => {
  const event = await newsroom.createLiveEvent();
  const photo = await uploadPhoto(newsroom);
  const post = await newsroom.createPost(event, { media: [{ id: photo.id }] });
  await newsroom.createPost(event, { media: [{ id: photo.id }] });
  await newsroom.owner.delete(`/posts/${post.id}`);
  expect((await fetch(photo.url)).status).toBe(200);
});

test('a file stays when its caption is edited', async ({ newsroom }) => {
  const photo = await uploadPhoto(newsroom);
  const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
    media: [{ id: photo.id }],
  });
  await newsroom.owner.patch(`/posts/${post.id}`, {
    version: 1,
    media: [{ id: photo.id, caption: 'The count' }],
  });
  expect((await fetch(photo.url)).status).toBe(200);
});

test('a file is not served while its event is deleted', async ({
  newsroom,
}) => {
  const event = await newsroom.createLiveEvent();
  const photo = await uploadPhoto(newsroom);
  await newsroom.createPost(event, { media: [{ id: photo.id }] });
  await newsroom.owner.delete(`/events/${event.id}`);
  expect((await fetch(photo.url)).status).toBe(404);
  await newsroom.owner.post(`/events/${event.id}/restore`);
  expect((await fetch(photo.url)).status).toBe(200);
});

test('only unreferenced uploads expire after 7 days', async ({
  server,
  newsroom,
}) => {
  const [referenced, unreferenced] = [
    await uploadPhoto(newsroom),
    await uploadPhoto(newsroom),
  ];
  await newsroom.createPost(await newsroom.createLiveEvent(), {
    state: 'draft',
    media: [{ id: referenced.id }],
  });
  server.clock.advanceTime(7 * DAY);
  await server.runDueJobs();
  expect((await fetch(referenced.url)).status).toBe(200);
  expect((await fetch(unreferenced.url)).status).toBe(404);
});

test('a failed erasure is not due again immediately', async ({
  server,
  newsroom,
}) => {
  const { id } = await uploadPhoto(newsroom);
  const now = new Date(Date.now() + 7 * DAY);
  // A path with a NUL character makes every file operation fail.
  const job = createEraseMediaJob({
    ...server.context,
    clock: { now: () => now },
    settings: { ...server.context.settings, MEDIA_DIR: '\0' },
  });
  await expect(job.processRow(id)).rejects.toThrow();
  expect(await server.db.queryRows(job.dueRowsSql, [now])).not.toContainEqual({
    id,
  });
});
