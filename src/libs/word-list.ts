const SEPARATOR = /[\n\r\t,;，、；،]/;
const LIST_MARKER = /^(?:[-*•]|\d+[.)])\s+/;
const SURROUNDING_QUOTES = /^["'“‘](.*)["'”’]$/;

/** Splits a typed or pasted list into its entries, without bullets, numbering or quotes. */
export function parseWordList(text: string): string[] {
  return text
    .split(SEPARATOR)
    .map(entry =>
      entry.trim().replace(LIST_MARKER, '').replace(SURROUNDING_QUOTES, '$1'),
    )
    .filter(Boolean);
}
