import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import type { SupportOutbox } from '@/src/service/support/support-outbox.service';
import { confirm } from '@/src/store/useConfirm';
import { useObserved } from '@/src/store/useObserved';
import type { QueuedSupportMessage } from '@/src/types/support.type';
import { FileLabel } from './file-label.component';
import { MessageBubble } from './message-bubble.component';

interface QueuedMessageProps {
  outbox: SupportOutbox;
  message: QueuedSupportMessage;
}

function DeliveryStatus({ outbox, message }: QueuedMessageProps): ReactNode {
  const { t } = useTranslation();
  const { isSending } = useObserved(outbox);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('support.deletion.title'),
      message: t('support.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeMessage(message);
  }

  if (message.rejectionReason) {
    return (
      <>
        <Text
          role="alert"
          variant="secondary"
          tone="danger"
          className="text-right"
        >
          {t('support.rejected', { reason: message.rejectionReason })}
        </Text>
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            size="small"
            variant="soft-danger"
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
          <Button
            size="small"
            variant="soft"
            label={t('common.retry')}
            onPress={() => outbox.retryMessage(message)}
          />
        </View>
      </>
    );
  }
  if (isSending) return <Badge label={t('support.sending')} />;
  return <Badge tone="warning" icon="clock-o" label={t('support.queued')} />;
}

export function QueuedMessage({
  outbox,
  message,
}: QueuedMessageProps): ReactNode {
  return (
    <MessageBubble
      isOutgoing
      text={message.text}
      attachment={message.file && <FileLabel file={message.file} />}
    >
      <DeliveryStatus outbox={outbox} message={message} />
    </MessageBubble>
  );
}
