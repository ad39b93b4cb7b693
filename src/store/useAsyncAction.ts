import { useRef, useState } from 'react';
import { showFailure } from '@/src/libs/toast';

interface AsyncAction {
  isBusy: boolean;
  /** Runs `action` unless an earlier one is still running. Never rejects. */
  runAction(action: () => Promise<unknown>): Promise<void>;
}

/** Tracks one user action at a time. A rejection goes to `onError`, which shows a toast by default. */
export function useAsyncAction(
  onError: (error: unknown) => void = showFailure,
): AsyncAction {
  const [isBusy, setIsBusy] = useState(false);
  // Two taps can arrive before React renders `isBusy`.
  const isRunning = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    await action().catch(onError);
    isRunning.current = false;
    setIsBusy(false);
  }

  return { isBusy, runAction };
}
