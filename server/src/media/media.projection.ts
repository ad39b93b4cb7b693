import type { MediaRef } from '@pressrow/contract/media.type';
import type { Settings } from '../platform/settings';

export type MediaRow = Omit<MediaRef, 'url' | 'sizes'>;

export const MEDIA_COLUMNS = `media.id, media.kind, object_key AS "objectKey", width, height,
  duration_sec AS "durationSec", bytes, received_bytes AS "receivedBytes", upload_state AS "uploadState"`;

/** The name of the full-size file in a media directory. */
export const MAIN_FILE_NAMES = {
  photo: 'photo.jpg',
  video: 'video.mp4',
  attachment: 'attachment',
};

const RESIZED_WIDTHS = [480, 960];

/** Lists the smaller copies that are stored for a photo of `photoWidth` pixels. */
export function listResizedFiles(
  photoWidth: number,
): { width: number; fileName: string }[] {
  return RESIZED_WIDTHS.filter(width => width < photoWidth).map(width => ({
    width,
    fileName: `photo-${width}.jpg`,
  }));
}

/** An attachment's `url` stays null here, because it is only served from a signed URL. */
export function toMediaRef<Row extends MediaRow>(
  { PUBLIC_URL }: Settings,
  row: Row,
): Row & MediaRef {
  if (row.uploadState !== 'done' || row.kind === 'attachment')
    return { ...row, url: null, sizes: [] };
  const directoryUrl = `${PUBLIC_URL}/files/${row.objectKey}`;
  const resizedFiles = row.kind === 'photo' ? listResizedFiles(row.width) : [];
  return {
    ...row,
    url: `${directoryUrl}/${MAIN_FILE_NAMES[row.kind]}`,
    sizes: resizedFiles.map(({ width, fileName }) => ({
      width,
      url: `${directoryUrl}/${fileName}`,
    })),
  };
}
