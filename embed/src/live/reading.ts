import type { Page } from '@pressrow/contract/api.type';
import type { PublicPost } from '@pressrow/contract/public.type';
import {
  editionOf,
  needsRedraw,
  withChanges,
  withLink,
  withNewShown,
  withPage,
  type Edition,
} from './edition';
import { isNotFound, type Feed, type Signal } from './feed';

/** The part of the page that a liveblog is drawn in. */
interface Viewport {
  draw(edition: Edition | undefined, signal: Signal): void;
  isAtTop(): boolean;
  scrollTo(postId?: string): void;
}

/** What a reader can do with a liveblog in the browser. */
export interface Reading {
  feed: Feed;
  showNew(): void;
  /** Lets waiting posts in if the reader has come back to the top. */
  scrolled(): void;
  loadMore(cursor: string): Promise<void>;
  goTo(post: PublicPost): void;
}

/** The post that the page's address names. With several liveblogs on a page, it may be another's. */
export interface PostLink {
  id: string;
  isOurs: boolean;
}

export function startReading(
  feed: Feed,
  viewport: Viewport,
  first?: Edition,
  link?: PostLink,
): Reading {
  let edition = first;
  let signal: Signal = 'fine';
  let isHolding = false;
  let unfollowed = link;

  function revise(change: (edition: Edition) => Edition): void {
    const revised = edition && change(edition);
    if (!revised || revised === edition) return;
    isHolding = !viewport.isAtTop();
    edition = isHolding ? revised : withNewShown(revised);
    viewport.draw(edition, signal);
  }

  function goTo(post: PublicPost): void {
    revise(current =>
      withLink(
        post.position > current.shownUpTo ? withNewShown(current) : current,
        post.id,
        post,
      ),
    );
    viewport.scrollTo(post.id);
  }

  async function followLink(): Promise<void> {
    const wanted = unfollowed;
    if (!wanted) return;
    unfollowed = undefined;
    try {
      goTo(await feed.get(`/posts/${wanted.id}`));
    } catch (error) {
      if (!isNotFound(error)) unfollowed = wanted;
      else if (wanted.isOurs) revise(current => withLink(current, wanted.id));
    }
  }

  feed.listen({
    changes(changes) {
      if (!edition) return;
      const revised = withChanges(edition, changes);
      if (needsRedraw(edition, revised)) revise(() => revised);
      else edition = revised;
    },
    reset(liveblog) {
      edition = editionOf(liveblog);
      signal = 'fine';
      viewport.draw(edition, signal);
      followLink();
    },
    signal(latest) {
      if (latest === 'fine') followLink();
      if (latest === signal) return;
      if (latest === 'gone') edition = undefined;
      signal = latest;
      viewport.draw(edition, signal);
    },
  });

  return {
    feed,
    goTo,
    showNew() {
      revise(withNewShown);
      viewport.scrollTo(edition?.posts.items[0]?.id);
    },
    scrolled() {
      if (isHolding && viewport.isAtTop()) revise(withNewShown);
    },
    async loadMore(cursor) {
      const page = await feed.get<Page<PublicPost>>(`/posts?cursor=${cursor}`);
      revise(current => withPage(current, cursor, page));
    },
  };
}
