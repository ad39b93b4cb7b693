const graphemeSegmenter = new Intl.Segmenter();

/** Keeps at most `maxLength` UTF-16 units and appends "…". Cuts between words if it can, and never inside a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const endIndex =
    graphemeSegmenter.segment(text).containing(Math.max(0, maxLength))?.index ??
    0;
  const head = text.slice(0, endIndex);
  const isInsideWord = /\S/.test(text.charAt(endIndex));
  return `${(isInsideWord ? head.replace(/\s\S{1,30}$/, '') : head).trimEnd()}…`;
}
