import type { SocialStatus } from '@pressrow/contract/social.type';
import { SECOND } from '@pressrow/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { getCardTitle } from '@/src/libs/social-networks';
import { showToast } from '@/src/libs/toast';
import { useConsole } from '@/src/providers/console.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useCurrentTime } from '@/src/store/useCurrentTime';
import { useSocialService } from './useSocialService';

interface AutoPostBarProps extends Pick<SocialStatus, 'nextAutoPost'> {
  /** When `nextAutoPost` was loaded, by the device's clock. */
  receivedAt: number;
  onChange(): Promise<void>;
}

function Countdown({ dueAt }: { dueAt: number }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND / 2);
  return t('social.autoPost.countdown', {
    seconds: Math.max(0, Math.floor((dueAt - now) / SECOND)),
  });
}

export function AutoPostBar({
  nextAutoPost: next,
  receivedAt,
  onChange,
}: AutoPostBarProps): ReactNode {
  const { t } = useTranslation();
  const { event } = useConsole();
  const service = useSocialService();
  const skip = useAsyncAction();
  const stop = useAsyncAction();
  const idleHint = t(
    event.status === 'live'
      ? 'social.autoPost.waitingHint'
      : 'social.autoPost.notLiveHint',
  );

  async function stopAutoPost(): Promise<void> {
    await service.stopAutoPost();
    showToast(t('social.autoPost.stopped'));
    await onChange();
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 bg-warning-tint py-1.5 pl-4 pr-2">
      {/* With large text, the buttons wrap so that the countdown stays readable. */}
      <View className="shrink grow basis-[144px]">
        <Text variant="strong" tone="warning" numberOfLines={1}>
          {next ? (
            <Countdown dueAt={receivedAt + next.dueInMs} />
          ) : (
            t('social.autoPost.waiting')
          )}
          {next && next.queuedCount > 1 && (
            <Text variant="secondary" tone="warning">
              {t('social.autoPost.moreQueued', { count: next.queuedCount - 1 })}
            </Text>
          )}
        </Text>
        <Text variant="secondary" tone="ink" numberOfLines={1}>
          {next ? next.item.text || getCardTitle(next.item) : idleHint}
        </Text>
      </View>
      <View className="flex-row gap-1">
        {next && (
          <Button
            variant="outline"
            size="small"
            className="bg-surface"
            label={t('social.autoPost.skip')}
            disabled={skip.isBusy}
            onPress={() =>
              skip.runAction(() =>
                service.applyItemAction(next.item.id, 'skip').then(onChange),
              )
            }
          />
        )}
        <Button
          variant="danger"
          size="small"
          label={t('social.autoPost.stop')}
          aria-label={t('social.autoPost.stopLabel')}
          disabled={stop.isBusy}
          onPress={() => stop.runAction(stopAutoPost)}
        />
      </View>
    </View>
  );
}
