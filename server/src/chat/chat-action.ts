import {
  bulkActionSchema,
  newBanSchema,
  newReplySchema,
} from '@pressrow/contract/chat.schema';
import {
  MESSAGE_ACTIONS,
  type ChatSocketRequests,
} from '@pressrow/contract/chat.type';
import { id } from '@pressrow/contract/field.schema';
import Joi from 'joi';
import type { AppContext } from '../context.type';
import type { ConsoleConnection } from '../live/live.type';
import { RuleViolationError } from '../platform/http-error';
import { parseInput } from '../platform/validation';
import { banReader } from './ban.service';
import {
  moderateMessage,
  moderateMessages,
  replyToMessage,
} from './moderation.service';

const actionSchema = Joi.object<{
  action: ChatSocketRequests['chat.action']['action'];
  ids?: unknown;
}>({
  action: Joi.valid(...MESSAGE_ACTIONS, 'ban', 'reply').required(),
  ids: Joi.any(),
});
const targetSchema = Joi.object<{ messageId: string }>({
  messageId: id.required(),
});

/** Handles a socket's `chat.action`, and returns what the equivalent REST route does. */
export function handleChatAction(
  context: AppContext,
  connection: ConsoleConnection,
  data: unknown,
): Promise<unknown> {
  const { eventId } = connection;
  if (!eventId)
    throw new RuleViolationError(
      'event_required',
      'Open an event to moderate its chat',
    );
  const actor = { ...connection.actor, eventId };
  const { action, ids } = parseInput(actionSchema, data);
  if (action === 'ban')
    return banReader(context, actor, parseInput(newBanSchema, data));
  if (ids)
    return moderateMessages(context, actor, parseInput(bulkActionSchema, data));
  const { messageId } = parseInput(targetSchema, data);
  return action === 'reply'
    ? replyToMessage(
        context,
        actor,
        messageId,
        parseInput(newReplySchema, data),
      )
    : moderateMessage(context, actor, action, messageId);
}
