import type { PostMediaInput, Upload } from '@pressrow/contract/media.type';
import sharp from 'sharp';
import type { Caller } from './caller';
import type { StoryPhoto } from './story.type';

/** Renders `svg` as a JPEG, uploads it, and returns the value for a post's `media`. */
export async function uploadStoryPhoto(
  callApi: Caller,
  orgId: string,
  { svg, ...description }: StoryPhoto,
): Promise<PostMediaInput> {
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  const { id, uploadUrl } = await callApi<Upload>('POST', '/media', {
    orgId,
    kind: 'photo',
    contentType: 'image/jpeg',
    bytes: jpeg.length,
  });
  const response = await fetch(uploadUrl, {
    method: 'PUT',
    body: new Uint8Array(jpeg),
  });
  if (!response.ok)
    throw new Error(
      `Upload of media ${id} returned ${response.status}: ${await response.text()}`,
    );
  return { id, ...description };
}
