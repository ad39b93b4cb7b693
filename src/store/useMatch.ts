import type { Match } from '@pressrow/contract/sports.type';
import { useCallback } from 'react';
import { fetchMatch } from '@/src/service/sports.service';
import { useRequest } from './useRequest';
import { currentMember } from './useSession';

/** Loads the match `matchId`. `data` is null without an id, and until that match has loaded. */
export function useMatch(
  matchId: string | null | undefined,
): ReturnType<typeof useRequest<Match | null>> {
  return useRequest(
    useCallback(
      async () =>
        matchId ? fetchMatch(currentMember().session.api, matchId) : null,
      [matchId],
    ),
  );
}
