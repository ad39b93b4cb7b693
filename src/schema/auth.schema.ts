import {
  mailedCode,
  newPassword,
  personName,
} from '@pressrow/contract/account.schema';
import type { InviteAcceptance } from '@pressrow/contract/account.type';
import { webAddress } from '@pressrow/contract/field.schema';
import Joi from 'joi';

/** A web address that defaults to https:// when it is typed without a scheme. */
export const typedWebAddress = webAddress
  .trim()
  .replace(/^(?!$|[a-z]+:\/\/)/i, 'https://');

export const serverAddressSchema = Joi.object<{ serverUrl: string }>({
  serverUrl: typedWebAddress.replace(/\/+$/, '').required(),
});

export const inviteProfileSchema = Joi.object<InviteAcceptance>({
  code: mailedCode.required(),
  name: personName.required(),
  password: newPassword.required(),
});
