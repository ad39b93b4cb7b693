import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';
import sharp from 'sharp';
import type { StandInPost } from './post-store';

export function renderStandInPage(
  networkName: string,
  bodyHtml: string,
): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>${networkName} stand-in</title>
    <style>
      body { max-width: 420px; margin: auto; padding: 24px; font: 16px/1.5 system-ui; background: #fff; color: #111; overflow-wrap: anywhere }
      a { display: inline-block; padding: 12px 28px; border-radius: 24px; background: #111; color: #fff; text-decoration: none }
    </style>
    <main><small>${networkName} stand-in</small>${bodyHtml}</main>`;
}

export function renderEmbedPage(
  networkName: string,
  post: StandInPost | undefined,
): string {
  return renderStandInPage(
    networkName,
    post
      ? `<h1>${escapeHtml(post.name)}</h1><p>${escapeHtml(post.text)}</p>`
      : '<h1>This post is unavailable</h1>',
  );
}

export function renderArticlePage(
  { name, text }: StandInPost,
  imageUrl: string,
): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(text)}</title>
    <meta property="og:site_name" content="${escapeHtml(name)}"><meta property="og:image" content="${imageUrl}">
    <h1>${escapeHtml(text)}</h1>`;
}

/** Draws a harbour skyline whose colours and buildings depend on `seed`. */
export function drawImage(seed: string): Promise<Buffer> {
  const [hueByte = 0, sunByte = 0, ...heights] = createHash('md5')
    .update(seed)
    .digest();
  const hue = Math.round(hueByte * 1.4);
  const buildings = heights.map(
    (height, index) =>
      `<rect x="${index * 69}" y="${360 - height * 0.7}" width="62" height="300"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="hsl(${hue},45%,45%)"/><stop offset="1" stop-color="hsl(30,90%,80%)"/></linearGradient>
    <rect width="960" height="420" fill="url(#sky)"/><circle cx="${150 + sunByte * 2.5}" cy="170" r="60" fill="#fff4d6"/>
    <g fill="hsl(${hue},30%,20%)">${buildings.join('')}</g><rect y="420" width="960" height="120" fill="hsl(${hue},35%,30%)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
