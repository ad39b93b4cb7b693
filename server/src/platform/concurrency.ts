import { setTimeout } from 'node:timers/promises';

export interface KeyedMutex {
  /** Runs tasks that have the same `key` one at a time, in call order. */
  runExclusive<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const lastRunByKey = new Map<string, Promise<unknown>>();
  return {
    async runExclusive(key, task) {
      const run = lastRunByKey.get(key)?.then(task, task) ?? task();
      lastRunByKey.set(key, run);
      try {
        return await run;
      } finally {
        if (lastRunByKey.get(key) === run) lastRunByKey.delete(key);
      }
    },
  };
}

/** Wraps `task` so that runs never overlap, and all calls made during one run share the next run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}

/** Returns a function whose concurrent callers all resume together, `delayMs` after the first of them called. */
export function createSharedDelay(delayMs: number): () => Promise<void> {
  let pendingDelay: Promise<void> | null = null;
  return () => {
    pendingDelay ??= setTimeout(delayMs).then(() => {
      pendingDelay = null;
    });
    return pendingDelay;
  };
}
