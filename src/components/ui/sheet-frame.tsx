import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';

export interface SheetFrameProps {
  isOpen: boolean;
  title: string;
  /** The user wants it closed: by its button, the backdrop or Android's back. */
  onClose(): void;
  /** It has left the screen. iOS shows no other sheet, picker or camera before then. */
  onClosed?(): void;
}

const SLIDE_MS = 180;

export function SheetFrame({
  isOpen,
  title,
  onClose,
  onClosed,
  children,
}: PropsWithChildren<SheetFrameProps>): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const notifyClosed = (): void => onClosed?.();
  // `onModalHide` fires before iOS has dismissed the view controller, and only iOS has `onDismiss`.
  const closedHandler =
    Platform.OS === 'ios'
      ? { onDismiss: notifyClosed }
      : { onModalHide: notifyClosed };
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      deviceWidth={width}
      deviceHeight={height}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      backdropOpacity={0.5}
      statusBarTranslucent
      style={{ margin: 0 }}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...closedHandler}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet already has as padding.
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: top + 24,
          paddingRight: right,
          paddingLeft: left,
        }}
      >
        <View
          className="w-full max-w-xl shrink self-center rounded-t-3xl border-t border-line bg-surface"
          style={{ paddingBottom: bottom }}
          onAccessibilityEscape={onClose}
        >
          <View className="flex-row items-center gap-2 pl-5 pr-2 pt-3">
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={2}
              className="min-w-0 flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon="times"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
