import type { ConnectionList } from '@pressrow/contract/connection.type';
import { fetchConnections } from '@/src/service/connection.service';
import { createScoped } from './createScoped';
import { currentMember } from './useSession';

interface ConnectionsState {
  list: ConnectionList | null;
  failure: unknown;
  /** Never rejects. */
  reload(): Promise<void>;
}

/** The list is cached on the device, so that the composer has its cross-post toggles offline. */
export const useConnections = createScoped<ConnectionsState>(set => {
  let requestCount = 0;
  return {
    list: null,
    failure: null,
    async reload() {
      const { session, membership } = currentMember();
      const cacheKey = `${membership.orgId}/connections`;
      const requestNumber = ++requestCount;
      const cachedList = await session.cache.read<ConnectionList>(cacheKey);
      set(({ list }) => ({ list: list ?? cachedList, failure: null }));
      try {
        const list = await fetchConnections(session.api, membership.orgId);
        if (requestNumber !== requestCount) return;
        set({ list });
        session.cache.write(cacheKey, list);
      } catch (failure) {
        if (requestNumber === requestCount) set({ failure });
      }
    },
  };
});
