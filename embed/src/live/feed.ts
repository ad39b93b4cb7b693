import { changesOf } from '@pressrow/contract/catch-up';
import { isRemoved } from '@pressrow/contract/live-list';
import type {
  Liveblog,
  PublicChange,
  StreamChange,
} from '@pressrow/contract/public.type';
import { reconnectDelay, SECOND } from '@pressrow/contract/time';

export type Signal = 'fine' | 'lost' | 'gone';

interface FeedListener {
  /** In stamp order, with none missed since the last `reset`. */
  changes?(changes: PublicChange[]): void;
  /** A first page has arrived, so whatever was loaded before it may be stale. */
  reset?(liveblog: Liveblog): void;
  signal?(signal: Signal): void;
}

/** One liveblog's line to the server, shared by every part that shows it. */
export interface Feed {
  /** `SERVER/public/KEY`. */
  url: string;
  /** Reads a path under `url`. A refusal throws with the HTTP status as its `cause`. */
  get<Reply>(path: string): Promise<Reply>;
  /** Returns the function that stops listening. */
  listen(listener: FeedListener): () => void;
  /** Brings the liveblog up to date, and streams from there if someone is watching. */
  connect(): void;
  disconnect(): void;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof Error && error.cause === 404;
}

export function createFeed(url: string, since?: number): Feed {
  const listeners = new Set<FeedListener>();
  let stamp = since;
  let stream: EventSource | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let attempt = 0;
  let wasRefused = false;

  async function get<Reply>(path: string): Promise<Reply> {
    const reply = await fetch(url + path, {
      credentials: 'omit',
      signal: AbortSignal.timeout(20 * SECOND),
    });
    if (!reply.ok) throw new Error(reply.url, { cause: reply.status });
    return reply.json();
  }

  function report(signal: Signal): void {
    listeners.forEach(listener => listener.signal?.(signal));
  }

  function disconnect(): void {
    attempt++;
    clearTimeout(retry);
    stream?.close();
  }

  function giveUp(): void {
    disconnect();
    stamp = undefined;
    report('gone');
  }

  function retryLater(): void {
    disconnect();
    // One drop is routine, as when a server restarts, and not worth a notice.
    if (failures++ > 0 || stamp === undefined || !navigator.onLine)
      report('lost');
    // The spread keeps a whole audience from returning in the same instant.
    retry = setTimeout(
      connect,
      reconnectDelay(failures) * (1 - Math.random() / 4),
    );
  }

  function receive(frame: StreamChange[]): void {
    const changes = frame.filter(change => change.type !== 'reset');
    if (changes.length < frame.length) {
      stamp = undefined;
      connect();
    } else if (
      changesOf(changes, 'event.updated').some(change => isRemoved(change.data))
    ) {
      giveUp();
    } else {
      stamp = changes.at(-1)?.stamp ?? stamp;
      listeners.forEach(listener => listener.changes?.(changes));
    }
  }

  function openStream(): void {
    stream = new EventSource(`${url}/stream?since=${stamp}`);
    stream.onmessage = message => receive(JSON.parse(message.data));
    stream.onopen = () => {
      failures = 0;
      report('fine');
    };
    stream.onerror = () => {
      wasRefused = stream?.readyState === EventSource.CLOSED;
      retryLater();
    };
  }

  async function connect(): Promise<void> {
    disconnect();
    const mine = attempt;
    try {
      // A refused stream doesn't say why, so the first page is asked whether the liveblog is gone.
      if (stamp === undefined || wasRefused) {
        const liveblog = await get<Liveblog>('');
        if (mine !== attempt) return;
        if (stamp === undefined)
          listeners.forEach(listener => listener.reset?.(liveblog));
        stamp ??= liveblog.stamp;
        wasRefused = false;
      }
      // Browsers allow six HTTP/1.1 connections to a server, over all their tabs.
      if (document.visibilityState !== 'hidden') openStream();
    } catch (error) {
      if (mine !== attempt) return;
      if (isNotFound(error)) giveUp();
      else retryLater();
    }
  }

  return {
    url,
    get,
    connect,
    disconnect,
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
