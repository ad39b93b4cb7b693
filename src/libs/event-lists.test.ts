import { expect, test } from 'vitest';
import { removeEvent, upsertEvent } from './event-lists';

const liveEvent = { id: 'derby', status: 'live', deletedAt: null, stamp: 1 };
const deletedEvent = { ...liveEvent, deletedAt: '2025-03-01', stamp: 2 };
const restoredEvent = { ...liveEvent, stamp: 3 };

const initialLists = {
  live: { items: [liveEvent], next: null, count: 1 },
  deleted: { items: [], next: null, count: 0 },
};

function getCounts({ live, deleted }) {
  return { live: live.count, deleted: deleted.count };
}

test('a deleted event moves to the deleted list', () => {
  const lists = upsertEvent(initialLists, deletedEvent);
  expect(getCounts(lists)).toEqual({ live: 0, deleted: 1 });
});

test('an older record is ignored', () => {
  const lists = upsertEvent(initialLists, deletedEvent);
  expect(upsertEvent(lists, liveEvent)).toBe(lists);
});

test('a removal with a higher stamp removes the event', () => {
  const lists = removeEvent(initialLists, 'derby', deletedEvent.stamp);
  expect(getCounts(lists)).toEqual({ live: 0, deleted: 0 });
});

test('the removal that reports a soft delete leaves the event in the deleted list', () => {
  const lists = upsertEvent(initialLists, deletedEvent);
  expect(removeEvent(lists, 'derby', deletedEvent.stamp)).toBe(lists);
});

test('a removal that arrives after the restore is ignored', () => {
  const lists = upsertEvent(initialLists, restoredEvent);
  expect(removeEvent(lists, 'derby', deletedEvent.stamp)).toBe(lists);
});
