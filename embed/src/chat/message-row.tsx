/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useClock } from '../language/clock';
import { useWording } from '../language/language';
import { TypedText } from '../post/typed-text';
import { chatWording } from './chat.wording';
import type { ThreadMessage } from './sent-messages';

interface Props {
  message: ThreadMessage;
  isOwn: boolean;
  /** Resolves with whether the report was stored. */
  onReport(messageId: string): Promise<boolean>;
}

export function MessageRow({ message, isOwn, onReport }: Props): VNode {
  const { id, state, fromPublisher, replyTo, createdAt } = message;
  const say = useWording(chatWording);
  const clock = useClock();
  const [isReported, setIsReported] = useState(false);
  return (
    <li class={fromPublisher ? 'message official' : 'message'}>
      <p class="sender small">
        <bdi>{message.readerName}</bdi>
        {fromPublisher && <span class="label">{say('publisher')}</span>}
        {state === 'pending' ? (
          <i>{say('pending')}</i>
        ) : (
          <time dateTime={createdAt}>{clock.time(createdAt)}</time>
        )}
        {!isOwn && !fromPublisher && (
          <button
            class="text-button"
            disabled={isReported}
            onClick={() => onReport(id).then(setIsReported)}
          >
            {say(isReported ? 'reported' : 'report')}
          </button>
        )}
      </p>
      {replyTo && (
        <blockquote class="small">
          <bdi>{replyTo.readerName}</bdi>: <bdi>{replyTo.text}</bdi>
        </blockquote>
      )}
      <TypedText
        text={message.text}
        links={message.links}
        rel="noopener nofollow ugc"
      />
    </li>
  );
}
