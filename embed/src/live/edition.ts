import type { Page } from '@pressrow/contract/api.type';
import { changesOf } from '@pressrow/contract/catch-up';
import {
  appendPage,
  applyChanges,
  asChange,
  holdBack,
  isRemoved,
  listFrom,
  type ListRule,
  type LiveList,
} from '@pressrow/contract/live-list';
import type {
  Liveblog,
  PublicChange,
  PublicEvent,
  PublicPost,
} from '@pressrow/contract/public.type';

/** What the hosted page's address asked for. */
export interface PageOptions {
  linkedPost?: PublicPost | null;
  olderPage?: Page<PublicPost> | null;
}

/** The liveblog as one reader has it. Never mutated. */
export interface Edition {
  event: PublicEvent;
  posts: LiveList<PublicPost>;
  pinned: LiveList<PublicPost>;
  keyMoments: LiveList<PublicPost>;
  /** The post that a link or a key moment led to, which may be older than any page loaded. */
  linked: LiveList<PublicPost>;
  linkedId?: string;
  /** The stamp of the first page. */
  openedAt: number;
  /** Posts above this position wait behind the pill. */
  shownUpTo: number;
  /** Pinned posts that have left the timeline. One that is pinned while it may be being read stays for now. */
  lifted: PublicPost[];
  /** The timeline starts at an older page, so newer posts can't join it. */
  older: boolean;
}

function rule(belongs: (post: PublicPost) => boolean): ListRule<PublicPost> {
  return { belongs, position: post => post.position };
}

const EVERY_POST = rule(() => true);
const POST_LISTS = ['posts', 'pinned', 'keyMoments', 'linked'] as const;

function wholeList(items: PublicPost[]): LiveList<PublicPost> {
  return listFrom({ items, next: null });
}

function holds(posts: PublicPost[], { id }: PublicPost): boolean {
  return posts.some(post => post.id === id);
}

export function editionOf(
  { event, posts, pinned, keyMoments, stamp }: Liveblog,
  { linkedPost, olderPage }: PageOptions = {},
): Edition {
  return {
    event,
    posts: listFrom(olderPage ?? posts),
    pinned: wholeList(pinned),
    keyMoments: wholeList(keyMoments),
    linked: wholeList(linkedPost ? [linkedPost] : []),
    linkedId: linkedPost?.id,
    openedAt: stamp,
    shownUpTo: olderPage ? (olderPage.items[0]?.position ?? 0) : stamp,
    lifted: pinned,
    older: Boolean(olderPage),
  };
}

/** Returns the same edition when no change concerns it. */
export function withChanges(
  edition: Edition,
  changes: PublicChange[],
): Edition {
  const event = changesOf(changes, 'event.updated').at(-1)?.data;
  const posts = changesOf(changes, 'post.updated');
  if (!event && posts.length === 0) return edition;
  const apply = (
    list: LiveList<PublicPost>,
    belongs: (post: PublicPost) => boolean,
  ): LiveList<PublicPost> => applyChanges(list, posts, rule(belongs));
  return {
    ...edition,
    event: event && !isRemoved(event) ? event : edition.event,
    posts: apply(edition.posts, () => true),
    pinned: apply(edition.pinned, post => post.pinned),
    keyMoments: apply(edition.keyMoments, post => post.keyMoment),
    linked: apply(edition.linked, post => post.id === edition.linkedId),
  };
}

function serializeContent(post?: PublicPost): string {
  return JSON.stringify({ ...post, stamp: 0, commentCount: 0 });
}

/** False when the editions differ only in comment counts, which each post's comments draw by themselves. */
export function needsRedraw(previous: Edition, next: Edition): boolean {
  return (
    previous.event !== next.event ||
    POST_LISTS.some(name => {
      const previousPosts = previous[name].items;
      const nextPosts = next[name].items;
      return (
        previousPosts.length !== nextPosts.length ||
        nextPosts.some(
          (post, index) =>
            post !== previousPosts[index] &&
            serializeContent(post) !== serializeContent(previousPosts[index]),
        )
      );
    })
  );
}

export function withPage(
  edition: Edition,
  cursor: string,
  page: Page<PublicPost>,
): Edition {
  return {
    ...edition,
    posts: appendPage(edition.posts, cursor, page, EVERY_POST),
  };
}

/** With no `post`, the link leads to one that was taken down. */
export function withLink(
  edition: Edition,
  linkedId: string,
  post?: PublicPost,
): Edition {
  const linked = applyChanges(
    {
      ...edition.linked,
      items: edition.linked.items.filter(({ id }) => id === linkedId),
    },
    // A change may have overtaken the reply that brought the post.
    post ? [asChange(post), ...edition.linked.outside.values()] : [],
    rule(({ id }) => id === linkedId),
  );
  return { ...edition, linkedId, linked };
}

export function withNewShown(edition: Edition): Edition {
  return edition.older
    ? edition
    : {
        ...edition,
        shownUpTo: Math.max(
          edition.shownUpTo,
          edition.posts.items[0]?.position ?? 0,
        ),
        lifted: edition.pinned.items,
      };
}

/** Where posts go below the pinned ones. `linked` holds the linked post only when it has no other place. */
export function layOut(edition: Edition): {
  linked: PublicPost[];
  timeline: PublicPost[];
  newCount: number;
} {
  const { shown, newCount } = holdBack(
    edition.posts.items,
    edition.shownUpTo,
    EVERY_POST,
  );
  return {
    linked: edition.linked.items.filter(
      post => !post.pinned && !holds(shown, post),
    ),
    timeline: shown.filter(
      post => !post.pinned || !holds(edition.lifted, post),
    ),
    newCount: edition.older ? 0 : newCount,
  };
}
