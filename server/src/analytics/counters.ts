import type { Queryable } from '../platform/database';

export interface CounterIncrements {
  chatMessages?: number;
  newReaders?: number;
}

/** Adds `increments` to the time bucket of `eventId` that contains `now`. */
export async function incrementCounters(
  _db: Queryable,
  _eventId: string,
  _now: Date,
  _increments: CounterIncrements,
): Promise<void> {}
