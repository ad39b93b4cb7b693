import { spansFullRow } from '@pressrow/contract/media-layout';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MediaThumbnail } from '@/src/components/media/media-thumbnail.component';
import { Button } from '@/src/components/ui/button';
import { LinkedText } from '@/src/components/ui/linked-text';
import { Sheet } from '@/src/components/ui/sheet';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { Attachment, PostDraft } from '@/src/types/draft.type';

interface PreviewSheetProps {
  draft: PostDraft;
  /** Disables Publish. */
  isBlocked: boolean;
  /** Called after the sheet has closed, so it may open another one. */
  onPublish(): void;
  onClosed(): void;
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

function PreviewMedia({
  attachments,
}: {
  attachments: Attachment[];
}): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {attachments.map((attachment, index) => {
        const { id, width, height, caption, credit } = attachment;
        const isFullRow = spansFullRow(attachments, index);
        return (
          <View
            key={id}
            className={`gap-1 p-1 ${isFullRow ? 'w-full' : 'w-1/2'}`}
          >
            <View style={{ aspectRatio: isFullRow ? width / height : 4 / 3 }}>
              <MediaThumbnail attachment={attachment} />
            </View>
            {caption !== '' && <Text variant="secondary">{caption}</Text>}
            {credit !== '' && <Text variant="label">{credit}</Text>}
          </View>
        );
      })}
    </View>
  );
}

/** Lays `draft` out as the reader's page does. It opens when mounted. */
export function PreviewSheet({
  draft,
  isBlocked,
  onPublish,
  onClosed,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { themeColor } = useConsole().event;
  const { name } = useNewsroom().me;
  const label =
    (draft.pinned && t('posts.pinned')) ||
    (draft.keyMoment && t('posts.options.keyMoment'));
  const [outcome, setOutcome] = useState<'close' | 'publish' | null>(null);

  function handleClosed(): void {
    onClosed();
    if (outcome === 'publish') onPublish();
  }

  return (
    <Sheet
      isOpen={outcome === null}
      title={t('posts.previewTitle')}
      footer={
        <Button
          label={t('posts.publish')}
          disabled={isBlocked}
          onPress={() => setOutcome(outcome ?? 'publish')}
        />
      }
      onClose={() => setOutcome(outcome ?? 'close')}
      onClosed={handleClosed}
    >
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
        <PreviewMedia attachments={draft.attachments} />
      </View>
    </Sheet>
  );
}
