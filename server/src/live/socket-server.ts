import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { SOCKET_CLOSE_BASE } from '@pressrow/contract/change.type';
import { SECOND } from '@pressrow/contract/time';
import { WebSocketServer, type WebSocket } from 'ws';
import {
  ACCESS_CHANGED_TOPIC,
  authorizeResource,
  EVENT_RESOURCE,
  ORG_RESOURCE,
} from '../accounts/access';
import type { AppContext } from '../context.type';
import { toHttpError } from '../platform/error-response';
import type { HttpError } from '../platform/http-error';
import { startInterval, type StopTask } from '../platform/interval';
import { getBearerToken, parseQueryString } from '../platform/request';
import type { Channel } from './channel';
import type { ConsoleConnection } from './live.type';
import { closeUnauthorizedConnections } from './socket-access';
import { answerSocketRequest } from './socket-request';

const MAX_MESSAGE_BYTES = 256 * 1024;
/** A socket with more unsent data than this has stopped reading, and is terminated. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
/** A socket whose unanswered requests exceed this size is closed. */
const MAX_QUEUED_REQUEST_BYTES = 8 * 1024 * 1024;
/** Added to each request's size, to bound the number of small requests. */
const REQUEST_OVERHEAD_BYTES = 1024;
const PING_INTERVAL_MS = 30 * SECOND;

interface SocketAccess {
  actor: ConsoleConnection['actor'];
  /** Null for an organisation's socket. */
  channel: Channel | null;
}

/** Browsers cannot set headers on a WebSocket, so the token may also be the subprotocol after `bearer`. */
function getSocketToken(request: IncomingMessage): string {
  const protocols = request.headers['sec-websocket-protocol'] ?? '';
  return /^bearer, *(\S+)$/.exec(protocols)?.[1] ?? getBearerToken(request);
}

async function authorizeHandshake(
  context: AppContext,
  request: IncomingMessage,
): Promise<SocketAccess> {
  const { eventId, orgId } = parseQueryString(request);
  const resource = eventId
    ? { type: EVENT_RESOURCE, id: eventId }
    : { type: ORG_RESOURCE, id: orgId };
  const actor = await authorizeResource(
    context,
    getSocketToken(request),
    resource,
    'events.read',
  );
  const channel = eventId
    ? await context.live.channels.openByEventId(actor.eventId)
    : null;
  return { actor, channel };
}

function rejectHandshake(
  tcpSocket: Duplex,
  { status, detail }: HttpError,
): void {
  const body = JSON.stringify({ error: detail });
  const responseLines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  tcpSocket.end(responseLines.join('\r\n'), () => tcpSocket.destroy());
}

function acceptConnection(
  context: AppContext,
  socket: WebSocket,
  { actor, channel }: SocketAccess,
): void {
  const { live } = context;
  const connection: ConsoleConnection = {
    actor,
    eventId: channel?.eventId ?? null,
    editingPostId: null,
    sendChanges(changes) {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else if (changes.length > 0) socket.send(JSON.stringify(changes));
    },
    closeSocket: httpStatus => socket.close(SOCKET_CLOSE_BASE + httpStatus),
  };
  // Requests run in arrival order, so that "hide" followed by "restore" cannot be swapped.
  let lastRequest = Promise.resolve();
  let queuedBytes = 0;
  socket.on('message', (message: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    const requestBytes = message.length + REQUEST_OVERHEAD_BYTES;
    queuedBytes += requestBytes;
    if (queuedBytes > MAX_QUEUED_REQUEST_BYTES) {
      connection.closeSocket(429);
      return;
    }
    lastRequest = lastRequest.then(async () => {
      connection.sendChanges([
        await answerSocketRequest(context, connection, message.toString()),
      ]);
      queuedBytes -= requestBytes;
    });
  });
  socket.on('close', () => {
    live.connections.delete(connection);
    channel?.consoles.delete(connection);
  });
  live.connections.add(connection);
  channel?.consoles.add(connection);
  connection.sendChanges([{ type: 'ready' }]);
}

/**
 * Returns the connection to `httpServer`, with `request` minus its Upgrade header. Node emits `upgrade` for any
 * protocol, and some HTTP clients, such as Java's, offer HTTP/2 with every request.
 */
function declineUpgrade(
  httpServer: Server,
  request: IncomingMessage,
  tcpSocket: Duplex,
  head: Buffer,
): void {
  const headerLines = Object.entries(request.headers)
    .filter(([name]) => name !== 'upgrade')
    .map(([name, value]) => `${name}: ${value}\r\n`);
  const requestHead = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${headerLines.join('')}\r\n`;
  tcpSocket.unshift(Buffer.concat([Buffer.from(requestHead, 'latin1'), head]));
  httpServer.emit('connection', tcpSocket);
}

/** Serves the consoles' WebSocket at /ws on `httpServer`. */
export function startSocketServer(
  context: AppContext,
  httpServer: Server,
): StopTask {
  const { live, bus, logger } = context;
  const socketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_MESSAGE_BYTES,
    handleProtocols: protocols => protocols.has('bearer') && 'bearer',
  });
  const awaitingPong = new WeakSet<WebSocket>();

  httpServer.on('upgrade', (request, tcpSocket, head) => {
    if (request.headers.upgrade?.toLowerCase() !== 'websocket') {
      declineUpgrade(httpServer, request, tcpSocket, head);
      return;
    }
    // Node removes its own error listener before it emits `upgrade`.
    tcpSocket.on('error', err => logger.debug({ err }, 'TCP socket error'));
    authorizeHandshake(context, request).then(
      access =>
        socketServer.handleUpgrade(request, tcpSocket, head, socket => {
          socket.on('error', err =>
            logger.debug({ err }, 'WebSocket protocol error'),
          );
          socket.on('pong', () => awaitingPong.delete(socket));
          acceptConnection(context, socket, access);
        }),
      error => rejectHandshake(tcpSocket, toHttpError(error, logger)),
    );
  });

  const recheckAccess = (): Promise<number> =>
    closeUnauthorizedConnections(context, [...live.connections]);
  bus.subscribe(ACCESS_CHANGED_TOPIC, recheckAccess);
  const stopAccessCheck = startInterval(SECOND, logger, recheckAccess);
  const stopPing = startInterval(PING_INTERVAL_MS, logger, async () => {
    for (const socket of socketServer.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
  });

  return async () => {
    socketServer.close();
    await Promise.all([stopAccessCheck(), stopPing()]);
    for (const socket of socketServer.clients) socket.terminate();
  };
}
