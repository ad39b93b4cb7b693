import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listen } from '../../dev/listen';
import { createTestDatabase } from './database';

/** Below the ephemeral range, so that no outgoing connection takes the port before the server binds it. */
const PORT_RANGE = { first: 20_000, size: 12_000 };

export async function findFreePort(): Promise<number> {
  const port = PORT_RANGE.first + Math.floor(Math.random() * PORT_RANGE.size);
  const probe = await listen(() => {}, port).catch(() => null);
  await probe?.close();
  return probe ? port : findFreePort();
}

/** Creates a database and a media directory, and returns the settings of a server that uses them. */
export async function createServerEnv() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pressrow-media-'));
  const port = await findFreePort();
  return {
    env: {
      DATABASE_URL: database.url,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      HOST: '127.0.0.1',
      PORT: String(port),
      SECRET: 'a secret that only the tests use.',
      MEDIA_DIR: mediaDirectory,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'desk@pressrow.test',
    },
    async removeResources() {
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
