import type { Queryable } from '../platform/database';
import { getBucketStart } from './time-buckets';

interface CounterIncrements {
  chatMessages?: number;
  newReaders?: number;
}

/** Adds `increments` to the time bucket of `eventId` that contains `now`. */
export async function incrementCounters(
  db: Queryable,
  eventId: string,
  now: Date,
  increments: CounterIncrements,
): Promise<void> {
  const { chatMessages = 0, newReaders = 0 } = increments;
  await db.execute(
    `INSERT INTO counter_buckets AS bucket (event_id, bucket_start, chat_messages, new_readers) VALUES ($1, $2, $3, $4)
     ON CONFLICT (event_id, bucket_start) DO UPDATE
       SET chat_messages = bucket.chat_messages + $3, new_readers = bucket.new_readers + $4`,
    [eventId, getBucketStart(now), chatMessages, newReaders],
  );
}
