import {
  Suspense,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { Image } from 'react-native';
import {
  Camera as KitCamera,
  CameraType,
  type CameraApi,
} from 'react-native-camera-kit';
import type { CameraProps, CapturedMedia } from '@/src/types/device.type';

export function Camera({
  ref,
  facing,
  style,
  onError,
}: CameraProps): ReactElement {
  const camera = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<CapturedMedia> {
      if (!camera.current) throw new Error('The camera is not ready');
      const { uri } = await camera.current.capture();
      // camera-kit's own size is the viewfinder's on Android, and the sensor's on iOS.
      const { width, height } = await Image.getSize(uri);
      return { kind: 'photo', uri, width, height, durationSec: null };
    },
  }));

  // camera-kit loads its view lazily.
  return (
    <Suspense>
      <KitCamera
        ref={camera}
        style={style}
        cameraType={facing === 'front' ? CameraType.Front : CameraType.Back}
        flashMode="off"
        focusMode="on"
        zoomMode="on"
        onError={() => onError()}
      />
    </Suspense>
  );
}
