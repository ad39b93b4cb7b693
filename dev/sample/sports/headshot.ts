import sharp from 'sharp';

const SKIN_COLORS = ['#F3CDB0', '#8D5A3B', '#E0AC84', '#5C3A26', '#C68A5E'];
const HAIR_COLORS = ['#2B1D16', '#15110F', '#6B4423', '#3A2A1F'];
const HAIR_PATHS = [
  'M58 84C52 26 140 26 134 84C128 58 64 58 58 84Z',
  'M57 88C44 24 146 18 135 86C130 72 126 62 120 56C100 70 76 60 57 88Z',
  'M58 80C40 14 152 14 134 80L126 58H66Z',
];

/** Draws a portrait as a PNG. `variantIndex` selects the skin, hair colour and hairstyle. */
export function drawHeadshot(
  variantIndex: number,
  shirtColor: string,
): Promise<Buffer> {
  const pickVariant = (options: string[]): string | undefined =>
    options[variantIndex % options.length];
  const skinColor = pickVariant(SKIN_COLORS);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192">
    <rect width="192" height="192" fill="#D9E6EC"/>
    <ellipse cx="96" cy="200" rx="76" ry="56" fill="${shirtColor}"/>
    <path d="M80 118H112V146L96 162L80 146Z" fill="${skinColor}"/>
    <path d="M77 146L96 165L115 146" fill="none" stroke="white" stroke-width="5"/>
    <ellipse cx="96" cy="92" rx="43" ry="10" fill="${skinColor}"/>
    <ellipse cx="96" cy="88" rx="37" ry="44" fill="${skinColor}"/>
    <path d="${pickVariant(HAIR_PATHS)}" fill="${pickVariant(HAIR_COLORS)}"/>
    <circle cx="82" cy="88" r="4" fill="#1A1412"/>
    <circle cx="110" cy="88" r="4" fill="#1A1412"/>
    <path d="M84 109Q96 122 108 109Z" fill="white"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
