const TAG_LIST = /^([#@]\S+\s+)+[#@]\S+$/;
const NETWORK_PREFIX =
  /(^|[\s,;])(x|twitter|facebook|instagram|youtube|reddit)(?: *: *| +)(?=\S)/gi;

/** Splits at commas and line ends. Spaces stay inside a phrase, unless it consists of #tags and @names only. */
export function splitTerms(text: string): string[] {
  return text
    .split(/[,;\n，、،]/)
    .map(term => term.trim())
    .flatMap(term => (TAG_LIST.test(term) ? term.split(/\s+/) : term))
    .filter(Boolean);
}

/** Splits at white space and commas, except after a network's name and inside a URL. */
export function splitSources(text: string): string[] {
  return text
    .replace(NETWORK_PREFIX, '$1$2:')
    .split(/[,;]*(?:\s+|$)|[,;](?=https?:)/)
    .flatMap(source => (source.includes('/') ? source : source.split(/[,;]/)))
    .filter(Boolean);
}

/** Formats a source key as an editor types it: a bare @name or #tag means X. */
export function formatSource(sourceKey: string): string {
  return sourceKey.replace(/^twitter:(?=[@#])/, '');
}
