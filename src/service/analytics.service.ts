import type {
  Analytics,
  AnalyticsRange,
} from '@pressrow/contract/analytics.type';
import type { Api } from './api.service';

export function getAnalytics(
  api: Api,
  eventId: string,
  range: AnalyticsRange,
): Promise<Analytics> {
  return api.get(`/events/${eventId}/analytics`, { range });
}
