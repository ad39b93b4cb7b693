import type { Observed } from '@/src/types/device.type';

function waitForForeground(foreground: Observed<boolean>): Promise<void> {
  if (foreground.current()) return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = foreground.subscribe(isInForeground => {
      if (!isInForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Runs `operation`. If it fails after the app has been in the background, runs it again once `foreground` is true. */
export async function retryInForeground<Result>(
  foreground: Observed<boolean>,
  operation: () => Promise<Result>,
): Promise<Result> {
  let wasInBackground = !foreground.current();
  const unsubscribe = foreground.subscribe(isInForeground => {
    if (!isInForeground) wasInBackground = true;
  });
  try {
    return await operation();
  } catch (error) {
    if (!wasInBackground) throw error;
  } finally {
    unsubscribe();
  }
  await waitForForeground(foreground);
  return retryInForeground(foreground, operation);
}
