import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { bundleServer } from '../../server/bundle';
import { createDatabase } from '../../server/src/platform/database';
import { createLogger } from '../../server/src/platform/logger';
import type { Mail } from '../../server/src/platform/mailer';
import { createServerEnv, findFreePort } from './server-env';
import { startSmtpServer } from './smtp-server';
import { waitUntil } from './wait-until';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');

/** Builds into a private directory under server/, so that parallel runs do not share server/dist. */
async function buildPrivateCopy() {
  await mkdir(path.join(SERVER_DIRECTORY, '.dev'), { recursive: true });
  const directory = await mkdtemp(path.join(SERVER_DIRECTORY, '.dev/build-'));
  await bundleServer(directory);
  return directory;
}

async function startServerProcess(
  directory: string,
  env: Record<string, string>,
  nodeArguments = ['bin/main.js'],
) {
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: directory,
    env,
    stdio: ['ignore', process.env.TEST_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  await waitUntil(
    () =>
      fetch(`${url}/healthz`).then(
        response => response.ok,
        () => false,
      ),
    60_000,
  );
  return {
    url,
    port: env.PORT!,
    pid: child.pid!,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends `signal` and returns the exit code. */
    async stopProcess(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0] as number | null;
    },
  };
}

/** Runs the production build in its own process, with a new database, media directory and SMTP server. */
export async function startDeployment(
  envOverrides: Record<string, string> = {},
) {
  const { env: baseEnv, removeResources } = await createServerEnv();
  const env = { ...baseEnv, ...envOverrides };
  const directory = await buildPrivateCopy();
  const mails: Mail[] = [];
  const smtpPort = Number(new URL(env.SMTP_URL).port);
  let stopSmtpServer = await startSmtpServer(smtpPort, mails);
  const primary = await startServerProcess(directory, env);
  const processes = [primary];
  const db = createDatabase(baseEnv.DATABASE_URL, createLogger('silent'));

  /** Runs an operator command. Rejects when its exit code is not 0. */
  function runAdmin(...args: string[]) {
    return promisify(execFile)(process.execPath, ['bin/admin.js', ...args], {
      cwd: directory,
      env,
    });
  }

  return {
    url: primary.url,
    env,
    db,
    mails,
    primary,
    runAdmin,
    async createOrganisation({
      name,
      ownerEmail,
    }: {
      name: string;
      ownerEmail: string;
    }): Promise<{ orgId: string }> {
      return JSON.parse(
        (
          await runAdmin(
            'org',
            'create',
            '--name',
            name,
            '--owner-email',
            ownerEmail,
          )
        ).stdout,
      );
    },
    /** Starts another process on the same database. `nodeArguments` replaces the production entry point. */
    async startProcess(
      overrides: Record<string, string> = {},
      nodeArguments?: string[],
    ) {
      processes.push(
        await startServerProcess(
          directory,
          {
            ...env,
            PORT: String(await findFreePort()),
            ...overrides,
          },
          nodeArguments,
        ),
      );
      return processes.at(-1)!;
    },
    stopMailServer: () => stopSmtpServer(),
    async startMailServer() {
      stopSmtpServer = await startSmtpServer(smtpPort, mails);
    },
    async close() {
      await Promise.all(
        processes.map(serverProcess => serverProcess.stopProcess()),
      );
      await Promise.all([
        db.pool.end(),
        stopSmtpServer(),
        rm(directory, { recursive: true }),
      ]);
      await removeResources();
    },
  };
}
