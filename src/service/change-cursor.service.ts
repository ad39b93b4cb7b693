import { catchUp } from '@pressrow/contract/catch-up';
import type {
  ChangesReply,
  StoredChange,
} from '@pressrow/contract/change.type';
import { reconnectDelay } from '@pressrow/contract/time';

interface CursorHost {
  changesSince(stamp: number): Promise<ChangesReply<StoredChange>>;
  deliver(changes: StoredChange[]): void;
  onTooFarBehind(): void;
}

interface ChangeCursor {
  /** Makes sure that every change after a first page's stamp is delivered. */
  cover(stamp: number): void;
  setSubscribed(isSubscribed: boolean): void;
  /** Takes a frame from the socket. */
  receive(changes: StoredChange[]): void;
  /** Waits for new first pages. */
  forget(): void;
}

/** Joins catch-up replies and live frames into one run of changes with no gap. */
export function createChangeCursor(host: CursorHost): ChangeCursor {
  let earliestCovered = Infinity;
  let cursor: number | null = null;
  let isSubscribed = false;
  /** Live frames that wait for the catch-up under way. Each attempt has its own array. */
  let held: StoredChange[] | null = null;

  function receive(changes: StoredChange[]): void {
    if (held) {
      held.push(...changes);
      return;
    }
    const fresh = changes.filter(({ stamp }) => stamp > (cursor ?? 0));
    const last = fresh.at(-1);
    if (!last) return;
    if (cursor !== null) cursor = last.stamp;
    host.deliver(fresh);
  }

  async function sync(failures = 0): Promise<void> {
    held = null;
    if (!isSubscribed || cursor === null) return;
    const frames: StoredChange[] = [];
    held = frames;
    const missed = await catchUp(cursor, host.changesSince).catch(
      () => 'failed' as const,
    );
    if (held !== frames) return;
    if (missed === 'failed') {
      setTimeout(
        () => {
          if (held === frames) void sync(failures + 1);
        },
        reconnectDelay(failures + 1),
      );
    } else if (missed === null) {
      host.onTooFarBehind();
    } else {
      held = null;
      cursor = missed.stamp;
      if (missed.items.length > 0) host.deliver(missed.items);
      receive(frames);
    }
  }

  return {
    receive,
    cover(stamp) {
      // A list hears changes from before it asks for its page, so a later stamp is covered already.
      if (stamp >= earliestCovered) return;
      earliestCovered = stamp;
      cursor = stamp;
      void sync();
    },
    setSubscribed(value) {
      isSubscribed = value;
      void sync();
    },
    forget() {
      earliestCovered = Infinity;
      cursor = null;
      held = null;
    },
  };
}
