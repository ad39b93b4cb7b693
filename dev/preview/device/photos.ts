import type { CapturedMedia } from '@/src/types/device.type';
import { readBlob } from './blobs';

export async function describePhoto(file: Blob): Promise<CapturedMedia> {
  const { width, height } = await createImageBitmap(file);
  return {
    kind: 'photo',
    uri: URL.createObjectURL(file),
    width,
    height,
    durationSec: null,
  };
}

export async function saveAsJpeg(
  picture: ImageBitmap | HTMLCanvasElement,
  scale = 1,
): Promise<CapturedMedia> {
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, width, height);
  return describePhoto(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 }),
  );
}

export async function resizePhoto(
  photo: CapturedMedia,
  longEdge: number,
): Promise<CapturedMedia> {
  const picture = await createImageBitmap(await readBlob(photo.uri));
  return saveAsJpeg(
    picture,
    Math.min(1, longEdge / Math.max(picture.width, picture.height)),
  );
}
