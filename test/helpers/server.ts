import { bundleEmbed } from '@pressrow/embed/bundle';
import { listen } from '../../dev/listen';
import { buildStandInEndpoints } from '../../dev/networks/stand-in-endpoints';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../server/src/app';
import { createLogger } from '../../server/src/platform/logger';
import type { Mail } from '../../server/src/platform/mailer';
import { parseSettings } from '../../server/src/platform/settings';
import {
  createOrganisation,
  type NewOrganisation,
} from '../../server/src/team/organisation.service';
import { createServerEnv, findFreePort } from './server-env';

export interface TestServerOptions extends Partial<ServerOptions> {
  /** Settings to add or override. */
  env?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceTime(milliseconds: number) {
      offsetMs += milliseconds;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

/** Starts the real server in this process, on its own database. Set TEST_LOG=1 to print its log. */
export async function startTestServer({
  env: envOverrides,
  ...overrides
}: TestServerOptions = {}) {
  const { env, removeResources } = await createServerEnv();
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const clock = createAdjustableClock();
  const unavailableNetworks = await listen((_request, response) =>
    response.writeHead(503).end(),
  );
  const options: ServerOptions = {
    settings: parseSettings({ ...env, ...envOverrides }),
    clock,
    mailer: { sendMail: async mail => void mails.push(mail) },
    logger: createLogger('info', {
      write(line) {
        logLines.push(line);
        if (process.env.TEST_LOG) process.stderr.write(line);
      },
    }),
    appLinkBase: 'pressrow://',
    embedScript: await bundleEmbed(),
    networkEndpoints: buildStandInEndpoints(
      `http://127.0.0.1:${unavailableNetworks.port}`,
    ),
    ...overrides,
  };
  const primary = await startServer(options);
  const instances: RunningServer[] = [primary];
  const { context } = primary;

  return {
    url: env.PUBLIC_URL,
    context,
    db: context.db,
    mails,
    logLines,
    clock,
    createOrganisation: (organisation: NewOrganisation) =>
      createOrganisation(context, organisation),
    /** Runs every job that is due now, without waiting for the next sweep. */
    async runDueJobs() {
      for (const job of context.jobs) {
        const rows = await context.db.queryRows<{ id: string }>(
          job.dueRowsSql,
          [clock.now()],
        );
        await Promise.allSettled(
          rows.map(row => job.processRow(String(row.id))),
        );
      }
    },
    /** Starts another instance on the same database and returns its URL. */
    async startReplica() {
      const port = await findFreePort();
      instances.push(
        await startServer({
          ...options,
          settings: { ...options.settings, PORT: port },
        }),
      );
      return `http://127.0.0.1:${port}`;
    },
    async close() {
      await Promise.all(instances.map(instance => instance.close()));
      await unavailableNetworks.close();
      await removeResources();
    },
  };
}
