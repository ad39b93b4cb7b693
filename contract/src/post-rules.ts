import type { Post } from './post.type';
import { may, type Role } from './roles';

/** A post from a social item or a message may have no text or media, because it shows that item or message. */
export function needsOwnContent(origin: Post['origin']): boolean {
  return origin === 'written' || origin === 'incident';
}

export function mayEditPost(
  member: { userId: string; role: Role },
  post: Pick<Post, 'authorId' | 'origin'>,
): boolean {
  return (
    may(member.role, 'posts.write') ||
    (post.origin === 'incident' && post.authorId === member.userId)
  );
}

/** The query parameter that names one post on the publisher's page or the hosted one. */
export const POST_PARAMETER = 'pressrow-post';

export function postLink(
  event: { pageUrl: string | null; hostedUrl: string },
  postId: string,
): string {
  const page = (event.pageUrl ?? event.hostedUrl).replace(/#.*/, '');
  return `${page}${page.includes('?') ? '&' : '?'}${POST_PARAMETER}=${postId}`;
}
