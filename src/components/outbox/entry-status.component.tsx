import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { Text } from '@/src/components/ui/text';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { useIsOnline } from '@/src/providers/device.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { stepEvent } from '@/src/service/event.service';
import { listRequiredUploads } from '@/src/service/outbox/upload-manager.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useObserved } from '@/src/store/useObserved';
import type { OutboxEntry, OutboxFailure } from '@/src/types/outbox.type';
import type { Navigation } from '@/src/types/route.type';
import type { Action } from '@/src/types/ui.type';

function PendingStatus({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isSending = useObserved(outbox.sendingEntryId) === entry.id;
  const progress = useObserved(outbox.uploadProgress);
  const percentages = listRequiredUploads(entry).map(
    ({ id }) => progress[id] ?? 0,
  );
  const percent = Math.floor(
    percentages.reduce((sum, value) => sum + value, 0) /
      Math.max(1, percentages.length),
  );

  if (isOnline && percent > 0 && percent < 100)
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
      {entry.type !== 'delete' && !isOnline && (
        <Text variant="secondary">{t('outbox.offlineHint')}</Text>
      )}
    </View>
  );
}

function FailedStatus({
  row,
  entry,
  failure,
}: {
  row: TimelineRow;
  entry: OutboxEntry;
  failure: OutboxFailure;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { api } = useNewsroom().session;
  const outbox = useOutbox();
  const { isBusy, runAction } = useAsyncAction();

  function createRetryAction(
    label: string,
    transition?: 'reopen' | 'go-live',
  ): Action {
    async function retryEntry(): Promise<void> {
      if (transition) await stepEvent(api, entry.target.eventId, transition);
      await outbox.retryEntry(entry.id);
    }
    return { label, onPress: () => runAction(retryEntry) };
  }

  function getRecoveryAction(): Action {
    if (failure.currentPost)
      return {
        label: t('outbox.compare'),
        onPress: () => navigation.navigate('PostEditor', { row }),
      };
    if (failure.code === 'event_ended')
      return createRetryAction(
        t(
          row.state === 'draft'
            ? 'posts.reopenAndSave'
            : 'posts.reopenAndPublish',
        ),
        'reopen',
      );
    if (failure.code === 'event_not_live')
      return createRetryAction(t('posts.goLiveAndPublish'), 'go-live');
    return createRetryAction(t('outbox.retry'));
  }

  return (
    <View
      role="alert"
      className="items-start gap-2 rounded-2xl bg-danger-tint p-3"
    >
      <View className="max-w-full">
        <Text variant="strong" tone="danger">
          {t(entry.type === 'delete' ? 'outbox.deleteFailed' : 'outbox.failed')}
        </Text>
        <Text variant="secondary" tone="ink">
          {failure.message ??
            t(`media.errors.${failure.code}`, {
              defaultValue: t('common.unexpected'),
            })}
        </Text>
      </View>
      <Button size="small" isBusy={isBusy} {...getRecoveryAction()} />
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
