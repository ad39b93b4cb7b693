export interface AnalyticsNotice {
  type: 'analytics.snapshot';
  data: unknown;
}
