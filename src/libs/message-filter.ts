import type { ChatMessage, MessageFilter } from '@pressrow/contract/chat.type';

/** Ignores `filter.q`, which only the server can match. */
export function matchesFilter(
  message: ChatMessage,
  { state, flagged, kind }: MessageFilter,
): boolean {
  return (
    (state ? message.state === state : message.state !== 'deleted') &&
    (!flagged || message.flagged) &&
    (!kind || kind === (message.postId ? 'comment' : 'chat'))
  );
}
