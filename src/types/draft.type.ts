import type { MediaWords, PostMedia } from '@pressrow/contract/media.type';
import type { PostFields } from '@pressrow/contract/post.type';

// These types are stored on the device. A change must keep values from earlier releases readable.

export interface Attachment
  extends MediaWords, Pick<PostMedia, 'width' | 'height' | 'durationSec'> {
  /** The server's media id when `remote` is set, and otherwise the name of a file in `device.files`. */
  id: string;
  kind: 'photo' | 'video';
  remote: { url: string; thumbnailUrl: string } | null;
}

/** A post as it is being written. An undefined `pinned`, `keyMoment` or `crossPost` leaves that field unchanged. */
export interface PostDraft extends Pick<
  PostFields,
  'pinned' | 'keyMoment' | 'crossPost'
> {
  body: string;
  /** Null hides the field in the composer. */
  headline: string | null;
  quoteBy: string | null;
  correction: string | null;
  attachments: Attachment[];
  /** For an edit, the version of the post that it started from. */
  baseVersion?: number;
}
