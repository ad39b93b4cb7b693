import type { RowChange } from './change.type';

export type ChatChange = RowChange<
  'chat.message' | 'chat.update',
  { id: string; stamp: number }
>;
export type PublicChatChange = ChatChange;

export interface ChatPostFields {
  commentCount?: number;
}
export type PublicChatPostFields = ChatPostFields;

export interface ChatSocketRequests {
  'chat.action': unknown;
}
