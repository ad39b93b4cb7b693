import type { NewEvent } from '@pressrow/contract/event.type';
import type { NewPost } from '@pressrow/contract/post.type';

export interface StoryPost extends Omit<NewPost, 'clientId'> {
  /** Since the event started. */
  minute: number;
  by: 'owner' | 'editor';
}

/** An invented event. Its people, clubs and companies don't exist. */
export interface Story {
  event: Omit<NewEvent, 'startsAt'>;
  /** From when the sample is made. Below zero, the event has gone live. */
  startsInMinutes: number;
  endedAtMinute?: number;
  posts: StoryPost[];
}
