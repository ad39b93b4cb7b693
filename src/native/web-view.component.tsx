import type { ReactElement } from 'react';
import {
  WebView as SystemWebView,
  type WebViewMessageEvent,
} from 'react-native-webview';
import { buildFormDraftScript } from '@/src/libs/form-draft-script';
import type { WebViewProps } from '@/src/types/device.type';
import { links } from './links';
import { destinationOf, isWebAddress } from './web-navigation';

/** The library hands any address outside this list to the system, unasked. `destinationOf` decides instead. */
const EVERY_ORIGIN = ['*'];

export function WebView({
  source,
  title,
  formDraft,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const fail = (): void => onError();
  const handleMessage = ({ nativeEvent }: WebViewMessageEvent): void =>
    formDraft?.onChange(JSON.parse(nativeEvent.data));
  return (
    <SystemWebView
      source={source}
      accessibilityLabel={title}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={navigation => {
        const destination = destinationOf(navigation, 'html' in source);
        if (destination === 'browser') void links.open(navigation.url);
        return destination === 'view';
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isWebAddress(targetUrl)) void links.open(targetUrl);
      }}
      injectedJavaScript={formDraft && buildFormDraftScript(formDraft.values)}
      onMessage={formDraft && handleMessage}
      onLoad={() => onLoad()}
      onError={fail}
      onHttpError={fail}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
