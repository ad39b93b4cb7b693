import { ANALYTICS_TAB } from '@/src/components/analytics/analytics-tab';
import { CHAT_TAB } from '@/src/components/chat/chat-tab';
import { PostsPane } from '@/src/components/posts/posts-pane.component';
import { SOCIAL_TAB } from '@/src/components/social/social-tab';
import { PLAY_BY_PLAY_TAB } from '@/src/components/sports/play-by-play-tab';
import type { ConsoleTab } from '@/src/types/console.type';

export const POSTS_TAB: ConsoleTab = {
  key: 'posts',
  label: 'posts.tab',
  isShown: () => true,
  Pane: PostsPane,
};

/** Shown after Posts on a phone, and beside it on a tablet. */
export const SIDE_TABS: ConsoleTab[] = [
  SOCIAL_TAB,
  CHAT_TAB,
  PLAY_BY_PLAY_TAB,
  ANALYTICS_TAB,
];
