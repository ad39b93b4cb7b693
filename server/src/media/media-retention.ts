import type { MediaKind } from '@pressrow/contract/media.type';
import { MINUTE } from '@pressrow/contract/time';
import { addMilliseconds } from '../platform/clock';
import type { Queryable } from '../platform/database';
import { HttpError, RuleViolationError } from '../platform/http-error';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform.type';
import { getMediaDirectory, removeDirectory } from './media-storage';
import type { MediaRow } from './media.projection';

const ERASE_RETRY_DELAY_MS = MINUTE;

interface MediaReference {
  orgId: string;
  mediaIds: string[];
  allowedKinds: MediaKind[];
}

/** Cancels the expiry of `mediaIds` in the transaction `db`. Throws unless each is a finished upload of `orgId`. */
export async function retainMedia(
  db: Queryable,
  { orgId, mediaIds, allowedKinds }: MediaReference,
): Promise<void> {
  if (mediaIds.length === 0) return;
  const rows = await db.queryRows<Pick<MediaRow, 'kind' | 'uploadState'>>(
    `UPDATE media SET erase_at = NULL WHERE id = ANY($1) AND org_id = $2 AND NOT is_deleted
     RETURNING kind, upload_state AS "uploadState"`,
    [mediaIds, orgId],
  );
  if (rows.length < mediaIds.length)
    throw new HttpError(
      404,
      'media_not_found',
      'That upload was not found. Upload the file again',
    );
  if (rows.some(row => !allowedKinds.includes(row.kind))) {
    throw new RuleViolationError(
      'wrong_media_kind',
      'That kind of file cannot be used here',
    );
  }
  if (rows.some(row => row.uploadState !== 'done'))
    throw new RuleViolationError(
      'upload_incomplete',
      'An upload has not finished yet',
    );
}

/** Marks those `mediaIds` that no post references as deleted. The next sweep starts the removal of their files. */
export async function releaseMedia(
  { clock }: Platform,
  db: Queryable,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  // Waits for a concurrent `retainMedia`, so that the next statement sees its `post_media` rows.
  await db.execute('SELECT FROM media WHERE id = ANY($1) FOR UPDATE', [
    mediaIds,
  ]);
  await db.execute(
    `UPDATE media SET is_deleted = true, erase_at = $2
     WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM post_media WHERE media_id = media.id)`,
    [mediaIds, clock.now()],
  );
}

export function createEraseMediaJob({ db, clock, settings }: Platform): Job {
  return {
    name: 'erase_media',
    dueRowsSql: 'SELECT id FROM media WHERE erase_at <= $1',
    async processRow(mediaId) {
      const now = clock.now();
      const media = await db.queryOptional<{ objectKey: string }>(
        'UPDATE media SET is_deleted = true, erase_at = $3 WHERE id = $1 AND erase_at <= $2 RETURNING object_key AS "objectKey"',
        [mediaId, now, addMilliseconds(now, ERASE_RETRY_DELAY_MS)],
      );
      if (!media) return;
      await removeDirectory(getMediaDirectory(settings, media.objectKey));
      await db.execute('DELETE FROM media WHERE id = $1', [mediaId]);
    },
  };
}
