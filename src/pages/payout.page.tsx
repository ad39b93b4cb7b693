import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PayoutForm } from '@/src/components/earnings/payout-form.component';
import { useLeaveGuard } from '@/src/components/ui/leave-guard';
import { Screen } from '@/src/components/ui/screen';
import type { WebFormDraft } from '@/src/types/device.type';

export function PayoutPage(): ReactNode {
  const { t } = useTranslation();
  // A retry remounts the form, which requests a new link in case the last one expired.
  const [retryCount, setRetryCount] = useState(0);
  const [unsavedValues, setUnsavedValues] =
    useState<WebFormDraft['values']>(null);
  useLeaveGuard(unsavedValues !== null);
  return (
    <Screen title={t('earnings.payout.title')}>
      <PayoutForm
        key={retryCount}
        draft={{ values: unsavedValues, onChange: setUnsavedValues }}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  );
}
