import { rename, rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import type { MediaKind } from '@pressrow/contract/media.type';
import { HttpError, RuleViolationError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';
import {
  getMediaDirectory,
  getTemporaryDirectory,
  readPieces,
  removeDirectory,
  rethrowStorageError,
  writeTemporaryFile,
} from './media-storage';
import { MAIN_FILE_NAMES } from './media.projection';
import { processPhoto } from './photo-processing';
import { getUpload, type UploadRow } from './upload.service';
import { processVideo } from './video-processing';

type ProcessFile = (
  sourcePath: string,
  mediaDirectory: string,
) => Promise<{ width: number; height: number; durationSec?: number }>;

const MAX_PIECE_COUNT = 4000;

const FILE_PROCESSORS: Record<MediaKind, ProcessFile> = {
  photo: processPhoto,
  video: processVideo,
  async attachment(sourcePath, mediaDirectory) {
    await rename(
      sourcePath,
      path.join(mediaDirectory, MAIN_FILE_NAMES.attachment),
    );
    return { width: 0, height: 0 };
  },
};

function createPieceConflict({ receivedBytes }: UploadRow): HttpError {
  return new HttpError(
    409,
    'wrong_piece',
    `Send a whole piece that starts at byte ${receivedBytes}`,
    { extraBody: { receivedBytes } },
  );
}

/** Returns the piece's byte range, with an exclusive `end`. Without `contentRange` it is the whole file. */
function parsePieceRange(
  upload: UploadRow,
  contentRange: string | undefined,
): { start: number; end: number } {
  if (contentRange === undefined) return { start: 0, end: upload.bytes };
  const match = /^bytes (\d+)-(\d+)\/(\d+|\*)$/.exec(contentRange);
  const start = Number(match?.[1]);
  const end = Number(match?.[2]) + 1;
  if (!match || end <= start)
    throw new HttpError(
      400,
      'invalid_range',
      'Content-Range must look like "bytes 0-1023/4096"',
    );
  if (
    end > upload.bytes ||
    ![String(upload.bytes), '*'].includes(String(match[3]))
  )
    throw createPieceConflict(upload);
  return { start, end };
}

/** Yields the body of `request`, and throws unless it is exactly `expectedBytes` long. */
async function* readExactBody(
  request: IncomingMessage,
  upload: UploadRow,
  expectedBytes: number,
): AsyncIterable<Buffer> {
  let byteCount = 0;
  // Destroying the request would close the socket before the error response is sent.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (byteCount > expectedBytes)
      throw new HttpError(
        413,
        'too_large',
        'The file is larger than its declared size',
      );
    yield chunk;
  }
  if (byteCount < expectedBytes) throw createPieceConflict(upload);
}

/** Joins and processes the pieces. The last piece is counted only here, so a crash leaves it to be sent again. */
async function completeUpload(
  { db }: Platform,
  upload: UploadRow,
  mediaDirectory: string,
  lastPiecePath: string,
): Promise<void> {
  const pieceNames = [...upload.pieceNames, path.basename(lastPiecePath)];
  const sourcePath =
    pieceNames.length === 1
      ? lastPiecePath
      : await writeTemporaryFile(
          mediaDirectory,
          readPieces(mediaDirectory, pieceNames),
        );
  try {
    const { width, height, durationSec } = await FILE_PROCESSORS[upload.kind](
      sourcePath,
      mediaDirectory,
    );
    await db.execute(
      `UPDATE media SET upload_state = 'done', received_bytes = bytes, piece_names = '{}', width = $2, height = $3, duration_sec = $4
       WHERE id = $1`,
      [upload.id, width, height, durationSec],
    );
  } catch (error) {
    if (!(error instanceof RuleViolationError)) throw error;
    await db.execute(
      `UPDATE media SET upload_state = 'failed', piece_names = '{}', failure_message = $2 WHERE id = $1 AND upload_state <> 'done'`,
      [upload.id, error.message],
    );
  }
  await removeDirectory(getTemporaryDirectory(mediaDirectory));
}

async function storePiece(
  platform: Platform,
  upload: UploadRow,
  request: IncomingMessage,
): Promise<void> {
  const { start, end } = parsePieceRange(
    upload,
    request.headers['content-range'],
  );
  if (start !== upload.receivedBytes) throw createPieceConflict(upload);
  if (upload.pieceNames.length >= MAX_PIECE_COUNT) {
    throw new RuleViolationError(
      'too_many_pieces',
      `A file can be sent in up to ${MAX_PIECE_COUNT} pieces`,
    );
  }
  const mediaDirectory = getMediaDirectory(platform.settings, upload.objectKey);
  const piecePath = await writeTemporaryFile(
    mediaDirectory,
    readExactBody(request, upload, end - start),
  );
  if (end === upload.bytes)
    return completeUpload(platform, upload, mediaDirectory, piecePath);

  const updatedCount = await platform.db.execute(
    `UPDATE media SET upload_state = 'uploading', received_bytes = $3, piece_names = piece_names || $4::text
     WHERE id = $1 AND received_bytes = $2 AND upload_state IN ('pending', 'uploading')`,
    [upload.id, start, end, path.basename(piecePath)],
  );
  if (updatedCount === 0) {
    await rm(piecePath, { force: true });
    throw createPieceConflict(await getUpload(platform, upload.id));
  }
}

function isInProgress({ uploadState }: UploadRow): boolean {
  return uploadState === 'pending' || uploadState === 'uploading';
}

/** Stores the body of `request` as the next piece of `mediaId`, and returns the upload's new state. */
export async function receivePiece(
  platform: Platform,
  mediaId: string,
  request: IncomingMessage,
): Promise<UploadRow> {
  let upload = await getUpload(platform, mediaId);
  if (isInProgress(upload)) {
    try {
      await storePiece(platform, upload, request);
    } catch (error) {
      // A concurrent retry of the last piece may have finished the upload and removed this request's files.
      if (isInProgress(await getUpload(platform, mediaId)))
        rethrowStorageError(error);
    }
    upload = await getUpload(platform, mediaId);
  }
  if (upload.uploadState === 'failed')
    throw new RuleViolationError(
      'invalid_media',
      String(upload.failureMessage),
    );
  return upload;
}
