import type { Post } from '@pressrow/contract/post.type';
import { create } from 'zustand';

interface EditingPost {
  postId: string | null;
  /** A colleague who has the same post open. */
  colleagueName?: string;
  /** The post as the server last sent it, if it has changed since the editor opened. */
  latestPost?: Post;
}

/** The post that is open in the editor. The editor sets `postId`, and the console beneath it sets the rest. */
export const useEditingPost = create<EditingPost>(() => ({ postId: null }));
