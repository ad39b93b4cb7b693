import type { Queryable } from './database';

/**
 * Timed work whose due state is stored in a feature's own rows. A sweep enqueues each due row once a second, so
 * `processRow` can be called twice concurrently, or late. It must claim or lock its row, and return if it is not due.
 */
export interface Job {
  name: string;
  /** Selects the `id` of each row that is due at time $1. */
  dueRowsSql: string;
  processRow(id: string): Promise<void>;
}

const ADD_JOB_SQL = `graphile_worker.add_job(
  name, to_json(id), max_attempts := 2, job_key := name || ':' || id, job_key_mode := 'preserve_run_at')`;
const MAX_ROWS_PER_SWEEP = 200;

/** Enqueues the job `name` for row `id`. It starts when `db` commits, before the next sweep. */
export async function enqueueJob(
  db: Queryable,
  name: string,
  id: string,
): Promise<void> {
  await db.execute(
    `SELECT (${ADD_JOB_SQL}).id FROM (VALUES ($1::text, $2::text)) job (name, id)`,
    [name, id],
  );
}

export async function enqueueDueJobs(
  db: Queryable,
  jobs: readonly Job[],
  now: Date,
): Promise<void> {
  const selects = jobs.map(
    job =>
      `(SELECT '${job.name}' AS name, id::text FROM (${job.dueRowsSql}) due LIMIT ${MAX_ROWS_PER_SWEEP})`,
  );
  // A fixed order prevents a deadlock between the sweeps of two processes.
  await db.execute(
    `SELECT (${ADD_JOB_SQL}).id FROM (${selects.join(' UNION ALL ')} ORDER BY 1, 2) job`,
    [now],
  );
}
