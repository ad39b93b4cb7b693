import type { SupportMessage } from '@pressrow/contract/support.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import { formatDay, formatTime } from '@/src/libs/time';
import { showFailure } from '@/src/libs/toast';
import type { SupportThread } from '@/src/service/support/support-thread.service';
import { FileLabel } from './file-label.component';
import { MessageBubble } from './message-bubble.component';

interface SentMessageProps {
  thread: SupportThread;
  message: SupportMessage;
  isFirstOfDay: boolean;
}

export function SentMessage({
  thread,
  message,
  isFirstOfDay,
}: SentMessageProps): ReactNode {
  const { t } = useTranslation();
  const { authorName, fromStaff, attachment, device, createdAt } = message;
  const deviceDetails =
    thread.isStaffView && device
      ? [device.model, device.system, device.appVersion]
      : [];
  const downloadButton = attachment && (
    <Pressable
      aria-label={t('support.attachment.download', {
        name: attachment.fileName ?? t('support.attachment.unnamed'),
      })}
      className="flex-row items-center justify-between gap-4 rounded-xl bg-surface px-3 py-2"
      onPress={() => thread.openAttachment(message.id).catch(showFailure)}
    >
      <FileLabel file={attachment} />
      <Icon name="download" size={16} />
    </Pressable>
  );
  return (
    <View>
      {isFirstOfDay && (
        <View className="mb-1 mt-3 self-center rounded-full bg-sunken px-3 py-1">
          <Text variant="label">{formatDay(createdAt)}</Text>
        </View>
      )}
      <MessageBubble
        isOutgoing={fromStaff === thread.isStaffView}
        authorLabel={
          fromStaff
            ? t('support.staffAuthor', { name: authorName })
            : authorName
        }
        text={message.text}
        attachment={downloadButton}
      >
        <Text variant="label" className="max-w-full px-1 font-inter">
          {[formatTime(createdAt), ...deviceDetails]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </MessageBubble>
    </View>
  );
}
