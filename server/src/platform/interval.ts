import type { Logger } from './logger';

/** Stops a background task, and resolves once its current run has finished. */
export type StopTask = () => Promise<void>;

/** Calls `task` repeatedly, waiting `delayMs` before each run. Runs never overlap, and a rejection is logged. */
export function startInterval(
  delayMs: number,
  logger: Logger,
  task: () => Promise<unknown>,
): StopTask {
  let isStopped = false;
  let currentRun: Promise<unknown> = Promise.resolve();
  const timer = setTimeout(async () => {
    currentRun = task().catch(err =>
      logger.warn({ err }, 'Periodic task failed'),
    );
    await currentRun;
    if (!isStopped) timer.refresh();
  }, delayMs);
  return async () => {
    isStopped = true;
    clearTimeout(timer);
    await currentRun;
  };
}
