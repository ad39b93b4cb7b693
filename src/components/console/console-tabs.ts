import { PostsPane } from '@/src/components/posts/posts-pane.component';
import type { ConsoleTab } from '@/src/types/console.type';

export const POSTS_TAB: ConsoleTab = {
  key: 'posts',
  label: 'posts.tab',
  isShown: () => true,
  Pane: PostsPane,
};

/** Shown after Posts on a phone, and beside it on a tablet. */
export const SIDE_TABS: ConsoleTab[] = [];
