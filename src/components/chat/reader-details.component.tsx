import type { ChatMessage } from '@pressrow/contract/chat.type';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchMessages, fetchReaderRecord } from '@/src/service/chat.service';
import { useRequest } from '@/src/store/useRequest';
import { BanRow } from './ban-list.component';
import { ControlSwitch } from './chat-controls.component';
import {
  formatMessageStatus,
  MessageContent,
} from './message-content.component';
import { SheetPages } from './sheet-pages.component';

const RECORD_FIELDS = ['messageCount', 'removedCount', 'banCount'] as const;

/** A message with its latest decision, who made it and when. */
export function MessageSummary({
  message,
}: {
  message: ChatMessage;
}): ReactNode {
  return (
    <View className="gap-1">
      <MessageContent message={message} />
      <Text variant="label" className="font-inter">
        {formatMessageStatus(message)} ·{' '}
        {formatDayAndTime(message.decidedAt ?? message.createdAt)}
      </Text>
    </View>
  );
}

export function ReaderDetails({
  readerId,
  openMessageId,
}: {
  readerId: string;
  openMessageId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const eventId = useConsole().event.id;
  const {
    data: record,
    failure,
    reload,
  } = useRequest(
    useCallback(
      () => fetchReaderRecord(api, eventId, readerId),
      [api, eventId, readerId],
    ),
  );
  const loadOtherMessages = useCallback(
    async (cursor?: string) => {
      const { items, next } = await fetchMessages(api, eventId, {
        readerId,
        cursor,
      });
      return { items: items.filter(({ id }) => id !== openMessageId), next };
    },
    [api, eventId, readerId, openMessageId],
  );
  if (!record) return <PendingState failure={failure} onRetry={reload} />;
  return (
    <>
      <View className="gap-2 rounded-2xl border border-line p-3">
        <View className="flex-row flex-wrap gap-x-3">
          {RECORD_FIELDS.map(field => (
            <View
              key={field}
              accessible
              className="min-w-[72px] grow items-center"
            >
              <Text variant="heading">{record[field]}</Text>
              <Text variant="label">{t(`chat.reader.${field}`)}</Text>
            </View>
          ))}
        </View>
        <Text variant="label" className="text-center font-inter">
          {t('chat.reader.joined', {
            time: formatDayAndTime(record.createdAt),
          })}
        </Text>
      </View>
      {record.bans.map(ban => (
        <BanRow key={ban.id} ban={ban} />
      ))}
      <Text role="heading" aria-level={3} variant="title">
        {t('chat.reader.history')}
      </Text>
      <SheetPages
        loadPage={loadOtherMessages}
        emptyText={t('chat.reader.noHistory')}
        renderItem={message => (
          <MessageSummary key={message.id} message={message} />
        )}
      />
      <View className="gap-1 border-t border-line pt-4">
        <Text variant="secondary" className="px-1">
          {t('chat.reader.banHint')}
        </Text>
        <ControlSwitch name="holdNewReaders" />
      </View>
    </>
  );
}
