import type { SocialRule, SourceStatus } from '@pressrow/contract/social.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { IconButton } from '@/src/components/ui/button';
import { SwitchRow } from '@/src/components/ui/switch-row';
import { Text } from '@/src/components/ui/text';
import { getNetworkName, NETWORK_ICONS } from '@/src/libs/social-networks';
import { formatDayAndTime } from '@/src/libs/time';
import { useConsole } from '@/src/providers/console.provider';

function SourceRow({
  source: { network, target, error, lastSuccessAt },
}: {
  source: SourceStatus;
}): ReactNode {
  const { t } = useTranslation();
  const pendingText = t(
    useConsole().event.status === 'ended'
      ? 'social.rules.eventEnded'
      : 'social.rules.reading',
  );
  const progressText = lastSuccessAt
    ? t('social.rules.lastRead', { time: formatDayAndTime(lastSuccessAt) })
    : pendingText;
  return (
    <View className="flex-row gap-2.5">
      <Avatar
        size="small"
        icon={NETWORK_ICONS[network]}
        tone={error ? 'danger' : 'primary'}
      />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {network === 'news'
            ? target.replace(/^https?:\/\//, '')
            : t('social.rules.targetOn', {
                target,
                network: getNetworkName(network),
              })}
        </Text>
        <Text variant="secondary" tone={error ? 'danger' : 'muted'}>
          {error ?? progressText}
        </Text>
      </View>
    </View>
  );
}

export function RuleSummary({
  rule,
  onEdit,
  onAutoPostChange,
}: {
  rule: SocialRule;
  onEdit(): void;
  onAutoPostChange(autoPost: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3 border-b border-line pb-3">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1 items-start gap-1">
          <Text variant="title" className="max-w-full">
            {rule.keywords.join(', ') || t('social.rules.everything')}
          </Text>
          {rule.sourcesOnly && <Badge label={t('social.rules.sourcesOnly')} />}
        </View>
        <IconButton
          variant="ghost"
          icon="pencil"
          label={t('social.rules.edit')}
          onPress={onEdit}
        />
      </View>
      {rule.sourceStatuses.map(source => (
        <SourceRow key={source.key} source={source} />
      ))}
      <SwitchRow
        label={t('social.rules.autoPost')}
        value={rule.autoPost}
        onChange={onAutoPostChange}
      />
    </View>
  );
}
