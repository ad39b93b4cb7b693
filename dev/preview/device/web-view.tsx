import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { buildFormDraftScript } from '@/src/libs/form-draft-script';
import type { WebFormDraft, WebViewProps } from '@/src/types/device.type';
import { FILL } from './fill';
import { online } from './system-state';

type FrameProps = Omit<WebViewProps, 'source'>;

function InlineFrame({
  html,
  title,
  onLoad,
  onError,
}: FrameProps & { html: string }): ReactElement | null {
  // A frame never reports a failure, so being offline is the only one that can be shown.
  const [isOnline] = useState(online.current);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!isOnline) reportError();
  }, [isOnline]);

  if (!isOnline) return null;
  // `allow-same-origin` would give the scripts the app's origin, and with it the keychain.
  return (
    <iframe
      srcDoc={html}
      sandbox="allow-scripts allow-forms allow-popups"
      title={title}
      style={FILL}
      onLoad={() => onLoad()}
    />
  );
}

async function fetchPage(
  uri: string,
  formBody?: URLSearchParams,
): Promise<string> {
  if (!online.current()) throw new Error('The device is offline');
  const response = await fetch(uri, {
    method: formBody ? 'POST' : 'GET',
    body: formBody,
  });
  if (!response.ok)
    throw new Error(`Expected a 2xx status, received ${response.status}`);
  return response.text();
}

/** Runs the native web view's injected script against `page` from outside its frame, which allows no scripts. */
function bindFormDraft(
  page: Document,
  { values, onChange }: WebFormDraft,
): void {
  const postMessage = (data: string): void => onChange(JSON.parse(data));
  const runScript = new Function(
    'window',
    'document',
    buildFormDraftScript(values),
  );
  runScript({ ReactNativeWebView: { postMessage } }, page);
}

/**
 * A phone's web view is a top-level window, but the server's pages refuse to load in a frame.
 * So the page is fetched and shown without scripts, and its form is posted back to `uri`.
 */
function FetchedFrame({
  uri,
  title,
  formDraft,
  onLoad,
  onError,
}: FrameProps & { uri: string }): ReactElement | null {
  const [html, setHtml] = useState<string>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetchPage(uri).then(setHtml, () => reportError());
  }, [uri]);

  function submitForm(event: SubmitEvent): void {
    event.preventDefault();
    const formBody = new URLSearchParams();
    const form = event.target as HTMLFormElement;
    for (const { name, value } of form.querySelectorAll<HTMLInputElement>(
      '[name]',
    ))
      formBody.append(name, value);
    fetchPage(uri, formBody).then(setHtml, () => onError());
  }

  if (html === undefined) return null;
  return (
    <iframe
      srcDoc={html}
      sandbox="allow-forms allow-same-origin"
      title={title}
      style={FILL}
      onLoad={({ currentTarget }) => {
        const page = currentTarget.contentDocument!;
        page.addEventListener('submit', submitForm);
        if (formDraft) bindFormDraft(page, formDraft);
        onLoad();
      }}
    />
  );
}

export function WebView({ source, ...props }: WebViewProps): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      {'uri' in source ? (
        <FetchedFrame uri={source.uri} {...props} />
      ) : (
        <InlineFrame html={source.html} {...props} />
      )}
    </View>
  );
}
