import type {
  ConsoleChange,
  Notice,
  SocketAnswer,
  StoredChange,
} from '@pressrow/contract/change.type';
import { SECOND } from '@pressrow/contract/time';
import { NoReply, Refusal } from '@/src/libs/failure';

export type Change = StoredChange | Notice;

interface TransportListener {
  onChanges(changes: Change[]): void;
  /** `code` is undefined after a timeout. Not called after `close`. */
  onDisconnect(code?: number): void;
}

export interface Transport {
  /** Resolves with the response's data, or rejects with a `Refusal` or a `NoReply`. */
  request(type: string, data?: unknown): Promise<unknown>;
  /** Disconnects unless the server responds in time. */
  sendPing(): void;
  close(): void;
}

const PING_INTERVAL_MS = 20 * SECOND;
const RESPONSE_TIMEOUT_MS = 10 * SECOND;

/** Wraps one connection. A phone gets no event when a connection dies, so a ping timeout also ends it. */
export function openTransport(
  socket: WebSocket,
  listener: TransportListener,
): Transport {
  const pendingRequests = new Map<
    SocketAnswer['requestId'],
    (answer?: SocketAnswer) => void
  >();
  const pingInterval = setInterval(sendPing, PING_INTERVAL_MS);
  let disconnectTimer: ReturnType<typeof setTimeout> | undefined = setTimeout(
    handleDisconnect,
    RESPONSE_TIMEOUT_MS,
  );
  let lastRequestId = 0;

  function clearDisconnectTimer(): void {
    if (disconnectTimer) clearTimeout(disconnectTimer);
    disconnectTimer = undefined;
  }

  function close(): void {
    clearInterval(pingInterval);
    clearDisconnectTimer();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    pendingRequests.forEach(settleRequest => settleRequest());
  }

  function handleDisconnect(code?: number): void {
    close();
    listener.onDisconnect(code);
  }

  function request(type: string, data?: unknown): Promise<unknown> {
    const requestId = ++lastRequestId;
    return new Promise((resolve, reject) => {
      socket.send(JSON.stringify({ type, requestId, data }));
      const timeout = setTimeout(settleRequest, RESPONSE_TIMEOUT_MS);
      function settleRequest(answer?: SocketAnswer): void {
        clearTimeout(timeout);
        pendingRequests.delete(requestId);
        if (answer?.ok) resolve(answer.data);
        else if (answer?.error)
          reject(new Refusal(answer.error.status, { error: answer.error }));
        else reject(new NoReply());
      }
      pendingRequests.set(requestId, settleRequest);
    });
  }

  function sendPing(): void {
    if (disconnectTimer) return;
    disconnectTimer = setTimeout(handleDisconnect, RESPONSE_TIMEOUT_MS);
    request('ping').catch(() => {});
  }

  // A close follows every error.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => handleDisconnect(code);
  socket.onmessage = ({ data }) => {
    clearDisconnectTimer();
    const frame: ConsoleChange[] = JSON.parse(data);
    const changes: Change[] = [];
    for (const item of frame) {
      if (item.type === 'answer') pendingRequests.get(item.requestId)?.(item);
      else changes.push(item);
    }
    if (changes.length > 0) listener.onChanges(changes);
  };

  return { request, sendPing, close };
}
