import { expect, test } from 'vitest';
import {
  appendPage,
  applyChanges,
  asChange,
  listFrom,
  trimList,
} from './live-list';

const RULE = { belongs: () => true, position: row => row.position };

function createRow(position: number, stamp = position) {
  return { id: `row ${position}`, position, stamp };
}

function createRemoval(position: number, stamp: number) {
  return { stamp, data: { id: `row ${position}`, removed: true as const } };
}

const FIRST_PAGE = listFrom({
  items: [createRow(30), createRow(20)],
  next: '20',
});

test('the higher stamp wins in either arrival order', () => {
  const changes = [asChange(createRow(20, 50)), asChange(createRow(20, 40))];
  expect(applyChanges(FIRST_PAGE, changes, RULE).items[1].stamp).toBe(50);
  expect(
    applyChanges(FIRST_PAGE, changes.toReversed(), RULE).items[1].stamp,
  ).toBe(50);
});

test('an unknown row is inserted only within the loaded range', () => {
  const list = applyChanges(
    FIRST_PAGE,
    [asChange(createRow(25, 40)), asChange(createRow(5, 41))],
    RULE,
  );
  expect(list.items.map(row => row.position)).toEqual([30, 25, 20]);
});

test('a late response does not restore a removed row', () => {
  const list = applyChanges(
    FIRST_PAGE,
    [createRemoval(30, 50), asChange(createRow(30, 40))],
    RULE,
  );
  expect(list.items).toEqual([createRow(20)]);
});

test('a page that was in flight does not restore a removed row', () => {
  const list = applyChanges(FIRST_PAGE, [createRemoval(10, 50)], RULE);
  expect(
    appendPage(list, '20', { items: [createRow(10)], next: null }, RULE).items,
  ).toEqual(FIRST_PAGE.items);
});

test('trimming sets the cursor to the last kept row', () => {
  expect(trimList(FIRST_PAGE, 1, RULE)).toMatchObject({
    items: [createRow(30)],
    next: '30',
  });
});
