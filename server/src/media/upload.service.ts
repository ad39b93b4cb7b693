import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import type {
  MediaKind,
  NewUpload,
  Upload,
} from '@pressrow/contract/media.type';
import { DAY, HOUR } from '@pressrow/contract/time';
import { addMilliseconds } from '../platform/clock';
import { generateKey } from '../platform/crypto';
import {
  HttpError,
  NotFoundError,
  RuleViolationError,
} from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import { createSignedUrl } from '../platform/signed-url';
import { MEDIA_COLUMNS, toMediaRef, type MediaRow } from './media.projection';

export interface UploadRow extends MediaRow {
  fileName: string | null;
  pieceNames: string[];
  failureMessage: string | null;
}

const UPLOAD_COLUMNS = `${MEDIA_COLUMNS}, file_name AS "fileName", piece_names AS "pieceNames",
  failure_message AS "failureMessage"`;
const UNREFERENCED_TTL_MS = 7 * DAY;
const UPLOAD_URL_TTL_MS = DAY;
const DOWNLOAD_URL_TTL_MS = HOUR;

const KIND_RULES: Record<
  MediaKind,
  { label: string; maxBytes: number; contentType: RegExp }
> = {
  photo: {
    label: 'A photo',
    maxBytes: MEDIA_LIMITS.photoBytes,
    contentType: /^image\/(?!svg)/i,
  },
  video: {
    label: 'A video',
    maxBytes: MEDIA_LIMITS.videoBytes,
    contentType: /^video\//i,
  },
  attachment: {
    label: 'An attachment',
    maxBytes: MEDIA_LIMITS.attachmentBytes,
    contentType: /./,
  },
};

/** Returns the signed, expiring URL of the attachment `mediaId`. */
export function createDownloadUrl(platform: Platform, mediaId: string): string {
  return createSignedUrl(
    platform,
    `/downloads/${mediaId}`,
    DOWNLOAD_URL_TTL_MS,
  );
}

export function toUpload(
  platform: Platform,
  { fileName, pieceNames, failureMessage, ...row }: UploadRow,
): Upload {
  const media = toMediaRef(platform.settings, row);
  const isDownloadable =
    row.kind === 'attachment' && row.uploadState === 'done';
  return {
    ...media,
    url: isDownloadable ? createDownloadUrl(platform, row.id) : media.url,
    uploadUrl: createSignedUrl(
      platform,
      `/uploads/${row.id}`,
      UPLOAD_URL_TTL_MS,
    ),
  };
}

export async function createUpload(
  { db, clock }: Platform,
  { orgId, kind, contentType, bytes, fileName }: NewUpload,
): Promise<UploadRow> {
  const rule = KIND_RULES[kind];
  if (bytes > rule.maxBytes)
    throw new HttpError(
      413,
      'too_large',
      `${rule.label} can be up to ${rule.maxBytes / 2 ** 20} MB`,
    );
  if (!rule.contentType.test(contentType))
    throw new RuleViolationError(
      'invalid_media',
      `That file is not a ${kind}`,
      'contentType',
    );
  return db.queryOne(
    `INSERT INTO media (org_id, kind, object_key, file_name, bytes, erase_at) VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${UPLOAD_COLUMNS}`,
    [
      orgId,
      kind,
      generateKey(),
      fileName,
      bytes,
      addMilliseconds(clock.now(), UNREFERENCED_TTL_MS),
    ],
  );
}

export async function getUpload(
  { db }: Platform,
  mediaId: string,
): Promise<UploadRow> {
  const row = await db.queryOptional<UploadRow>(
    `SELECT ${UPLOAD_COLUMNS} FROM media WHERE id = $1 AND NOT is_deleted`,
    [mediaId],
  );
  if (!row) throw new NotFoundError('upload');
  return row;
}
