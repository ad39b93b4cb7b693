import {
  SOCKET_CLOSE_BASE,
  type SocketRequests,
} from '@pressrow/contract/change.type';
import { reconnectDelay } from '@pressrow/contract/time';
import { isRefusal, NoReply } from '@/src/libs/failure';
import { createEmitter, createObservable } from '@/src/libs/observable';
import type { Observed, Unsubscribe } from '@/src/types/device.type';
import type { Session } from './session.service';
import { openLine, type Change, type Line } from './socket-line.service';

/** `refused` is final: the subject is gone, or no longer this user's to see. */
export type Connection = 'connecting' | 'ready' | 'reconnecting' | 'refused';

export interface Socket {
  connection: Observed<Connection>;
  /** Connects, and keeps connected until the returned function is called. */
  open(): Unsubscribe;
  /** Hears `ready` after each connect, and `reset` when lists must be loaded again. */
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
  let isWanted = false;
  let line: Line | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function dial(): void {
    const token = api.accessToken();
    if (!isWanted || line || !token) return;
    if (retry) clearTimeout(retry);
    line = openLine(session.connect(url, ['bearer', token]), {
      onChanges(frame) {
        if (frame.some(change => change.type === 'ready')) {
          failures = 0;
          connection.set('ready');
        }
        changes.emit(frame);
      },
      onDrop: (code = 0) => recover(code - SOCKET_CLOSE_BASE, token),
    });
  }

  function stopReconnecting(): void {
    void session.reloadAccount();
    isWanted = false;
    hangUp();
    connection.set('refused');
  }

  /**
   * The WebSocket API hides the status of a rejected handshake, so it looks like lost signal. A REST request for the
   * same subject tells them apart, and refreshes `token` if it has expired.
   */
  async function checkAccess(token: string): Promise<void> {
    try {
      await api.get(subjectPath, { limit: 1 });
      if (api.accessToken() !== token) dial();
    } catch (error) {
      if (isWanted && isRefusal(error, 403, 404)) stopReconnecting();
    }
  }

  function recover(status: number, token: string): void {
    line = null;
    if (status === 403 || status === 404) {
      stopReconnecting();
      return;
    }
    const hasHandshakeFailed = connection.current() !== 'ready';
    retry = setTimeout(dial, reconnectDelay(++failures));
    connection.set('reconnecting');
    if (hasHandshakeFailed || status === 401) void checkAccess(token);
    const hasNewRole = status === 409;
    if (hasNewRole) {
      void session.reloadAccount();
      changes.emit([{ type: 'reset' }]);
      // Only a first failure skips the delay, so that a server that keeps closing still gets the backoff.
      if (failures === 1) dial();
    }
  }

  function wake(isBack: boolean): void {
    if (!isBack) return;
    if (connection.current() === 'ready') {
      line?.probe();
      return;
    }
    hangUp();
    failures = 0;
    dial();
  }

  function hangUp(): void {
    if (retry) clearTimeout(retry);
    line?.hangUp();
    line = null;
  }

  return {
    connection,
    listen: changes.subscribe,
    open() {
      const subscriptions = [
        device.online.subscribe(wake),
        device.foreground.subscribe(wake),
      ];
      isWanted = true;
      dial();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        isWanted = false;
        hangUp();
        connection.set('connecting');
      };
    },
    request: (type, data) =>
      line && connection.current() === 'ready'
        ? line.request(type, data)
        : Promise.reject(new NoReply()),
  };
}
