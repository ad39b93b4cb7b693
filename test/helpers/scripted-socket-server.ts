import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';

export interface ConnectionScript {
  /** Sent in order after the handshake. Each frame is an array of changes. */
  frames?: object[][];
  /** Closes the socket with this code after the frames. Without it, the socket stays open and answers nothing. */
  closeCode?: number;
}

/** Starts a WebSocket server that plays `scripts[n]` for connection n, and the last script for all later ones. */
export async function startScriptedSocketServer(scripts: ConnectionScript[]) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  let connectionCount = 0;
  server.on('connection', socket => {
    const { frames = [], closeCode } =
      scripts[connectionCount++] ?? scripts.at(-1)!;
    for (const frame of frames) socket.send(JSON.stringify(frame));
    if (closeCode) socket.close(closeCode);
  });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.clients.forEach(socket => socket.terminate());
      server.close();
    },
  };
}
