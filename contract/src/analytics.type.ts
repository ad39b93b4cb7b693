export const ANALYTICS_RANGES = ['24h', '7d', '30d'] as const;
export type AnalyticsRange = (typeof ANALYTICS_RANGES)[number];

export const MAX_POST_IDS_PER_REPORT = 500;

/** What the embed sends about one page view. Repeating a report changes nothing. */
export interface VisitReport {
  visitId: string;
  /** The running total of seconds for which the page was visible. */
  seconds: number;
  /** Posts that entered the viewport. Ids from earlier reports may be left out. */
  postIds: string[];
}

export interface AnalyticsTotals {
  pageViews: number;
  avgSessionSec: number;
  chatMessages: number;
  newReaders: number;
}

export interface AnalyticsSnapshot extends AnalyticsTotals {
  eventId: string;
  at: string;
  liveViewers: number;
}

export interface SeriesPoint extends AnalyticsTotals {
  /** The start of the point's interval. */
  at: string;
}

export interface TopPost {
  id: string;
  /** Empty for a post without text. */
  summary: string;
  publishedAt: string;
  views: number;
}

export interface Analytics extends AnalyticsSnapshot {
  range: AnalyticsRange;
  /** The length of each point's interval. */
  intervalHours: number;
  /** Oldest first, without gaps. */
  series: SeriesPoint[];
  /** Most viewed first. */
  topPosts: TopPost[];
}

/** Covers the last 24 hours. */
export interface AnalyticsNotice {
  type: 'analytics.snapshot';
  data: AnalyticsSnapshot;
}
