import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MediaThumbnail } from '@/src/components/media/media-thumbnail.component';
import { LinkedText } from '@/src/components/ui/linked-text';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { PostDraft } from '@/src/types/draft.type';

interface PreviewSheetProps {
  draft: PostDraft;
  isOpen: boolean;
  onClose(): void;
}

const SERIF_FONT = Platform.select({ ios: 'Charter', default: 'serif' });
const HEADLINE_STYLE = {
  fontFamily: SERIF_FONT,
  fontSize: 22,
  lineHeight: 27,
  fontWeight: '700',
} as const;
const QUOTE_STYLE = {
  fontFamily: SERIF_FONT,
  fontSize: 21,
  lineHeight: 28,
  fontStyle: 'italic',
} as const;

/** Lays `draft` out as the reader's page does. */
export function PreviewSheet({
  draft,
  isOpen,
  onClose,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { themeColor } = useConsole().event;
  const { name } = useNewsroom().me;
  const label =
    (draft.pinned && t('posts.pinned')) ||
    (draft.keyMoment && t('posts.options.keyMoment'));
  return (
    <Sheet isOpen={isOpen} title={t('posts.previewTitle')} onClose={onClose}>
      <View className="ml-1.5 gap-2 border-l border-line pb-4 pl-4">
        <View
          className="absolute -left-1.5 top-1 h-3 w-3 rounded-full"
          style={{ backgroundColor: themeColor }}
        />
        <Text variant="secondary">{formatDayAndTime(new Date())}</Text>
        {label ? (
          <Text variant="label" className="uppercase tracking-wider">
            {label}
          </Text>
        ) : null}
        {draft.headline ? (
          <LinkedText text={draft.headline} style={HEADLINE_STYLE} />
        ) : null}
        <Text variant="strong" tone="muted">
          {name}
        </Text>
        {draft.quoteBy ? (
          <View
            className="gap-1.5 border-l-[3px] pl-4"
            style={{ borderColor: themeColor }}
          >
            <LinkedText text={draft.body} style={QUOTE_STYLE} />
            <Text variant="strong">{draft.quoteBy}</Text>
          </View>
        ) : (
          <LinkedText text={draft.body} />
        )}
        {draft.attachments.map(attachment => (
          <View key={attachment.id} className="gap-1">
            <View style={{ aspectRatio: attachment.width / attachment.height }}>
              <MediaThumbnail attachment={attachment} />
            </View>
            {attachment.caption !== '' && (
              <Text variant="secondary">{attachment.caption}</Text>
            )}
            {attachment.credit !== '' && (
              <Text variant="label">{attachment.credit}</Text>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
