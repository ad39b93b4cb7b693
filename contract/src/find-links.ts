import { LinkifyIt } from 'linkify-it';

const linkify = new LinkifyIt({ fuzzyEmail: false });

/** The http(s) addresses in some texts, each as it was typed. */
export function findLinks(...texts: (string | null | undefined)[]): string[] {
  const matches = linkify.match(texts.join('\n')) ?? [];
  return [
    ...new Set(
      matches
        .filter(match => /^https?:$/.test(match.schema))
        .map(match => match.raw),
    ),
  ];
}
