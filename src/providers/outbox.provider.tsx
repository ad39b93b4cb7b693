import {
  useEffect,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { openOutbox, type Outbox } from '@/src/service/outbox/outbox.service';
import type { Session } from '@/src/service/session.service';
import { useSession } from '@/src/store/useSession';
import { requiredContext } from './required-context';

const [OutboxContext, useOutbox] = requiredContext<Outbox>('OutboxProvider');
export { useOutbox };

interface OutboxProviderProps {
  /** Shown while the outbox is read from disk, and when that fails. */
  Fallback: ComponentType<{ failure: unknown; onRetry(): void }>;
}

interface OpenResult {
  session: Session;
  outbox?: Outbox;
  failure?: unknown;
}

/** Keeps the signed-in user's outbox sending, whichever screen is open. */
export function OutboxProvider({
  Fallback,
  children,
}: PropsWithChildren<OutboxProviderProps>): ReactNode {
  const session = useSession(state => state.session);
  const [result, setResult] = useState<OpenResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!session) return;
    const opening: Promise<OpenResult> = openOutbox(session).then(
      outbox => ({ session, outbox }),
      (failure: unknown) => ({ session, failure }),
    );
    let isCurrent = true;
    void opening.then(opened => isCurrent && setResult(opened));
    return () => {
      isCurrent = false;
      void opening.then(({ outbox }) => outbox?.close());
    };
  }, [session, retryCount]);

  const { outbox = null, failure = null } =
    result?.session === session ? result : {};
  if (session && !outbox)
    return (
      <Fallback
        failure={failure}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    );
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
