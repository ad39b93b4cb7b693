import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';

export const SOCIAL_TAB: ConsoleTab = {
  key: 'social',
  label: 'social.tab',
  isShown: role => may(role, 'social.curate'),
  Pane: () => null,
};
