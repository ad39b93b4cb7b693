import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';
import { AnalyticsPane } from './analytics-pane.component';

export const ANALYTICS_TAB: ConsoleTab = {
  key: 'analytics',
  label: 'analytics.tab',
  isShown: role => may(role, 'analytics.read'),
  Pane: AnalyticsPane,
};
