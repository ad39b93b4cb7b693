import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { ProgressBar } from '@/src/components/ui/progress-bar';
import { showFailure, showToast } from '@/src/libs/toast';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { approveBacklog } from '@/src/service/chat.service';
import type { StampedCounts } from '@/src/service/message-counts.service';
import { confirm } from '@/src/store/useConfirm';
import { useMessageCounts } from './useMessageCounts';

interface BacklogBarProps {
  /** Whether to show the button. The progress of a running approval is always shown. */
  isOffered: boolean;
  onApproved(): void;
}

interface Progress {
  approvedCount: number;
  totalCount: number;
}

/** A smaller backlog is quick to read, and the list needs the space more. */
const MIN_BACKLOG_COUNT = 20;

export function BacklogBar({
  isOffered,
  onApproved,
}: BacklogBarProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const eventId = useConsole().event.id;
  const counts = useMessageCounts();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isStopping, setIsStopping] = useState(false);
  const controller = useRef<AbortController>(null);

  // Unread messages must not keep going live once the Stop button has been unmounted.
  useEffect(() => () => controller.current?.abort(), []);

  async function runApproval({
    backlog: totalCount,
    stamp,
  }: StampedCounts): Promise<void> {
    controller.current = new AbortController();
    let approvedCount = 0;
    let hasMore = true;
    while (hasMore && !controller.current.signal.aborted) {
      setProgress({ approvedCount, totalCount });
      const result = await approveBacklog(api, eventId, { upToStamp: stamp });
      approvedCount += result.approvedCount;
      hasMore = result.more;
    }
    showToast(t('chat.done.approve', { count: approvedCount }));
    onApproved();
  }

  async function requestApproval(shownCounts: StampedCounts): Promise<void> {
    const count = shownCounts.backlog;
    const isConfirmed = await confirm({
      title: t('chat.backlog.title', { count }),
      message: t('chat.backlog.message'),
      confirmLabel: t('chat.backlog.confirm', { count }),
    });
    if (!isConfirmed) return;
    await runApproval(shownCounts).catch(showFailure);
    setProgress(null);
    setIsStopping(false);
  }

  function stopApproval(): void {
    controller.current?.abort();
    setIsStopping(true);
  }

  if (progress) {
    return (
      <View className="flex-row items-center gap-2 border-t border-line bg-tint pl-4">
        <View className="flex-1 py-1">
          <ProgressBar
            label={t('chat.backlog.progress', { ...progress })}
            percent={Math.round(
              (100 * progress.approvedCount) / progress.totalCount,
            )}
          />
        </View>
        <Button
          variant="ghost"
          size="small"
          label={t('chat.backlog.stop')}
          isBusy={isStopping}
          onPress={stopApproval}
        />
      </View>
    );
  }
  if (!isOffered || !counts || counts.backlog < MIN_BACKLOG_COUNT) return null;
  return (
    <View className="border-t border-line bg-tint">
      <Button
        variant="ghost"
        size="small"
        icon="check"
        label={t('chat.backlog.start', { count: counts.backlog })}
        onPress={() => requestApproval(counts)}
      />
    </View>
  );
}
