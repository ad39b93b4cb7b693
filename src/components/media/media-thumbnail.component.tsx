import moment from 'moment';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import type { Attachment } from '@/src/types/draft.type';
import { useAttachmentUri } from './useAttachmentUri';

/** Fills its parent, which carries the accessible label. */
export function MediaThumbnail({
  attachment,
  resizeMode = 'cover',
}: {
  attachment: Attachment;
  resizeMode?: 'cover' | 'contain';
}): ReactNode {
  const uri = useAttachmentUri(attachment, 'thumbnailUrl');
  if (attachment.kind === 'video') {
    return (
      <View
        aria-hidden
        className="absolute inset-0 items-center justify-center gap-1 bg-black"
      >
        <Icon name="play-circle-o" size={32} color="on-header" />
        <Text variant="label" tone="on-header">
          {moment
            .unix(attachment.durationSec ?? 0)
            .utc()
            .format('m:ss')}
        </Text>
      </View>
    );
  }
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center bg-sunken"
    >
      <Icon name="picture-o" />
      {uri !== null && (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
