import type { ConnectionList } from '@pressrow/contract/connection.type';
import { useEffect } from 'react';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { useConnections } from '@/src/store/useConnections';

/** Returns the organisation's connections and keeps them current. Null while loading, and for a moderator. */
export function useConnectionList(): ConnectionList | null {
  const { socket } = useNewsroom();
  const mayRead = useMay('connections.read');

  useEffect(() => {
    if (!mayRead) return;
    const { reload } = useConnections.getState();
    void reload();
    return socket.listen(changes => {
      if (
        changes.some(
          ({ type }) => type === 'ready' || type === 'connections.changed',
        )
      )
        void reload();
    });
  }, [socket, mayRead]);

  return useConnections(state => state.list);
}
