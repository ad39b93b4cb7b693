import type { Page } from './api.type';
import type { RowChange } from './change.type';
import type { PublicChatChange, PublicChatPostFields } from './chat.type';
import type { ChatControls, EventRecord } from './event.type';
import type { PostMedia } from './media.type';
import type { Post } from './post.type';
import type { PublicSocialPostFields } from './social.type';
import type { SportsPostFields } from './sports.type';

export interface PublicEvent extends Pick<
  EventRecord,
  | 'id'
  | 'title'
  | 'topic'
  | 'status'
  | 'startsAt'
  | 'endsAt'
  | 'endedAt'
  | 'language'
  | 'themeColor'
  | 'chatEnabled'
  | 'embedKey'
  | 'pageUrl'
  | 'hostedUrl'
  | 'stamp'
> {
  publisher: string;
  chatControls: Pick<ChatControls, 'slowModeSec' | 'paused'>;
}

export type PublicMedia = Pick<
  PostMedia,
  | 'id'
  | 'kind'
  | 'url'
  | 'sizes'
  | 'width'
  | 'height'
  | 'durationSec'
  | 'caption'
  | 'credit'
  | 'alt'
>;

export interface PublicPost
  extends
    PublicChatPostFields,
    PublicSocialPostFields,
    SportsPostFields,
    Pick<
      Post,
      | 'id'
      | 'authorName'
      | 'origin'
      | 'headline'
      | 'body'
      | 'quoteBy'
      | 'correction'
      | 'pinned'
      | 'keyMoment'
      | 'filedAt'
      | 'editedAt'
      | 'stamp'
      | 'position'
    > {
  publishedAt: string;
  media: PublicMedia[];
  /** The web addresses in any of its texts, for `textRuns`. */
  links: string[];
}

/** A liveblog's first page, from one snapshot. */
export interface Liveblog {
  event: PublicEvent;
  pinned: PublicPost[];
  keyMoments: PublicPost[];
  posts: Page<PublicPost>;
  stamp: number;
}

export type PublicChange =
  | RowChange<'event.updated', PublicEvent>
  | RowChange<'post.updated', PublicPost>
  | PublicChatChange;

/** Each server-sent event's data is a JSON array of these. */
export type StreamChange = PublicChange | { type: 'reset' };
