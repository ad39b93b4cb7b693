import { setTimeout } from 'node:timers/promises';
import { SECOND } from '@pressrow/contract/time';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform.type';

const MAX_WORKER_WAIT_MS = SECOND;

/**
 * Registers a job that waits on a remote server. A slow run releases its worker and continues in the background,
 * so that unresponsive servers cannot occupy every worker. Shutdown waits for such runs.
 */
export function registerRemoteJob(
  { jobs, backgroundTasks, logger }: Platform,
  job: Job,
): void {
  const activeRuns = new Set<Promise<void>>();
  let isStopping = false;
  jobs.push({
    ...job,
    async processRow(id) {
      if (isStopping) return;
      const run = job
        .processRow(id)
        .catch(err => logger.error({ err, job: job.name }, 'Job failed'))
        .finally(() => activeRuns.delete(run));
      activeRuns.add(run);
      await Promise.race([
        run,
        setTimeout(MAX_WORKER_WAIT_MS, undefined, { ref: false }),
      ]);
    },
  });
  backgroundTasks.push(() => async () => {
    isStopping = true;
    await Promise.all(activeRuns);
  });
}
