import type { Me, Membership } from '@pressrow/contract/account.type';
import { create } from 'zustand';
import type { Auth, AuthState } from '@/src/service/auth.service';
import type { Session } from '@/src/service/session.service';
import type { Unsubscribe } from '@/src/types/device.type';

interface SessionState extends AuthState {
  me: Me | null;
  /** In the chosen organisation. */
  membership: Membership | null;
}

export interface Member {
  session: Session;
  me: Me;
  membership: Membership;
}

export const useSession = create<SessionState>(() => ({
  serverUrl: '',
  session: null,
  wasLost: false,
  me: null,
  membership: null,
}));

/** Changes whenever the server, the user or the organisation does. */
export function scopeOf({ session, membership }: SessionState): string {
  return [session?.serverUrl, session?.userId, membership?.orgId].join();
}

/** For a store's actions. Components have `useNewsroom`. */
export function currentMember(): Member {
  const { session, me, membership } = useSession.getState();
  if (!session || !me || !membership)
    throw new Error('No organisation is open');
  return { session, me, membership };
}

/** Keeps the store in step with who is signed in. */
export function followAuth(auth: Auth): Unsubscribe {
  let leaveAccount: Unsubscribe | undefined;

  function copy(): void {
    const account = auth.current().session?.account.current();
    useSession.setState({
      ...auth.current(),
      me: account?.me ?? null,
      membership:
        account?.me.memberships.find(({ orgId }) => orgId === account.orgId) ??
        null,
    });
  }

  function followAccount(): void {
    leaveAccount?.();
    leaveAccount = auth.current().session?.account.subscribe(copy);
    copy();
  }

  const leaveAuth = auth.subscribe(followAccount);
  followAccount();
  return () => {
    leaveAuth();
    leaveAccount?.();
    useSession.setState(useSession.getInitialState());
  };
}
