/** Splits a whitespace-separated list. An entry such as `fool/s/ish` is a word followed by optional suffixes. */
export function parseWordList(list: string): string[] {
  return list
    .trim()
    .split(/\s+/)
    .flatMap(entry => {
      const [word = '', ...suffixes] = entry.split('/');
      return [word, ...suffixes.map(suffix => word + suffix)];
    });
}

/**
 * Compiles `patterns` into one expression that matches whole words of `ParsedText.foldedText`.
 * Every quantifier in `patterns` must have an upper bound, which keeps the search linear.
 */
export function compilePhrases(patterns: readonly string[]): RegExp {
  return new RegExp(
    String.raw`\b(?=\w)(?:${patterns.join('|')})(?![\w\u00e0-\u024f])`,
  );
}
