import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraModal } from '@/src/components/media/camera-modal.component';
import { Banner } from '@/src/components/ui/banner';
import { failureText } from '@/src/libs/i18n';
import { showFailure } from '@/src/libs/toast';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { importMedia, MediaError } from '@/src/service/attachment.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import type { CapturedMedia } from '@/src/types/device.type';
import type { IconAction } from '@/src/types/ui.type';
import type { DraftEditor } from './useDraft';

interface MediaCapture {
  /** Camera, Video and Gallery. */
  actions: IconAction[];
  /** True while a picker is open or files are being copied. The draft must not be sent meanwhile. */
  isImporting: boolean;
  /** The camera, and the current progress or error message. */
  feedback: ReactNode;
  clearProblem(): void;
}

export function useMediaCapture({
  draft,
  updateAttachments,
}: DraftEditor): MediaCapture {
  const { t } = useTranslation();
  const { session } = useNewsroom();
  const { permissions, pickers } = session.device;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [problem, setProblem] = useState<{
    message: string;
    isPermissionDenied?: boolean;
  } | null>(null);
  const { isBusy: isImporting, runAction } = useAsyncAction(reportError);
  const remainingCount = MEDIA_LIMITS.perPost - draft.attachments.length;

  function reportError(error: unknown): void {
    setProblem({
      message:
        error instanceof MediaError
          ? t(`media.errors.${error.code}`)
          : failureText(error),
    });
  }

  function reportLimit(): void {
    setProblem({ message: t('media.tooMany', { max: MEDIA_LIMITS.perPost }) });
  }

  async function requestPermission(
    permission: 'camera' | 'microphone',
  ): Promise<boolean> {
    const isGranted = await permissions.request(permission);
    if (!isGranted)
      setProblem({
        message: t(`media.denied.${permission}`),
        isPermissionDenied: true,
      });
    return isGranted;
  }

  /** One rejected file does not stop the others. */
  async function attachMedia(mediaList: CapturedMedia[]): Promise<void> {
    if (mediaList.length > remainingCount) reportLimit();
    for (const media of mediaList.slice(0, remainingCount)) {
      await importMedia(session, media).then(
        attachment =>
          updateAttachments(attachments => [...attachments, attachment]),
        reportError,
      );
    }
  }

  async function openCamera(): Promise<void> {
    setIsCameraOpen(await requestPermission('camera'));
  }

  async function recordVideo(): Promise<void> {
    if (
      !(await requestPermission('camera')) ||
      !(await requestPermission('microphone'))
    )
      return;
    const video = await pickers.recordVideo(MEDIA_LIMITS.videoSeconds);
    if (video) await attachMedia([video]);
  }

  async function openGallery(): Promise<void> {
    await attachMedia(await pickers.fromGallery(remainingCount));
  }

  function startCapture(capture: () => Promise<void>): void {
    setProblem(null);
    if (remainingCount > 0) void runAction(capture);
    else reportLimit();
  }

  function dismissProblem(): void {
    if (problem?.isPermissionDenied)
      permissions.openSettings().catch(showFailure);
    setProblem(null);
  }

  return {
    isImporting,
    clearProblem: () => setProblem(null),
    actions: [
      {
        icon: 'camera',
        label: t('media.camera'),
        onPress: () => startCapture(openCamera),
      },
      {
        icon: 'video-camera',
        label: t('media.video'),
        onPress: () => startCapture(recordVideo),
      },
      {
        icon: 'picture-o',
        label: t('media.gallery'),
        onPress: () => startCapture(openGallery),
      },
    ],
    feedback: (
      <>
        {problem && (
          <Banner
            tone="warning"
            message={problem.message}
            action={{
              label: t(
                problem.isPermissionDenied
                  ? 'media.openSettings'
                  : 'common.close',
              ),
              onPress: dismissProblem,
            }}
          />
        )}
        {isImporting && !problem && (
          <Banner
            tone="muted"
            icon="hourglass-half"
            message={t('media.importing')}
          />
        )}
        {isCameraOpen && (
          <CameraModal
            onCapture={photo => startCapture(() => attachMedia([photo]))}
            onClose={() => setIsCameraOpen(false)}
          />
        )}
      </>
    ),
  };
}
