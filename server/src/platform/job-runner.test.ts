import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/helpers/database';
import { startTestServer } from '../../../test/helpers/server';
import { startTcpProxy } from '../../../test/helpers/tcp-proxy';
import { waitUntil } from '../../../test/helpers/wait-until';

const RECOVERY_TIMEOUT_MS = 60_000;

test(
  'jobs resume after the database was unreachable at the end of a job',
  { timeout: 2 * RECOVERY_TIMEOUT_MS },
  async () => {
    const database = await createTestDatabase();
    const url = new URL(database.url);
    const target = { host: url.hostname, port: Number(url.port || 5432) };
    const proxy = await startTcpProxy(() => target);
    url.host = `127.0.0.1:${proxy.port}`;
    const recipients: string[] = [];
    let hasOutageStarted = false;
    const server = await startTestServer({
      env: { DATABASE_URL: url.href },
      mailer: {
        async sendMail({ to }) {
          recipients.push(to);
          await waitUntil(() => hasOutageStarted, RECOVERY_TIMEOUT_MS);
        },
      },
    });
    onTestFinished(async () => {
      await server.close();
      proxy.close();
      await database.drop();
    });

    await server.createOrganisation({
      name: 'First',
      ownerEmail: 'first@gazette.test',
    });
    await waitUntil(() => recipients.length > 0, RECOVERY_TIMEOUT_MS);
    proxy.blockConnections(() => true);
    hasOutageStarted = true;
    await waitUntil(
      () =>
        server.logLines.some(line => line.includes('Failed to complete jobs')),
      RECOVERY_TIMEOUT_MS,
    );
    proxy.unblockConnections();
    await waitUntil(async () => (await fetch(`${server.url}/healthz`)).ok);
    await server.createOrganisation({
      name: 'Second',
      ownerEmail: 'second@gazette.test',
    });

    await expect
      .poll(() => recipients, { timeout: RECOVERY_TIMEOUT_MS })
      .toContain('second@gazette.test');
  },
);
