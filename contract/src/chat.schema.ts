import Joi from 'joi';
import {
  LISTED_STATES,
  MESSAGE_ACTIONS,
  MESSAGE_KINDS,
  type BacklogApproval,
  type BulkAction,
  type MessageFilter,
  type NewBan,
  type NewMessage,
  type NewReply,
} from './chat.type';
import type { ChatControls } from './event.type';
import {
  callerKey,
  id,
  line,
  paging,
  prose,
  search,
  stamp,
  type Paging,
} from './field.schema';
import type { WordLists } from './flag.type';
import { TEXT_LIMITS } from './limits';

export const CHAT_LIMITS = {
  bulkIds: 500,
  slowModeSec: 3600,
  timeoutMinutes: 365 * 24 * 60,
  wordListEntries: 5000,
  wordLength: 100,
} as const;

const replyFields = {
  clientId: callerKey.required(),
  text: prose({ min: 1, max: TEXT_LIMITS.message }).required(),
};

export const newReaderSchema = Joi.object<{ name: string }>({
  name: line({ min: 1, max: TEXT_LIMITS.readerName }).required(),
});

export const newReplySchema = Joi.object<NewReply>(replyFields);

export const newMessageSchema = Joi.object<NewMessage>({
  ...replyFields,
  postId: id.allow(null),
});

export const publicMessageFilterSchema = Joi.object<
  Paging & { postId?: string }
>({ ...paging, postId: id.empty('') });

export const messageFilterSchema = Joi.object<MessageFilter & Paging>({
  ...paging,
  state: Joi.valid(...LISTED_STATES).empty(''),
  flagged: Joi.boolean().empty(''),
  kind: Joi.valid(...MESSAGE_KINDS).empty(''),
  readerId: id.empty(''),
  q: search,
  order: Joi.valid('newest', 'oldest').empty(''),
});

export const bulkActionSchema = Joi.object<BulkAction>({
  action: Joi.valid(...MESSAGE_ACTIONS).required(),
  ids: Joi.array().items(id).min(1).max(CHAT_LIMITS.bulkIds).required(),
});

export const backlogApprovalSchema = Joi.object<BacklogApproval>({
  upToStamp: stamp.required(),
});

export const newBanSchema = Joi.object<NewBan>({
  readerId: id.required(),
  minutes: Joi.number()
    .integer()
    .min(1)
    .max(CHAT_LIMITS.timeoutMinutes)
    .empty(null),
  allEvents: Joi.boolean(),
});

export const chatControlsSchema = Joi.object<Partial<ChatControls>>({
  slowModeSec: Joi.number().integer().min(0).max(CHAT_LIMITS.slowModeSec),
  paused: Joi.boolean(),
  holdFlagged: Joi.boolean(),
  holdNewReaders: Joi.boolean(),
});

/** Blank and repeated entries are dropped. */
const wordList = Joi.array()
  .items(line({ max: CHAT_LIMITS.wordLength }))
  .custom((words: string[]) => [...new Set(words.filter(Boolean))])
  .max(CHAT_LIMITS.wordListEntries);

/** A list that is left out keeps its entries. */
export const wordListsSchema = Joi.object<Partial<WordLists>>({
  blocked: wordList,
  allowed: wordList,
});
