import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { useOutbox } from '@/src/providers/outbox.provider';
import { useObserved } from '@/src/store/useObserved';
import type { Navigation } from '@/src/types/route.type';

/** Links to the outbox while it has failed entries or, unless `failedOnly`, queued ones. */
export function OutboxBanner({
  failedOnly = false,
}: {
  failedOnly?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const entries = useObserved(useOutbox().entries);
  const failedCount = entries.filter(entry => entry.failure).length;
  const action = {
    label: t('outbox.view'),
    onPress: (): void => navigation.navigate('Outbox'),
  };
  if (failedCount > 0)
    return (
      <Banner
        tone="danger"
        message={t('outbox.failedCount', { count: failedCount })}
        action={action}
      />
    );
  if (failedOnly || entries.length === 0) return null;
  return (
    <Banner
      icon="paper-plane-o"
      message={t('outbox.queuedCount', { count: entries.length })}
      action={action}
    />
  );
}
