import { create } from 'zustand';

/** The post that is open in the editor. The console reports it to colleagues. */
export const useEditingPost = create<{ postId: string | null }>(() => ({
  postId: null,
}));
