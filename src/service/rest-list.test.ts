import { expect, test, vi } from 'vitest';
import { createRestList } from './rest-list.service';

const PAGE_SIZE = 2;

/** Pages through `serverIds`. The cursor is the last id of the previous page. */
function createLoader(serverIds: string[]) {
  return vi.fn(async (cursor?: string) => {
    const startIndex = cursor ? serverIds.indexOf(cursor) + 1 : 0;
    const ids = serverIds.slice(startIndex, startIndex + PAGE_SIZE);
    const hasMore = startIndex + PAGE_SIZE < serverIds.length;
    return {
      items: ids.map(id => ({ id })),
      next: hasMore ? ids.at(-1) : null,
    };
  });
}

function getIds(list) {
  return list.current().items.map(({ id }) => id);
}

test('loadMore appends the next page', async () => {
  const list = createRestList(createLoader(['a', 'b', 'c']));
  await list.reload();
  await list.loadMore();
  expect(getIds(list)).toEqual(['a', 'b', 'c']);
});

test('reload fetches down to the last item that was shown', async () => {
  const serverIds = ['b', 'c', 'd', 'e', 'f'];
  const list = createRestList(createLoader(serverIds));
  await list.reload();
  serverIds.unshift('a');
  await list.reload();
  expect(getIds(list)).toEqual(['a', 'b', 'c', 'd']);
});

test('reload does not fetch every page when the last item that was shown is gone', async () => {
  const serverIds = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
  const list = createRestList(createLoader(serverIds));
  await list.reload();
  serverIds.splice(1, 1);
  await list.reload();
  expect(getIds(list)).toEqual(['a', 'c', 'd', 'e']);
});

test('a failed page keeps the loaded items', async () => {
  const loadPage = createLoader(['a', 'b', 'c']);
  const list = createRestList(loadPage);
  await list.reload();
  const failure = new Error('Network error');
  loadPage.mockRejectedValueOnce(failure);
  await list.loadMore();
  expect(list.current()).toMatchObject({
    items: [{ id: 'a' }, { id: 'b' }],
    failure,
  });
});

test('loadMore retries a failed first page', async () => {
  const loadPage = createLoader(['a']);
  const list = createRestList(loadPage);
  loadPage.mockRejectedValueOnce(new Error('Network error'));
  await list.reload();
  await list.loadMore();
  expect(list.current()).toMatchObject({ items: [{ id: 'a' }], failure: null });
});

test('loadMore retries a failed reload', async () => {
  const serverIds = ['b', 'c', 'd'];
  const loadPage = createLoader(serverIds);
  const list = createRestList(loadPage);
  await list.reload();
  serverIds.unshift('a');
  loadPage.mockRejectedValueOnce(new Error('Network error'));
  await list.reload();
  await list.loadMore();
  expect(getIds(list)).toContain('a');
});

test('upsertItem shows a created item before the reload finishes', async () => {
  const list = createRestList(createLoader(['b']));
  await list.reload();
  list.upsertItem({ id: 'a' });
  expect(getIds(list)).toEqual(['a', 'b']);
});
