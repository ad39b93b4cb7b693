import { MINUTE } from '@pressrow/contract/time';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { AppContext } from '../../context.type';
import { isSameSecret } from '../../platform/crypto';
import type { GuardedFetch } from '../../platform/guarded-fetch';
import { NotFoundError } from '../../platform/http-error';
import { parseUuid } from '../../platform/validation';
import { signItemImages } from './item.projection';

const MAX_EDGE_PIXELS = { avatar: 96, media: 960 };
const MAX_INPUT_PIXELS = 40_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const CACHE_BYTES = 16 * 1024 * 1024;

/** Re-encoding drops metadata, and guarantees that this server's origin serves nothing but a JPEG. */
async function downloadAsJpeg(
  fetchGuarded: GuardedFetch,
  url: string,
  maxEdge: number,
): Promise<Buffer> {
  const { status, body } = await fetchGuarded(url);
  const image = sharp(body, {
    autoOrient: true,
    limitInputPixels: MAX_INPUT_PIXELS,
  });
  const { format } = await image.metadata();
  if (status !== 200 || !ACCEPTED_FORMATS.includes(format))
    throw new Error(
      `Expected a raster image, received status ${status} and format ${format}`,
    );
  return image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Serves the images of cards, so that a reader's browser contacts no third party. Only an added item's are public. */
export function registerItemImages({
  api,
  db,
  settings,
  social,
}: AppContext): void {
  for (const [kind, maxEdge] of Object.entries(MAX_EDGE_PIXELS)) {
    // Concurrent requests share one download. A failure is cached as an empty buffer.
    const downloads = new LRUCache<string, Buffer>({
      maxSize: CACHE_BYTES,
      sizeCalculation: (jpeg, url) => jpeg.length + url.length,
      ttl: MINUTE,
      ignoreFetchAbort: true,
      fetchMethod: url =>
        downloadAsJpeg(social.fetchGuarded, url, maxEdge).catch(() =>
          Buffer.alloc(0),
        ),
    });

    api.get(`/files/social/:itemId/${kind}.jpg`, async (request, response) => {
      const itemId = parseUuid(request.params.itemId);
      const hasSignature = isSameSecret(
        String(request.query.signature),
        signItemImages(settings.SECRET, String(itemId)),
      );
      const item = await db.queryOptional<{
        sourceUrl: string | null;
        storedJpeg: Buffer | null;
      }>(
        `SELECT ${kind}_url AS "sourceUrl", (SELECT jpeg FROM social_images WHERE item_id = $1 AND kind = $2) AS "storedJpeg"
         FROM social_items JOIN events ON events.id = event_id
         WHERE social_items.id = $1 AND events.deleted_at IS NULL AND (state = 'added' OR $3)`,
        [itemId, kind, hasSignature],
      );
      if (!item?.sourceUrl) throw new NotFoundError('image');
      const jpeg =
        item.storedJpeg ?? (await downloads.forceFetch(item.sourceUrl));
      if (jpeg.length === 0) throw new NotFoundError('image');
      if (!item.storedJpeg)
        await db.execute(
          `INSERT INTO social_images (item_id, kind, jpeg)
           SELECT id, $2, $3 FROM social_items WHERE id = $1 AND state = 'added' FOR SHARE ON CONFLICT DO NOTHING`,
          [itemId, kind, jpeg],
        );
      response
        .set('Cache-Control', 'public, max-age=60')
        .type('jpeg')
        .send(jpeg);
    });
  }
}
