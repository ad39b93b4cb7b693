import type { Socket } from 'node:net';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { PublicChange } from '@pressrow/contract/public.type';
import { coalesceCalls } from '../platform/concurrency';

/** Encoded server-sent events that bring a reader up to `stamp`. */
export interface Replay {
  body: Buffer;
  stamp: number;
}

interface Frame {
  changes: PublicChange[];
  firstStamp: number;
  body: Buffer;
}

interface Reader {
  socket: Socket;
  /** Changes up to this stamp were in the reader's replay. */
  replayStamp: number;
  maxBufferedBytes: number;
  /** Frames that wait for the replay to be written. Null afterwards. */
  heldFrames: Frame[] | null;
}

/** The open streams of one event in this process. */
export interface ReaderGroup {
  countReaders(): number;
  /** Subscribes `socket`. Its frames are held until the returned function is called with its replay. */
  addReader(socket: Socket): (replay: Replay) => void;
  enqueueChanges(changes: PublicChange[]): void;
  sendHeartbeat(): Promise<void>;
  /** Ends every stream after the queued changes have been written. */
  closeStreams(): Promise<void>;
}

const SOCKETS_PER_YIELD = 250;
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

function writeFrame(reader: Reader, frame: Frame): void {
  if (reader.heldFrames) reader.heldFrames.push(frame);
  else if (frame.firstStamp > reader.replayStamp)
    writeBytes(reader, frame.body);
  else
    writeBytes(
      reader,
      encodeServerSentEvent(
        frame.changes.filter(change => change.stamp > reader.replayStamp),
      ),
    );
}

export function createReaderGroup(): ReaderGroup {
  const readers = new Set<Reader>();
  let queuedChanges: PublicChange[] = [];

  async function visitReaders(visit: (reader: Reader) => void): Promise<void> {
    let visitedCount = 0;
    for (const reader of readers) {
      visit(reader);
      if (++visitedCount % SOCKETS_PER_YIELD === 0) await yieldToEventLoop();
    }
  }

  // Changes that arrive during a broadcast share the next frame, so the write rate adapts to the audience size.
  const flushQueue = coalesceCalls(async () => {
    const changes = queuedChanges;
    queuedChanges = [];
    if (!changes[0]) return;
    const frame = {
      changes,
      firstStamp: changes[0].stamp,
      body: encodeServerSentEvent(changes),
    };
    await visitReaders(reader => writeFrame(reader, frame));
  });

  return {
    countReaders: () => readers.size,
    addReader(socket) {
      const reader: Reader = {
        socket,
        replayStamp: 0,
        maxBufferedBytes: MAX_BUFFERED_BYTES,
        heldFrames: [],
      };
      if (!socket.destroyed) readers.add(reader);
      socket.on('close', () => readers.delete(reader));
      return replay => {
        const heldFrames = reader.heldFrames ?? [];
        reader.heldFrames = null;
        reader.replayStamp = replay.stamp;
        reader.maxBufferedBytes += replay.body.length;
        writeBytes(reader, replay.body);
        for (const frame of heldFrames) writeFrame(reader, frame);
      };
    },
    enqueueChanges(changes) {
      if (readers.size === 0) return;
      queuedChanges.push(...changes);
      void flushQueue();
    },
    sendHeartbeat: () => visitReaders(reader => writeBytes(reader, HEARTBEAT)),
    async closeStreams() {
      await flushQueue();
      await visitReaders(({ socket }) => socket.destroySoon());
    },
  };
}
