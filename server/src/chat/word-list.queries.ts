import type { WordLists } from '@pressrow/contract/flag.type';
import type { Queryable } from '../platform/database';

export async function getWordLists(
  db: Queryable,
  orgId: string,
): Promise<WordLists> {
  const wordLists = await db.queryOptional<WordLists>(
    'SELECT blocked, allowed FROM word_lists WHERE org_id = $1',
    [orgId],
  );
  return wordLists ?? { blocked: [], allowed: [] };
}
