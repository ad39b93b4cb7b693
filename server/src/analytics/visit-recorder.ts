import type { VisitReport } from '@pressrow/contract/analytics.type';
import { coalesceCalls } from '../platform/concurrency';
import type { Platform } from '../platform/platform.type';
import { getBucketStart } from './time-buckets';

interface EventVisitReport extends VisitReport {
  eventId: string;
}

/**
 * The advisory lock serializes the batches of all processes for one event. FOR KEY SHARE blocks a purge, and does not
 * conflict with the lock that posts and chat take.
 */
const LOCK_EVENTS_SQL = `
  SELECT pg_advisory_xact_lock(hashtextextended('visits ' || id, 0))
  FROM (SELECT id FROM events WHERE id = ANY($1) ORDER BY id FOR KEY SHARE) event`;

/** Adds to the buckets the difference between each report in $1 and its stored visit. $2 is the current bucket. */
const STORE_REPORTS_SQL = `
  WITH delta AS MATERIALIZED (
    SELECT events.id AS event_id, report."visitId" AS visit_id, coalesce(visit.bucket_start, $2) AS bucket_start,
      (visit.bucket_start IS NULL)::integer AS page_views,
      greatest(report.seconds - coalesce(visit.seconds, 0), 0) AS seconds,
      ARRAY(
        SELECT post_id FROM unnest(report."postIds") post_id
        WHERE post_id <> ALL(coalesce(visit.post_ids, '{}'))
          AND (SELECT event_id FROM posts WHERE id = post_id) = events.id) AS post_ids
    FROM json_to_recordset($1) report ("eventId" uuid, "visitId" text, seconds integer, "postIds" uuid[])
    JOIN events ON events.id = report."eventId"
    LEFT JOIN LATERAL (
      SELECT * FROM visits WHERE event_id = events.id AND visit_id = report."visitId" LIMIT 1) visit ON true
  ), stored_visits AS (
    INSERT INTO visits (event_id, visit_id, bucket_start, seconds, post_ids)
    SELECT event_id, visit_id, bucket_start, seconds, post_ids FROM delta
    ON CONFLICT (event_id, visit_id) DO UPDATE
      SET seconds = visits.seconds + excluded.seconds, post_ids = visits.post_ids || excluded.post_ids
  ), stored_visit_buckets AS (
    INSERT INTO visit_buckets AS bucket (event_id, bucket_start, page_views, session_seconds)
    SELECT event_id, bucket_start, sum(page_views), sum(seconds) FROM delta GROUP BY event_id, bucket_start
    ON CONFLICT (event_id, bucket_start) DO UPDATE
      SET page_views = bucket.page_views + excluded.page_views,
        session_seconds = bucket.session_seconds + excluded.session_seconds
  )
  INSERT INTO post_view_buckets AS bucket (event_id, granularity, bucket_start, post_id, views)
  SELECT event_id, granularity, date_trunc(granularity, bucket_start, 'UTC') AS truncated_start, post_id, count(*)
  FROM delta, unnest(post_ids) post_id, unnest(ARRAY['hour', 'day']) granularity
  GROUP BY event_id, granularity, truncated_start, post_id
  ON CONFLICT (event_id, granularity, bucket_start, post_id) DO UPDATE SET views = bucket.views + excluded.views`;

/** Returns one report for each visit, because an upsert cannot change the same row twice. */
function mergeReports(reports: EventVisitReport[]): EventVisitReport[] {
  const reportsByVisit = new Map<string, EventVisitReport>();
  for (const report of reports) {
    const key = `${report.eventId} ${report.visitId}`;
    const { seconds = 0, postIds = [] } = reportsByVisit.get(key) ?? {};
    reportsByVisit.set(key, {
      ...report,
      seconds: Math.max(seconds, report.seconds),
      postIds: [...new Set([...postIds, ...report.postIds])],
    });
  }
  return [...reportsByVisit.values()];
}

/**
 * Returns a function that stores a report and resolves after its commit. Reports that arrive during one transaction
 * share the next, so an audience of any size uses one database connection in each process.
 */
export function createVisitRecorder({
  db,
  clock,
}: Pick<Platform, 'db' | 'clock'>): (
  report: EventVisitReport,
) => Promise<void> {
  const queuedReports: EventVisitReport[] = [];

  const flushQueue = coalesceCalls(async () => {
    const reports = mergeReports(queuedReports.splice(0));
    const eventIds = [...new Set(reports.map(report => report.eventId))];
    await db.runTransaction(async transaction => {
      await transaction.execute(LOCK_EVENTS_SQL, [eventIds]);
      await transaction.execute(STORE_REPORTS_SQL, [
        JSON.stringify(reports),
        getBucketStart(clock.now()),
      ]);
    });
  });

  return report => {
    queuedReports.push(report);
    return flushQueue();
  };
}
