import type { ChatMessage, MessageFilter } from '@pressrow/contract/chat.type';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NewPill } from '@/src/components/ui/new-pill';
import { PagedList } from '@/src/components/ui/paged-list';
import { matchesFilter } from '@/src/libs/message-filter';
import { useConsole } from '@/src/providers/console.provider';
import {
  MAX_DEFERRED_CHANGES,
  type MessageQueue,
} from '@/src/service/message-queue.service';
import { useObserved } from '@/src/store/useObserved';
import { isChatOpen } from './message-commands';
import { MessageRow, type MessageRowHandlers } from './message-row.component';

interface MessageListProps extends MessageRowHandlers {
  queue: MessageQueue;
  filter: MessageFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  empty: ReactNode;
}

const TOP_THRESHOLD_PX = 24;
/** The queue inserts no row above a scrolled list, so the list needs no offset correction of its own. */
const NO_OFFSET_CORRECTION = { disabled: true };

/** A separate component, so that a new count does not re-render the list. */
function NewMessagesPill({
  queue,
  onPress,
}: {
  queue: MessageQueue;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const count = useObserved(queue.newCount);
  const label =
    count >= MAX_DEFERRED_CHANGES ? t('chat.manyNew', { count }) : undefined;
  return (
    <NewPill count={count} label={label} edge="bottom" onPress={onPress} />
  );
}

export function MessageList({
  queue,
  filter,
  selectedIds,
  empty,
  ...handlers
}: MessageListProps): ReactNode {
  const { event } = useConsole();
  const listState = useObserved(queue);
  const listRef = useRef<FlashListRef<ChatMessage>>(null);

  async function showNewMessages(): Promise<void> {
    await queue.releaseList();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1">
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={() => {
          queue.holdList();
          return false;
        }}
        onTouchStart={() => queue.setHoldReason('touch', true)}
        onTouchEnd={() => queue.setHoldReason('touch', false)}
        onTouchCancel={() => queue.setHoldReason('touch', false)}
      >
        <PagedList
          ref={listRef}
          list={{
            ...listState,
            reload: queue.reload,
            loadMore: queue.loadMore,
          }}
          maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
          onScroll={({ nativeEvent }) =>
            queue.setHoldReason(
              'scroll',
              nativeEvent.contentOffset.y > TOP_THRESHOLD_PX,
            )
          }
          renderItem={({ item }) => (
            <MessageRow
              message={item}
              isSelected={selectedIds?.has(item.id)}
              isRetained={!matchesFilter(item, filter)}
              showsState={!filter.state}
              canReply={isChatOpen(event)}
              {...handlers}
            />
          )}
          empty={empty}
        />
      </View>
      <NewMessagesPill queue={queue} onPress={showNewMessages} />
    </View>
  );
}
