import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { listen } from '../listen';
import { SetupError } from './setup-error';

export const PROJECT = path.resolve(import.meta.dirname, '../..');

interface Place {
  host: string;
  port: number;
  url: string;
}

export type Places = Record<'server' | 'page' | 'site' | 'standIns', Place>;

/** The name that a browser or a phone can reach a listener by. */
function nameOf(host: string): string {
  if (host === '127.0.0.1') return 'localhost';
  if (host !== '0.0.0.0' && host !== '::') {
    return host.includes(':') ? `[${host}]` : host;
  }
  const onNetwork = Object.values(networkInterfaces())
    .flat()
    .find(card => card?.family === 'IPv4' && !card.internal);
  return onNetwork?.address ?? 'localhost';
}

/** Four ports in a row, starting with the server's. */
export function placesFrom({ HOST, PORT }: NodeJS.ProcessEnv): Places {
  const host = HOST || '127.0.0.1';
  const first = Number(PORT || 4000);
  if (!Number.isInteger(first) || first < 1 || first > 65532) {
    throw new SetupError('PORT must be a whole number from 1 to 65532.');
  }
  const at = (port: number): Place => ({
    host,
    port,
    url: `http://${nameOf(host)}:${port}`,
  });
  return {
    server: at(first),
    page: at(first + 1),
    site: at(first + 2),
    standIns: at(first + 3),
  };
}

export async function checkFree(places: Places): Promise<void> {
  for (const { host, port } of Object.values(places)) {
    const probe = await listen(() => {}, port, host).catch(
      ({ code }: NodeJS.ErrnoException) => {
        throw new SetupError(
          code === 'EADDRINUSE'
            ? `Port ${port} is busy: stop what uses it, or run PORT=${places.server.port + 100} npm run dev`
            : `Can't listen on ${host}, port ${port} (${code}): change HOST or PORT.`,
        );
      },
    );
    await probe.close();
  }
}

/** Each database has its own, so that two copies can run side by side. */
export function foldersOf(database: string): { media: string; cache: string } {
  return {
    media: path.join(PROJECT, '.dev', database),
    cache: path.join(PROJECT, 'node_modules/.cache/preview', database),
  };
}
