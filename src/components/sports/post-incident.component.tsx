import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';

export function PostIncident(_props: { post: Post }): ReactNode {
  return null;
}
