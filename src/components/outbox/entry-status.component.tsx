import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { Text } from '@/src/components/ui/text';
import { getWaitReason } from '@/src/libs/outbox-entry';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { useIsOnline } from '@/src/providers/device.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { listRequiredUploads } from '@/src/service/outbox/upload-manager.service';
import { useObserved } from '@/src/store/useObserved';
import type { OutboxEntry } from '@/src/types/outbox.type';
import { FailedStatus } from './failed-status.component';

function PendingStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const entries = useObserved(outbox.entries);
  const isSending = useObserved(outbox.sendingEntryId) === entry.id;
  const reason = isSending ? null : getWaitReason(entry, entries, isOnline);
  const progress = useObserved(outbox.uploadProgress);
  const uploads = listRequiredUploads(entry);
  const hasUploadStarted = uploads.some(({ id }) => id in progress);
  const percentages = uploads.map(({ id }) => progress[id] ?? 0);
  const percent = Math.floor(
    percentages.reduce((sum, value) => sum + value, 0) /
      Math.max(1, percentages.length),
  );

  if (isOnline && hasUploadStarted && percent < 100)
    return (
      <ProgressBar
        label={t('outbox.uploading', { percent })}
        percent={percent}
      />
    );
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Badge
        tone="warning"
        icon={isSending ? 'paper-plane' : 'clock-o'}
        label={t(isSending ? 'outbox.sending' : 'outbox.queued')}
      />
      {entry.type === 'delete' && (
        <Text variant="secondary">{t('outbox.deletePending')}</Text>
      )}
      {entry.type === 'flag' && (
        <Text variant="secondary">
          {t(`outbox.flagPending.${entry.flag}.${entry.value ? 'on' : 'off'}`)}
        </Text>
      )}
      {entry.type === 'write' && reason !== null && (
        <Text variant="secondary">{t(`outbox.waitReasons.${reason}`)}</Text>
      )}
    </View>
  );
}

/** Shows whether the unsent change to `row` is queued, uploading or failed. */
export function EntryStatus({ row }: { row: TimelineRow }): ReactNode {
  const { entry } = row;
  if (!entry) return null;
  return entry.failure ? (
    <FailedStatus row={row} entry={entry} failure={entry.failure} />
  ) : (
    <PendingStatus entry={entry} />
  );
}
