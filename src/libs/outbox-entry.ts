import type { EventRecord } from '@pressrow/contract/event.type';
import type { Post } from '@pressrow/contract/post.type';
import { v4 as generateUuid } from 'uuid';
import type { PostDraft } from '@/src/types/draft.type';
import type {
  OutboxEntry,
  OutboxFailure,
  PostTarget,
  PostWrite,
  WriteEntry,
} from '@/src/types/outbox.type';

/** Returns a key that is the same for a queued post and for the post that the server creates from it. */
export function getPostKey({
  eventId,
  authorId,
  clientId,
}: Pick<Post, 'eventId' | 'authorId' | 'clientId'>): string {
  return `${eventId}/${authorId}/${clientId}`;
}

export function createNewPostTarget(
  event: EventRecord,
  authorId: string,
): PostTarget {
  return {
    orgId: event.orgId,
    eventId: event.id,
    eventTitle: event.title,
    authorId,
    clientId: generateUuid(),
    postId: null,
    version: 0,
  };
}

export function toPostTarget(
  event: EventRecord,
  { id, authorId, clientId, version, headline, body }: Post,
): PostTarget {
  return {
    orgId: event.orgId,
    eventId: event.id,
    eventTitle: event.title,
    authorId,
    clientId,
    summary: headline || body,
    postId: id,
    version,
  };
}

export function getLatestWrite(entry: WriteEntry): PostWrite {
  return entry.nextWrite ?? entry.write;
}

export function listEntryDrafts(entry: OutboxEntry): PostDraft[] {
  return entry.type === 'write'
    ? [entry.write.draft, getLatestWrite(entry).draft]
    : [];
}

/** Explains why `entry`, which is not in flight, is still queued. Returns null when it is about to be sent. */
export function getWaitReason(
  entry: OutboxEntry,
  entries: OutboxEntry[],
  isOnline: boolean,
): 'offline' | 'retrying' | 'blocked' | null {
  if (!isOnline) return 'offline';
  if (entry.wasTried) return 'retrying';
  const isBlocked = entries.some(
    ({ createdAt, failure }) => createdAt < entry.createdAt && !failure,
  );
  return isBlocked ? 'blocked' : null;
}

/** Returns `entry` with `write` as its latest content. `version` is the post version that `write` is based on. */
export function applyWrite(
  entry: WriteEntry,
  write: PostWrite,
  version: number,
): WriteEntry {
  if (entry.wasTried) return { ...entry, nextWrite: write, failure: null };
  const target = {
    ...entry.target,
    version: Math.max(entry.target.version, version),
  };
  return { ...entry, target, write, requestId: generateUuid(), failure: null };
}

/** Returns what is left to send after the server accepted `entry` and the post became `target`, or null if nothing is. */
export function applyAcknowledgement(
  entry: OutboxEntry,
  target: PostTarget,
): OutboxEntry | null {
  if (entry.type !== 'write' || !entry.nextWrite) return null;
  return {
    ...entry,
    target,
    write: entry.nextWrite,
    nextWrite: null,
    requestId: generateUuid(),
    wasTried: false,
  };
}

/** Marks `entry` as failed. `wasNeverApplied` means that no attempt changed the post, so the request may be replaced. */
export function applyFailure(
  entry: OutboxEntry,
  failure: OutboxFailure,
  wasNeverApplied: boolean,
): OutboxEntry {
  if (entry.type !== 'write' || !wasNeverApplied) return { ...entry, failure };
  return {
    ...entry,
    failure,
    write: getLatestWrite(entry),
    nextWrite: null,
    requestId: generateUuid(),
    wasTried: false,
  };
}
