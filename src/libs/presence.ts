import type { Presence } from '@pressrow/contract/change.type';

/** Returns the name of a member, other than `ownUserId`, who has `postId` open in the editor. */
export function findEditorName(
  presence: Presence | null,
  postId: string | null,
  ownUserId: string,
): string | undefined {
  if (postId === null) return undefined;
  return presence?.members.find(
    ({ userId, editingPostId }) =>
      userId !== ownUserId && editingPostId === postId,
  )?.name;
}
