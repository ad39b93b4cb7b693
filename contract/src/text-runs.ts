interface TextRun {
  text: string;
  isLink: boolean;
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/**
 * Cuts text around the addresses that `findLinks` found. Finding them is a separate step because
 * the server does it for readers, which keeps the link finder out of the embed's script.
 */
export function textRuns(text: string, links: readonly string[]): TextRun[] {
  if (links.length === 0) return [{ text, isLink: false }];
  const longestFirst = [...links].sort((a, b) => b.length - a.length);
  return text
    .split(new RegExp(`(${longestFirst.map(escapeRegExp).join('|')})`))
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter(run => run.text !== '');
}
