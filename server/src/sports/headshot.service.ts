import sharp from 'sharp';
import type { Queryable } from '../platform/database';
import { NotFoundError, RuleViolationError } from '../platform/http-error';
import { parseUuid } from '../platform/validation';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const HEADSHOT_SIZE_PX = 192;
const MAX_MEGAPIXELS = 50;

function throwInvalidImage(): never {
  throw new RuleViolationError(
    'invalid_media',
    `Must be a JPEG, PNG, WebP or GIF image of up to ${MAX_MEGAPIXELS} megapixels`,
  );
}

/** Converts `image` to a square JPEG without metadata. A portrait is cropped from the top, where the face is. */
export async function convertHeadshot(
  image: Buffer | undefined,
): Promise<Buffer> {
  if (!image?.length) throwInvalidImage();
  const source = sharp(image, {
    autoOrient: true,
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  });
  const { format } = await source.metadata().catch(throwInvalidImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidImage();
  return source
    .resize(HEADSHOT_SIZE_PX, HEADSHOT_SIZE_PX, { position: 'top' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidImage);
}

/** Stores `jpeg`, a result of `convertHeadshot`. Returns false when the athlete already has that image. */
export async function saveHeadshot(
  db: Queryable,
  athleteId: string,
  jpeg: Buffer,
): Promise<boolean> {
  const athlete = await db.queryOptional('SELECT FROM athletes WHERE id = $1', [
    athleteId,
  ]);
  if (!athlete) throw new NotFoundError('athlete');
  const rowCount = await db.execute(
    `INSERT INTO headshots (athlete_id, jpeg) VALUES ($1, $2)
     ON CONFLICT (athlete_id) DO UPDATE SET jpeg = $2, version = headshots.version + 1 WHERE headshots.jpeg <> $2`,
    [athleteId, jpeg],
  );
  return rowCount > 0;
}

export async function getHeadshot(
  db: Queryable,
  headshotId: string,
): Promise<Buffer> {
  const row = await db.queryOptional<{ jpeg: Buffer }>(
    'SELECT jpeg FROM headshots WHERE id = $1',
    [parseUuid(headshotId)],
  );
  if (!row) throw new NotFoundError('headshot');
  return row.jpeg;
}
