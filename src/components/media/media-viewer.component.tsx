import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { IconButton } from '@/src/components/ui/button';
import { FullScreenModal } from '@/src/components/ui/full-screen-modal';
import { Text } from '@/src/components/ui/text';
import { useDevice } from '@/src/providers/device.provider';
import type { Attachment } from '@/src/types/draft.type';
import { useAttachmentUri } from './useAttachmentUri';

export interface MediaSelection {
  attachments: Attachment[];
  initialIndex: number;
}

function FullSizeMedia({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { Video } = useDevice();
  const uri = useAttachmentUri(attachment, 'url');
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed)
    return (
      <Text role="alert" tone="on-header" className="p-8 text-center">
        {t('media.notLoaded')}
      </Text>
    );
  if (!uri) return null;
  if (attachment.kind === 'video')
    return (
      <Video uri={uri} style={{ flex: 1 }} onError={() => setHasFailed(true)} />
    );
  return (
    <Image
      accessible
      aria-label={attachment.alt || t('media.photo')}
      source={{ uri }}
      resizeMode="contain"
      className="flex-1"
      onError={() => setHasFailed(true)}
    />
  );
}

export function MediaViewer({
  attachments,
  initialIndex,
  onClose,
}: MediaSelection & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  if (!attachment) return null;
  const hasSeveral = attachments.length > 1;
  return (
    <FullScreenModal
      title={t('media.position', {
        number: index + 1,
        total: attachments.length,
      })}
      onClose={onClose}
    >
      <View className="flex-1 justify-center">
        <FullSizeMedia key={attachment.id} attachment={attachment} />
      </View>
      <View className="flex-row items-center gap-2 p-3">
        {hasSeveral && (
          <IconButton
            variant="header"
            icon="chevron-left"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <ScrollView className="max-h-32 flex-1">
          <Text tone="on-header" className="text-center">
            {attachment.caption}
          </Text>
          <Text variant="label" tone="on-header" className="text-center">
            {attachment.credit}
          </Text>
        </ScrollView>
        {hasSeveral && (
          <IconButton
            variant="header"
            icon="chevron-right"
            label={t('media.next')}
            disabled={index === attachments.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
    </FullScreenModal>
  );
}
