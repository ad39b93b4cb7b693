import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import sharp from 'sharp';
import { RuleViolationError } from '../platform/http-error';
import { writeMediaFile } from './media-storage';
import { listResizedFiles, MAIN_FILE_NAMES } from './media.projection';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const JPEG_QUALITY = 85;

// The cache would keep each deleted temporary file open.
sharp.cache(false);

function throwInvalidPhoto(): never {
  throw new RuleViolationError(
    'invalid_media',
    'That file is not a photo that can be published. Use JPEG, PNG or WebP',
  );
}

/** Writes upright JPEG copies of `sourcePath` into `mediaDirectory`. Re-encoding drops all metadata, location included. */
export async function processPhoto(
  sourcePath: string,
  mediaDirectory: string,
): Promise<{ width: number; height: number }> {
  const { format, autoOrient: size } = await sharp(sourcePath)
    .metadata()
    .catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) throwInvalidPhoto();
  if (Math.max(size.width, size.height) > MEDIA_LIMITS.photoLongEdge) {
    throw new RuleViolationError(
      'invalid_media',
      `A photo can be up to ${MEDIA_LIMITS.photoLongEdge} px on its long edge`,
    );
  }
  const outputs = [
    { width: size.width, fileName: MAIN_FILE_NAMES.photo },
    ...listResizedFiles(size.width),
  ];
  await Promise.all(
    outputs.map(async ({ width, fileName }) => {
      const jpeg = await sharp(sourcePath, {
        autoOrient: true,
        failOn: 'error',
      })
        .resize({ width })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer()
        .catch(throwInvalidPhoto);
      await writeMediaFile(mediaDirectory, fileName, jpeg);
    }),
  );
  return size;
}
