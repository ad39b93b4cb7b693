import { CanvasSource, QUALITY_MEDIUM } from 'mediabunny';
import type { CapturedMedia } from '@/src/types/device.type';
import { element } from './element';
import { drawScene } from './scene';
import { systemDialog } from './system-dialog';
import { describeMp4, newMp4 } from './videos';

const FRAME_SECONDS = 1 / 15;
const SHORTEST_SECONDS = 1;

/** The system's video camera: films the drawn scene as 1080p H.264 until it is stopped or time is up. */
export async function recordVideo(
  maxSeconds: number,
): Promise<CapturedMedia | null> {
  const canvas = element('canvas', { width: 1920, height: 1080 });
  const timer = element('div', { role: 'timer' });
  const output = newMp4();
  const frames = new CanvasSource(canvas, {
    codec: 'avc',
    bitrate: QUALITY_MEDIUM,
  });
  output.addVideoTrack(frames);
  await output.start();

  let stopAt = maxSeconds - FRAME_SECONDS;
  const accepted = systemDialog({
    title: 'Recording video',
    content: [canvas, timer],
    confirmText: 'Use video',
    cancelText: 'Cancel',
  }).finally(() => {
    stopAt = SHORTEST_SECONDS;
  });

  const startedAt = performance.now();
  let seconds = 0;
  while (seconds < stopAt) {
    drawScene(canvas);
    timer.textContent = `${Math.round(seconds)} s of ${maxSeconds} s`;
    await frames.add(seconds, FRAME_SECONDS);
    await new Promise(resolve => setTimeout(resolve, FRAME_SECONDS * 1000));
    // A busy machine drops frames, but never so many that the film is a single still.
    seconds = Math.min(
      (performance.now() - startedAt) / 1000,
      seconds + SHORTEST_SECONDS / 4,
    );
  }
  await output.finalize();
  return (await accepted) ? describeMp4(output) : null;
}
