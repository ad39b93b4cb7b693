import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

interface Icon {
  path: string;
  size: number;
  /** How much of the width the mark takes. */
  markShare: number;
  /** Without one, the mark is drawn on nothing. */
  ground?: keyof typeof CORNERS;
}

const MARK = 'src/assets/images/mark.svg';
const TEAL = '#1F7A75';
const CORNERS = { square: '0', rounded: '22%', round: '50%' };
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Pressrow/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icons: Icon[] = [
  {
    path: 'src/assets/images/logo.png',
    size: 288,
    markShare: 0.6,
    ground: 'rounded',
  },
  {
    path: `${IOS}/AppIcon.appiconset/icon.png`,
    size: 1024,
    markShare: 0.6,
    ground: 'square',
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    size: 96 * scale,
    markShare: 1,
  })),
  ...Object.entries(DENSITIES).flatMap(([density, scale]): Icon[] => [
    {
      path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      markShare: 0.6,
      ground: 'rounded',
    },
    {
      path: `${ANDROID}/mipmap-${density}/ic_launcher_round.png`,
      size: 48 * scale,
      markShare: 0.56,
      ground: 'round',
    },
    // A launcher may crop all but a circle of 66 dp in the middle.
    {
      path: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      markShare: 0.38,
    },
    {
      path: `${ANDROID}/drawable-${density}/launch_mark.png`,
      size: 288 * scale,
      markShare: 1 / 3,
    },
    {
      path: `${ANDROID}/drawable-${density}/ic_notification.png`,
      size: 24 * scale,
      markShare: 0.88,
    },
  ]),
];

async function draw({ path, size, markShare, ground }: Icon): Promise<void> {
  const mark = await sharp(MARK)
    .resize(Math.round(size * markShare))
    .toBuffer();
  const shape = ground
    ? `<rect width="100%" height="100%" rx="${CORNERS[ground]}" fill="${TEAL}"/>`
    : '';
  const icon = sharp(
    Buffer.from(`<svg width="${size}" height="${size}">${shape}</svg>`),
  ).composite([{ input: mark }]);
  await mkdir(dirname(path), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (ground === 'square' ? icon.removeAlpha() : icon).toFile(path);
}

void Promise.all(icons.map(draw)).then(() =>
  console.log(`Drew ${icons.length} icons from ${MARK}.`),
);
