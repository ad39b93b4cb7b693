import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingState } from '@/src/components/ui/states';
import { useDevice } from '@/src/providers/device.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { createPayoutLink } from '@/src/service/earnings.service';
import { useRequest } from '@/src/store/useRequest';
import type { WebFormDraft } from '@/src/types/device.type';

interface PayoutFormProps {
  draft: WebFormDraft;
  onRetry(): void;
}

/** Requests a signed link, and shows the server's form in a web view. */
export function PayoutForm({ draft, onRetry }: PayoutFormProps): ReactNode {
  const { t } = useTranslation();
  const { WebView } = useDevice();
  const { session, membership } = useNewsroom();
  const linkRequest = useRequest(
    useCallback(
      () => createPayoutLink(session.api, membership.orgId),
      [session.api, membership.orgId],
    ),
  );
  const [isLoaded, setIsLoaded] = useState(false);
  const [loadError, setLoadError] = useState<Error>();

  if (!linkRequest.data || loadError)
    return (
      <PendingState
        failure={loadError ?? linkRequest.failure}
        onRetry={onRetry}
      />
    );
  return (
    <>
      <WebView
        source={{ uri: linkRequest.data.url }}
        title={t('earnings.payout.title')}
        formDraft={draft}
        onLoad={() => setIsLoaded(true)}
        onError={() => setLoadError(new Error('The web view failed to load'))}
      />
      {!isLoaded && (
        <View className="absolute inset-0 bg-surface">
          <PendingState failure={null} onRetry={onRetry} />
        </View>
      )}
    </>
  );
}
