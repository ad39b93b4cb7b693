import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';
import { SocialPane } from './social-pane.component';
import { useUnseenItemCount } from './useUnseenItems';

export const SOCIAL_TAB: ConsoleTab = {
  key: 'social',
  label: 'social.tab',
  isShown: role => may(role, 'social.curate'),
  useCount: useUnseenItemCount,
  Pane: SocialPane,
};
