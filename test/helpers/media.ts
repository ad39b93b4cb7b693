import { randomBytes } from 'node:crypto';
import type { MediaKind, Upload } from '@pressrow/contract/media.type';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { requireSuccess, type HttpClient } from './http-client';

export const GPS_LOCATION = '+51.5074-000.1278/';
const CONTENT_TYPES = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  attachment: 'text/plain',
};

interface Uploader {
  orgId: string;
  owner: HttpClient;
}

/** Returns a JPEG of random pixels, with an EXIF `orientation` and a GPS position. */
export function createPhoto({
  width = 1200,
  height = 800,
  orientation = 1,
} = {}) {
  return sharp(randomBytes(width * height * 3), {
    raw: { width, height, channels: 3 },
  })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

/** Returns a well-formed MP4 with one undecodable frame a second, and `GPS_LOCATION` in its metadata. */
export async function createVideo({ durationSec = 3, frameBytes = 1000 } = {}) {
  const output = new Output({
    format: new Mp4OutputFormat({ metadataFormat: 'udta' }),
    target: new BufferTarget(),
  });
  const source = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source);
  output.setMetadataTags({ raw: { '©xyz': GPS_LOCATION } });
  await output.start();
  for (let second = 0; second < durationSec; second++) {
    await source.add(
      new EncodedPacket(
        new Uint8Array(frameBytes).fill(0x82),
        'key',
        second,
        1,
      ),
      {
        decoderConfig: {
          codec: 'vp09.00.31.08',
          codedWidth: 1280,
          codedHeight: 720,
        },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export function createUpload(
  { orgId, owner }: Uploader,
  kind: MediaKind,
  bytes: number,
): Promise<Upload> {
  return requireSuccess(
    owner.post('/media', {
      orgId,
      kind,
      contentType: CONTENT_TYPES[kind],
      bytes,
    }),
  );
}

export async function putBytes(
  uploadUrl: string,
  bytes: Buffer,
  contentRange?: string,
) {
  const headers = contentRange ? { 'Content-Range': contentRange } : undefined;
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    headers,
    body: new Uint8Array(bytes),
  });
  return {
    status: response.status,
    headers: response.headers,
    body: JSON.parse(await response.text()),
  };
}

/** Uploads `file` in one request and returns that request's response. */
export async function uploadFile(
  uploader: Uploader,
  kind: MediaKind,
  file: Buffer,
) {
  const { uploadUrl } = await createUpload(uploader, kind, file.length);
  return putBytes(uploadUrl, file);
}

export async function uploadPhoto(
  uploader: Uploader,
): Promise<Upload & { url: string }> {
  return requireSuccess(
    uploadFile(
      uploader,
      'photo',
      await createPhoto({ width: 600, height: 400 }),
    ),
  );
}
