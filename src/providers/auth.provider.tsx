import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createAuth, type Auth } from '@/src/service/auth.service';
import { useObserved } from '@/src/store/useObserved';
import { followAuth, useSession } from '@/src/store/useSession';
import { useDevice, useIsOnline } from './device.provider';
import { requiredContext } from './required-context';

const [AuthContext, useAuth] = requiredContext<Auth>('AuthProvider');
export { useAuth };

/** Draws nothing until the device has said who is signed in, so Sign-in never flashes by. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const [auth] = useState(() => createAuth(device));
  const [isRestored, setIsRestored] = useState(false);
  const session = useSession(state => state.session);
  const isOnline = useIsOnline();
  const isInFront = useObserved(device.foreground);

  useEffect(() => {
    const finish = (): void => setIsRestored(true);
    // A keychain that can't be read leads to Sign-in, which writes it anew.
    auth.restore().then(finish, finish);
    return followAuth(auth);
  }, [auth]);

  useEffect(() => {
    if (isOnline && isInFront) void session?.reloadAccount();
  }, [session, isOnline, isInFront]);

  return <AuthContext value={auth}>{isRestored && children}</AuthContext>;
}
