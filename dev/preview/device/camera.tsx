import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import type { CameraHandle, CameraProps } from '@/src/types/device.type';
import { element } from './element';
import { FILL } from './fill';
import { saveAsJpeg } from './photos';
import { drawScene } from './scene';

const FRAME_MS = 66;

const shutter: CameraHandle = {
  takePhoto() {
    // Larger than the app may send, as a phone's photos are.
    const sensor = element('canvas', { width: 3200, height: 2400 });
    drawScene(sensor);
    return saveAsJpeg(sensor);
  },
};

export function Camera({ ref, facing, style }: CameraProps): ReactElement {
  const viewfinder = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => shutter, []);
  useEffect(() => {
    const timer = setInterval(() => {
      if (viewfinder.current) drawScene(viewfinder.current);
    }, FRAME_MS);
    return (): void => clearInterval(timer);
  }, []);

  return (
    <View style={style}>
      <canvas
        ref={viewfinder}
        role="img"
        aria-label={`Viewfinder, ${facing} camera`}
        width={960}
        height={720}
        style={{
          ...FILL,
          objectFit: 'cover',
          scale: facing === 'front' ? '-1 1' : 'none',
        }}
      />
    </View>
  );
}
