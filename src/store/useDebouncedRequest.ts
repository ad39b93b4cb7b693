import { useEffect, useState } from 'react';

interface RequestOutcome<Reply> {
  data: Reply | null;
  failure: unknown;
}

const DEBOUNCE_MS = 400;

/** Calls the memoised `load` once it has stopped changing. The previous outcome stays until the next one arrives. */
export function useDebouncedRequest<Reply>(
  load: () => Promise<Reply>,
): RequestOutcome<Reply> {
  const [outcome, setOutcome] = useState<RequestOutcome<Reply>>({
    data: null,
    failure: null,
  });

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const nextOutcome = await load().then(
        data => ({ data, failure: null }),
        (failure: unknown) => ({ data: null, failure }),
      );
      if (isCurrent) setOutcome(nextOutcome);
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [load]);

  return outcome;
}
