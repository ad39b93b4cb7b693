import type { NewEvent } from '@pressrow/contract/event.type';
import type { MediaWords } from '@pressrow/contract/media.type';
import type { NewPost } from '@pressrow/contract/post.type';

export interface StoryPhoto extends MediaWords {
  svg: string;
}

interface StoryPost extends Omit<NewPost, 'clientId' | 'media'> {
  /** Since the event started. */
  minute: number;
  by: 'owner' | 'editor';
  photo?: StoryPhoto;
}

/** An invented event. Its people, clubs and companies don't exist. */
export interface Story {
  event: Omit<NewEvent, 'startsAt'>;
  /** From when the sample is made. Below zero, the event has gone live. */
  startsInMinutes: number;
  endedAtMinute?: number;
  posts: StoryPost[];
}
