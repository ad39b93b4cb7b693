import type { Page, PageQuery } from '@pressrow/contract/api.type';
import type {
  BacklogApproval,
  BacklogResult,
  Ban,
  BulkAction,
  BulkResult,
  ChatMessage,
  MessageFilter,
  MessagePage,
  NewBan,
  NewReply,
  ReaderRecord,
} from '@pressrow/contract/chat.type';
import type { ChatControls, LiveEvent } from '@pressrow/contract/event.type';
import type { WordLists } from '@pressrow/contract/flag.type';
import type { Post } from '@pressrow/contract/post.type';
import type { Api } from './api.service';
import type { Socket } from './socket.service';

export function fetchMessages(
  api: Api,
  eventId: string,
  query: MessageFilter & PageQuery,
): Promise<MessagePage> {
  return api.get(`/events/${eventId}/messages`, query);
}

/** Uses `socket` while it is connected, and REST while it reconnects. */
export function sendBulkAction(
  api: Api,
  socket: Socket,
  eventId: string,
  bulkAction: BulkAction,
): Promise<BulkResult> {
  return socket.connection.current() === 'ready'
    ? (socket.request('chat.action', bulkAction) as Promise<BulkResult>)
    : api.post(`/events/${eventId}/messages/bulk`, bulkAction);
}

export function approveBacklog(
  api: Api,
  eventId: string,
  approval: BacklogApproval,
): Promise<BacklogResult> {
  return api.post(`/events/${eventId}/messages/approve-backlog`, approval);
}

export function sendReply(
  api: Api,
  messageId: string,
  reply: NewReply,
): Promise<ChatMessage> {
  return api.post(`/messages/${messageId}/reply`, reply);
}

export function createPostFromMessage(
  api: Api,
  messageId: string,
): Promise<Post> {
  return api.post(`/messages/${messageId}/promote`);
}

export function saveReadMark(api: Api, eventId: string): Promise<void> {
  return api.post(`/events/${eventId}/messages/read`);
}

export function fetchReaderRecord(
  api: Api,
  eventId: string,
  readerId: string,
): Promise<ReaderRecord> {
  return api.get(`/events/${eventId}/readers/${readerId}`);
}

export function fetchBans(
  api: Api,
  eventId: string,
  cursor?: string,
): Promise<Page<Ban>> {
  return api.get(`/events/${eventId}/bans`, { cursor });
}

export function createBan(
  api: Api,
  eventId: string,
  ban: NewBan,
): Promise<Ban> {
  return api.post(`/events/${eventId}/bans`, ban);
}

export function deleteBan(api: Api, banId: string): Promise<void> {
  return api.delete(`/bans/${banId}`);
}

export function saveChatControls(
  api: Api,
  eventId: string,
  controls: Partial<ChatControls>,
): Promise<LiveEvent> {
  return api.patch(`/events/${eventId}/chat-controls`, controls);
}

export function fetchWordLists(api: Api, orgId: string): Promise<WordLists> {
  return api.get(`/orgs/${orgId}/word-lists`);
}

export function saveWordLists(
  api: Api,
  orgId: string,
  wordLists: Partial<WordLists>,
): Promise<WordLists> {
  return api.put(`/orgs/${orgId}/word-lists`, wordLists);
}

export function deleteQuotingPost(api: Api, postId: string): Promise<void> {
  return api.delete(`/posts/${postId}`);
}
