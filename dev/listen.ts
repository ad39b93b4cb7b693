import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Listening {
  port: number;
  close(): Promise<void>;
}

/** Serves HTTP, on a free loopback port unless told otherwise. */
export async function listen(
  handler: RequestListener,
  port = 0,
  host = '127.0.0.1',
): Promise<Listening> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
