import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { CapturedMedia } from '@/src/types/device.type';
import { readBlob } from './blobs';

type Mp4 = Output<Mp4OutputFormat, BufferTarget>;

function inputOf(file: Blob): Input {
  return new Input({ source: new BlobSource(file), formats: ALL_FORMATS });
}

export async function describeVideo(file: Blob): Promise<CapturedMedia> {
  const track = await inputOf(file).getPrimaryVideoTrack();
  if (!track) throw new Error('The file holds no video');
  return {
    kind: 'video',
    uri: URL.createObjectURL(file),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: await track.computeDuration(),
  };
}

export function newMp4(): Mp4 {
  return new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
}

export function describeMp4({ target }: Mp4): Promise<CapturedMedia> {
  if (!target.buffer) throw new Error('The video was not finished');
  return describeVideo(new Blob([target.buffer], { type: 'video/mp4' }));
}

export async function compressVideo(
  video: CapturedMedia,
  shortEdge: number,
  onProgress: (fraction: number) => void,
): Promise<CapturedMedia> {
  const shortSide = video.width < video.height ? 'width' : 'height';
  const output = newMp4();
  const conversion = await Conversion.init({
    input: inputOf(await readBlob(video.uri)),
    output,
    video: {
      codec: 'avc',
      ...(video[shortSide] > shortEdge && { [shortSide]: shortEdge }),
    },
  });
  conversion.onProgress = onProgress;
  await conversion.execute();
  return describeMp4(output);
}
