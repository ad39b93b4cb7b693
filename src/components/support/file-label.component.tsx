import type { SupportAttachment } from '@pressrow/contract/support.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export function FileLabel({
  file: { fileName, bytes },
}: {
  file: Pick<SupportAttachment, 'fileName' | 'bytes'>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row items-center gap-3">
      <Icon name="paperclip" color="primary" />
      <View className="shrink">
        <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
          {fileName ?? t('support.attachment.unnamed')}
        </Text>
        <Text variant="label" className="font-inter">
          {bytes < MEGABYTE
            ? t('support.attachment.kilobytes', {
                size: Math.ceil(bytes / KILOBYTE),
              })
            : t('support.attachment.megabytes', { size: bytes / MEGABYTE })}
        </Text>
      </View>
    </View>
  );
}
