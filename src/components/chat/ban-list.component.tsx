import type { Ban } from '@pressrow/contract/chat.type';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { deleteBan, fetchBans } from '@/src/service/chat.service';
import { SheetPages } from './sheet-pages.component';
import { useSheetAction } from './useSheetAction';

export function BanRow({ ban }: { ban: Ban }): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const [isLifted, setIsLifted] = useState(false);
  const { isBusy, errorBanner, runAction } = useSheetAction();

  async function liftBan(): Promise<void> {
    await deleteBan(api, ban.id);
    setIsLifted(true);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar name={ban.readerName} size="small" tone="danger" />
        <View className="flex-1 items-start">
          <Text variant="title" className="max-w-full">
            {ban.readerName}
          </Text>
          <Text variant="secondary">
            {ban.expiresAt
              ? t('chat.bans.until', { time: formatDayAndTime(ban.expiresAt) })
              : t(
                  ban.allEvents ? 'chat.bans.allEvents' : 'chat.bans.thisEvent',
                )}
          </Text>
          <Text variant="label" className="font-inter">
            {t('chat.bans.by', {
              name: ban.byName,
              time: formatDayAndTime(ban.createdAt),
            })}
          </Text>
        </View>
        {isLifted ? (
          <Badge tone="primary" icon="check" label={t('chat.bans.lifted')} />
        ) : (
          <Button
            variant="soft"
            size="small"
            label={t('chat.bans.unban')}
            isBusy={isBusy}
            onPress={() => runAction(liftBan)}
          />
        )}
      </View>
      {errorBanner}
    </View>
  );
}

export function BanList(): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const eventId = useConsole().event.id;
  const loadPage = useCallback(
    (cursor?: string) => fetchBans(api, eventId, cursor),
    [api, eventId],
  );
  return (
    <SheetPages
      loadPage={loadPage}
      emptyText={t('chat.bans.empty')}
      renderItem={ban => <BanRow key={ban.id} ban={ban} />}
    />
  );
}
