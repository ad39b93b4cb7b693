import type { ProfileEdit } from '@pressrow/contract/account.type';
import { isRefusal } from '@/src/libs/failure';
import type { Session } from './session.service';

export async function updateProfile(
  session: Session,
  edit: ProfileEdit,
): Promise<void> {
  try {
    await session.api.patch('/me', edit);
  } catch (error) {
    // A 422 can mean that `needsCurrentPassword` has become true since the account was loaded.
    if (isRefusal(error, 422)) await session.reloadAccount();
    throw error;
  }
  await session.reloadAccount();
}
