import { may, type Permission } from '@pressrow/contract/roles';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createSocket, type Socket } from '@/src/service/socket.service';
import { useEvents } from '@/src/store/useEvents';
import { useSession, type Member } from '@/src/store/useSession';
import { requiredContext } from './required-context';

interface Newsroom extends Member {
  /** The organisation's socket. It has no catch-up: load again on `ready`. */
  socket: Socket;
}

const [NewsroomContext, useNewsroom] = requiredContext<Newsroom>(
  'An open organisation',
);
export { useNewsroom };

export function useMay(permission: Permission): boolean {
  return may(useNewsroom().membership.role, permission);
}

/** Keeps the chosen organisation's socket open, and its events current. */
export function NewsroomProvider({ children }: PropsWithChildren): ReactNode {
  const { session, me, membership } = useSession();
  const orgId = membership?.orgId;
  const socket = useMemo(
    () => (session && orgId ? createSocket(session, 'orgId', orgId) : null),
    [session, orgId],
  );
  const newsroom = useMemo(
    () =>
      session &&
      me &&
      membership &&
      socket && { session, me, membership, socket },
    [session, me, membership, socket],
  );

  useEffect(() => {
    if (!socket) return;
    const { loadCache, applyChanges } = useEvents.getState();
    void loadCache();
    const subscriptions = [
      socket.listen(applyChanges),
      // The role may have changed while there was no socket to say so.
      socket.connection.subscribe(connection => {
        if (connection === 'ready') void session?.reloadAccount();
      }),
      socket.open(),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [socket, session]);

  return <NewsroomContext value={newsroom}>{children}</NewsroomContext>;
}
