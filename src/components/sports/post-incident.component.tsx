import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { IncidentHeader } from './incident-header.component';

export function PostIncident({ post }: { post: Post }): ReactNode {
  return post.incident && <IncidentHeader incident={post.incident} />;
}
