import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/src/components/ui/banner';
import { Button } from '@/src/components/ui/button';
import { FullScreenModal } from '@/src/components/ui/full-screen-modal';
import { Spinner } from '@/src/components/ui/spinner';
import { useDevice } from '@/src/providers/device.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';

interface EmbedModalProps {
  title: string;
  embedUrl: string;
  onOpenInBrowser(): void;
  onClose(): void;
}

/** The frame needs a parent page, because YouTube's player refuses a request without a Referer. */
function buildEmbedHtml(embedUrl: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width, initial-scale=1">
    <iframe src="${embedUrl.replaceAll('"', '%22')}" allowfullscreen referrerpolicy="strict-origin-when-cross-origin"
      style="position: fixed; inset: 0; width: 100%; height: 100%; border: 0; background: white"></iframe>`;
}

export function EmbedModal({
  title,
  embedUrl,
  onOpenInBrowser,
  onClose,
}: EmbedModalProps): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const { serverUrl } = useNewsroom().session;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <View className="flex-1">
        {status === 'failed' ? (
          <Banner
            tone="danger"
            message={t('social.card.embedFailed')}
            action={{
              label: t('common.retry'),
              onPress: () => setStatus('loading'),
            }}
          />
        ) : (
          <WebView
            title={title}
            source={{ html: buildEmbedHtml(embedUrl), baseUrl: serverUrl }}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        )}
        {status === 'loading' && (
          <View className="absolute inset-0 items-center justify-center">
            <Spinner size="large" />
          </View>
        )}
      </View>
      <Button
        variant="header"
        icon="external-link"
        label={t('social.card.openInBrowser')}
        onPress={onOpenInBrowser}
      />
    </FullScreenModal>
  );
}
