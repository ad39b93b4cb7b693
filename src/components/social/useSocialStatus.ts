import type { SocialStatus } from '@pressrow/contract/social.type';
import { SECOND } from '@pressrow/contract/time';
import { useCallback, useEffect } from 'react';
import { usePolling } from '@/src/components/ui/usePolling';
import { throttle } from '@/src/libs/throttle';
import { useConsole } from '@/src/providers/console.provider';
import { useRequest } from '@/src/store/useRequest';
import { useSocialService } from './useSocialService';

type StatusRequest = ReturnType<
  typeof useRequest<SocialStatus & { receivedAt: number }>
>;

/** Loads the event's rules, source statuses and auto-post queue. While `isVisible`, polls them and follows item changes. */
export function useSocialStatus(
  isVisible: boolean,
  pollIntervalMs: number,
): StatusRequest {
  const { feed } = useConsole();
  const service = useSocialService();
  const request = useRequest(
    useCallback(
      async () => ({
        ...(await service.fetchStatus()),
        receivedAt: Date.now(),
      }),
      [service],
    ),
  );
  const { reload } = request;
  usePolling(reload, pollIntervalMs, isVisible);

  useEffect(() => {
    if (!isVisible) return;
    const reloadThrottled = throttle(reload, SECOND);
    return feed.listen(changes => {
      if (changes.some(({ type }) => type === 'social.item')) reloadThrottled();
    });
  }, [feed, reload, isVisible]);

  return request;
}
