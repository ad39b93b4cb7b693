import { createObservable } from '@/src/libs/observable';
import type { DeviceStorage, Observed } from '@/src/types/device.type';
import type { PostDraft } from '@/src/types/draft.type';
import { storageUnder } from './storage.service';

type DraftsByKey = Record<string, PostDraft>;

/** Text that is still being written. The key is an event id for the composer, and a post key for the editor. */
export interface DraftStore extends Observed<DraftsByKey> {
  /** Updates `current()` synchronously, and resolves once `draft` is on disk. */
  saveDraft(key: string, draft: PostDraft): Promise<void>;
  removeDraft(key: string): Promise<void>;
}

export async function openDraftStore(
  userStorage: DeviceStorage,
): Promise<DraftStore> {
  const storage = storageUnder(userStorage, 'draft/');
  const storedEntries = await storage.entries('');
  const drafts = createObservable<DraftsByKey>(
    Object.fromEntries(
      storedEntries.map(([key, json]) => [key, JSON.parse(json)]),
    ),
  );
  return {
    current: drafts.current,
    subscribe: drafts.subscribe,
    saveDraft(key, draft) {
      drafts.set({ ...drafts.current(), [key]: draft });
      return storage.set(key, JSON.stringify(draft));
    },
    removeDraft(key) {
      const { [key]: removedDraft, ...otherDrafts } = drafts.current();
      drafts.set(otherDrafts);
      return storage.remove(key);
    },
  };
}
