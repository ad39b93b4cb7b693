import type { Page } from '@pressrow/contract/api.type';

/** The cursor of a first page in descending order: greater than any `position`. */
export const MAX_POSITION = Number.MAX_SAFE_INTEGER;

/** Builds a page from `rows`, which were queried with `LIMIT limit + 1`. */
export function buildPage<Row extends { position: number }>(
  rows: Row[],
  limit: number,
): Page<Row> {
  const items = rows.slice(0, limit);
  return {
    items,
    next: rows.length > limit ? String(items.at(-1)?.position) : null,
  };
}

/** Wraps `selectSql` as one JSON array column, so that several lists and their stamp come from one snapshot. */
export function aggregateAsJson(selectSql: string): string {
  return `(SELECT coalesce(json_agg(selected), '[]') FROM (${selectSql}) selected)`;
}
