import { useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Image,
  ScrollView,
  View,
  type LayoutChangeEvent,
} from 'react-native';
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

interface MediaPagerProps {
  attachments: Attachment[];
  currentIndex: number;
  onIndexChange(index: number): void;
  ref: Ref<FlatList<Attachment>>;
}

/** Shows one attachment a page. A video is mounted only on the current page, so that it stops when swiped away. */
function MediaPager({
  attachments,
  currentIndex,
  onIndexChange,
  ref,
}: MediaPagerProps): ReactNode {
  const [{ width, height, initialIndex }, setLayout] = useState({
    width: 0,
    height: 0,
    initialIndex: 0,
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A longer caption changes the height mid-swipe, and a new `initialScrollIndex` would interrupt that swipe.
    const isSameWidth = layout.width === width;
    setLayout({
      ...layout,
      initialIndex: isSameWidth ? initialIndex : currentIndex,
    });
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {width > 0 && (
        // Rotation changes every page's offset, so the list starts again at the current page.
        <FlatList
          key={width}
          ref={ref}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          windowSize={3}
          initialNumToRender={1}
          data={attachments}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: index * width,
          })}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / width);
            // Overscroll reports offsets beyond the first and last page.
            if (attachments[index]) onIndexChange(index);
          }}
          renderItem={({ item, index }) => (
            <View
              aria-hidden={index !== currentIndex}
              className="justify-center"
              style={{ width, height }}
            >
              {(item.kind === 'photo' || index === currentIndex) && (
                <FullSizeMedia attachment={item} />
              )}
            </View>
          )}
        />
      )}
    </View>
  );
}

export function MediaViewer({
  attachments,
  initialIndex,
  onClose,
}: MediaSelection & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const pagerRef = useRef<FlatList<Attachment>>(null);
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
        {hasSeveral ? (
          <MediaPager
            ref={pagerRef}
            attachments={attachments}
            currentIndex={index}
            onIndexChange={setIndex}
          />
        ) : (
          <FullSizeMedia attachment={attachment} />
        )}
      </View>
      <View className="flex-row items-center gap-2 p-3">
        {hasSeveral && (
          <IconButton
            variant="header"
            icon="chevron-left"
            label={t('media.previous')}
            disabled={index === 0}
            onPress={() =>
              pagerRef.current?.scrollToIndex({ index: index - 1 })
            }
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
            onPress={() =>
              pagerRef.current?.scrollToIndex({ index: index + 1 })
            }
          />
        )}
      </View>
    </FullScreenModal>
  );
}
