import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';

export const CHAT_TAB: ConsoleTab = {
  key: 'chat',
  label: 'chat.tab',
  isShown: role => may(role, 'chat.moderate'),
  Pane: () => null,
};
