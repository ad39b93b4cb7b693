import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '@/src/types/device.type';
import { FILL } from './fill';
import { online } from './system-state';

const SANDBOX = 'allow-scripts allow-forms allow-popups';

export function WebView({
  source,
  title,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  // A frame never reports a failure, so being offline is the only one that can be shown.
  const [reachable] = useState(online.current);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    if (!reachable) fail();
  }, [reachable]);

  // Inline HTML would share the app's origin, and with it the keychain.
  const page =
    'uri' in source
      ? { src: source.uri, sandbox: `${SANDBOX} allow-same-origin` }
      : { srcDoc: source.html, sandbox: SANDBOX };

  return (
    <View style={{ flex: 1 }}>
      {reachable && (
        <iframe {...page} title={title} style={FILL} onLoad={() => onLoad()} />
      )}
    </View>
  );
}
