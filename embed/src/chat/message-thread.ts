import type { StampedPage } from '@pressrow/contract/api.type';
import { changesOf } from '@pressrow/contract/catch-up';
import type {
  PublicChatChange,
  PublicMessage,
} from '@pressrow/contract/chat.type';
import {
  appendPage,
  applyChanges,
  isRemoved,
  listFrom,
  trimList,
  type ListRule,
  type LiveList,
} from '@pressrow/contract/live-list';
import type { Feed } from '../live/feed';

/** The chat room or one post's comments, kept current. It is mutated in place, and `onChange` is called. */
interface MessageThread {
  /** Newest first. Undefined until the first page has loaded. */
  list?: LiveList<PublicMessage>;
  status: 'idle' | 'loading' | 'failed';
  hasNewMessages: boolean;
  /** Loads the first page if there is none, and otherwise the next. */
  loadPage(): Promise<void>;
  /** While held, new messages stay out of `list`. */
  setHeld(isHeld: boolean): void;
  /** Loads the thread and follows the stream until the returned function is called. */
  startUpdates(): () => void;
}

/** Bounds memory and the DOM, unless the reader pages further back. */
const MAX_MESSAGES = 100;

export function createMessageThread(
  feed: Feed,
  postId: string | null,
  onChange: () => void,
): MessageThread {
  let maxPosition = Infinity;
  /** Changes received while the first page loads. Each attempt has its own array. */
  let bufferedChanges: PublicChatChange[] = [];
  const rule: ListRule<PublicMessage> = {
    belongs: message => message.position <= maxPosition,
    position: message => message.position,
  };

  function updateList(
    list: LiveList<PublicMessage>,
    changes: Omit<PublicChatChange, 'type'>[],
  ): void {
    const updatedList = applyChanges(list, changes, rule);
    thread.list =
      maxPosition === Infinity
        ? trimList(updatedList, MAX_MESSAGES, rule)
        : updatedList;
    onChange();
  }

  async function loadPage(): Promise<void> {
    const cursor = thread.list?.next ?? '';
    const changes: PublicChatChange[] = (bufferedChanges = []);
    thread.status = 'loading';
    onChange();
    const page = await feed
      .get<StampedPage<PublicMessage>>(
        `/messages?postId=${postId ?? ''}&cursor=${cursor}`,
      )
      .catch(() => undefined);
    if (changes !== bufferedChanges) return;
    thread.status = page ? 'idle' : 'failed';
    if (page && thread.list)
      thread.list = appendPage(thread.list, cursor, page, rule);
    else if (page)
      updateList(
        listFrom(page),
        changes.filter(change => change.stamp > page.stamp),
      );
    onChange();
  }

  function reloadThread(): void {
    thread.list = undefined;
    thread.hasNewMessages = false;
    maxPosition = Infinity;
    loadPage();
  }

  const thread: MessageThread = {
    status: 'loading',
    hasNewMessages: false,
    loadPage,
    setHeld(isHeld) {
      const { list } = thread;
      if (!list || isHeld === maxPosition < Infinity) return;
      maxPosition = isHeld ? (list.items[0]?.position ?? 0) : Infinity;
      thread.hasNewMessages = false;
      // The list keeps its latest changes to other rows in `outside`, and those include the held messages.
      updateList(list, [...list.outside.values()]);
    },
    startUpdates() {
      reloadThread();
      return feed.listen({
        reset: reloadThread,
        changes(allChanges) {
          const changes = changesOf(
            allChanges,
            'chat.message',
            'chat.update',
          ).filter(({ data }) => isRemoved(data) || data.postId === postId);
          if (changes.length === 0) return;
          thread.hasNewMessages ||= changes.some(
            ({ data }) => !isRemoved(data) && !rule.belongs(data),
          );
          if (thread.list) updateList(thread.list, changes);
          else if (thread.status === 'loading')
            bufferedChanges.push(...changes);
        },
      });
    },
  };
  return thread;
}
