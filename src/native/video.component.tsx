import type { ReactElement } from 'react';
import Player from 'react-native-video';
import type { VideoProps } from '@/src/types/device.type';

export function Video({ uri, style, onError }: VideoProps): ReactElement {
  return (
    <Player
      source={{ uri }}
      style={style}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
    />
  );
}
