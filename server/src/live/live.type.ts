import type {
  ConsoleChange,
  SocketRequests,
  StoredChange,
} from '@pressrow/contract/change.type';
import type { EventRecord } from '@pressrow/contract/event.type';
import type { PublicChange } from '@pressrow/contract/public.type';
import type { Permission, Role } from '@pressrow/contract/roles';
import type { OrgActor } from '../accounts/access';
import type { KeyedMutex } from '../platform/concurrency';
import type { Queryable } from '../platform/database';
import type { ChannelRegistry } from './channel-registry';

/** Describes one table of stamped rows. */
export interface ChangeSource<
  Row extends { stamp: number } = { stamp: number },
> {
  /** Selects the rows of event $1, with a `stamp` column. It must end in its WHERE clause. */
  selectSql: string;
  /** A condition that is false for rows that were never public. It keeps them out of readers' catch-up limits. */
  everPublicSql: string;
  /** Returns null when `role` must not see the row. */
  toConsoleChange(row: Row, role: Role): StoredChange | null;
  /** Returns null for a row that was never public. */
  toPublicChange(row: Row): PublicChange | null;
}

export interface LockedEvent extends Pick<
  EventRecord,
  | 'id'
  | 'orgId'
  | 'language'
  | 'chatEnabled'
  | 'moderationMode'
  | 'chatControls'
  | 'pbpMode'
  | 'matchId'
> {
  /** The effective status at `EventTransaction.now`. */
  status: EventRecord['status'];
}

/** A transaction that holds its event's row lock. Do no network, file or image work in it. */
export interface EventTransaction {
  db: Queryable;
  event: LockedEvent;
  now: Date;
  /** Reserves `count` consecutive stamps (1 by default) and returns the first. */
  reserveStamps(count?: number): number;
  /** Gives each of `rowIds` in `table` a new stamp, so that clients receive it again. */
  restampRows(table: string, rowIds: readonly string[]): Promise<void>;
}

export interface ConsoleConnection {
  actor: OrgActor;
  /** Null on an organisation's socket. */
  eventId: string | null;
  editingPostId: string | null;
  sendChanges(changes: ConsoleChange[]): void;
  /** Closes the socket with code 4000 + `httpStatus`. */
  closeSocket(httpStatus: number): void;
}

interface SocketRequestHandler {
  permission: Permission;
  /** `data` is unvalidated. The result is sent as the answer's `data`. */
  handleRequest(connection: ConsoleConnection, data: unknown): unknown;
}

/** The delivery state of one server process. Features add to `changeSources` and `requestHandlers` at startup. */
export interface LiveService {
  changeSources: ChangeSource[];
  requestHandlers: Map<keyof SocketRequests, SocketRequestHandler>;
  connections: Set<ConsoleConnection>;
  channels: ChannelRegistry;
  writeMutex: KeyedMutex;
}
