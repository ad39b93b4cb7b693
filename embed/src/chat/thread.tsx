/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useEffect, useMemo, useRef, useState } from 'preact/hooks';
import { useWording } from '../language/language';
import { liveblogWording } from '../liveblog/liveblog.wording';
import type { ChatSession } from './chat-session';
import { chatWording } from './chat.wording';
import { MessageForm } from './message-form';
import { MessageRow } from './message-row';
import { createMessageThread } from './message-thread';
import { useComposer } from './use-composer';

interface Props {
  session: ChatSession;
  /** Null for the chat room. */
  postId: string | null;
}

const BOTTOM_THRESHOLD_PX = 8;
const LOAD_PHRASES = {
  idle: 'loadMore',
  loading: 'loading',
  failed: 'retry',
} as const;

/** Fills a box of fixed height, so that messages never move the page around it. */
export function Thread({ session, postId }: Props): VNode {
  const { feed, sentMessages } = session;
  const say = useWording(chatWording);
  const sayLiveblog = useWording(liveblogWording);
  const scroller = useRef<HTMLDivElement>(null);
  const [, setRenderCount] = useState(0);
  const thread = useMemo(
    () =>
      createMessageThread(feed, postId, () =>
        setRenderCount(count => count + 1),
      ),
    [feed, postId],
  );
  useEffect(() => thread.startUpdates(), [thread]);

  const composer = useComposer(session, postId, message => {
    showNewest();
    session.ownMessageIds.add(message.id);
    // The stream can deliver a message, and even its removal, before the response does.
    if (!thread.list?.outside.has(message.id))
      sentMessages.addMessage({
        ...message,
        position: thread.list?.items[0]?.position ?? 0,
      });
  });

  function showNewest(): void {
    scroller.current?.scrollTo(0, 0);
    thread.setHeld(false);
  }

  /** The scroller is `column-reverse`, so its `scrollTop` is 0 at the bottom and negative above. */
  function updateHold(): void {
    thread.setHeld((scroller.current?.scrollTop ?? 0) < -BOTTOM_THRESHOLD_PX);
  }

  const { list, status } = thread;
  const liveMessages = list?.items ?? [];
  // A message approved while the page was unloaded arrives in a page of the list, not on the stream.
  useEffect(() => {
    list?.items.forEach(({ id }) => sentMessages.removeMessage(id));
  }, [list, sentMessages]);
  // A copy older than the loaded pages is left out, because its live version may be in the next page.
  const minPosition = list?.next ? (liveMessages.at(-1)?.position ?? 0) : 0;
  const unconfirmedMessages = sentMessages
    .listMessages()
    .filter(
      sent =>
        sent.postId === postId &&
        sent.position >= minPosition &&
        !liveMessages.some(({ id }) => id === sent.id),
    );
  const messages = [...liveMessages, ...unconfirmedMessages].sort(
    (a, b) => a.position - b.position,
  );
  return (
    <>
      <div
        ref={scroller}
        class="messages"
        tabIndex={0}
        onScroll={updateHold}
        onPointerDown={() => thread.setHeld(true)}
        onPointerCancel={updateHold}
        onMouseLeave={updateHold}
        onClick={updateHold}
      >
        <div>
          {(!list || list.next) && (
            <div class="notice">
              {status === 'failed' && <p>{say('loadFailed')}</p>}
              <button class="text-button" onClick={thread.loadPage}>
                {sayLiveblog(LOAD_PHRASES[status])}
              </button>
            </div>
          )}
          {list && messages.length === 0 && (
            <p class="notice">{say('empty')}</p>
          )}
          <ol>
            {messages.map(message => (
              <MessageRow
                key={message.id}
                message={message}
                isOwn={session.ownMessageIds.has(message.id)}
                onReport={composer.reportMessage}
              />
            ))}
          </ol>
        </div>
      </div>
      {thread.hasNewMessages && (
        <button class="button new-messages" onClick={showNewest}>
          {say('newMessages')}
        </button>
      )}
      <MessageForm composer={composer} />
    </>
  );
}
