import type {
  Analytics,
  AnalyticsRange,
  AnalyticsSnapshot,
} from '@pressrow/contract/analytics.type';
import { SECOND } from '@pressrow/contract/time';
import { useCallback, useEffect, useState } from 'react';
import { usePolling } from '@/src/components/ui/usePolling';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { getAnalytics } from '@/src/service/analytics.service';
import { useRequest } from '@/src/store/useRequest';

interface AnalyticsState {
  analytics: Analytics | null;
  failure: unknown;
  reload(): Promise<void>;
}

const REFRESH_INTERVAL_MS = 15 * SECOND;

/** A snapshot's totals cover 24 hours, so a longer range takes only its `liveViewers`. */
function applySnapshot(
  analytics: Analytics,
  snapshot: AnalyticsSnapshot | null,
): Analytics {
  if (!snapshot || snapshot.at <= analytics.at) return analytics;
  if (analytics.range === '24h') return { ...analytics, ...snapshot };
  return { ...analytics, liveViewers: snapshot.liveViewers };
}

/** Loads the open event's figures for `range`, and keeps them current while `isVisible`. */
export function useAnalytics(
  range: AnalyticsRange,
  isVisible: boolean,
): AnalyticsState {
  const { api } = useNewsroom().session;
  const { event, feed } = useConsole();
  const [snapshot, setSnapshot] = useState<AnalyticsSnapshot | null>(null);
  const { data, failure, reload } = useRequest(
    useCallback(
      () => getAnalytics(api, event.id, range),
      [api, event.id, range],
    ),
  );
  usePolling(reload, REFRESH_INTERVAL_MS, isVisible);

  useEffect(() => {
    if (!isVisible) return;
    return feed.listen(changes => {
      for (const change of changes) {
        if (change.type === 'analytics.snapshot') setSnapshot(change.data);
      }
    });
  }, [feed, isVisible]);

  return { analytics: data && applySnapshot(data, snapshot), failure, reload };
}
