import {
  newPassword,
  profileEditSchema,
} from '@pressrow/contract/account.schema';

/** An empty `password` is dropped, which keeps the current one. */
export const profileFormSchema = profileEditSchema.keys({
  password: newPassword.empty(''),
});
