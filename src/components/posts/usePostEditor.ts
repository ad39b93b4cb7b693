import type { Post } from '@pressrow/contract/post.type';
import { useEffect, useState } from 'react';
import { useDraft, type DraftEditor } from '@/src/components/composer/useDraft';
import { confirmDiscard, useLeaveGuard } from '@/src/components/ui/leave-guard';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { showFailure } from '@/src/libs/toast';
import { useOutbox } from '@/src/providers/outbox.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { useEditingPost } from '@/src/store/useEditingPost';
import type { PostDraft } from '@/src/types/draft.type';

export interface PostEditor {
  editor: DraftEditor;
  state: Post['state'];
  /** A colleague who has the same post open. */
  colleagueName?: string;
  /** True when a colleague has saved a version that the user has not seen yet. */
  isStale: boolean;
  /** The colleague's version that is shown for comparison. Saving replaces it. */
  conflictingPost?: Post;
  /** Makes the unseen version the `conflictingPost`. */
  compareVersions(): void;
  saveEdit(state: Post['state']): void;
  discardEdit(): void;
}

export function usePostEditor({
  id,
  target,
  content,
  post,
  entry,
  state: initialState,
}: TimelineRow): PostEditor {
  const outbox = useOutbox();
  const { colleagueName, latestPost = post } = useEditingPost();
  const [conflictingPost, setConflictingPost] = useState(
    entry?.failure?.currentPost,
  );
  const [initialDraft] = useState<PostDraft>(() => ({
    ...content,
    // An edit without a correction must not remove the one that a colleague has published since.
    correction: content.correction ?? conflictingPost?.correction ?? null,
    baseVersion: target.version,
  }));
  const editor = useDraft(id, initialDraft);
  const { draft } = editor;
  const { runAction } = useAsyncAction();
  const leavePage = useLeaveGuard(draft !== initialDraft, () =>
    outbox.drafts.removeDraft(id).catch(showFailure),
  );

  // A queued post can be sent while it is open here, which would remove its local files.
  useEffect(() => outbox.retainFiles(initialDraft), [outbox, initialDraft]);

  useEffect(() => {
    useEditingPost.setState({ postId: target.postId });
    return () => useEditingPost.setState({ postId: null }, true);
  }, [target.postId]);

  /** A draft restored after a restart keeps its own base, so that it conflicts with edits made since then. */
  function getBaseVersion(): number {
    if (conflictingPost) return conflictingPost.version;
    const oldestVersion = target.postId ? 1 : 0;
    return Math.max(oldestVersion, draft.baseVersion ?? target.version);
  }

  /** While a write from this device is pending, a newer version may be its own, so only the server can detect a conflict. */
  function findUnseenVersion(): Post | null {
    const hasPendingWrite = entry?.type === 'write' && !entry.failure;
    if (hasPendingWrite || !latestPost) return null;
    return latestPost.version > getBaseVersion() ? latestPost : null;
  }

  function compareVersions(): void {
    const unseenPost = findUnseenVersion();
    if (!unseenPost) return;
    setConflictingPost(unseenPost);
    const hasOwnCorrection =
      Boolean(draft.correction) &&
      draft.correction !== (conflictingPost ?? post)?.correction;
    if (!hasOwnCorrection)
      editor.updateDraft({ correction: unseenPost.correction });
  }

  async function enqueueEdit(state: Post['state']): Promise<void> {
    // Saving an unchanged post would increment its version and make a colleague's edit stale.
    const isUnchanged =
      draft === initialDraft &&
      state === initialState &&
      !entry?.failure &&
      !conflictingPost;
    if (!isUnchanged)
      await outbox.enqueueWrite(
        { ...target, version: getBaseVersion() },
        { draft, state },
        id,
      );
    leavePage();
  }

  async function confirmDiscardEntry(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await outbox.discardEntry(id);
    leavePage();
  }

  return {
    editor,
    // A draft that a colleague has published cannot become a draft again.
    state: conflictingPost?.state === 'published' ? 'published' : initialState,
    colleagueName,
    isStale: findUnseenVersion() !== null,
    conflictingPost,
    compareVersions,
    saveEdit: state => void runAction(() => enqueueEdit(state)),
    discardEdit: () => void runAction(confirmDiscardEntry),
  };
}
