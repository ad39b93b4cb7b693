import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/src/components/ui/icon';
import { Text } from '@/src/components/ui/text';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useObserved } from '@/src/store/useObserved';

/** Names the other members who have this event open. */
export function ColleagueSummary(): ReactNode {
  const { t } = useTranslation();
  const { feed } = useConsole();
  const { me } = useNewsroom();
  const presence = useObserved(feed.presence);
  const isConnected = useObserved(feed.connection) === 'ready';
  if (!presence || !isConnected) return null;
  const names = presence.members
    .filter(member => member.userId !== me.id)
    .map(member => member.name);
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={names.length > 0 ? 'users' : 'user-o'}
        size={14}
        color={names.length > 0 ? 'primary' : 'muted'}
      />
      <Text variant="secondary" numberOfLines={2} className="flex-1">
        {names.length > 0
          ? t('posts.alsoHere', { names: names.join(', ') })
          : t('posts.onlyYou')}
      </Text>
    </View>
  );
}
