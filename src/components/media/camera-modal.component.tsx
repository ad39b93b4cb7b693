import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/src/components/ui/banner';
import { IconButton } from '@/src/components/ui/button';
import { FullScreenModal } from '@/src/components/ui/full-screen-modal';
import { useDevice } from '@/src/providers/device.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import type { CameraHandle, CapturedMedia } from '@/src/types/device.type';

interface CameraModalProps {
  onCapture(photo: CapturedMedia): void;
  onClose(): void;
}

export function CameraModal({
  onCapture,
  onClose,
}: CameraModalProps): ReactNode {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { isBusy, runAction } = useAsyncAction(() => setHasFailed(true));

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    onCapture(await cameraRef.current.takePhoto());
    onClose();
  }

  return (
    <FullScreenModal title={t('media.camera')} onClose={onClose}>
      {hasFailed && <Banner tone="danger" message={t('media.cameraFailed')} />}
      <Camera
        ref={cameraRef}
        facing={isFrontFacing ? 'front' : 'back'}
        style={{ flex: 1 }}
        onError={() => setHasFailed(true)}
      />
      <View className="flex-row items-center justify-evenly p-4">
        <View className="w-11" />
        <IconButton
          variant="solid"
          icon="camera"
          label={t('media.takePhoto')}
          isBusy={isBusy}
          className="h-[72px] w-[72px] border-4 border-on-header"
          onPress={() => runAction(takePhoto)}
        />
        <IconButton
          variant="header"
          icon="refresh"
          label={t('media.switchCamera')}
          onPress={() => setIsFrontFacing(!isFrontFacing)}
        />
      </View>
    </FullScreenModal>
  );
}
