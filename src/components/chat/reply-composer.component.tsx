import type { ChatMessage, NewReply } from '@pressrow/contract/chat.type';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import { countCharacters, isBlank } from '@pressrow/contract/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { IconButton } from '@/src/components/ui/button';
import { confirmDiscard, useLeaveGuard } from '@/src/components/ui/leave-guard';
import { Text } from '@/src/components/ui/text';
import { GrowingTextBox } from '@/src/components/ui/text-box';
import { useSheetAction } from './useSheetAction';

interface ReplyComposerProps {
  message: ChatMessage;
  onSend(reply: NewReply): Promise<void>;
  onClose(): void;
}

export function ReplyComposer({
  message,
  onSend,
  onClose,
}: ReplyComposerProps): ReactNode {
  const { t } = useTranslation();
  // `id` changes with the text, so that only a retry of the same text counts as a repeat.
  const [draft, setDraft] = useState({ id: '', text: '' });
  const { isBusy, errorBanner, runAction } = useSheetAction();
  const hasText = !isBlank(draft.text);
  const excessCount = countCharacters(draft.text.trim()) - TEXT_LIMITS.message;
  useLeaveGuard(hasText);

  async function sendDraft(): Promise<void> {
    await onSend({ clientId: `${message.id}:${draft.id}`, text: draft.text });
    onClose();
  }

  async function requestClose(): Promise<void> {
    if (!hasText || (await confirmDiscard())) onClose();
  }

  return (
    <View className="gap-1 border-t border-line px-2 pb-2">
      <View className="flex-row items-center pl-2">
        <Text variant="secondary" numberOfLines={2} className="flex-1">
          {t('chat.row.replyTo', {
            readerName: message.readerName,
            text: message.text,
          })}
        </Text>
        <IconButton
          icon="times"
          label={t('chat.reply.cancel')}
          onPress={requestClose}
        />
      </View>
      {errorBanner}
      {excessCount > 0 && (
        <Text variant="label" tone="danger" aria-live="polite" className="px-2">
          {t('chat.reply.tooLong', { count: excessCount })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <GrowingTextBox
          autoFocus
          label={t('chat.reply.field')}
          value={draft.text}
          readOnly={isBusy}
          onChangeText={text => setDraft({ id: generateUuid(), text })}
        />
        <IconButton
          variant="solid"
          icon="paper-plane"
          label={t('chat.reply.send')}
          disabled={!hasText || excessCount > 0}
          isBusy={isBusy}
          onPress={() => runAction(sendDraft)}
        />
      </View>
    </View>
  );
}
