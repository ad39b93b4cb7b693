/** Wraps `elements` in a 1200 x 800 SVG document. */
export function createSvg(...elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${elements.join('')}</svg>`;
}

export function repeatElement(
  count: number,
  drawElement: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join(
    '',
  );
}

/** Selects one of `colors` pseudo-randomly. The same `seed` gives the same colour. */
export function selectColor(colors: string[], seed: number): string {
  const index =
    Math.floor(Math.abs(Math.sin(seed + 1)) * 10_000) % colors.length;
  return colors[index] ?? 'black';
}

const SKIN_COLORS = ['#F0C8A8', '#D9A07A', '#A86B45', '#6B4229'];

/** Draws a head and torso, 100 units high at `scale` 1, with the waist at (`x`, `y`). */
export function drawPerson(
  x: number,
  y: number,
  scale: number,
  shirtColor: string,
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-28 0V-44Q-28 -64 0 -64T28 -44V0Z" fill="${shirtColor}"/>
    <circle cy="-85" r="17" fill="#2B2018"/>
    <circle cy="-79" r="15" fill="${selectColor(SKIN_COLORS, x + y)}"/>
  </g>`;
}
