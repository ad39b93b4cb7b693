import { canReopen } from '@pressrow/contract/event-rules';
import { REOPEN_HOURS } from '@pressrow/contract/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { Text } from '@/src/components/ui/text';
import { copyText } from '@/src/libs/clipboard';
import { joinPostText } from '@/src/libs/post-draft';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { stepEvent } from '@/src/service/event.service';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useListedEvent } from '@/src/store/useEvents';
import type { OutboxEntry, OutboxFailure } from '@/src/types/outbox.type';
import type { Navigation } from '@/src/types/route.type';

interface FailedStatusProps {
  row: TimelineRow;
  entry: OutboxEntry;
  failure: OutboxFailure;
}

interface Recovery {
  /** Replaces the failure's own message. */
  message?: string;
  label: string;
  runRecovery(): Promise<void> | void;
}

/** Selects the one action that resolves `failure`. */
function useRecovery({ row, entry, failure }: FailedStatusProps): Recovery {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { api, device } = useNewsroom().session;
  const outbox = useOutbox();
  const { eventId, postId } = entry.target;
  const event = useListedEvent(eventId);
  const wasRefusedForStatus =
    failure.code === 'event_ended' || failure.code === 'event_not_live';
  const hasReopenExpired =
    event?.status === 'ended' && !canReopen(event, Date.now());

  async function retryAfterTransition(
    transition: 'reopen' | 'go-live',
  ): Promise<void> {
    await stepEvent(api, eventId, transition);
    await outbox.retryEventEntries(eventId, failure.code);
  }

  async function confirmDiscardEntry(): Promise<void> {
    if (await confirmDiscard()) await outbox.discardEntry(entry.id);
  }

  if (failure.currentPost)
    return {
      label: t('outbox.compare'),
      runRecovery: () => navigation.navigate('PostEditor', { row }),
    };
  if (failure.code === 'not_found' && postId !== null && entry.type === 'write')
    return {
      message: t('outbox.postDeleted'),
      label: t('outbox.discardPost'),
      runRecovery: confirmDiscardEntry,
    };
  if (wasRefusedForStatus && event?.status === 'live')
    return {
      message: t('outbox.eventLive'),
      label: t('outbox.sendNow'),
      runRecovery: () => outbox.retryEventEntries(eventId, failure.code),
    };
  if (failure.code === 'event_ended' && hasReopenExpired)
    return {
      message: t('outbox.reopenExpired', { hours: REOPEN_HOURS }),
      label: t('posts.copyText'),
      runRecovery: () => copyText(device, joinPostText(row.content)),
    };
  if (failure.code === 'event_ended')
    return {
      label: t(
        row.state === 'draft'
          ? 'posts.reopenAndSave'
          : 'posts.reopenAndPublish',
      ),
      runRecovery: () => retryAfterTransition('reopen'),
    };
  if (failure.code === 'event_not_live')
    return {
      label: t('posts.goLiveAndPublish'),
      runRecovery: () => retryAfterTransition('go-live'),
    };
  return {
    label: t('outbox.retry'),
    runRecovery: () => outbox.retryEntry(entry.id),
  };
}

export function FailedStatus(props: FailedStatusProps): ReactNode {
  const { t } = useTranslation();
  const { entry, failure } = props;
  const { message, label, runRecovery } = useRecovery(props);
  const { isBusy, runAction } = useAsyncAction();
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
          {message ??
            failure.message ??
            t(`media.errors.${failure.code}`, {
              defaultValue: t('common.unexpected'),
            })}
        </Text>
      </View>
      <Button
        size="small"
        label={label}
        isBusy={isBusy}
        onPress={() => runAction(async () => runRecovery())}
      />
    </View>
  );
}
