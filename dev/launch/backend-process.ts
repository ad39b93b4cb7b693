import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { normalizePath, type FSWatcher } from 'vite';
import { PROJECT } from './places';

const WORKSPACES = ['server', 'embed', 'contract'];
const BACKEND_CODE = /^(server|embed|contract|dev(?!\/(page|preview)\/))\//;
const IGNORED_PATH = /\.test\.|\/(dist|\.dev)(\/|$)/;
const SETTLE_MS = 300;

/** Runs dev/backend, and again after each change to its code. Resolves when it first is ready. */
export function runBackend(
  env: NodeJS.ProcessEnv,
  watcher: FSWatcher,
): Promise<void> {
  return new Promise(resolve => {
    let backend: ChildProcess | undefined;
    let afterExit: () => void = () => process.exit(1);
    let settling: NodeJS.Timeout | undefined;

    function awaitChange(): void {
      console.error('The server stopped. It starts again when you save.');
    }

    function start(): void {
      backend = fork(path.join(PROJECT, 'dev/backend/main.ts'), { env })
        .once('message', () => {
          if (!backend?.killed) afterExit = awaitChange;
          resolve();
        })
        .once('exit', () => {
          backend = undefined;
          afterExit();
        });
    }

    function stopThen(next: () => void): void {
      afterExit = next;
      if (backend) backend.kill();
      else next();
    }

    function restart(): void {
      afterExit = awaitChange;
      start();
    }

    function onChange(_kind: string, changed: string): void {
      const file = normalizePath(path.relative(PROJECT, changed));
      if (!BACKEND_CODE.test(file) || IGNORED_PATH.test(file)) return;
      clearTimeout(settling);
      settling = setTimeout(stopThen, SETTLE_MS, restart);
    }

    watcher.add(WORKSPACES.map(name => path.join(PROJECT, name)));
    watcher.on('all', onChange);
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        watcher.off('all', onChange);
        clearTimeout(settling);
        stopThen(() => process.exit());
      });
    }
    start();
  });
}
