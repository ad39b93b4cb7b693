import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayoutForm } from '@/src/components/earnings/payout-form.component';
import { Screen } from '@/src/components/ui/screen';

export function PayoutPage(): ReactNode {
  const { t } = useTranslation();
  // A retry remounts the form, which requests a new link in case the last one expired.
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen title={t('earnings.payout.title')}>
      <PayoutForm
        key={retryCount}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  );
}
