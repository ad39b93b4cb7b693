import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';

export const PLAY_BY_PLAY_TAB: ConsoleTab = {
  key: 'play-by-play',
  label: 'sports.tab',
  isShown: role => may(role, 'incidents.decide'),
  Pane: () => null,
};
