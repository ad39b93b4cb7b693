export interface TokenizedText {
  foldedText: string;
  tokens: string[];
}

const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /[‘’‛ʼ´′]/g;
/** Characters that render as a gap, and signs that NFKC would append to the previous word as letters. */
const SPACE_EQUIVALENTS = /[\u2800\u3164\uffa0™℠]/g;
/** Emoji presentation and skin tone, underline and strike-through, and optional Arabic and Hebrew marks. */
const DECORATIONS =
  /\ufe0f|\p{Emoji_Modifier}|\u0640|[\u0332-\u0338\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]/gu;
/** A country flag, a subdivision flag, or pictographs linked by zero-width joiners. */
const EMOJI = String.raw`\p{Regional_Indicator}{2}|\u{1f3f4}[\u{e0020}-\u{e007f}]+|\p{Extended_Pictographic}(?:\u200d\p{Extended_Pictographic})*`;
const EMOJI_OR_INVISIBLE = new RegExp(
  String.raw`(${EMOJI})|\p{Default_Ignorable_Code_Point}`,
  'gu',
);
/** Unicode normalisation takes quadratic time in the length of a run of combining marks. */
const EXCESS_MARKS = /(\p{Grapheme_Extend}{8})\p{Grapheme_Extend}+/gu;

/** Scripts without spaces between words, and Hangul, which attaches particles to the word. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{scx=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const WORD_PART = String.raw`(?:[a-z0-9]|(?![\p{ASCII}${UNSPACED_SCRIPTS}])[\p{L}\p{N}\p{M}])+`;
/** An apostrophe ends a word (`l'idiot`, `Oda's`), except in a negative contraction (`won't`). */
const WORD = String.raw`${WORD_PART}(?:_+${WORD_PART})*(?:(?<=n)'t\b)?`;
const TOKEN = new RegExp(
  String.raw`${WORD}|${EMOJI}|[^\s\p{Dash_Punctuation}]\p{M}*`,
  'gu',
);

/**
 * Returns `text` in the form used for comparison: case-folded, NFKC-normalised and without
 * invisible characters. Accents are preserved, so `año` and `ano` stay distinct.
 */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(APOSTROPHES, "'")
    .replace(SPACE_EQUIVALENTS, ' ')
    .replace(DECORATIONS, '')
    .replace(EMOJI_OR_INVISIBLE, '$1')
    .replace(EXCESS_MARKS, '$1')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ')
    .replaceAll('i\u0307', 'i');
}

/**
 * Splits the output of `foldText` into words, emoji and single punctuation marks. Each character
 * of a script without spaces is one token. Whitespace and dashes only separate tokens.
 */
export function splitTokens(foldedText: string): string[] {
  return foldedText.match(TOKEN) ?? [];
}

export function tokenizeText(text: string): TokenizedText {
  const foldedText = foldText(text);
  return { foldedText, tokens: splitTokens(foldedText) };
}

/** Replaces the tokens at `tokenIndexes`, as numbered by `splitTokens`, with `replacement`. */
export function replaceTokens(
  foldedText: string,
  tokenIndexes: ReadonlySet<number>,
  replacement: string,
): string {
  let tokenIndex = 0;
  return foldedText.replace(TOKEN, token =>
    tokenIndexes.has(tokenIndex++) ? replacement : token,
  );
}
