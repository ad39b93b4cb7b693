import type { ErrorBody, StampedPage } from './api.type';
import type { ChatPostFields } from './chat.type';
import type { PostMedia, PostMediaInput } from './media.type';
import type { SocialPostFields } from './social.type';
import type { SportsPostFields } from './sports.type';

export const CROSS_POST_NETWORKS = ['twitter', 'facebook'] as const;
export type CrossPostNetwork = (typeof CROSS_POST_NETWORKS)[number];
type CrossPostChoice = Record<CrossPostNetwork, boolean>;

/** How a post came to be. */
type PostOrigin = 'written' | 'curated' | 'auto-post' | 'incident' | 'message';

export interface Post
  extends ChatPostFields, SocialPostFields, SportsPostFields {
  id: string;
  eventId: string;
  /** Null when the server made the post by itself. */
  authorId: string | null;
  authorName: string | null;
  clientId: string;
  origin: PostOrigin;
  headline: string | null;
  body: string;
  /** The speaker, when the body is a quotation. */
  quoteBy: string | null;
  correction: string | null;
  media: PostMedia[];
  pinned: boolean;
  keyMoment: boolean;
  /** Queued and failed posts exist only in a device's outbox. */
  state: 'draft' | 'published';
  crossPost: CrossPostChoice;
  version: number;
  /** When it was filed, by the author's clock. */
  createdAt: string;
  /** When it was written, by the server's clock. Null unless it arrived over two minutes later. */
  filedAt: string | null;
  publishedAt: string | null;
  /** The last edit that readers could see. */
  editedAt: string | null;
  updatedAt: string;
  stamp: number;
  /** Its place in the timeline: the stamp at which it was published or, for a draft, saved. */
  position: number;
}

export interface PostFields {
  body?: string;
  headline?: string | null;
  quoteBy?: string | null;
  media?: PostMediaInput[];
  pinned?: boolean;
  keyMoment?: boolean;
  crossPost?: Partial<CrossPostChoice>;
  state?: Post['state'];
}

export interface NewPost extends PostFields {
  clientId: string;
  createdAt?: string;
  /** The time of this request, by the same clock as `createdAt`. */
  sentAt?: string;
}

/** `removed` is set when a repeated `clientId` names a deleted post. */
export type CreatedPost = Post & { removed?: true };

/** A post's text at `version`, before an edit replaced it. */
export interface PostRevision extends Pick<
  Post,
  'id' | 'version' | 'position' | 'headline' | 'body' | 'quoteBy' | 'correction'
> {
  captions: string[];
  /** Null when the server made the edit. */
  replacedByName: string | null;
  replacedAt: string;
}

export interface PostEdit extends PostFields {
  version: number;
  editId?: string;
  correction?: string | null;
}

export interface StaleEditBody extends ErrorBody {
  current: Post;
}

/** The timeline's first page also holds every pinned post; later pages and searches hold none. */
export interface PostPage extends StampedPage<Post> {
  pinned: Post[];
}
