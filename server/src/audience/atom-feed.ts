import { postLink } from '@pressrow/contract/post-rules';
import type {
  Liveblog,
  PublicEvent,
  PublicPost,
} from '@pressrow/contract/public.type';
import { getPostText, summarizePost } from '@pressrow/embed/post-summary';
import escapeHtml from 'escape-html';

/** XML 1.0 cannot represent these characters, even as references. */
const INVALID_XML_CHARACTERS =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function escapeXml(text: string): string {
  return escapeHtml(text.replace(INVALID_XML_CHARACTERS, ''));
}

function getUpdatedAt(post: PublicPost): string {
  return post.editedAt ?? post.publishedAt;
}

function renderEntry(event: PublicEvent, post: PublicPost): string {
  const paragraphs = [
    getPostText(post),
    post.quoteBy && `— ${post.quoteBy}`,
    ...post.media.map(item => item.caption),
    post.correction,
  ];
  const enclosures = post.media.map(
    item =>
      `<link rel="enclosure" type="${item.kind === 'video' ? 'video/mp4' : 'image/jpeg'}" href="${escapeXml(item.url ?? '')}"/>`,
  );
  return `<entry>
  <id>urn:uuid:${post.id}</id>
  <title>${escapeXml(post.headline || summarizePost(post) || event.title)}</title>
  <link href="${escapeXml(postLink(event, post.id))}"/>${enclosures.join('')}
  <author><name>${escapeXml(post.authorName ?? event.publisher)}</name></author>
  <published>${post.publishedAt}</published>
  <updated>${getUpdatedAt(post)}</updated>
  <content type="text">${escapeXml(paragraphs.filter(Boolean).join('\n\n'))}</content>
</entry>`;
}

export function renderAtomFeed({ event, posts }: Liveblog): string {
  const updatedAt =
    posts.items.map(getUpdatedAt).sort().at(-1) ?? event.startsAt;
  return `<?xml version="1.0" encoding="utf-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="${escapeXml(event.language)}">
<id>urn:uuid:${event.id}</id>
<title>${escapeXml(event.title)}</title>
<link href="${escapeXml(event.pageUrl ?? event.hostedUrl)}"/>
<link rel="self" href="${escapeXml(event.hostedUrl)}/feed.atom"/>
<author><name>${escapeXml(event.publisher)}</name></author>
<updated>${updatedAt}</updated>
${posts.items.map(post => renderEntry(event, post)).join('\n')}
</feed>
`;
}
