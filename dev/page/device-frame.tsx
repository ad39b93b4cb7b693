/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { APP_PATH } from '../preview/addresses';

export const SCREEN_SIZES = {
  Phone: { width: 390, height: 844 },
  'Small phone': { width: 320, height: 568 },
  Tablet: { width: 1080, height: 810 },
  'Tablet, portrait': { width: 810, height: 1080 },
};

export type ScreenName = keyof typeof SCREEN_SIZES;

const VERTICAL_MARGIN_PX = 90;
const MAX_WIDTH_SHARE = 0.5;

/** Shows the app at the exact size of `screenName`, scaled down to fit the window. */
export function DeviceFrame({ screenName }: { screenName: ScreenName }): VNode {
  const { width, height } = SCREEN_SIZES[screenName];
  const [windowSize, setWindowSize] = useState({ innerWidth, innerHeight });
  useEffect(() => {
    const updateSize = (): void => setWindowSize({ innerWidth, innerHeight });
    addEventListener('resize', updateSize);
    return () => removeEventListener('resize', updateSize);
  }, []);
  const scale = Math.min(
    1,
    (windowSize.innerHeight - VERTICAL_MARGIN_PX) / height,
    (windowSize.innerWidth * MAX_WIDTH_SHARE) / width,
  );
  return (
    <div
      class="device"
      style={{ width: `${width * scale}px`, height: `${height * scale}px` }}
    >
      <iframe
        title="The app"
        src={APP_PATH}
        width={width}
        height={height}
        style={{ scale: String(scale) }}
      />
    </div>
  );
}
