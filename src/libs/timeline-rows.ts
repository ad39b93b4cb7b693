import type { EventRecord } from '@pressrow/contract/event.type';
import type { Post } from '@pressrow/contract/post.type';
import type { PostDraft } from '@/src/types/draft.type';
import type { OutboxEntry, PostTarget } from '@/src/types/outbox.type';
import { getLatestWrite, getPostKey, toPostTarget } from './outbox-entry';
import { EMPTY_DRAFT, joinPostText, toDraft } from './post-draft';

/** A post with this device's unsent changes applied. */
export interface TimelineRow extends Pick<
  Post,
  'state' | 'pinned' | 'keyMoment'
> {
  id: string;
  target: PostTarget;
  content: PostDraft;
  /** Null for a post that has not reached the server, or is not loaded. */
  post: Post | null;
  entry: OutboxEntry | null;
}

function toPostRow(event: EventRecord, post: Post): TimelineRow {
  const { state, pinned, keyMoment } = post;
  return {
    id: getPostKey(post),
    target: toPostTarget(event, post),
    content: toDraft(post),
    state,
    pinned,
    keyMoment,
    post,
    entry: null,
  };
}

function applyEntry(row: TimelineRow, entry: OutboxEntry): TimelineRow {
  if (entry.type === 'delete') return { ...row, entry };
  if (entry.type === 'flag')
    return { ...row, [entry.flag]: entry.value, entry: row.entry ?? entry };
  const { draft, state } = getLatestWrite(entry);
  const { pinned = row.pinned, keyMoment = row.keyMoment } = draft;
  return {
    ...row,
    target: entry.target,
    content: draft,
    state,
    pinned,
    keyMoment,
    entry,
  };
}

export function toEntryRow(entry: OutboxEntry): TimelineRow {
  const { id, target } = entry;
  return applyEntry(
    {
      id,
      target,
      content: { ...EMPTY_DRAFT, body: target.summary ?? '' },
      state: 'published',
      pinned: false,
      keyMoment: false,
      post: null,
      entry: null,
    },
    entry,
  );
}

/** Converts `posts` to rows in the same order, and applies the outbox `entries` that concern them. */
export function buildPostRows(
  event: EventRecord,
  posts: Post[],
  entries: OutboxEntry[],
): TimelineRow[] {
  return posts.map(post => {
    const row = toPostRow(event, post);
    return entries
      .filter(entry => getPostKey(entry.target) === row.id)
      .reduce(applyEntry, row);
  });
}

export interface RowFilter {
  searchTerm: string;
  draftsOnly: boolean;
}

/** Removes case and accents. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function filterRows(
  rows: TimelineRow[],
  { searchTerm, draftsOnly }: RowFilter,
): TimelineRow[] {
  const normalizedTerm = normalizeSearchText(searchTerm);
  return rows.filter(({ state, content }) => {
    if (draftsOnly && state !== 'draft') return false;
    const captions = content.attachments.map(({ caption }) => caption);
    return [joinPostText(content), ...captions].some(text =>
      normalizeSearchText(text).includes(normalizedTerm),
    );
  });
}

export function isPinnedOnTop({ pinned, state }: TimelineRow): boolean {
  return pinned && state === 'published';
}

/** Orders the timeline: pinned posts, then queued posts, then the rest. Each group is newest first. */
export function buildTimelineRows(
  event: EventRecord,
  posts: Post[],
  pinnedPosts: Post[],
  entries: OutboxEntry[],
): TimelineRow[] {
  const postsById = new Map(
    [...pinnedPosts, ...posts].map(post => [post.id, post]),
  );
  const sortedPosts = [...postsById.values()].sort(
    (first, second) => second.position - first.position,
  );
  const loadedKeys = new Set(sortedPosts.map(getPostKey));
  const queuedRows = entries
    .filter(
      entry =>
        entry.type === 'write' &&
        entry.target.eventId === event.id &&
        !loadedKeys.has(entry.id),
    )
    .map(toEntryRow)
    .reverse();
  const rows = [...queuedRows, ...buildPostRows(event, sortedPosts, entries)];
  return [
    ...rows.filter(isPinnedOnTop),
    ...rows.filter(row => !isPinnedOnTop(row)),
  ];
}
