import Joi from 'joi';
import { callerKey, line, paging, prose, type Paging } from './field.schema';
import { TEXT_LIMITS } from './limits';
import type { NewSupportMessage } from './support.type';

const requiredText = prose({
  min: 1,
  max: TEXT_LIMITS.supportMessage,
}).required();
const deviceDetail = line({ max: 200 });

export const newSupportMessageSchema = Joi.object<NewSupportMessage>({
  clientId: callerKey,
  attachmentKey: callerKey.empty(null),
  text: Joi.when('attachmentKey', {
    is: Joi.exist(),
    then: prose({ max: TEXT_LIMITS.supportMessage }).default(''),
    otherwise: requiredText,
  }),
  device: Joi.object({
    appVersion: deviceDetail,
    system: deviceDetail,
    model: deviceDetail,
  }),
});

export const staffReplySchema = Joi.object<NewSupportMessage>({
  clientId: callerKey,
  text: requiredText,
});

export interface ThreadListQuery extends Paging {
  waiting?: boolean;
}

export const threadListQuerySchema = Joi.object<ThreadListQuery>({
  ...paging,
  waiting: Joi.boolean(),
});
