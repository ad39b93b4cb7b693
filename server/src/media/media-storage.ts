import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { generateKey } from '../platform/crypto';
import { HttpError } from '../platform/http-error';
import type { Settings } from '../platform/settings';

export function getMediaDirectory(
  { MEDIA_DIR }: Settings,
  objectKey: string,
): string {
  return path.join(MEDIA_DIR, objectKey);
}

/** Holds an upload's pieces and temporary files. It is removed when the upload ends. */
export function getTemporaryDirectory(mediaDirectory: string): string {
  return path.join(mediaDirectory, 'tmp');
}

export async function createTemporaryPath(
  mediaDirectory: string,
): Promise<string> {
  const temporaryDirectory = getTemporaryDirectory(mediaDirectory);
  await mkdir(temporaryDirectory, { recursive: true });
  return path.join(temporaryDirectory, generateKey());
}

/** Streams `chunks` into a new temporary file, syncs it to disk and returns its path. */
export async function writeTemporaryFile(
  mediaDirectory: string,
  chunks: AsyncIterable<Buffer> | Buffer[],
): Promise<string> {
  const filePath = await createTemporaryPath(mediaDirectory);
  try {
    await pipeline(chunks, createWriteStream(filePath, { flush: true }));
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
  return filePath;
}

/** Replaces `fileName` atomically, so that a partial file is never served. */
export async function writeMediaFile(
  mediaDirectory: string,
  fileName: string,
  content: Buffer,
): Promise<void> {
  await rename(
    await writeTemporaryFile(mediaDirectory, [content]),
    path.join(mediaDirectory, fileName),
  );
}

export async function* readPieces(
  mediaDirectory: string,
  pieceNames: string[],
): AsyncIterable<Buffer> {
  for (const name of pieceNames)
    yield* createReadStream(
      path.join(getTemporaryDirectory(mediaDirectory), name),
    );
}

export function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

export function isSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/** Rethrows a file system `error` as a 503, and any other unchanged. */
export function rethrowStorageError(error: unknown): never {
  if (!isSystemError(error)) throw error;
  throw new HttpError(
    503,
    'storage_unavailable',
    'The server cannot store files right now. Try again shortly',
    {
      cause: error,
      retryAfterSec: 5,
    },
  );
}
