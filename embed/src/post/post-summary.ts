import type { PublicPost } from '@pressrow/contract/public.type';

/** Matches up to 109 characters, ending at a word boundary unless the script has no spaces. */
const SUMMARY_PATTERN = /^.{0,109}(?= |$)|^.{109}\p{M}*/u;

/** Returns the text that feeds and search engines use as the post's body. */
export function getPostText(post: PublicPost): string {
  const card = post.socialItem;
  const cardText =
    card &&
    [card.author, card.text || card.permalink].filter(Boolean).join(': ');
  return [post.body, cardText].filter(Boolean).join('\n\n');
}

/** Returns one line for lists, link previews and search engines, or '' when `post` has no text. */
export function summarizePost(post: PublicPost): string {
  const { headline, quoteBy, media } = post;
  const text = getPostText(post);
  const source =
    headline ||
    (quoteBy ? `${quoteBy}: ${text}` : text) ||
    media[0]?.caption ||
    media[0]?.alt ||
    '';
  const line = source.trim().replace(/\s+/g, ' ');
  const summary = SUMMARY_PATTERN.exec(line)?.[0];
  return summary === line ? line : `${summary}…`;
}
