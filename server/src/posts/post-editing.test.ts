import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';

describe('an edit', () => {
  test('keeps the post in its timeline position', async ({ newsroom }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent());
    const { body } = await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Changed',
    });
    expect(body).toMatchObject({
      body: 'Changed',
      version: 2,
      position: post.position,
      publishedAt: post.publishedAt,
    });
  });

  test('stores the previous text as a revision', async ({ newsroom }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
      body: 'Five hurt',
    });
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Two hurt',
    });
    const { body } = await newsroom.owner.get(`/posts/${post.id}/revisions`);
    expect(body.items).toMatchObject([
      { version: 1, body: 'Five hurt', replacedByName: 'Oda Brenn' },
    ]);
  });

  test('shows readers the correction and the time', async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event);
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Two hurt',
      correction: 'We said five',
    });
    const { body } = await anonymous.get(
      `/public/${event.embedKey}/posts/${post.id}`,
    );
    expect(body).toMatchObject({
      correction: 'We said five',
      editedAt: expect.any(String),
    });
  });

  test('without a change does not mark the post as updated', async ({
    newsroom,
  }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent());
    expect(
      (
        await newsroom.owner.patch(`/posts/${post.id}`, {
          version: 1,
          body: post.body,
        })
      ).body.editedAt,
    ).toBeNull();
  });

  test('with a stale version gives 409 and the current post', async ({
    newsroom,
  }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent());
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'First',
    });
    const response = await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Second',
    });
    expect(response).toMatchObject({
      status: 409,
      body: { current: { body: 'First', version: 2 } },
    });
  });

  test('with a repeated editId is not applied again', async ({ newsroom }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent());
    const firstEdit = { version: 1, editId: 'a', body: 'First' };
    await newsroom.owner.patch(`/posts/${post.id}`, firstEdit);
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 2,
      body: 'Second',
    });
    expect(
      await newsroom.owner.patch(`/posts/${post.id}`, firstEdit),
    ).toMatchObject({ status: 200, body: { body: 'Second' } });
  });

  test('is not made stale by a pin', async ({ newsroom }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent());
    await newsroom.owner.put(`/posts/${post.id}/pin`);
    const { body } = await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'Changed',
    });
    expect(body).toMatchObject({ body: 'Changed', pinned: true });
  });

  test('works on an ended event', async ({ newsroom }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event);
    await newsroom.owner.post(`/events/${event.id}/end`);
    expect(
      (
        await newsroom.owner.patch(`/posts/${post.id}`, {
          version: 1,
          body: 'Changed',
        })
      ).status,
    ).toBe(200);
  });
});

describe('publishing a draft', () => {
  test('puts it on top of the timeline', async ({ newsroom, anonymous }) => {
    const event = await newsroom.createLiveEvent();
    const draft = await newsroom.createPost(event, { state: 'draft' });
    const post = await newsroom.createPost(event);
    await newsroom.owner.patch(`/posts/${draft.id}`, {
      version: 1,
      state: 'published',
    });
    expect(
      (await anonymous.get(`/public/${event.embedKey}/posts`)).body.items,
    ).toMatchObject([{ id: draft.id }, { id: post.id }]);
  });

  test('applies its pin and key-moment flags', async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    const { id } = await newsroom.createPost(event, {
      state: 'draft',
      pinned: true,
      keyMoment: true,
    });
    expect(
      (await anonymous.get(`/public/${event.embedKey}`)).body,
    ).toMatchObject({ pinned: [], keyMoments: [] });
    await newsroom.owner.patch(`/posts/${id}`, {
      version: 1,
      state: 'published',
    });
    expect(
      (await anonymous.get(`/public/${event.embedKey}`)).body,
    ).toMatchObject({ pinned: [{ id }], keyMoments: [{ id }] });
  });
});

describe('deleting a post', () => {
  test('removes its text from every cached public response', async ({
    newsroom,
    anonymous,
  }) => {
    const event = await newsroom.createLiveEvent();
    const post = await newsroom.createPost(event, {
      body: 'Libel',
      pinned: true,
      keyMoment: true,
    });
    const paths = [
      '/public/KEY',
      '/public/KEY/posts',
      '/public/KEY/changes?since=0',
      '/live/KEY',
      '/live/KEY/feed.atom',
      '/live/KEY/schema.json',
    ];
    const getText = async (path: string) =>
      JSON.stringify(
        (await anonymous.get(path.replace('KEY', event.embedKey))).body,
      );
    for (const path of paths) expect(await getText(path)).toContain('Libel');
    await newsroom.owner.delete(`/posts/${post.id}`);
    for (const path of paths)
      expect(await getText(path)).not.toContain('Libel');
  });

  test('erases its text and revisions from the database', async ({
    server,
    newsroom,
  }) => {
    const post = await newsroom.createPost(await newsroom.createLiveEvent(), {
      headline: 'Libel',
      body: 'Libel',
    });
    await newsroom.owner.patch(`/posts/${post.id}`, {
      version: 1,
      body: 'More libel',
    });
    await newsroom.owner.delete(`/posts/${post.id}`);
    const rows = await server.db.queryRows(
      'SELECT posts::text FROM posts UNION ALL SELECT post_revisions::text FROM post_revisions',
    );
    expect(JSON.stringify(rows)).not.toMatch(/libel/i);
  });
});
