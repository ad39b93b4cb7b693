import { useCallback, useEffect, useRef, useState } from 'react';

interface Outcome<Reply> {
  /** Null until the first reply. A failed reload keeps the last one. */
  data: Reply | null;
  failure: unknown;
}

const WAITING = { data: null, failure: null };

/** Loads what one screen alone needs. Give it a memoised function: a new one starts afresh. */
export function useRequest<Reply>(
  load: () => Promise<Reply>,
): Outcome<Reply> & { reload(): Promise<void> } {
  const [outcome, setOutcome] = useState<Outcome<Reply>>(WAITING);
  const requests = useRef(0);

  const reload = useCallback(async () => {
    const request = ++requests.current;
    setOutcome(last => ({ ...last, failure: null }));
    const result = await load().then(
      data => ({ data }),
      (failure: unknown) => ({ failure }),
    );
    if (request === requests.current)
      setOutcome(last => ({ ...last, ...result }));
  }, [load]);

  useEffect(() => {
    setOutcome(WAITING);
    void reload();
  }, [reload]);

  return { ...outcome, reload };
}
