import type { ChatMessage } from '@pressrow/contract/chat.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { Pressable } from '@/src/components/ui/pressable';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import { useConsole } from '@/src/providers/console.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import type { IconAction } from '@/src/types/ui.type';
import {
  isChatOpen,
  listCommands,
  toIconAction,
  type MessageCommand,
} from './message-commands';
import { MessageSummary, ReaderDetails } from './reader-details.component';

interface MessageSheetProps {
  message: ChatMessage;
  /** Called once the sheet has closed, so that it can open another. */
  onCommand(command: MessageCommand): void;
  onClosed(): void;
}

const TIMEOUT_MINUTES = [5, 15, 60, 24 * 60];

function CommandTile({
  icon,
  label,
  isDestructive,
  onPress,
}: IconAction): ReactNode {
  return (
    <Pressable
      className="w-1/4 items-center gap-1 p-0.5 sm:flex-1"
      onPress={onPress}
    >
      <Avatar icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <Text variant="label" tone="ink" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** The commands are in the footer, so that they do not move when the reader's record loads. */
export function MessageSheet({
  message,
  onCommand,
  onClosed,
}: MessageSheetProps): ReactNode {
  const [outcome, setOutcome] = useState<MessageCommand | 'dismissed'>();
  const { event } = useConsole();
  const mayWritePosts = useMay('posts.write');
  const commands = listCommands(message, {
    canReply: isChatOpen(event),
    canPromote: mayWritePosts && event.status === 'live',
  });
  const closeSheet = (result: typeof outcome): void =>
    setOutcome(firstResult => firstResult ?? result);
  return (
    <Sheet
      isOpen={!outcome}
      title={message.readerName}
      onClose={() => closeSheet('dismissed')}
      onClosed={() => {
        onClosed();
        if (outcome && outcome !== 'dismissed') onCommand(outcome);
      }}
      footer={
        <View className="-mx-2 flex-row flex-wrap gap-y-1">
          {commands.map(command => (
            <CommandTile
              key={command}
              {...toIconAction(command, () => closeSheet(command))}
            />
          ))}
        </View>
      }
    >
      <MessageSummary message={message} />
      {message.readerId !== null && (
        <ReaderDetails readerId={message.readerId} openMessageId={message.id} />
      )}
    </Sheet>
  );
}

export function TimeoutMenu({
  readerName,
  onSelect,
  onClosed,
}: {
  readerName: string;
  onSelect(minutes: number): void;
  onClosed(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuSheet
      title={t('chat.timeout.title', { name: readerName })}
      actions={TIMEOUT_MINUTES.map(minutes => ({
        icon: 'clock-o',
        label:
          minutes < 60
            ? t('chat.timeout.minutes', { count: minutes })
            : t('chat.timeout.hours', { count: minutes / 60 }),
        onPress: () => onSelect(minutes),
      }))}
      onClosed={onClosed}
    />
  );
}
