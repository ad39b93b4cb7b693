import type { Socket } from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { PublicChange } from '@pressrow/contract/public.type';
import { coalesceCalls } from '../platform/concurrency';

/** Encoded server-sent events that bring a reader up to `stamp`. */
export interface Replay {
  body: Buffer;
  stamp: number;
}

interface Reader {
  socket: Socket;
  /** Every change up to this stamp has been written to `socket`. */
  stamp: number;
  maxBufferedBytes: number;
}

/** The open streams of one event in this process. */
interface ReaderGroup {
  countReaders(): number;
  /** Subscribes `socket`. Changes are kept for it until the returned function is called with its replay. */
  addReader(socket: Socket): (replay: Replay) => void;
  enqueueChanges(changes: PublicChange[]): void;
  sendHeartbeat(): Promise<void>;
  /** Ends every stream after the queued changes have been written. */
  closeStreams(): Promise<void>;
}

/** During a broadcast, each database round trip of another request waits for this many socket writes. */
const SOCKETS_PER_YIELD = 50;
/** A socket with more unsent data than this has stopped reading, and is destroyed. */
const MAX_BUFFERED_BYTES = 1024 * 1024;
const HEARTBEAT = Buffer.from(':\n\n');

/** Encodes `changes` as one server-sent event, or as zero bytes when there are none. */
export function encodeServerSentEvent(changes: PublicChange[]): Buffer {
  const lastChange = changes.at(-1);
  return Buffer.from(
    lastChange
      ? `id: ${lastChange.stamp}\ndata: ${JSON.stringify(changes)}\n\n`
      : '',
  );
}

function writeBytes({ socket, maxBufferedBytes }: Reader, bytes: Buffer): void {
  if (socket.writableLength > maxBufferedBytes) socket.destroy();
  else if (socket.writable && bytes.length > 0) socket.write(bytes);
}

export function createReaderGroup(): ReaderGroup {
  const readers = new Map<Socket, Reader>();
  const socketsAwaitingReplay = new Set<Socket>();
  /** Changes that some reader has not received yet, in stamp order. */
  const queuedChanges: PublicChange[] = [];
  /** The encoded rest of the queue for each reader stamp. Nearly all readers share a few stamps. */
  const framesByStamp = new Map<number, Buffer>();
  let isClosed = false;

  /** Includes changes that arrived during the current broadcast, so none waits for more than one pass over the readers. */
  function writeQueuedChanges(reader: Reader): void {
    const lastStamp = queuedChanges.at(-1)?.stamp ?? 0;
    if (reader.stamp >= lastStamp) return;
    const frame =
      framesByStamp.get(reader.stamp) ??
      encodeServerSentEvent(
        queuedChanges.filter(change => change.stamp > reader.stamp),
      );
    framesByStamp.set(reader.stamp, frame);
    writeBytes(reader, frame);
    reader.stamp = lastStamp;
  }

  async function visitReaders(
    visitReader: (reader: Reader) => void,
  ): Promise<void> {
    let visitedCount = 0;
    for (const reader of readers.values()) {
      visitReader(reader);
      if (++visitedCount % SOCKETS_PER_YIELD === 0) await yieldToEventLoop();
    }
  }

  const flushQueue = coalesceCalls(async () => {
    const flushedCount = queuedChanges.length;
    await visitReaders(writeQueuedChanges);
    if (socketsAwaitingReplay.size === 0) queuedChanges.splice(0, flushedCount);
    framesByStamp.clear();
  });

  return {
    countReaders: () => readers.size + socketsAwaitingReplay.size,
    addReader(socket) {
      if (!socket.destroyed) socketsAwaitingReplay.add(socket);
      socket.on('close', () => {
        socketsAwaitingReplay.delete(socket);
        readers.delete(socket);
      });
      return ({ body, stamp }) => {
        if (!socketsAwaitingReplay.delete(socket)) return;
        const reader = {
          socket,
          stamp,
          maxBufferedBytes: MAX_BUFFERED_BYTES + body.length,
        };
        readers.set(socket, reader);
        writeBytes(reader, body);
        writeQueuedChanges(reader);
        if (isClosed) socket.destroySoon();
      };
    },
    enqueueChanges(changes) {
      queuedChanges.push(...changes);
      framesByStamp.clear();
      void flushQueue();
    },
    sendHeartbeat: () => visitReaders(reader => writeBytes(reader, HEARTBEAT)),
    async closeStreams() {
      isClosed = true;
      await flushQueue();
      await visitReaders(({ socket }) => socket.destroySoon());
    },
  };
}
