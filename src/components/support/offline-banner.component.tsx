import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { useIsOnline } from '@/src/providers/device.provider';

/** Replaces `ConnectionLine` on the staff pages, which have no socket. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner tone="warning" icon="plane" message={t('common.offlineLine')} />
  );
}
