import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { ConfirmSheet } from './confirm-sheet';
import { Text } from './text';

/** A black screen for the camera and the media viewer. It opens when mounted. */
export function FullScreenModal({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>): ReactNode {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-black"
        style={{
          paddingTop: top,
          paddingRight: right,
          paddingBottom: bottom,
          paddingLeft: left,
        }}
        onAccessibilityEscape={onClose}
      >
        <View className="min-h-[56px] flex-row items-center pl-4 pr-1.5">
          <Text
            role="heading"
            variant="heading"
            tone="on-header"
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton
            variant="header"
            icon="times"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
      <ConfirmSheet />
    </Modal>
  );
}
