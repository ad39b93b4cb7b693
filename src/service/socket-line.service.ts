import type {
  ConsoleChange,
  Notice,
  SocketAnswer,
  StoredChange,
} from '@pressrow/contract/change.type';
import { SECOND } from '@pressrow/contract/time';
import { NoReply, Refusal } from '@/src/libs/failure';

export type Change = StoredChange | Notice;

interface LineListener {
  onChanges(changes: Change[]): void;
  /** With no code when the line went silent. Not called after `hangUp`. */
  onDrop(code?: number): void;
}

export interface Line {
  /** Gives the answer's data, or rejects with a `Refusal` or a `NoReply`. */
  request(type: string, data?: unknown): Promise<unknown>;
  /** Drops the line unless the server answers. */
  probe(): void;
  hangUp(): void;
}

const HEARTBEAT_MS = 20 * SECOND;
const ANSWER_WITHIN_MS = 10 * SECOND;

/** One connection, from its handshake to its end. A phone isn't told when a connection dies, so silence ends it too. */
export function openLine(socket: WebSocket, listener: LineListener): Line {
  const waiting = new Map<
    SocketAnswer['requestId'],
    (answer?: SocketAnswer) => void
  >();
  const heartbeat = setInterval(probe, HEARTBEAT_MS);
  let silence: ReturnType<typeof setTimeout> | undefined = setTimeout(
    drop,
    ANSWER_WITHIN_MS,
  );
  let requests = 0;

  function stopWaitingForSound(): void {
    if (silence) clearTimeout(silence);
    silence = undefined;
  }

  function hangUp(): void {
    clearInterval(heartbeat);
    stopWaitingForSound();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    waiting.forEach(settle => settle());
  }

  function drop(code?: number): void {
    hangUp();
    listener.onDrop(code);
  }

  function request(type: string, data?: unknown): Promise<unknown> {
    const requestId = ++requests;
    return new Promise((resolve, reject) => {
      socket.send(JSON.stringify({ type, requestId, data }));
      const timeout = setTimeout(settle, ANSWER_WITHIN_MS);
      function settle(answer?: SocketAnswer): void {
        clearTimeout(timeout);
        waiting.delete(requestId);
        if (answer?.ok) resolve(answer.data);
        else if (answer?.error)
          reject(new Refusal(answer.error.status, { error: answer.error }));
        else reject(new NoReply());
      }
      waiting.set(requestId, settle);
    });
  }

  function probe(): void {
    if (silence) return;
    silence = setTimeout(drop, ANSWER_WITHIN_MS);
    request('ping').catch(() => {});
  }

  // A close follows every error.
  socket.onerror = () => {};
  socket.onclose = ({ code }) => drop(code);
  socket.onmessage = ({ data }) => {
    stopWaitingForSound();
    const frame: ConsoleChange[] = JSON.parse(data);
    const changes: Change[] = [];
    for (const item of frame) {
      if (item.type === 'answer') waiting.get(item.requestId)?.(item);
      else changes.push(item);
    }
    if (changes.length > 0) listener.onChanges(changes);
  };

  return { request, probe, hangUp };
}
