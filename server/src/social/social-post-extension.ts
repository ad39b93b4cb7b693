import { CROSS_POST_NETWORKS } from '@pressrow/contract/post.type';
import type {
  CrossPostResult,
  SocialCard,
} from '@pressrow/contract/social.type';
import type { AppContext } from '../context.type';
import { enqueueJob } from '../platform/jobs';
import { aggregateAsJson } from '../platform/pagination';
import type { PostExtension } from '../posts/post-extension.type';
import { CROSS_POST_JOB_NAME } from './cross-posts/cross-post.job';
import { toSocialCard, type ItemRow } from './stream/item.projection';
import { buildItemQuery, updateItemState } from './stream/item.queries';

interface SocialPostData {
  item: ItemRow | null;
  crossPostResults: CrossPostResult[] | null;
}

const CROSS_POST_RESULTS_SQL = aggregateAsJson(
  'SELECT network, status, external_id AS "externalId", url, error FROM cross_posts WHERE post_id = posts.id ORDER BY network DESC',
);

/** The CASE conditions skip both subqueries for an ordinary post. */
const DATA_SQL = `json_build_object(
  'item', CASE WHEN posts.origin IN ('curated', 'auto-post') THEN (SELECT to_json(item) FROM (${buildItemQuery('post_id = posts.id')}) item) END,
  'crossPostResults', CASE WHEN posts.cross_post @? '$.* ? (@ == true)' THEN ${CROSS_POST_RESULTS_SQL} END)`;

export function createSocialPostExtension(
  context: AppContext,
): PostExtension<SocialPostData> {
  function toVisibleCard(item: ItemRow | null): SocialCard | null {
    return item && !item.isRemoved ? toSocialCard(context, item) : null;
  }

  return {
    dataSql: DATA_SQL,
    buildSearchSql:
      patternSql => `SELECT post_id FROM social_items WHERE event_id = $1 AND state = 'added' AND NOT is_removed
      AND normalize_search_text(author || ' ' || text) LIKE ${patternSql}`,
    toConsoleFields: ({ item, crossPostResults }) => ({
      socialItemId: item?.id ?? null,
      socialItem: toVisibleCard(item),
      crossPostResults: crossPostResults ?? [],
    }),
    toPublicFields: ({ item }) =>
      item ? { socialItem: toVisibleCard(item) } : {},
    async handlePublish({ db, event, now }, post) {
      for (const network of CROSS_POST_NETWORKS.filter(
        name => post.crossPost[name],
      )) {
        const { id } = await db.queryOne<{ id: string }>(
          'INSERT INTO cross_posts (org_id, event_id, post_id, network, due_at) VALUES ($1, $2, $3, $4, $5) RETURNING id',
          [event.orgId, event.id, post.id, network, now],
        );
        await enqueueJob(db, CROSS_POST_JOB_NAME, id);
      }
    },
    async handleDelete(transaction, { id, socialItemId }) {
      const { db, now } = transaction;
      // An existing `due_at` may be a claim, which has to run out first.
      await db.execute(
        'UPDATE cross_posts SET event_id = NULL, failure_count = 0, due_at = coalesce(due_at, $2) WHERE post_id = $1',
        [id, now],
      );
      if (!socialItemId) return;
      await updateItemState(transaction, [socialItemId], 'dismissed');
      await db.execute('DELETE FROM social_images WHERE item_id = $1', [
        socialItemId,
      ]);
    },
  };
}
