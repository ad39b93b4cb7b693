import type { EventRecord } from '@pressrow/contract/event.type';
import type { Post } from '@pressrow/contract/post.type';
import { i18n } from '@/src/libs/i18n';
import { createNewPostTarget, getPostKey } from '@/src/libs/outbox-entry';
import { useConsole } from '@/src/providers/console.provider';
import { useIsOnline } from '@/src/providers/device.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { useAsyncAction } from '@/src/store/useAsyncAction';
import { confirm } from '@/src/store/useConfirm';
import { useEvents } from '@/src/store/useEvents';

function getRequiredTransition(
  { status, startsAt }: EventRecord,
  state: Post['state'],
): 'go-live' | 'reopen' | null {
  if (status === 'ended') return 'reopen';
  return status === 'scheduled' &&
    state === 'published' &&
    Date.parse(startsAt) > Date.now()
    ? 'go-live'
    : null;
}

/** Offers to make `event` live if a post in `state` needs that. Returns false when the user declines. */
async function ensureEventAccepts(
  event: EventRecord,
  state: Post['state'],
): Promise<boolean> {
  const transition = getRequiredTransition(event, state);
  if (!transition) return true;
  const reopenLabel =
    state === 'draft' ? 'posts.reopenAndSave' : 'posts.reopenAndPublish';
  const isConfirmed = await confirm({
    title: i18n.t(`console.steps.${transition}.title`),
    message: i18n.t(`console.steps.${transition}.message`),
    confirmLabel: i18n.t(
      transition === 'reopen' ? reopenLabel : 'posts.goLiveAndPublish',
    ),
  });
  if (isConfirmed) await useEvents.getState().step(event.id, transition);
  return isConfirmed;
}

/** Returns a function that moves the composer's draft into the outbox and then calls `onEnqueued`. */
export function useSubmitDraft(onEnqueued: (postKey: string) => void): {
  isSubmitting: boolean;
  submitDraft(state: Post['state']): void;
} {
  const { event } = useConsole();
  const { userId } = useNewsroom().session;
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { isBusy, runAction } = useAsyncAction();

  async function enqueueDraft(state: Post['state']): Promise<void> {
    // Offline, the known status may be out of date. The post is queued, and a refusal offers the same transition.
    if (isOnline && !(await ensureEventAccepts(event, state))) return;
    const draft = outbox.drafts.current()[event.id];
    if (!draft) return;
    const target = createNewPostTarget(event, userId);
    await outbox.enqueueWrite(target, { draft, state }, event.id);
    onEnqueued(getPostKey(target));
  }

  return {
    isSubmitting: isBusy,
    submitDraft: state => void runAction(() => enqueueDraft(state)),
  };
}
