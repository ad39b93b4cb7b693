import { expect, test } from 'vitest';
import { getPostKey } from './outbox-entry';
import { EMPTY_DRAFT } from './post-draft';
import { buildTimelineRows, filterRows } from './timeline-rows';

const EVENT = { id: 'event', orgId: 'org', title: 'Election night' };

function createPost(body: string, position: number, fields = {}) {
  return {
    id: body,
    eventId: EVENT.id,
    authorId: 'author',
    clientId: body,
    body,
    position,
    media: [],
    state: 'published',
    ...fields,
  };
}

function createWriteEntry(
  clientId: string,
  body = clientId,
  eventId = EVENT.id,
) {
  const target = { eventId, authorId: 'author', clientId };
  return {
    id: getPostKey(target),
    type: 'write',
    target,
    write: { draft: { ...EMPTY_DRAFT, body }, state: 'published' },
  };
}

function listBodies(posts, entries = []) {
  return buildTimelineRows(EVENT, posts, [], entries).map(
    row => row.content.body,
  );
}

test('pinned posts come first, then queued posts, then the rest', () => {
  const posts = [
    createPost('newest', 2),
    createPost('pinned', 1, { pinned: true }),
  ];
  const entries = [
    createWriteEntry('queued first'),
    createWriteEntry('queued second'),
  ];
  expect(listBodies(posts, entries)).toEqual([
    'pinned',
    'queued second',
    'queued first',
    'newest',
  ]);
});

test('a pinned draft stays in its position', () => {
  expect(
    listBodies([
      createPost('newest', 2),
      createPost('draft', 1, { pinned: true, state: 'draft' }),
    ]),
  ).toEqual(['newest', 'draft']);
});

test('a queued post that has also arrived over the socket is shown once, with its queued text', () => {
  expect(
    listBodies([createPost('sent', 1)], [createWriteEntry('sent', 'changed')]),
  ).toEqual(['changed']);
});

test('filterRows ignores case and accents', () => {
  const posts = [createPost('Recount in Malmö', 2), createPost('Other', 1)];
  const rows = buildTimelineRows(EVENT, posts, [], []);
  expect(filterRows(rows, { searchTerm: 'malmo', draftsOnly: false })).toEqual([
    rows[0],
  ]);
});

test('filterRows keeps only drafts when draftsOnly is set', () => {
  const posts = [
    createPost('held', 2, { state: 'draft' }),
    createPost('sent', 1),
  ];
  const rows = buildTimelineRows(EVENT, posts, [], []);
  expect(filterRows(rows, { searchTerm: '', draftsOnly: true })).toEqual([
    rows[0],
  ]);
});

test("another event's queued post is not shown", () => {
  expect(
    listBodies([], [createWriteEntry('queued', 'queued', 'other event')]),
  ).toEqual([]);
});
