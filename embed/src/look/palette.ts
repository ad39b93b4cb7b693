/** Red, green and blue, each from 0 to 255. */
export type Colour = number[];

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
export const LIGHT_PAPER = WHITE;
export const DARK_PAPER = [18, 20, 22];

function luminance(colour: Colour): number {
  const [red = 0, green = 0, blue = 0] = colour.map(value =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: Colour, other: Colour): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function mix(from: Colour, to: Colour, share: number): Colour {
  return from.map((value, index) =>
    Math.round(value + ((to[index] ?? 0) - value) * share),
  );
}

function inkOn(ground: Colour): Colour {
  return contrast(ground, WHITE) >= 4.5 ? WHITE : BLACK;
}

/** A page's own ground, unless it is a mid tone, which no shades of text can be read on. */
export function paperOn(ground: Colour): Colour {
  const ink = inkOn(ground);
  if (contrast(ground, ink) >= 12) return ground;
  return ink === WHITE ? DARK_PAPER : LIGHT_PAPER;
}

/** The custom properties that every style takes its colours from. */
export function palette(themeColor: string, paper: Colour): string {
  const theme = [1, 3, 5].map(at => parseInt(themeColor.slice(at, at + 2), 16));
  const ink = inkOn(paper);
  const tint = mix(mix(paper, ink, 0.02), theme, 0.06);
  // The theme colour, moved towards the ink until it reads as text. Dark pages need more to look as clear.
  let accent = theme;
  for (let step = 1; step <= 20; step++)
    if (
      Math.min(contrast(accent, tint), contrast(accent, paper)) <
      (ink === WHITE ? 7 : 4.6)
    )
      accent = mix(theme, ink, step / 20);
  return Object.entries({
    paper,
    tint,
    theme,
    accent,
    'on-theme': inkOn(theme),
    ink: mix(paper, ink, 0.9),
    muted: mix(paper, ink, 0.66),
    line: mix(paper, ink, 0.16),
  }).reduce(
    (css, [name, colour]) => `${css};--${name}:rgb(${colour})`,
    `color-scheme:${ink === WHITE ? 'dark' : 'light'}`,
  );
}
