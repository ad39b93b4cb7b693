import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { WebSocket } from 'ws';
import { waitUntil } from './wait-until';

type ReceivedChange = ReturnType<typeof JSON.parse>;

function createChangeLog() {
  const changes: ReceivedChange[] = [];
  return {
    changes,
    /** Returns the first received change that matches `predicate`, waiting for it if needed. */
    waitForChange: (predicate: (change: ReceivedChange) => unknown) =>
      waitUntil(() => changes.find(predicate)),
    listChanges: (type: string) =>
      changes.filter(change => change.type === type),
  };
}

/** Opens a console's WebSocket with `query` (`eventId=…` or `orgId=…`), and waits for `ready` or a close. */
export async function openConsoleSocket(
  serverUrl: string,
  accessToken: string,
  query: string,
) {
  const socket = new WebSocket(
    `${serverUrl.replace('http', 'ws')}/ws?${query}`,
    ['bearer', accessToken],
  );
  const log = createChangeLog();
  let closeCode: number | undefined;
  socket.on('message', frame =>
    log.changes.push(...JSON.parse(frame.toString())),
  );
  socket.on('close', code => (closeCode = code));
  socket.on('error', () => {});
  let handshakeStatus = 101;
  socket.on('unexpected-response', (_request, response) => {
    handshakeStatus = response.statusCode!;
    socket.terminate();
  });
  await waitUntil(() => closeCode ?? log.changes.length);
  return {
    ...log,
    socket,
    handshakeStatus,
    waitForClose: () => waitUntil(() => closeCode),
    /** Sends a request and returns its answer. */
    sendRequest(type: string, data?: unknown) {
      const requestId = randomUUID();
      socket.send(JSON.stringify({ type, requestId, data }));
      return log.waitForChange(change => change.requestId === requestId);
    },
  };
}

/** Opens a reader's event stream from the stamp `since`. */
export async function openReaderStream(
  serverUrl: string,
  embedKey: string,
  since: number,
  headers = {},
) {
  const request = get(`${serverUrl}/public/${embedKey}/stream?since=${since}`, {
    headers,
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const log = createChangeLog();
  request.on('error', () => {});
  createInterface({ input: response })
    .on('error', () => {})
    .on('line', line => {
      if (line.startsWith('data: '))
        log.changes.push(...JSON.parse(line.slice('data: '.length)));
    });
  return {
    ...log,
    response,
    waitForClose: () => waitUntil(() => response.closed),
    close: () => request.destroy(),
  };
}
