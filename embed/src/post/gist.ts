import type { PublicPost } from '@pressrow/contract/public.type';

/** The whole of a short text, else as many whole words as fit, else (in scripts with no spaces) as many letters. */
const OPENING = /^.{0,109}(?= |$)|^.{109}\p{M}*/u;

/** A post in one line, for lists, link previews and search engines. Empty if it has no words. */
export function gist({ headline, body, quoteBy, media }: PublicPost): string {
  const words =
    headline ||
    (quoteBy ? `${quoteBy}: ${body}` : body) ||
    media[0]?.caption ||
    media[0]?.alt ||
    '';
  const line = words.trim().replace(/\s+/g, ' ');
  const opening = OPENING.exec(line)?.[0];
  return opening === line ? line : `${opening}…`;
}
