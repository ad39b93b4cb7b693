import type { MessageReceipt } from '@pressrow/contract/chat.type';
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import type { RefObject } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { useWording } from '../language/language';
import type { ChatSession, RequestError } from './chat-session';
import { chatWording } from './chat.wording';
import type { ThreadMessage } from './sent-messages';

/** The requests that a reader makes in one thread. They share the name field and the error line. */
export interface Composer {
  nameInput: RefObject<HTMLInputElement | null>;
  needsName: boolean;
  text: string;
  isBusy: boolean;
  errorText: string;
  setText(text: string): void;
  sendMessage(): void;
  reportMessage(messageId: string): Promise<boolean>;
}

export function useComposer(
  session: ChatSession,
  postId: string | null,
  onSent: (message: Omit<ThreadMessage, 'position'>) => void,
): Composer {
  const say = useWording(chatWording);
  const nameInput = useRef<HTMLInputElement>(null);
  const [draft, setDraft] = useState(session.drafts.get(postId));
  const [isBusy, setIsBusy] = useState(false);
  const [errorText, setErrorText] = useState('');

  function describeError({
    code,
    fields,
    retryAfterSec,
  }: RequestError): string {
    if (code === 'rate_limited') return say('rateLimited', retryAfterSec);
    if (code === 'name_reserved') return say('reservedName');
    if (fields?.name) return say('invalidName');
    if (fields?.text) return say('tooLong', TEXT_LIMITS.message);
    return say('sendFailed');
  }

  /** Registers the reader if they are new, then calls `sendRequest`. Resolves with whether both succeeded. */
  async function runAsReader(
    sendRequest: () => Promise<unknown>,
  ): Promise<boolean> {
    const input = session.getReader() ? null : nameInput.current;
    if (isBusy) return false;
    if (input && !input.value.trim()) {
      setErrorText(say('missingName'));
      input.focus();
      return false;
    }
    setIsBusy(true);
    setErrorText('');
    try {
      if (input) await session.registerReader(input.value);
      await sendRequest();
      return true;
    } catch (error) {
      setErrorText(describeError(error as RequestError));
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  /** `clientId` changes with the text, so that only a retry of the same text counts as a repeat. */
  function setText(text: string): void {
    const clientId = crypto.getRandomValues(new Uint32Array(3)).join('-');
    session.drafts.set(postId, { clientId, text });
    setDraft(session.drafts.get(postId));
  }

  return {
    nameInput,
    needsName: !session.getReader(),
    text: draft?.text ?? '',
    isBusy,
    errorText,
    setText,
    sendMessage() {
      if (!draft?.text.trim()) return;
      runAsReader(async () => {
        const receipt = await session.postAsReader<MessageReceipt>(
          '/messages',
          { ...draft, postId },
        );
        onSent({
          ...receipt,
          postId,
          text: draft.text,
          readerName: session.getReader()?.name ?? '',
          createdAt: new Date().toISOString(),
        });
        // Text typed during the request is kept.
        if (session.drafts.get(postId) === draft) setText('');
      });
    },
    reportMessage: messageId =>
      runAsReader(() => session.postAsReader(`/messages/${messageId}/report`)),
  };
}
