/** Runs at once, then at most once an interval. A call made during the wait runs at its end. */
export function throttle(run: () => void, intervalMs: number): () => void {
  let isWaiting = false;
  let isOwed = false;
  return function call(): void {
    isOwed = isWaiting;
    if (isWaiting) return;
    isWaiting = true;
    setTimeout(() => {
      isWaiting = false;
      if (isOwed) call();
    }, intervalMs);
    run();
  };
}
