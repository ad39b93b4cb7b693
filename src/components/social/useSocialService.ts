import { useMemo } from 'react';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import {
  createSocialService,
  type SocialService,
} from '@/src/service/social.service';

export function useSocialService(): SocialService {
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  return useMemo(
    () => createSocialService(api, feed, event.id),
    [api, feed, event.id],
  );
}
