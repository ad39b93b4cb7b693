import { listEntryDrafts } from '@/src/libs/outbox-entry';
import { listLocalAttachments } from '@/src/libs/post-draft';
import type { Unsubscribe } from '@/src/types/device.type';
import {
  listStoredAttachmentIds,
  removeAttachmentFiles,
} from '../attachment.service';
import type { DraftStore } from '../draft.service';
import type { Session } from '../session.service';
import type { EntryStore } from './entry-store.service';

/** Removes an attachment's files once no draft and no outbox entry references it. */
export async function startFileCleanup(
  session: Session,
  store: EntryStore,
  drafts: DraftStore,
): Promise<Unsubscribe> {
  let knownIds = await listStoredAttachmentIds(session);

  function removeUnreferencedFiles(): void {
    const allDrafts = [
      ...store.current().flatMap(listEntryDrafts),
      ...Object.values(drafts.current()),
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
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
