import {
  MESSAGE_KINDS,
  type MessageFilter,
} from '@pressrow/contract/chat.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import type { SettingsSheet } from './chat-settings.component';

interface ChatMenuProps {
  filter: MessageFilter;
  onChangeFilter(change: MessageFilter): void;
  onOpenSearch(): void;
  onStartSelection(): void;
  onOpenSheet(sheet: SettingsSheet): void;
  onClosed(): void;
}

const KIND_ICONS = { chat: 'comments-o', comment: 'comment-o' } as const;
const SETTINGS_ITEMS = [
  { sheet: 'controls', icon: 'toggle-on' },
  { sheet: 'words', icon: 'font' },
  { sheet: 'bans', icon: 'ban' },
] as const;

export function ChatMenu({
  filter,
  onChangeFilter,
  onOpenSearch,
  onStartSelection,
  onOpenSheet,
  onClosed,
}: ChatMenuProps): ReactNode {
  const { t } = useTranslation();
  const reversedOrder = filter.order === 'oldest' ? 'newest' : 'oldest';
  return (
    <MenuSheet
      title={t('chat.menu')}
      actions={[
        { icon: 'search', label: t('chat.search.open'), onPress: onOpenSearch },
        {
          icon: 'check-square-o',
          label: t('chat.selection.start'),
          onPress: onStartSelection,
        },
        filter.state === 'pending' && {
          icon: 'sort',
          label: t(`chat.filters.${reversedOrder}`),
          onPress: () => onChangeFilter({ order: reversedOrder }),
        },
        ...MESSAGE_KINDS.filter(kind => kind !== filter.kind).map(kind => ({
          icon: KIND_ICONS[kind],
          label: t(`chat.filters.${kind}`),
          onPress: () => onChangeFilter({ kind }),
        })),
        ...SETTINGS_ITEMS.map(({ sheet, icon }) => ({
          icon,
          label: t(`chat.${sheet}.title`),
          onPress: () => onOpenSheet(sheet),
        })),
      ]}
      onClosed={onClosed}
    />
  );
}
