import ImageResizer from '@bam.tech/react-native-image-resizer';
import { getVideoMetaData, Video } from 'react-native-compressor';
import type { Device } from '@/src/types/device.type';
import { longEdgeFor, turnedLike } from './frame-size';
import { retryInForeground } from './retry-in-foreground';
import { foreground } from './system-state';

const JPEG_QUALITY = 82;
/** The resizer applies the photo's own orientation tag before this. */
const EXTRA_ROTATION = 0;
const KEEP_METADATA = false;

export const resizePhoto: Device['resizePhoto'] = async (photo, longEdge) => {
  const { uri, width, height } = await ImageResizer.createResizedImage(
    photo.uri,
    longEdge,
    longEdge,
    'JPEG',
    JPEG_QUALITY,
    EXTRA_ROTATION,
    null,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { ...photo, uri, width, height };
};

export const compressVideo: Device['compressVideo'] = async (
  video,
  shortEdge,
  onProgress,
) => {
  // iOS stops the video encoder when the app enters the background.
  const uri = await retryInForeground(foreground, () =>
    Video.compress(
      video.uri,
      // Without a divider it reports every frame.
      { maxSize: longEdgeFor(video, shortEdge), progressDivider: 2 },
      onProgress,
    ),
  );
  return { ...video, uri, ...turnedLike(video, await getVideoMetaData(uri)) };
};
