import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Characters as people see them: a flag, a family emoji or an accented letter is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Keeps text as typed, except for what cannot be stored (NUL, half a surrogate pair) and the style of its line ends. */
export function cleanText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, units =>
      units.length === 2 ? units : '\ufffd',
    );
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isBlank(text: string | null | undefined): boolean {
  return !text?.trim();
}
