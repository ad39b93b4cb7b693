import { HOUR } from '@pressrow/contract/time';

const BUCKETED_TABLES = [
  'visits',
  'visit_buckets',
  'counter_buckets',
  'post_view_buckets',
];

/** Deletes the rows that are older than the longest range. */
export const BUCKET_CLEANUP_STATEMENTS = BUCKETED_TABLES.map(
  table =>
    `DELETE FROM ${table} WHERE bucket_start < $1::timestamptz - interval '31 days'`,
);

/** Returns the start of the UTC hour that contains `time`. */
export function getBucketStart(time: Date): Date {
  return new Date(Math.floor(time.getTime() / HOUR) * HOUR);
}
