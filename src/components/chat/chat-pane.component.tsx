import type { ChatMessage, MessageFilter } from '@pressrow/contract/chat.type';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/components/ui/banner';
import { IconButton } from '@/src/components/ui/button';
import { showFailure } from '@/src/libs/toast';
import { useConsole } from '@/src/providers/console.provider';
import { useDevice } from '@/src/providers/device.provider';
import { createMessageQueue } from '@/src/service/message-queue.service';
import { useEvents } from '@/src/store/useEvents';
import { useObserved } from '@/src/store/useObserved';
import type { PaneProps } from '@/src/types/console.type';
import { BacklogBar } from './backlog-bar.component';
import { ChatMenu } from './chat-menu.component';
import { ChatSettings, type SettingsSheet } from './chat-settings.component';
import { ChatToolbar, SearchToolbar } from './chat-toolbar.component';
import { EmptyList } from './empty-list.component';
import type { DecisionCommand, MessageCommand } from './message-commands';
import { MessageList } from './message-list.component';
import { MessageSheet, TimeoutMenu } from './message-sheet.component';
import { ReplyComposer } from './reply-composer.component';
import { SelectionBar } from './selection-bar.component';
import { useMessageCounts } from './useMessageCounts';
import { useModeration } from './useModeration';

/** Keeps the member's unread count at zero while it is mounted and the app is in the foreground. */
function ReadMarker(): ReactNode {
  const eventId = useConsole().event.id;
  const receivedCount = useMessageCounts()?.received;
  const isForeground = useObserved(useDevice().foreground);
  useEffect(() => {
    if (receivedCount && isForeground)
      void useEvents.getState().markChatRead(eventId);
  }, [eventId, receivedCount, isForeground]);
  return null;
}

function buildFilter(
  listFilter: MessageFilter,
  searchTerm: string | null,
): MessageFilter {
  if (searchTerm !== null) return { q: searchTerm };
  return listFilter.state === 'pending'
    ? listFilter
    : { ...listFilter, order: 'newest' };
}

export function ChatPane({ isVisible }: PaneProps): ReactNode {
  const { t } = useTranslation();
  const { event, feed } = useConsole();
  const [listFilter, setListFilter] = useState<MessageFilter>({
    state: event.moderationMode === 'pre' ? 'pending' : 'live',
  });
  const [searchTerm, setSearchTerm] = useState<string | null>(null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    null,
  );
  const [openMessage, setOpenMessage] = useState<ChatMessage | null>(null);
  const [replyTarget, setReplyTarget] = useState<ChatMessage | null>(null);
  const [timeoutTarget, setTimeoutTarget] = useState<ChatMessage | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [settingsSheet, setSettingsSheet] = useState<SettingsSheet>(null);
  const filter = useMemo(
    () => buildFilter(listFilter, searchTerm),
    [listFilter, searchTerm],
  );
  const queue = useMemo(() => createMessageQueue(feed, filter), [feed, filter]);
  const moderation = useModeration(queue);

  useEffect(() => {
    queue.setHoldReason('selection', selectedIds !== null);
    queue.setHoldReason('sheet', openMessage !== null);
  }, [queue, selectedIds, openMessage]);

  // Messages selected in one list must not be found selected in the list that they moved to.
  useEffect(() => setSelectedIds(null), [filter]);

  const toggleSelected = useCallback(({ id }: ChatMessage) => {
    setSelectedIds(currentIds => {
      const ids = new Set(currentIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);

  const runCommand = useCallback(
    async (command: MessageCommand, message: ChatMessage) => {
      try {
        if (command === 'reply') setReplyTarget(message);
        else if (command === 'timeout') setTimeoutTarget(message);
        else if (command === 'promote')
          await moderation.promoteMessage(message);
        else if (command === 'ban' || command === 'banAll')
          await moderation.banAuthor(message, {
            allEvents: command === 'banAll',
          });
        else await moderation.decideMessages(command, [message]);
      } catch (error) {
        showFailure(error);
      }
    },
    [moderation],
  );

  /** Loads the next page afterwards, because a selection covers only loaded rows. */
  async function decideSelection(
    action: DecisionCommand,
    messages: ChatMessage[],
  ): Promise<void> {
    await moderation.decideMessages(action, messages);
    await queue.loadMore();
  }

  function changeFilter(change: MessageFilter): void {
    setListFilter({ ...listFilter, ...change });
  }

  return (
    <>
      {isVisible && <ReadMarker />}
      {searchTerm === null ? (
        <ChatToolbar
          filter={filter}
          onChange={changeFilter}
          onOpenMenu={() => setIsMenuOpen(true)}
        />
      ) : (
        <SearchToolbar onSearch={setSearchTerm}>
          <IconButton
            icon="check-square-o"
            variant={selectedIds ? 'soft' : 'plain'}
            label={t('chat.selection.start')}
            onPress={() => setSelectedIds(selectedIds ? null : new Set())}
          />
        </SearchToolbar>
      )}
      {filter.kind && (
        <Banner
          icon="filter"
          message={t(`chat.filters.${filter.kind}`)}
          action={{
            label: t('chat.filters.clear'),
            onPress: () => changeFilter({ kind: undefined }),
          }}
        />
      )}
      <MessageList
        queue={queue}
        filter={filter}
        selectedIds={selectedIds}
        empty={
          <EmptyList
            filter={filter}
            onClearFilters={() =>
              changeFilter({ flagged: false, kind: undefined })
            }
          />
        }
        onOpen={setOpenMessage}
        onToggleSelected={toggleSelected}
        onCommand={runCommand}
      />
      <BacklogBar
        isOffered={
          filter.state === 'pending' &&
          !filter.kind &&
          !selectedIds &&
          !replyTarget
        }
        onApproved={queue.releaseIfIdle}
      />
      <ChatSettings sheet={settingsSheet} onChangeSheet={setSettingsSheet} />
      {selectedIds && (
        <SelectionBar
          queue={queue}
          filter={filter}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
          onDecide={(action, messages) =>
            decideSelection(action, messages).catch(showFailure)
          }
        />
      )}
      {replyTarget && (
        <ReplyComposer
          message={replyTarget}
          onSend={reply => moderation.replyToMessage(replyTarget, reply)}
          onClose={() => setReplyTarget(null)}
        />
      )}
      {isMenuOpen && (
        <ChatMenu
          filter={filter}
          onChangeFilter={changeFilter}
          onOpenSearch={() => setSearchTerm('')}
          onStartSelection={() => setSelectedIds(new Set())}
          onOpenSheet={setSettingsSheet}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
      {openMessage && (
        <MessageSheet
          message={openMessage}
          onCommand={command => runCommand(command, openMessage)}
          onClosed={() => setOpenMessage(null)}
        />
      )}
      {timeoutTarget && (
        <TimeoutMenu
          readerName={timeoutTarget.readerName}
          onSelect={minutes =>
            moderation.banAuthor(timeoutTarget, { minutes }).catch(showFailure)
          }
          onClosed={() => setTimeoutTarget(null)}
        />
      )}
    </>
  );
}
