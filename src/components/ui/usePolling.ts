import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice, useIsOnline } from '@/src/providers/device.provider';
import { useObserved } from '@/src/store/useObserved';

/**
 * Calls `reload` immediately, every `intervalMs` and when connectivity changes, while `isEnabled` and the screen is
 * visible. An interval is skipped while the last call is pending. `reload` must be memoised and must not reject.
 */
export function usePolling(
  reload: () => Promise<void>,
  intervalMs: number,
  isEnabled = true,
): void {
  const isFocused = useIsFocused();
  const isForeground = useObserved(useDevice().foreground);
  const isOnline = useIsOnline();
  const isActive = isEnabled && isFocused && isForeground;

  useEffect(() => {
    if (!isActive) return;
    let isPending = false;
    async function pollOnce(): Promise<void> {
      if (isPending) return;
      isPending = true;
      await reload();
      isPending = false;
    }
    void pollOnce();
    const timer = setInterval(pollOnce, intervalMs);
    return () => clearInterval(timer);
  }, [reload, intervalMs, isActive, isOnline]);
}
