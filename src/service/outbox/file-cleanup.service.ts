import { listEntryDrafts } from '@/src/libs/outbox-entry';
import { listLocalAttachments } from '@/src/libs/post-draft';
import type { Unsubscribe } from '@/src/types/device.type';
import type { PostDraft } from '@/src/types/draft.type';
import {
  listStoredAttachmentIds,
  removeAttachmentFiles,
} from '../attachment.service';
import type { DraftStore } from '../draft.service';
import type { Session } from '../session.service';
import type { EntryStore } from './entry-store.service';

export interface FileCleanup {
  /** Keeps the local files of `draft`, which need not be stored, until the returned function is called. */
  retainFiles(draft: PostDraft): Unsubscribe;
  stopCleanup(): void;
}

/** Removes an attachment's files once no stored draft, retained draft or outbox entry references it. */
export async function startFileCleanup(
  session: Session,
  store: EntryStore,
  drafts: DraftStore,
): Promise<FileCleanup> {
  const retainedDrafts = new Set<PostDraft>();
  let knownIds = await listStoredAttachmentIds(session);

  function removeUnreferencedFiles(): void {
    const allDrafts = [
      ...store.current().flatMap(listEntryDrafts),
      ...Object.values(drafts.current()),
      ...retainedDrafts,
    ];
    const referencedIds = listLocalAttachments(...allDrafts).map(
      ({ id }) => id,
    );
    for (const id of knownIds) {
      // A file that cannot be removed now is found again at the next start.
      if (!referencedIds.includes(id))
        removeAttachmentFiles(session, id).catch(() => {});
    }
    knownIds = referencedIds;
  }

  removeUnreferencedFiles();
  const subscriptions = [
    store.subscribe(removeUnreferencedFiles),
    drafts.subscribe(removeUnreferencedFiles),
  ];
  return {
    retainFiles(draft) {
      retainedDrafts.add(draft);
      // Released files are removed at the next change to `store` or `drafts`.
      return () => void retainedDrafts.delete(draft);
    },
    stopCleanup: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}
