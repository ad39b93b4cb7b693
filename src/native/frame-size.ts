interface Size {
  width: number;
  height: number;
}

/** The long edge at which the short one is at most `shortEdge`, without enlarging. */
export function longEdgeFor(
  { width, height }: Size,
  shortEdge: number,
): number {
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  return short <= shortEdge ? long : Math.floor((long * shortEdge) / short);
}

/** A video's stored size ignores its rotation. This turns it to lie as `upright` does. */
export function turnedLike(upright: Size, { width, height }: Size): Size {
  const isPortrait = height > width;
  const wantsPortrait = upright.height > upright.width;
  return isPortrait === wantsPortrait
    ? { width, height }
    : { width: height, height: width };
}
