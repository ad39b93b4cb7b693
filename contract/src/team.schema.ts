import Joi from 'joi';
import { email } from './field.schema';
import { ROLES, type Role } from './roles';
import type { NewInvite } from './team.type';

const role = Joi.string()
  .valid(...ROLES)
  .required();

export const newInviteSchema = Joi.object<NewInvite>({
  email: email.required(),
  role,
});

export const roleChangeSchema = Joi.object<{ role: Role }>({ role });
