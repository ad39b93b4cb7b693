import { MEDIA_LIMITS, TEXT_LIMITS } from '@pressrow/contract/limits';
import { countCharacters, isBlank } from '@pressrow/contract/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/src/components/ui/banner';
import { IconButton } from '@/src/components/ui/button';
import { GrowingTextBox } from '@/src/components/ui/text-box';
import { failureText, i18n } from '@/src/libs/i18n';
import { useDevice } from '@/src/providers/device.provider';
import {
  FileSizeError,
  importSupportFile,
  type FileSource,
} from '@/src/service/support/support-file.service';
import type { SupportThread } from '@/src/service/support/support-thread.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useObserved } from '@/src/store/useObserved';
import { AttachButton } from './attach-button.component';
import { FileLabel, MEGABYTE } from './file-label.component';

function describeImportError(error: unknown): string {
  if (!(error instanceof FileSizeError)) return failureText(error);
  if (error.bytes === 0) return i18n.t('support.attachment.emptyFile');
  return i18n.t('support.attachment.tooLarge', {
    maxMegabytes: MEDIA_LIMITS.attachmentBytes / MEGABYTE,
  });
}

export function MessageComposer({
  thread: { outbox, isStaffView },
}: {
  thread: SupportThread;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { draft, isRestored } = useObserved(outbox);
  const [importError, setImportError] = useState<string | null>(null);
  const { isBusy: isImporting, runAction } = useAsyncAction(error =>
    setImportError(describeImportError(error)),
  );
  const excessCount = countCharacters(draft.text) - TEXT_LIMITS.supportMessage;
  const isEmpty = isBlank(draft.text) && !draft.file;

  async function attachFile(source: FileSource): Promise<void> {
    setImportError(null);
    const file = await importSupportFile(device, source);
    if (file) outbox.setDraftFile(file);
  }

  if (!isRestored) return null;
  return (
    <View className="border-t border-line bg-surface">
      {importError !== null && (
        <Banner
          tone="warning"
          message={importError}
          action={{
            label: t('common.close'),
            onPress: () => setImportError(null),
          }}
        />
      )}
      {excessCount > 0 && (
        <Banner
          tone="danger"
          message={t('posts.tooLong', { count: excessCount })}
        />
      )}
      {draft.file && (
        <View className="flex-row items-center justify-between gap-2 pl-5 pr-2 pt-2">
          <FileLabel file={draft.file} />
          <IconButton
            icon="times"
            label={t('support.attachment.remove')}
            onPress={() => outbox.setDraftFile(null)}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2 p-2">
        {!isStaffView && (
          <AttachButton
            isBusy={isImporting}
            onSelectSource={source => runAction(() => attachFile(source))}
          />
        )}
        <GrowingTextBox
          label={t('support.write')}
          value={draft.text}
          onChangeText={outbox.setDraftText}
        />
        <IconButton
          variant="solid"
          icon="paper-plane"
          label={t('support.send')}
          disabled={isEmpty || excessCount > 0 || isImporting}
          onPress={outbox.enqueueDraft}
        />
      </View>
    </View>
  );
}
