import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import {
  createPhoto,
  createUpload,
  createVideo,
  GPS_LOCATION,
  putBytes,
  uploadFile,
} from '../../../test/helpers/media';

async function downloadFile(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

function putPiece(
  uploadUrl: string,
  file: Buffer,
  start: number,
  end = file.length,
) {
  return putBytes(
    uploadUrl,
    file.subarray(start, end),
    `bytes ${start}-${end - 1}/${file.length}`,
  );
}

describe('a photo', () => {
  test('is rotated upright', async ({ newsroom }) => {
    const { body } = await uploadFile(
      newsroom,
      'photo',
      await createPhoto({ width: 600, height: 400, orientation: 6 }),
    );
    expect(body).toMatchObject({
      width: 400,
      height: 600,
      uploadState: 'done',
    });
    expect(await sharp(await downloadFile(body.url)).metadata()).toMatchObject({
      width: 400,
      height: 600,
    });
  });

  test('is served in three sizes without EXIF data', async ({ newsroom }) => {
    const { body } = await uploadFile(newsroom, 'photo', await createPhoto());
    const files = await Promise.all(
      [...body.sizes, body].map(async ({ url }) =>
        sharp(await downloadFile(url)).metadata(),
      ),
    );
    expect(files.map(({ width, exif }) => ({ width, exif }))).toEqual([
      { width: 480 },
      { width: 960 },
      { width: 1200 },
    ]);
  });
});

describe('a video', () => {
  test('is measured from its bytes', async ({ newsroom }) => {
    const { body } = await uploadFile(
      newsroom,
      'video',
      await createVideo({ durationSec: 180 }),
    );
    expect(body).toMatchObject({ width: 1280, height: 720, durationSec: 180 });
  });

  test('is served without its location', async ({ newsroom }) => {
    const video = await createVideo();
    const { body } = await uploadFile(newsroom, 'video', video);
    expect(video.includes(GPS_LOCATION)).toBe(true);
    expect((await downloadFile(body.url)).includes(GPS_LOCATION)).toBe(false);
  });

  test('is served in ranges', async ({ newsroom }) => {
    const { body } = await uploadFile(newsroom, 'video', await createVideo());
    const response = await fetch(body.url, { headers: { Range: 'bytes=4-7' } });
    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });
});

test.for([
  {
    label: 'HTML as a photo',
    kind: 'photo',
    createFile: async () => Buffer.from('<html></html>'),
  },
  {
    label: 'SVG as a photo',
    kind: 'photo',
    createFile: async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  },
  {
    label: 'a truncated photo',
    kind: 'photo',
    createFile: async () => (await createPhoto()).subarray(0, 20_000),
  },
  {
    label: 'a photo over 2048 px',
    kind: 'photo',
    createFile: () => createPhoto({ width: 2049, height: 10 }),
  },
  {
    label: 'a photo as a video',
    kind: 'video',
    createFile: () => createPhoto(),
  },
  {
    label: 'a truncated video',
    kind: 'video',
    createFile: async () =>
      (await createVideo({ durationSec: 60 })).subarray(0, 20_000),
  },
  {
    label: 'a video over 3 minutes',
    kind: 'video',
    createFile: () => createVideo({ durationSec: 181 }),
  },
] as const)(
  '$label is rejected with 422',
  async ({ kind, createFile }, { newsroom }) => {
    expect(await uploadFile(newsroom, kind, await createFile())).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid_media' } },
    });
  },
);

test('a file over the size limit is rejected before its upload', async ({
  newsroom: { owner, orgId },
}) => {
  const response = await owner.post('/media', {
    orgId,
    kind: 'video',
    contentType: 'video/mp4',
    bytes: MEDIA_LIMITS.videoBytes + 1,
  });
  expect(response).toMatchObject({
    status: 413,
    body: { error: { message: 'A video can be up to 200 MB' } },
  });
});

describe('pieces', () => {
  test('resume from the received byte count', async ({ newsroom }) => {
    const photo = await createPhoto();
    const upload = await createUpload(newsroom, 'photo', photo.length);
    await putPiece(upload.uploadUrl, photo, 0, 1000);
    const { body: resumed } = await newsroom.owner.get(`/media/${upload.id}`);
    expect(resumed.receivedBytes).toBe(1000);
    expect(
      (await putPiece(resumed.uploadUrl, photo, 1000)).body.uploadState,
    ).toBe('done');
  });

  test('at the wrong offset give 409', async ({ newsroom }) => {
    const photo = await createPhoto();
    const { uploadUrl } = await createUpload(newsroom, 'photo', photo.length);
    expect((await putPiece(uploadUrl, photo, 1000)).status).toBe(409);
  });

  test('that are shorter than their range are not counted', async ({
    newsroom,
  }) => {
    const upload = await createUpload(newsroom, 'photo', 5000);
    expect(
      (await putBytes(upload.uploadUrl, Buffer.alloc(500), 'bytes 0-999/5000'))
        .status,
    ).toBe(409);
    expect(
      (await newsroom.owner.get(`/media/${upload.id}`)).body.receivedBytes,
    ).toBe(0);
  });

  test('that exceed the declared size give 413', async ({ newsroom }) => {
    const { uploadUrl } = await createUpload(newsroom, 'photo', 1000);
    expect((await putBytes(uploadUrl, Buffer.alloc(3_000_000))).status).toBe(
      413,
    );
  });

  test('sent twice concurrently both report the finished upload', async ({
    newsroom,
  }) => {
    const photo = await createPhoto();
    const { uploadUrl } = await createUpload(newsroom, 'photo', photo.length);
    const responses = await Promise.all([
      putBytes(uploadUrl, photo),
      putBytes(uploadUrl, photo),
    ]);
    expect(responses.map(response => response.body.uploadState)).toEqual([
      'done',
      'done',
    ]);
  });

  test('need a valid signature', async ({ newsroom }) => {
    const { uploadUrl } = await createUpload(newsroom, 'photo', 10);
    expect((await putBytes(`${uploadUrl}x`, Buffer.alloc(10))).status).toBe(
      403,
    );
  });
});
