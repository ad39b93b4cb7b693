import type { StampedPage } from './api.type';
import type { RowChange } from './change.type';
import type { FlagReason } from './flag.type';

/** The states that have a list. A deleted message is in none. */
export const LISTED_STATES = ['pending', 'live', 'hidden'] as const;
export const MESSAGE_KINDS = ['chat', 'comment'] as const;
/** `unapprove`, `restore` and `reflag` undo `approve`, `hide` and `unflag`. */
export const MESSAGE_ACTIONS = [
  'approve',
  'unapprove',
  'hide',
  'restore',
  'unflag',
  'reflag',
  'delete',
] as const;

export type ListedState = (typeof LISTED_STATES)[number];
type MessageKind = (typeof MESSAGE_KINDS)[number];
export type MessageAction = (typeof MESSAGE_ACTIONS)[number];

export interface QuotedMessage {
  readerName: string;
  text: string;
}

interface MessageFields extends QuotedMessage {
  id: string;
  /** Null in the chat room. */
  postId: string | null;
  fromPublisher: boolean;
  /** The message that this one answers. Null unless that message is live. */
  replyTo: QuotedMessage | null;
  createdAt: string;
  stamp: number;
  /** The stamp at which a live message was first published, or at which any other message arrived. */
  position: number;
}

export interface PublicMessage extends MessageFields {
  /** The web addresses in `text`, for `textRuns`. */
  links: string[];
}

export interface ChatMessage extends MessageFields {
  eventId: string;
  /** Null for the publisher's reply. */
  readerId: string | null;
  replyToId: string | null;
  /** The start of the text of the post that a comment is on. */
  postExcerpt: string | null;
  state: ListedState | 'deleted';
  /** False once a moderator has dismissed `flagReasons`. */
  flagged: boolean;
  flagReasons: FlagReason[];
  reportCount: number;
  /** The latest action of a member, who is `decidedBy`. */
  decision: MessageAction | 'ban' | 'reply' | null;
  decidedBy: string | null;
  decidedByName: string | null;
  decidedAt: string | null;
}

export interface MessageFilter {
  state?: ListedState;
  flagged?: boolean;
  kind?: MessageKind;
  readerId?: string;
  q?: string;
  order?: 'newest' | 'oldest';
}

/** Totals for the whole event, whatever the filter. */
export interface MessageCounts extends Record<ListedState, number> {
  flaggedPending: number;
  flaggedLive: number;
  /** Pending messages that have no flag and no decision. */
  backlog: number;
  /** Reader messages in any state. */
  received: number;
}

export interface MessagePage extends StampedPage<ChatMessage> {
  counts: MessageCounts;
}

export interface BulkAction {
  action: MessageAction;
  ids: string[];
}

export interface BulkResult {
  /** The current version of every message that was found, refused ones included. */
  items: ChatMessage[];
  refused: { id: string; code: string; message: string }[];
}

export interface BacklogApproval {
  /** The `stamp` of the page whose `counts.backlog` the member confirmed. Messages that arrived later stay pending. */
  upToStamp: number;
}

export interface BacklogResult {
  approvedCount: number;
  /** Repeat the request to approve the rest. */
  more: boolean;
}

export interface Reader {
  id: string;
  name: string;
  token: string;
}

export interface NewReply {
  clientId: string;
  text: string;
}

export interface NewMessage extends NewReply {
  postId?: string | null;
}

export interface MessageReceipt {
  id: string;
  state: 'pending' | 'live';
}

export interface NewBan {
  readerId: string;
  /** Makes the ban a timeout. */
  minutes?: number;
  allEvents?: boolean;
}

export interface Ban {
  id: string;
  /** Null when `allEvents` is true. */
  eventId: string | null;
  allEvents: boolean;
  readerId: string;
  readerName: string;
  by: string;
  byName: string;
  createdAt: string;
  expiresAt: string | null;
  position: number;
}

/** A reader's history in all of the organisation's events. */
export interface ReaderRecord {
  id: string;
  name: string;
  createdAt: string;
  messageCount: number;
  /** Messages that are hidden or deleted. */
  removedCount: number;
  /** Includes expired timeouts, but no ban that was lifted. */
  banCount: number;
  /** The bans that now apply in the requested event. */
  bans: Ban[];
}

type ChatChangeType = 'chat.message' | 'chat.update';
export type ChatChange = RowChange<ChatChangeType, ChatMessage>;
export type PublicChatChange = RowChange<ChatChangeType, PublicMessage>;

export interface PublicChatPostFields {
  /** Live comments. */
  commentCount?: number;
}

export interface ChatPostFields extends PublicChatPostFields {
  /** Set on a post made from a message. Readers see the post only while this is `live`. */
  quotedMessageState?: ChatMessage['state'];
}

export interface ChatSocketRequests {
  'chat.action':
    | BulkAction
    | { action: MessageAction; messageId: string }
    | ({ action: 'reply'; messageId: string } & NewReply)
    | ({ action: 'ban' } & NewBan);
}
