import type { Page } from '@pressrow/contract/api.type';
import { postLink } from '@pressrow/contract/post-rules';
import type { PublicEvent, PublicPost } from '@pressrow/contract/public.type';
import { getPostText, summarizePost } from './post/post-summary';

/** JSON in which no text can close the script element that holds it. */
export function jsonForScript(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}

/** The schema.org description that search engines show live coverage from. */
export function liveBlogPosting({
  event,
  pinned,
  posts,
}: {
  event: PublicEvent;
  pinned: PublicPost[];
  posts: Page<PublicPost>;
}): object {
  const publisher = { '@type': 'Organization', name: event.publisher };
  const updates = [...pinned, ...posts.items.filter(post => !post.pinned)].sort(
    (a, b) => b.position - a.position,
  );
  return {
    '@context': 'https://schema.org',
    '@type': 'LiveBlogPosting',
    url: event.pageUrl ?? event.hostedUrl,
    headline: event.title,
    inLanguage: event.language,
    datePublished: event.startsAt,
    dateModified: updates
      .map(post => post.editedAt ?? post.publishedAt)
      .sort()
      .at(-1),
    coverageStartTime: event.startsAt,
    coverageEndTime: event.endedAt ?? event.endsAt ?? undefined,
    author: publisher,
    publisher,
    liveBlogUpdate: updates.map(post => ({
      '@type': 'BlogPosting',
      url: postLink(event, post.id),
      headline: post.headline || summarizePost(post) || event.title,
      articleBody: getPostText(post),
      datePublished: post.publishedAt,
      dateModified: post.editedAt ?? post.publishedAt,
      author: post.authorName
        ? { '@type': 'Person', name: post.authorName }
        : publisher,
      image: post.media.find(item => item.kind === 'photo')?.url,
      correction: post.correction ?? undefined,
    })),
  };
}
