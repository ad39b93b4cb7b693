import { useState, type ReactNode } from 'react';
import { Banner } from '@/src/components/ui/banner';
import { failureText } from '@/src/libs/i18n';
import { useAsyncAction } from '@/src/store/useAsyncAction';

/** Like `useAsyncAction`, but a failure becomes `errorBanner`, because a toast would show behind a sheet. */
export function useSheetAction(): ReturnType<typeof useAsyncAction> & {
  errorBanner: ReactNode;
} {
  const [error, setError] = useState<unknown>(null);
  const { isBusy, runAction } = useAsyncAction(setError);
  return {
    isBusy,
    errorBanner: error !== null && (
      <Banner tone="danger" message={failureText(error)} isInset />
    ),
    runAction(action) {
      setError(null);
      return runAction(action);
    },
  };
}
