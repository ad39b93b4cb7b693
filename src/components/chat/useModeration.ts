import type {
  BulkResult,
  ChatMessage,
  MessageAction,
  NewBan,
  NewReply,
} from '@pressrow/contract/chat.type';
import { MAX_PAGE_SIZE } from '@pressrow/contract/limits';
import { asChange } from '@pressrow/contract/live-list';
import { useMemo } from 'react';
import { Refusal } from '@/src/libs/failure';
import { i18n } from '@/src/libs/i18n';
import { showFailure, showToast } from '@/src/libs/toast';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { Api } from '@/src/service/api.service';
import * as chat from '@/src/service/chat.service';
import type { EventFeed } from '@/src/service/event-feed.service';
import type { MessageQueue } from '@/src/service/message-queue.service';
import { confirm } from '@/src/store/useConfirm';
import type { Action } from '@/src/types/ui.type';
import type { DecisionCommand } from './message-commands';

/** Each shows its result in the queue at once. If it rejects, the rows are back as they were. */
interface Moderation {
  decideMessages(
    action: DecisionCommand,
    messages: ChatMessage[],
  ): Promise<void>;
  banAuthor(
    message: ChatMessage,
    options: Omit<NewBan, 'readerId'>,
  ): Promise<void>;
  replyToMessage(message: ChatMessage, reply: NewReply): Promise<void>;
  promoteMessage(message: ChatMessage): Promise<void>;
}

interface ModerationContext {
  api: Api;
  feed: EventFeed;
  queue: MessageQueue;
  eventId: string;
  userId: string;
}

const OPTIMISTIC_FIELDS: Record<DecisionCommand, Partial<ChatMessage>> = {
  approve: { state: 'live' },
  hide: { state: 'hidden' },
  restore: { state: 'live' },
  unflag: { flagged: false },
  delete: { state: 'deleted' },
};

const UNDO_ACTIONS: Partial<Record<DecisionCommand, MessageAction>> = {
  approve: 'unapprove',
  hide: 'restore',
  restore: 'hide',
  unflag: 'reflag',
};

function predictResult(
  action: DecisionCommand,
  messages: ChatMessage[],
): ChatMessage[] {
  return messages.map(message => ({
    ...message,
    ...OPTIMISTIC_FIELDS[action],
  }));
}

function createModeration({
  api,
  feed,
  queue,
  eventId,
  userId,
}: ModerationContext): Moderation {
  const { t } = i18n;

  function applyMessages(messages: ChatMessage[]): void {
    feed.apply(
      messages.map(message => ({ type: 'chat.update', ...asChange(message) })),
    );
  }

  function createUndoAction(undo: () => Promise<unknown>): Action {
    return {
      label: t('common.undo'),
      onPress: () => undo().catch(showFailure),
    };
  }

  function assertNoneRefused({ refused }: BulkResult, total: number): void {
    if (!refused[0]) return;
    const { code, message: reason } = refused[0];
    const message =
      total === 1
        ? reason
        : t('chat.refused', { refusedCount: refused.length, total, reason });
    throw new Refusal(409, { error: { code, message } });
  }

  async function sendAction(
    action: MessageAction,
    expectedRows: ChatMessage[],
  ): Promise<ChatMessage[]> {
    const ids = expectedRows.map(message => message.id);
    const clearOptimistic = queue.applyOptimistic(expectedRows);
    try {
      const result = await chat.sendBulkAction(api, feed, eventId, {
        action,
        ids,
      });
      applyMessages(result.items);
      assertNoneRefused(result, ids.length);
      return result.items;
    } finally {
      clearOptimistic();
    }
  }

  /** For a request that changes messages of `readerId` without returning them. */
  async function sendReaderRequest<Result>(
    readerId: string | null,
    expectedRows: ChatMessage[],
    request: Promise<Result>,
  ): Promise<Result> {
    const clearOptimistic = queue.applyOptimistic(expectedRows);
    try {
      const result = await request;
      if (readerId) {
        // If this fails, the socket delivers the same rows.
        await chat
          .fetchMessages(api, eventId, { readerId, limit: MAX_PAGE_SIZE })
          .then(
            ({ items }) => applyMessages(items),
            () => undefined,
          );
      }
      return result;
    } finally {
      clearOptimistic();
    }
  }

  function confirmDelete(count: number): Promise<boolean> {
    return confirm({
      title: t('chat.confirmDelete.title', { count }),
      message: t('chat.confirmDelete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return {
    async decideMessages(action, messages) {
      const count = messages.length;
      if (action === 'delete' && !(await confirmDelete(count))) return;
      const results = await sendAction(action, predictResult(action, messages));
      // Undo must not reverse the same decision made first by a colleague.
      const ownIds = new Set(
        results.filter(row => row.decidedBy === userId).map(row => row.id),
      );
      const undoRows = messages.filter(message => ownIds.has(message.id));
      const undoAction = undoRows.length > 0 ? UNDO_ACTIONS[action] : undefined;
      showToast(
        t(`chat.done.${action}`, { count }),
        undoAction && createUndoAction(() => sendAction(undoAction, undoRows)),
      );
    },

    async banAuthor({ readerId }, options) {
      if (!readerId) return;
      const rows = (queue.current().items ?? []).filter(
        row => row.readerId === readerId,
      );
      const ban = await sendReaderRequest(
        readerId,
        predictResult('hide', rows),
        chat.createBan(api, eventId, { readerId, ...options }),
      );
      showToast(
        t(options.minutes ? 'chat.done.timeout' : 'chat.done.ban', {
          name: ban.readerName,
        }),
        ban.by === userId
          ? createUndoAction(() =>
              sendReaderRequest(readerId, rows, chat.deleteBan(api, ban.id)),
            )
          : undefined,
      );
    },

    async replyToMessage(message, reply) {
      const sentReply = await sendReaderRequest(
        message.readerId,
        predictResult('approve', [message]),
        chat.sendReply(api, message.id, reply),
      );
      // Marking the reply as the moderator's own action inserts it even while the list is held.
      const clearOptimistic = queue.applyOptimistic([sentReply]);
      applyMessages([sentReply]);
      clearOptimistic();
      showToast(t('chat.done.reply'));
    },

    async promoteMessage(message) {
      const post = await sendReaderRequest(
        message.readerId,
        predictResult('approve', [message]),
        chat.createPostFromMessage(api, message.id),
      );
      feed.apply([{ type: 'post.updated', ...asChange(post) }]);
      // The post may have existed already, and Undo must not delete what has been added to it.
      const isUntouched =
        post.authorId === userId && post.stamp === post.position;
      showToast(
        t('chat.done.promote'),
        isUntouched
          ? createUndoAction(() => chat.deleteQuotingPost(api, post.id))
          : undefined,
      );
    },
  };
}

export function useModeration(queue: MessageQueue): Moderation {
  const { session, me } = useNewsroom();
  const { event, feed } = useConsole();
  return useMemo(
    () =>
      createModeration({
        api: session.api,
        feed,
        queue,
        eventId: event.id,
        userId: me.id,
      }),
    [session.api, feed, queue, event.id, me.id],
  );
}
