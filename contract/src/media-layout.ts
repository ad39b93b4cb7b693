import type { MediaKind } from './media.type';

/** Readers see photos in pairs. A video spans a full row, and so does the first of an odd run of photos. */
export function spansFullRow(
  media: { kind: MediaKind }[],
  index: number,
): boolean {
  if (media[index]?.kind !== 'photo') return true;
  if (media[index - 1]?.kind === 'photo') return false;
  let runLength = 1;
  while (media[index + runLength]?.kind === 'photo') runLength++;
  return runLength % 2 === 1;
}
