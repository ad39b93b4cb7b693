import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoProps } from '@/src/types/device.type';
import { FILL } from './fill';

export function Video({ uri, style, onError }: VideoProps): ReactElement {
  return (
    <View style={style}>
      <video
        src={uri}
        style={FILL}
        onError={() => onError()}
        autoPlay
        controls
        playsInline
      />
    </View>
  );
}
