import Joi from 'joi';
import type { InviteAcceptance, ProfileEdit } from './account.type';
import { email, line } from './field.schema';
import { TEXT_LIMITS } from './limits';

export const personName = line({ min: 1, max: TEXT_LIMITS.name });
export const newPassword = Joi.string()
  .min(TEXT_LIMITS.passwordMin)
  .max(TEXT_LIMITS.password);
const typedPassword = Joi.string().max(TEXT_LIMITS.password);
export const mailedCode = Joi.string().trim().max(200);

export const loginSchema = Joi.object<{ email: string; password: string }>({
  email: email.required(),
  password: typedPassword.required(),
});

export const magicRequestSchema = Joi.object<{ email: string }>({
  email: email.required(),
});

export const magicVerifySchema = Joi.object<{ code: string }>({
  code: mailedCode.required(),
});

export const inviteAcceptanceSchema = Joi.object<InviteAcceptance>({
  code: mailedCode.required(),
  name: personName.empty(''),
  password: newPassword.empty(''),
});

export const refreshSchema = Joi.object<{ refreshToken: string }>({
  refreshToken: Joi.string().max(200).required(),
});

export const profileEditSchema = Joi.object<ProfileEdit>({
  name: personName,
  password: newPassword,
  currentPassword: typedPassword.empty(''),
  notifications: Joi.object({
    pendingChat: Joi.boolean(),
    queuedIncidents: Joi.boolean(),
    supportReplies: Joi.boolean(),
    expiredConnections: Joi.boolean(),
  }),
});
