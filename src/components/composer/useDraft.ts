import { useSyncExternalStore } from 'react';
import { EMPTY_DRAFT } from '@/src/libs/post-draft';
import { showFailure } from '@/src/libs/toast';
import { useOutbox } from '@/src/providers/outbox.provider';
import type { Attachment, PostDraft } from '@/src/types/draft.type';

export interface DraftEditor {
  draft: PostDraft;
  updateDraft(changes: Partial<PostDraft>): void;
  /** `updater` receives the latest attachments, so it is safe to call after an `await`. */
  updateAttachments(updater: (attachments: Attachment[]) => Attachment[]): void;
}

/** Edits the draft stored under `key`, starting from `initialDraft`. Every change is written to disk. */
export function useDraft(key: string, initialDraft = EMPTY_DRAFT): DraftEditor {
  const { drafts } = useOutbox();
  const getDraft = (): PostDraft => drafts.current()[key] ?? initialDraft;

  function updateDraft(changes: Partial<PostDraft>): void {
    drafts.saveDraft(key, { ...getDraft(), ...changes }).catch(showFailure);
  }

  return {
    draft: useSyncExternalStore(drafts.subscribe, getDraft),
    updateDraft,
    updateAttachments: updater =>
      updateDraft({ attachments: updater(getDraft().attachments) }),
  };
}
