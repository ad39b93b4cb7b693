import type { Post } from '@pressrow/contract/post.type';
import type { PostDraft } from './draft.type';

// These types are stored on the device. A change must keep entries from earlier releases readable.

/** Identifies a post, whether or not it has reached the server. */
export interface PostTarget extends Pick<
  Post,
  'eventId' | 'authorId' | 'clientId'
> {
  orgId: string;
  eventTitle: string;
  /** The headline or text of an existing post. The Outbox screen shows it for a flag or delete entry. */
  summary?: string;
  /** Null until the server has acknowledged the post. */
  postId: string | null;
  /** The version that an edit is based on, or 0 for a new post. */
  version: number;
}

export interface OutboxFailure {
  code: string;
  /** The server's message. Null for a failure on the device. */
  message: string | null;
  /** The post as the server has it, after a version conflict. */
  currentPost?: Post;
}

export interface PostWrite {
  draft: PostDraft;
  state: Post['state'];
}

interface EntryBase {
  formatVersion: 1;
  /** The storage key. A post has at most one write or delete entry, and one entry for each flag. */
  id: string;
  /** Changes whenever the request changes. An edit sends it as `editId`. */
  requestId: string;
  target: PostTarget;
  /** Milliseconds since 1970, and greater than that of every earlier entry. */
  createdAt: number;
  /** True when the request may have reached the server, so that it must be repeated unchanged. */
  wasTried: boolean;
  failure: OutboxFailure | null;
}

/** Creates the post when `target.postId` is null, and otherwise edits it. */
export interface WriteEntry extends EntryBase {
  type: 'write';
  write: PostWrite;
  /** A change made after `wasTried`. It is sent as an edit once `write` is acknowledged. */
  nextWrite: PostWrite | null;
}

export interface FlagEntry extends EntryBase {
  type: 'flag';
  flag: 'pinned' | 'keyMoment';
  value: boolean;
}

interface DeleteEntry extends EntryBase {
  type: 'delete';
}

export type OutboxEntry = WriteEntry | FlagEntry | DeleteEntry;

export interface OutboxTimings {
  /** How long an uploading entry blocks the entries after it. */
  uploadBlockingMs: number;
  uploadRetryDelaysMs: number[];
  /** The delay after `failureCount` consecutive requests without a usable response. */
  getRetryDelayMs(failureCount: number): number;
}
