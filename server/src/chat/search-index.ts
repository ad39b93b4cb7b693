import { SECOND } from '@pressrow/contract/time';
import { startInterval, type StopTask } from '../platform/interval';
import type { Platform } from '../platform/platform.type';

/** Merges the GIN index's pending list every second. Otherwise an INSERT does it, while it holds the event's lock. */
export function startSearchIndexMerge({ db, logger }: Platform): StopTask {
  return startInterval(SECOND, logger, () =>
    db.execute(`SELECT gin_clean_pending_list('messages_search_index')`),
  );
}
