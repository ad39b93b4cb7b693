import { may } from '@pressrow/contract/roles';
import type { ConsoleTab } from '@/src/types/console.type';
import { ChatPane } from './chat-pane.component';
import { useMessageCounts } from './useMessageCounts';

export const CHAT_TAB: ConsoleTab = {
  key: 'chat',
  label: 'chat.tab',
  isShown: role => may(role, 'chat.moderate'),
  useCount: () => useMessageCounts()?.pending ?? 0,
  Pane: ChatPane,
};
