import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { HttpError, RuleViolationError } from '../platform/http-error';
import { createTemporaryPath, isSystemError } from './media-storage';
import { MAIN_FILE_NAMES } from './media.projection';

interface VideoMetadata {
  width: number;
  height: number;
  durationSec: number;
}

// Small buffers are freed by minor garbage collections, which keeps a 200 MB video under 100 MB of memory.
const READ_CACHE_BYTES = 1024 * 1024;
const WRITE_CHUNK_BYTES = 256 * 1024;

async function readMetadata(input: Input): Promise<VideoMetadata> {
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await track.getCodec()))
    throw new Error('The input has no video track with a known codec');
  const durationSec = await input.computeDuration();
  const declaredDurationSec =
    (await input.getDurationFromMetadata()) ?? durationSec;
  if (durationSec < declaredDurationSec - 1)
    throw new Error(
      `The input is truncated at ${durationSec} s of ${declaredDurationSec} s`,
    );
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: Math.round(durationSec),
  };
}

/** Copies the primary video and audio tracks without re-encoding. Empty `tags` drop all metadata, location included. */
async function remuxVideo(input: Input, outputPath: string): Promise<void> {
  // `fastStart` would buffer the whole file in memory.
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new FilePathTarget(outputPath, { chunkSize: WRITE_CHUNK_BYTES }),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tags: {},
      tracks: 'primary',
      showWarnings: false,
    });
    if (conversion.discardedTracks.length > 0)
      throw new Error('A primary track cannot be stored in MP4');
    await conversion.execute();
  } catch (error) {
    await output.cancel();
    throw error;
  }
  const file = await open(outputPath);
  await file.sync().finally(() => file.close());
}

/** Writes `sourcePath` into `mediaDirectory` as an MP4 without metadata. */
export async function processVideo(
  sourcePath: string,
  mediaDirectory: string,
): Promise<VideoMetadata> {
  const outputPath = await createTemporaryPath(mediaDirectory);
  const input = new Input({
    source: new FilePathSource(sourcePath, { maxCacheSize: READ_CACHE_BYTES }),
    formats: [MP4, QTFF, WEBM],
  });
  try {
    const metadata = await readMetadata(input);
    if (metadata.durationSec > MEDIA_LIMITS.videoSeconds) {
      throw new RuleViolationError(
        'invalid_media',
        `A video can be up to ${MEDIA_LIMITS.videoSeconds / 60} minutes long`,
      );
    }
    await remuxVideo(input, outputPath);
    await rename(outputPath, path.join(mediaDirectory, MAIN_FILE_NAMES.video));
    return metadata;
  } catch (error) {
    if (error instanceof HttpError || isSystemError(error)) throw error;
    throw new RuleViolationError(
      'invalid_media',
      'That file is not a video that can be published. Use MP4 or MOV',
    );
  } finally {
    input.dispose();
  }
}
