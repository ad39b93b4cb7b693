import type {
  Analytics,
  AnalyticsRange,
  AnalyticsSnapshot,
  SeriesPoint,
  TopPost,
} from '@pressrow/contract/analytics.type';
import { DAY, HOUR } from '@pressrow/contract/time';
import { summarizePost } from '@pressrow/embed/post-summary';
import type { AppContext } from '../context.type';
import { addMilliseconds } from '../platform/clock';
import type { Queryable } from '../platform/database';
import { toPublicPost, type PostRow } from '../posts/post.projection';
import { buildPostQuery } from '../posts/post.queries';
import { getBucketStart } from './time-buckets';

interface AnalyticsQuery {
  eventId: string;
  range: AnalyticsRange;
  now: Date;
}

const RANGE_SIZES: Record<
  AnalyticsRange,
  { totalHours: number; intervalHours: number }
> = {
  '24h': { totalHours: 24, intervalHours: 1 },
  '7d': { totalHours: 7 * 24, intervalHours: 6 },
  '30d': { totalHours: 30 * 24, intervalHours: 24 },
};
const TOP_POST_COUNT = 10;

/** Selects the buckets of event $1 that start at or after $2. */
const BUCKETS_SQL = `
  SELECT bucket_start, page_views, session_seconds, 0 AS chat_messages, 0 AS new_readers
  FROM visit_buckets WHERE event_id = $1 AND bucket_start >= $2
  UNION ALL
  SELECT bucket_start, 0, 0, chat_messages, new_readers
  FROM counter_buckets WHERE event_id = $1 AND bucket_start >= $2`;

const TOTAL_COLUMNS = `
  coalesce(sum(page_views), 0)::bigint AS "pageViews",
  coalesce(round(sum(session_seconds) / nullif(sum(page_views), 0)), 0)::bigint AS "avgSessionSec",
  coalesce(sum(chat_messages), 0)::bigint AS "chatMessages",
  coalesce(sum(new_readers), 0)::bigint AS "newReaders"`;

/** A range consists of whole buckets, and its last one contains `now`. */
function getRangeStart({ range, now }: AnalyticsQuery): Date {
  return addMilliseconds(
    getBucketStart(now),
    -(RANGE_SIZES[range].totalHours - 1) * HOUR,
  );
}

export function getSnapshot(
  db: Queryable,
  query: AnalyticsQuery,
): Promise<AnalyticsSnapshot> {
  return db.queryOne(
    `SELECT $1::uuid AS "eventId", format_iso($3) AS at, count_live_viewers($1) AS "liveViewers", ${TOTAL_COLUMNS}
     FROM (${BUCKETS_SQL}) bucket`,
    [query.eventId, getRangeStart(query), query.now],
  );
}

function listSeriesPoints(
  db: Queryable,
  query: AnalyticsQuery,
): Promise<SeriesPoint[]> {
  return db.queryRows(
    `SELECT format_iso(interval_start) AS at, ${TOTAL_COLUMNS}
     FROM generate_series($2::timestamptz, $3, make_interval(hours => $4)) interval_start
     LEFT JOIN (${BUCKETS_SQL}) bucket ON date_bin(make_interval(hours => $4), bucket_start, $2) = interval_start
     GROUP BY interval_start ORDER BY interval_start`,
    [
      query.eventId,
      getRangeStart(query),
      query.now,
      RANGE_SIZES[query.range].intervalHours,
    ],
  );
}

/** Reads hourly buckets up to the range's first UTC midnight, and daily buckets from there. */
function rankPosts(
  db: Queryable,
  query: AnalyticsQuery,
): Promise<Pick<TopPost, 'id' | 'views'>[]> {
  const rangeStart = getRangeStart(query);
  const firstMidnight = new Date(Math.ceil(rangeStart.getTime() / DAY) * DAY);
  // LATERAL with LIMIT forces one key lookup for each post. With stale statistics, a plain join can be quadratic.
  return db.queryRows(
    `SELECT post_id AS id, views
     FROM (
       SELECT post_id, sum(views) AS views
       FROM (
         SELECT post_id, views FROM post_view_buckets
         WHERE event_id = $1 AND granularity = 'hour' AND bucket_start >= $2 AND bucket_start < $3
         UNION ALL
         SELECT post_id, views FROM post_view_buckets
         WHERE event_id = $1 AND granularity = 'day' AND bucket_start >= $3) bucket
       GROUP BY post_id) total
     CROSS JOIN LATERAL (SELECT position FROM posts WHERE id = post_id AND is_public LIMIT 1) post
     ORDER BY views DESC, position DESC LIMIT $4`,
    [query.eventId, rangeStart, firstMidnight, TOP_POST_COUNT],
  );
}

async function listTopPosts(
  context: AppContext,
  query: AnalyticsQuery,
): Promise<TopPost[]> {
  const ranking = await rankPosts(context.db, query);
  const rows = await context.db.queryRows<PostRow>(
    buildPostQuery(context, 'id = ANY($1) AND is_public'),
    [ranking.map(({ id }) => id)],
  );
  const postsById = new Map(
    rows.map(row => [row.id, toPublicPost(context, row)]),
  );
  return ranking.flatMap(({ id, views }) => {
    const post = postsById.get(id);
    // The post was deleted between the two queries.
    if (!post) return [];
    return {
      id,
      summary: summarizePost(post),
      publishedAt: post.publishedAt,
      views,
    };
  });
}

export async function getAnalytics(
  context: AppContext,
  query: AnalyticsQuery,
): Promise<Analytics> {
  const { range } = query;
  const [snapshot, series, topPosts] = await Promise.all([
    getSnapshot(context.db, query),
    listSeriesPoints(context.db, query),
    listTopPosts(context, query),
  ]);
  const { intervalHours } = RANGE_SIZES[range];
  return { ...snapshot, range, intervalHours, series, topPosts };
}
