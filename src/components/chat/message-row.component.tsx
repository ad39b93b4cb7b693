import type { ChatMessage } from '@pressrow/contract/chat.type';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { SwipeRow } from '@/src/components/ui/swipe-row';
import { Text } from '@/src/components/ui/text';
import { formatTime } from '@/src/libs/time';
import {
  getQuickCommands,
  toIconAction,
  type MessageCommand,
} from './message-commands';
import {
  ContextLine,
  formatMessageStatus,
  MessageContent,
} from './message-content.component';

export interface MessageRowHandlers {
  onOpen(message: ChatMessage): void;
  onToggleSelected(message: ChatMessage): void;
  onCommand(command: MessageCommand, message: ChatMessage): void;
}

interface MessageRowProps extends MessageRowHandlers {
  message: ChatMessage;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  /** A colleague's decision took it out of the list, where it keeps its height until the list is released. */
  isRetained: boolean;
  /** For a list that mixes states. */
  showsState: boolean;
  canReply: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  isSelected,
  isRetained,
  showsState,
  canReply,
  onOpen,
  onToggleSelected,
  onCommand,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const hasActions = !isSelecting && !isRetained;
  const { accept, reject } = getQuickCommands(message, canReply);
  const acceptAction =
    accept && toIconAction(accept, () => onCommand(accept, message));
  const rejectAction = toIconAction(reject, () => onCommand(reject, message));
  const showsStatus = !isRetained && (showsState || message.decision !== null);
  return (
    <SwipeRow
      leading={acceptAction}
      trailing={rejectAction}
      disabled={!hasActions}
    >
      {/* The key stops a press or focus from carrying over to the next message when the list recycles this row. */}
      <View
        key={message.id}
        role="article"
        className={`border-b border-line ${isSelected ? 'bg-tint' : 'bg-surface'}`}
      >
        <Pressable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          accessibilityHint={hasActions ? t('chat.row.open') : undefined}
          disabled={isRetained}
          className={`gap-1 py-2 pl-4 pr-28 ${isRetained ? 'opacity-40' : ''}`}
          onPress={() =>
            isSelecting ? onToggleSelected(message) : onOpen(message)
          }
        >
          <View className="flex-row items-baseline gap-2">
            <Text
              variant="strong"
              numberOfLines={1}
              className="max-w-[60%] shrink-0"
            >
              {message.readerName}
            </Text>
            <ContextLine>
              {showsStatus
                ? formatMessageStatus(message)
                : formatTime(message.createdAt)}
            </ContextLine>
          </View>
          <MessageContent message={message} />
        </Pressable>
        {/* A fixed offset from the top puts the next row's buttons under the same thumb position. */}
        <View
          pointerEvents={hasActions ? 'box-none' : 'none'}
          className={`absolute right-2 top-3 min-h-[44px] w-24 flex-row items-center gap-2 ${hasActions ? '' : 'justify-end'}`}
        >
          {hasActions && (
            <>
              <IconButton
                variant="soft-danger"
                icon={rejectAction.icon}
                label={rejectAction.label}
                onPress={rejectAction.onPress}
              />
              {acceptAction && (
                <IconButton
                  variant={accept === 'reply' ? 'soft' : 'solid'}
                  {...acceptAction}
                />
              )}
            </>
          )}
          {isRetained && (
            <Text
              variant="label"
              numberOfLines={3}
              className="shrink pr-2 text-right"
            >
              {formatMessageStatus(message)}
            </Text>
          )}
          {isSelecting && !isRetained && (
            <View className="pr-3">
              <Icon
                name={isSelected ? 'check-circle' : 'circle-thin'}
                color={isSelected ? 'primary' : 'muted'}
                size={26}
              />
            </View>
          )}
        </View>
      </View>
    </SwipeRow>
  );
});
