import {
  SOCKET_CLOSE_BASE,
  type SocketRequests,
} from '@pressrow/contract/change.type';
import { reconnectDelay } from '@pressrow/contract/time';
import { isRefusal, NoReply } from '@/src/libs/failure';
import { createEmitter, createObservable } from '@/src/libs/observable';
import type { Observed, Unsubscribe } from '@/src/types/device.type';
import type { Session } from './session.service';
import {
  openTransport,
  type Change,
  type Transport,
} from './socket-transport.service';

/** `refused` is final: the subject is gone, or no longer this user's to see. */
export type Connection = 'connecting' | 'ready' | 'reconnecting' | 'refused';

export interface Socket {
  connection: Observed<Connection>;
  /** Connects, and keeps connected until the returned function is called. */
  open(): Unsubscribe;
  /** Receives `ready` after each connect, and `reset` when lists must be loaded again. */
  listen(listener: (changes: Change[]) => void): Unsubscribe;
  /** Rejects with a `Refusal` or a `NoReply`, the latter at once while not connected. */
  request<Type extends keyof SocketRequests>(
    type: Type,
    data: SocketRequests[Type],
  ): Promise<unknown>;
}

export function createSocket(
  session: Session,
  subject: 'eventId' | 'orgId',
  id: string,
): Socket {
  const { api, device } = session;
  const url = `${session.serverUrl.replace(/^http/, 'ws')}/ws?${subject}=${id}`;
  const subjectPath =
    subject === 'eventId' ? `/events/${id}` : `/orgs/${id}/events`;
  const connection = createObservable<Connection>('connecting');
  const changes = createEmitter<Change[]>();
  let shouldConnect = false;
  let transport: Transport | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    const token = api.accessToken();
    if (!shouldConnect || transport || !token) return;
    if (reconnectTimer) clearTimeout(reconnectTimer);
    transport = openTransport(session.connect(url, ['bearer', token]), {
      onChanges(frame) {
        if (frame.some(change => change.type === 'ready')) {
          failureCount = 0;
          connection.set('ready');
        }
        changes.emit(frame);
      },
      onDisconnect: (code = 0) =>
        handleDisconnect(code - SOCKET_CLOSE_BASE, token),
    });
  }

  function stopReconnecting(): void {
    void session.reloadAccount();
    shouldConnect = false;
    closeTransport();
    connection.set('refused');
  }

  /**
   * The WebSocket API hides the status of a rejected handshake, so it looks like lost signal. A REST request for the
   * same subject tells them apart, and refreshes `token` if it has expired.
   */
  async function checkAccess(token: string): Promise<void> {
    try {
      await api.get(subjectPath, { limit: 1 });
      if (api.accessToken() !== token) connectSocket();
    } catch (error) {
      if (shouldConnect && isRefusal(error, 403, 404)) stopReconnecting();
    }
  }

  function handleDisconnect(status: number, token: string): void {
    transport = null;
    if (status === 403 || status === 404) {
      stopReconnecting();
      return;
    }
    const hasHandshakeFailed = connection.current() !== 'ready';
    reconnectTimer = setTimeout(connectSocket, reconnectDelay(++failureCount));
    connection.set('reconnecting');
    if (hasHandshakeFailed || status === 401) void checkAccess(token);
    const hasNewRole = status === 409;
    if (hasNewRole) {
      void session.reloadAccount();
      changes.emit([{ type: 'reset' }]);
      // Only a first failure skips the delay, so that a server that keeps closing still gets the backoff.
      if (failureCount === 1) connectSocket();
    }
  }

  function handleResume(hasResumed: boolean): void {
    if (!hasResumed) return;
    if (connection.current() === 'ready') {
      transport?.sendPing();
      return;
    }
    closeTransport();
    failureCount = 0;
    connectSocket();
  }

  function closeTransport(): void {
    if (reconnectTimer) clearTimeout(reconnectTimer);
    transport?.close();
    transport = null;
  }

  return {
    connection,
    listen: changes.subscribe,
    open() {
      const subscriptions = [
        device.online.subscribe(handleResume),
        device.foreground.subscribe(handleResume),
      ];
      shouldConnect = true;
      connectSocket();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        shouldConnect = false;
        closeTransport();
        connection.set('connecting');
      };
    },
    request: (type, data) =>
      transport && connection.current() === 'ready'
        ? transport.request(type, data)
        : Promise.reject(new NoReply()),
  };
}
