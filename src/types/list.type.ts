export interface ListState<Item> {
  /** Null until there is something to show. */
  items: Item[] | null;
  /** The cursor of the following page, null at the end. */
  next: string | null;
  /** Why the last load failed; null when it didn't. */
  failure: unknown;
}

/** Neither rejects: a failure goes into the list's state. */
export interface ListControls {
  reload(): Promise<void>;
  loadMore(): Promise<void>;
}
