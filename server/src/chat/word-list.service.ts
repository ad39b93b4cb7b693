import type { WordLists } from '@pressrow/contract/flag.type';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../platform/database';
import { createFlagger, type Flagger } from './flags/flagger';
import { getWordLists } from './word-list.queries';

/** Returns the flagger for an organisation's current word lists. */
type FlaggerLoader = (orgId: string) => Promise<Flagger>;

const MAX_CACHED_FLAGGERS = 200;

/** Caches by a checksum of the lists, so that a change made through any process applies to the next message. */
export function createFlaggerLoader(db: Queryable): FlaggerLoader {
  const flaggers = new LRUCache<
    string,
    { checksum?: string; flagger: Flagger }
  >({ max: MAX_CACHED_FLAGGERS });
  return async orgId => {
    const row = await db.queryOptional<{ checksum: string }>(
      'SELECT md5(word_lists::text) AS checksum FROM word_lists WHERE org_id = $1',
      [orgId],
    );
    const cached = flaggers.get(orgId);
    if (cached && cached.checksum === row?.checksum) return cached.flagger;
    const flagger = createFlagger(await getWordLists(db, orgId));
    flaggers.set(orgId, { checksum: row?.checksum, flagger });
    return flagger;
  };
}

export function saveWordLists(
  db: Queryable,
  orgId: string,
  { blocked, allowed }: Partial<WordLists>,
): Promise<WordLists> {
  return db.queryOne(
    `INSERT INTO word_lists (org_id, blocked, allowed) VALUES ($1, coalesce($2::text[], '{}'), coalesce($3::text[], '{}'))
     ON CONFLICT (org_id) DO UPDATE SET blocked = coalesce($2, word_lists.blocked), allowed = coalesce($3, word_lists.allowed)
     RETURNING blocked, allowed`,
    [orgId, blocked, allowed],
  );
}
