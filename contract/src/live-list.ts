import type { Page } from './api.type';
import type { Removed, RowChange } from './change.type';

interface Row {
  id: string;
  stamp: number;
}

type Version<Item> = Pick<RowChange<string, Item>, 'stamp' | 'data'>;

/** A paged list kept current by changes. Never mutated: an untouched list is returned as it is. */
export interface LiveList<Item extends Row> extends Page<Item> {
  /** The latest changes to rows outside the list, so that a page or a reply that was slow on the way can't bring back an older version. */
  outside: ReadonlyMap<string, Version<Item>>;
}

export interface ListRule<Item> {
  belongs(item: Item): boolean;
  /** The number that the server sorts by. A page's cursor is its last row's position. */
  position(item: Item): number;
  oldestFirst?: boolean;
}

const OUTSIDE_KEPT = 1000;

export function isRemoved(data: object): data is Removed {
  return 'removed' in data;
}

/** A write's reply, in the form that `applyChanges` takes. */
export function asChange<Item extends Row>(item: Item): Version<Item> {
  return { stamp: item.stamp, data: item };
}

export function listFrom<Item extends Row>({
  items,
  next,
}: Page<Item>): LiveList<Item> {
  return { items, next, outside: new Map() };
}

function rank<Item>(item: Item, rule: ListRule<Item>): number {
  return rule.oldestFirst ? -rule.position(item) : rule.position(item);
}

function isLoadedDownTo<Item>(
  item: Item,
  next: string | null,
  rule: ListRule<Item>,
): boolean {
  return (
    next === null ||
    rank(item, rule) >= (rule.oldestFirst ? -Number(next) : Number(next))
  );
}

/** Applies changes by id; the higher stamp wins. An unknown row goes in only where the list is loaded. */
export function applyChanges<Item extends Row>(
  list: LiveList<Item>,
  changes: readonly Version<Item>[],
  rule: ListRule<Item>,
): LiveList<Item> {
  if (changes.length === 0) return list;
  const inside = new Map(list.items.map(item => [item.id, item]));
  const outside = new Map(list.outside);
  let touched = false;
  for (const { stamp, data } of changes) {
    const known = inside.get(data.id);
    if (
      known ? known.stamp >= stamp : (outside.get(data.id)?.stamp ?? 0) > stamp
    )
      continue;
    outside.delete(data.id);
    if (
      !isRemoved(data) &&
      rule.belongs(data) &&
      isLoadedDownTo(data, list.next, rule)
    ) {
      inside.set(data.id, data);
      touched = true;
    } else {
      outside.set(data.id, { stamp, data });
      touched = inside.delete(data.id) || touched;
    }
  }
  for (const id of outside.keys()) {
    if (outside.size <= OUTSIDE_KEPT) break;
    outside.delete(id);
  }
  const items = touched
    ? [...inside.values()].sort((a, b) => rank(b, rule) - rank(a, rule))
    : list.items;
  return { items, next: list.next, outside };
}

/** Adds the page that was asked for with `cursor`, unless the list has since been reloaded or trimmed. */
export function appendPage<Item extends Row>(
  list: LiveList<Item>,
  cursor: string,
  page: Page<Item>,
  rule: ListRule<Item>,
): LiveList<Item> {
  if (list.next !== cursor) return list;
  return applyChanges(
    { ...list, next: page.next },
    [...page.items.map(asChange), ...list.outside.values()],
    rule,
  );
}

/** Keeps the first `size` rows; the rest can be paged in again. */
export function trimList<Item extends Row>(
  list: LiveList<Item>,
  size: number,
  rule: ListRule<Item>,
): LiveList<Item> {
  const last = list.items[size - 1];
  if (!last || list.items.length === size) return list;
  return {
    ...list,
    items: list.items.slice(0, size),
    next: String(rule.position(last)),
  };
}

/** Splits a newest-first list at the newest position that someone has been shown, for an "N new" pill. */
export function holdBack<Item>(
  items: readonly Item[],
  shownUpTo: number,
  rule: ListRule<Item>,
): { shown: Item[]; newCount: number } {
  const shown = items.filter(item => rule.position(item) <= shownUpTo);
  return { shown, newCount: items.length - shown.length };
}
