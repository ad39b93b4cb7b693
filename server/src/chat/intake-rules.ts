import type { MessageReceipt } from '@pressrow/contract/chat.type';
import type { FlagReason } from '@pressrow/contract/flag.type';
import { SECOND } from '@pressrow/contract/time';
import type { LockedEvent } from '../live/live.type';
import {
  RateLimitError,
  RuleViolationError,
  type HttpError,
} from '../platform/http-error';

/** A reader's state in one event. Times are in milliseconds since 1970, and 0 before their first message. */
export interface Sender {
  id: string;
  name: string;
  isBanned: boolean;
  /** `holdNewReaders` is on, and they have no live message in any of the organisation's events. */
  isHeldAsNew: boolean;
  lastSentAt: number;
  /** When their burst allowance is full again. */
  rateLimitResetAt: number;
  /** Newest first. */
  recentTexts: string[];
}

export const RECENT_TEXT_COUNT = 5;
const BURST_SIZE = 5;
const REFILL_INTERVAL_MS = 2 * SECOND;

/** Returns the error for an event in which nobody can write, the publisher included. */
export function findClosedChatError({
  chatEnabled,
  status,
}: LockedEvent): HttpError | undefined {
  if (!chatEnabled)
    return new RuleViolationError(
      'chat_disabled',
      'Chat is off for this event',
    );
  if (status === 'ended')
    return new RuleViolationError(
      'event_ended',
      'This event has ended, so chat is read-only',
    );
  return undefined;
}

/** Returns the error for a message that `sender` may not send at `nowMs`. */
export function findSendError(
  event: LockedEvent,
  sender: Sender,
  nowMs: number,
): HttpError | undefined {
  const { paused, slowModeSec } = event.chatControls;
  const closedError = findClosedChatError(event);
  if (closedError) return closedError;
  if (paused) return new RuleViolationError('chat_paused', 'Chat is paused');
  if (sender.isBanned) return undefined;

  const slowModeWaitMs = sender.lastSentAt + slowModeSec * SECOND - nowMs;
  if (slowModeSec > 0 && slowModeWaitMs > 0)
    return new RateLimitError(
      `Slow mode is on: one message every ${slowModeSec} s`,
      slowModeWaitMs,
    );
  const burstWaitMs =
    sender.rateLimitResetAt - (BURST_SIZE - 1) * REFILL_INTERVAL_MS - nowMs;
  if (burstWaitMs > 0)
    return new RateLimitError(
      'You are sending messages too quickly. Wait a moment',
      burstWaitMs,
    );
  return undefined;
}

/** Returns `sender` after they have sent `text` at `nowMs`. */
export function recordSend(
  sender: Sender,
  text: string,
  nowMs: number,
): Sender {
  return {
    ...sender,
    lastSentAt: nowMs,
    rateLimitResetAt:
      Math.max(sender.rateLimitResetAt, nowMs) + REFILL_INTERVAL_MS,
    recentTexts: [text, ...sender.recentTexts].slice(0, RECENT_TEXT_COUNT),
  };
}

export function getInitialState(
  { moderationMode, chatControls }: LockedEvent,
  sender: Sender,
  flagReasons: readonly FlagReason[],
): MessageReceipt['state'] {
  const isHeld =
    moderationMode === 'pre' ||
    flagReasons.some(({ rule }) => rule === 'blocked-word') ||
    (chatControls.holdFlagged && flagReasons.length > 0) ||
    sender.isHeldAsNew;
  return isHeld ? 'pending' : 'live';
}
