import { MINUTE, SECOND } from '@pressrow/contract/time';
import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import { createPool } from './database';
import { startInterval, type StopTask } from './interval';
import { enqueueDueJobs } from './jobs';
import type { Logger } from './logger';
import type { Platform } from './platform.type';

/** Jobs mostly wait on remote servers, and hold no database connection meanwhile. */
const JOB_CONCURRENCY = 24;
const WORKER_POOL_SIZE = 3;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(
    () => (level, message) =>
      level === 'error' ? logger.warn(message) : logger.debug(message),
  );
}

/** Errors are logged instead of thrown: the sweep retries rows that are still due, so the queue keeps no failed job. */
function buildTaskList({ jobs, logger }: Platform): TaskList {
  return Object.fromEntries(
    jobs.map(job => [
      job.name,
      (id: unknown) =>
        job
          .processRow(String(id))
          .catch(err => logger.error({ err, job: job.name }, 'Job failed')),
    ]),
  );
}

export async function startJobRunner(platform: Platform): Promise<StopTask> {
  const { settings, db, clock, logger } = platform;
  const pgPool = createPool(settings.DATABASE_URL, WORKER_POOL_SIZE, logger);
  let runner: Runner | null = null;

  async function startRunner(): Promise<void> {
    runner = await run({
      pgPool,
      taskList: buildTaskList(platform),
      parsedCronItems: [],
      concurrency: JOB_CONCURRENCY,
      pollInterval: 5 * SECOND,
      noHandleSignals: true,
      // Unbatched, a database error while a job is being completed is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: createWorkerLogger(logger),
    });
    void runner.promise
      .catch(err => logger.warn({ err }, 'Job runner stopped'))
      .finally(() => {
        runner = null;
      });
  }

  await startRunner();
  const stopSweep = startInterval(SECOND, logger, async () => {
    await enqueueDueJobs(db, platform.jobs, clock.now());
    // graphile-worker stops its runner after a long database outage.
    if (!runner) await startRunner();
  });
  const stopCleanup = startInterval(MINUTE, logger, async () => {
    for (const sql of platform.cleanupStatements)
      await db.execute(sql, [clock.now()]);
  });
  return async () => {
    await Promise.all([stopSweep(), stopCleanup()]);
    await runner?.stop();
    await pgPool.end();
  };
}
