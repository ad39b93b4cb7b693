import type { AnalyticsNotice } from './analytics.type';
import type { ErrorDetail } from './api.type';
import type { ChatChange, ChatSocketRequests } from './chat.type';
import type { ConnectionNotice } from './connection.type';
import type { EventRecord } from './event.type';
import type { Post } from './post.type';
import type { SocialChange } from './social.type';
import type { IncidentChange } from './sports.type';
import type { SupportNotice, SupportSocketRequests } from './support.type';

/** A row that is deleted, or that this client may no longer see. */
export interface Removed {
  id: string;
  removed: true;
}

export interface RowChange<Type extends string, Row> {
  type: Type;
  stamp: number;
  data: Row | Removed;
}

/** Oldest first. While `more` is true, ask again from `stamp`. */
export interface ChangesReply<Change> {
  items: Change[];
  stamp: number;
  more: boolean;
}

export interface Colleague {
  userId: string;
  name: string;
  editingPostId: string | null;
}

export interface Presence {
  eventId: string;
  liveViewers: number;
  members: Colleague[];
  /** Only on an organisation's socket, where it shows that something in the event has changed. */
  latestStamp?: number;
}

export type StoredChange =
  | RowChange<'event.updated', EventRecord>
  | RowChange<'post.updated', Post>
  | ChatChange
  | SocialChange
  | IncidentChange;

/** Changes that are not stored, so have no stamp and are never caught up on. */
export type Notice =
  | { type: 'presence'; data: Presence }
  | { type: 'ready' }
  | { type: 'reset' }
  | AnalyticsNotice
  | ConnectionNotice
  | SupportNotice;

/** What a console may send, by type. */
export interface SocketRequests
  extends ChatSocketRequests, SupportSocketRequests {
  ping: undefined;
  presence: { editingPostId: string | null };
}

export interface SocketAnswer {
  type: 'answer';
  requestId: string | number | null;
  ok: boolean;
  data?: unknown;
  error?: ErrorDetail & { status: number };
}

/** Each frame from a socket is a JSON array of these. */
export type ConsoleChange = StoredChange | Notice | SocketAnswer;

/** The server closes an open socket with this plus the HTTP status that names the reason. */
export const SOCKET_CLOSE_BASE = 4000;
