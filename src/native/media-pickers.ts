import { Platform } from 'react-native';
import { createVideoThumbnail } from 'react-native-compressor';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { CapturedMedia } from '@/src/types/device.type';
import { turnedLike } from './frame-size';

async function describe({
  uri,
  width,
  height,
  duration,
}: Asset): Promise<CapturedMedia> {
  // An item that iCloud couldn't download comes back without a size.
  if (!uri || !width || !height) throw new Error('The item could not be read');
  const size = { width, height };
  if (duration === undefined) {
    return { kind: 'photo', uri, ...size, durationSec: null };
  }

  // On iOS the picker ignores a video's rotation, which a still from it shows.
  const upright =
    Platform.OS === 'ios'
      ? turnedLike(await createVideoThumbnail(uri), size)
      : size;
  // A recording that the limit stopped runs a few frames over it.
  return { kind: 'video', uri, ...upright, durationSec: Math.round(duration) };
}

function assetsOf({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): Asset[] {
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return assets;
}

export async function recordVideo(
  maxSeconds: number,
): Promise<CapturedMedia | null> {
  const [video] = assetsOf(
    await launchCamera({
      mediaType: 'video',
      videoQuality: 'high',
      durationLimit: maxSeconds,
      // A sheet can be swiped away by accident in the middle of a recording.
      presentationStyle: 'fullScreen',
    }),
  );
  return video ? describe(video) : null;
}

export async function fromGallery(limit: number): Promise<CapturedMedia[]> {
  const chosen = assetsOf(
    await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: limit,
      // Otherwise iOS converts a video first, slowly and with no sign of progress.
      assetRepresentationMode: 'current',
    }),
  );
  // The file chooser of older Android versions ignores the limit.
  return Promise.all(chosen.slice(0, limit).map(describe));
}
