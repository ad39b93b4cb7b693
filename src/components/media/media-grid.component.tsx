import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import type { Attachment } from '@/src/types/draft.type';
import { MediaThumbnail } from './media-thumbnail.component';
import { MediaViewer, type MediaSelection } from './media-viewer.component';

const MAX_TILE_COUNT = 4;

/** Shows up to four tiles. With an odd number, the first one takes a whole row. */
export function MediaGrid({
  attachments,
}: {
  attachments: Attachment[];
}): ReactNode {
  const { t } = useTranslation();
  // Holds its own copy of `attachments`, because the list can recycle this row while the viewer is open.
  const [selection, setSelection] = useState<MediaSelection | null>(null);
  const tiles = attachments.slice(0, MAX_TILE_COUNT);
  const hiddenCount = attachments.length - tiles.length;
  const singleCaption =
    attachments.length === 1
      ? [attachments[0]?.caption, attachments[0]?.credit]
          .filter(Boolean)
          .join(' · ')
      : '';
  return (
    <>
      {tiles.length > 0 && (
        <View className="-m-0.5 flex-row flex-wrap">
          {tiles.map((attachment, index) => {
            const isFullWidth = index === 0 && tiles.length % 2 === 1;
            return (
              <View
                key={attachment.id}
                className={`p-0.5 ${isFullWidth ? 'aspect-video w-full' : 'aspect-[4/3] w-1/2'}`}
              >
                <Pressable
                  aria-label={
                    attachment.alt ||
                    attachment.caption ||
                    t(`media.${attachment.kind}`)
                  }
                  className="flex-1 overflow-hidden rounded-xl"
                  onPress={() =>
                    setSelection({ attachments, initialIndex: index })
                  }
                >
                  <MediaThumbnail attachment={attachment} />
                  {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
                    <View className="absolute inset-0 items-center justify-center bg-black/60">
                      <Text
                        variant="display"
                        tone="on-header"
                      >{`+${hiddenCount}`}</Text>
                    </View>
                  )}
                </Pressable>
              </View>
            );
          })}
        </View>
      )}
      {singleCaption !== '' && <Text variant="secondary">{singleCaption}</Text>}
      {selection && (
        <MediaViewer {...selection} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
