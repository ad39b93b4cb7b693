import { CHAT_LIMITS } from '@pressrow/contract/chat.schema';
import type { ChatMessage, MessageFilter } from '@pressrow/contract/chat.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { matchesFilter } from '@/src/libs/message-filter';
import type { MessageQueue } from '@/src/service/message-queue.service';
import { useObserved } from '@/src/store/useObserved';
import type { DecisionCommand } from './message-commands';

interface SelectionBarProps {
  queue: MessageQueue;
  filter: MessageFilter;
  selectedIds: ReadonlySet<string>;
  /** Null ends selection mode. */
  onSelect(ids: ReadonlySet<string> | null): void;
  onDecide(action: DecisionCommand, messages: ChatMessage[]): void;
}

const BULK_COMMANDS = {
  pending: ['delete', 'hide', 'approve'],
  live: ['delete', 'hide', 'unflag'],
  hidden: ['delete', 'restore'],
  search: ['delete', 'hide'],
} as const;

const BUTTON_VARIANTS = {
  delete: 'outline',
  hide: 'soft-danger',
  approve: 'solid',
  unflag: 'solid',
  restore: 'solid',
} as const;

export function SelectionBar({
  queue,
  filter,
  selectedIds,
  onSelect,
  onDecide,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const rows = (useObserved(queue).items ?? []).filter(row =>
    matchesFilter(row, filter),
  );
  const selectedRows = rows.filter(row => selectedIds.has(row.id));

  function selectRows(messages: ChatMessage[]): void {
    onSelect(
      new Set(messages.slice(0, CHAT_LIMITS.bulkIds).map(row => row.id)),
    );
  }

  return (
    <View className="border-t border-line px-2 pb-2">
      <View className="flex-row flex-wrap items-center justify-end">
        <IconButton
          icon="times"
          label={t('chat.selection.stop')}
          onPress={() => onSelect(null)}
        />
        <Text variant="strong" aria-live="polite" className="grow">
          {t('chat.selection.count', { count: selectedRows.length })}
        </Text>
        <Button
          variant="ghost"
          size="small"
          label={t('chat.selection.all')}
          onPress={() => selectRows(rows)}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('chat.selection.unflagged')}
          onPress={() => selectRows(rows.filter(row => !row.flagged))}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {BULK_COMMANDS[filter.state ?? 'search'].map(command => (
          <Button
            key={command}
            size="small"
            variant={BUTTON_VARIANTS[command]}
            label={t(`chat.actions.${command}`)}
            disabled={selectedRows.length === 0}
            className="grow"
            onPress={() => onDecide(command, selectedRows)}
          />
        ))}
      </View>
    </View>
  );
}
