/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { postLink } from '@pressrow/contract/post-rules';
import type { Liveblog, PublicPost } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';
import { summarizePost } from './post/post-summary';

/** What link previews, feed readers and search engines read. A link to one post previews that post. */
export function PageHead({
  liveblog: { event, pinned, posts },
  linkedPost,
}: {
  liveblog: Liveblog;
  linkedPost?: PublicPost | null;
}): VNode {
  const leads = linkedPost ? [linkedPost] : [...pinned, ...posts.items];
  const description = leads.map(summarizePost).find(Boolean) ?? event.publisher;
  const photo = leads
    .flatMap(post => post.media)
    .find(item => item.kind === 'photo');
  const openGraph = {
    type: 'article',
    title: event.title,
    description,
    site_name: event.publisher,
    url: linkedPost
      ? postLink({ ...event, pageUrl: null }, linkedPost.id)
      : event.hostedUrl,
    image: photo?.url,
    'image:width': photo?.width,
    'image:height': photo?.height,
    'image:alt': photo?.alt,
  };
  return (
    <>
      <title>{`${event.title} | ${event.publisher}`}</title>
      <meta name="description" content={description} />
      <meta name="theme-color" content={event.themeColor} />
      {Object.entries(openGraph).map(([name, value]) =>
        value ? <meta property={`og:${name}`} content={`${value}`} /> : null,
      )}
      <meta
        name="twitter:card"
        content={photo ? 'summary_large_image' : 'summary'}
      />
      <link rel="canonical" href={event.pageUrl ?? event.hostedUrl} />
      <link
        rel="alternate"
        type="application/atom+xml"
        title={event.title}
        href={`${event.hostedUrl}/feed.atom`}
      />
      <script defer src={new URL('../embed.js', event.hostedUrl).pathname} />
    </>
  );
}
