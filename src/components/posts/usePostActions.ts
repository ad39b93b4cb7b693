import type { EventRecord } from '@pressrow/contract/event.type';
import { postLink } from '@pressrow/contract/post-rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/src/components/ui/leave-guard';
import { copyText } from '@/src/libs/clipboard';
import { joinPostText } from '@/src/libs/post-draft';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { confirm } from '@/src/store/useConfirm';
import type { FlagEntry } from '@/src/types/outbox.type';
import type { Navigation } from '@/src/types/route.type';
import type { IconAction, IconName } from '@/src/types/ui.type';

interface PostActionOptions {
  row: TimelineRow;
  /** Needed for "Copy link". */
  event?: EventRecord;
  onShowHistory(postId: string): void;
}

export function usePostActions({
  row,
  event,
  onShowHistory,
}: PostActionOptions): (IconAction | false)[] {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const device = useDevice();
  const outbox = useOutbox();
  const mayWrite = useMay('posts.write');
  const { target, content, post, entry, state } = row;
  const isUnsent = target.postId === null;

  function createAction(
    icon: IconName,
    label: string,
    action: () => Promise<void>,
  ): IconAction {
    return { icon, label, onPress: () => action().catch(showFailure) };
  }

  function toggleFlag(flag: FlagEntry['flag']): Promise<void> {
    if (entry?.type !== 'write')
      return outbox.enqueueFlag(target, flag, !row[flag]);
    return outbox.enqueueWrite(target, {
      draft: { ...content, [flag]: !row[flag] },
      state,
    });
  }

  function openEditor(): void {
    navigation.navigate('PostEditor', { row });
  }

  /** Opens the editor when the post has an unsaved edit, because `content` does not include that edit. */
  async function publishDraft(): Promise<void> {
    if (row.id in outbox.drafts.current()) openEditor();
    else
      await outbox.enqueueWrite(target, { draft: content, state: 'published' });
  }

  async function confirmDelete(): Promise<void> {
    const variant = isUnsent ? 'withdraw' : 'delete';
    const isConfirmed = await confirm({
      title: t(`posts.${variant}.title`),
      message: t(`posts.${variant}.message`),
      confirmLabel: t(`posts.${variant}.action`),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.enqueueDelete(target);
  }

  async function discardChange(): Promise<void> {
    if (entry && (entry.type !== 'write' || (await confirmDiscard())))
      await outbox.discardEntry(entry.id);
  }

  // A request that may have arrived cannot be cancelled, unless the server has refused it.
  const isDiscardable =
    entry !== null &&
    (isUnsent
      ? entry.wasTried && entry.failure !== null
      : !entry.wasTried || entry.failure !== null);
  const discardAction =
    isDiscardable &&
    createAction(
      'undo',
      t(isUnsent ? 'outbox.discardPost' : 'outbox.discardChange'),
      discardChange,
    );
  if (entry?.type === 'delete' || (entry?.type === 'flag' && !post)) {
    return [
      createAction('paper-plane-o', t('outbox.retry'), () =>
        outbox.retryEntry(entry.id),
      ),
      discardAction,
    ];
  }
  const linkUrl =
    event && post?.state === 'published' ? postLink(event, post.id) : null;
  return [
    state === 'draft' &&
      createAction('paper-plane', t('posts.publish'), publishDraft),
    {
      icon: 'pencil',
      label: t('posts.edit'),
      onPress: openEditor,
    },
    mayWrite &&
      createAction(
        'thumb-tack',
        t(row.pinned ? 'posts.unpin' : 'posts.options.pinned'),
        () => toggleFlag('pinned'),
      ),
    mayWrite &&
      createAction(
        'star-o',
        t(row.keyMoment ? 'posts.unmarkKeyMoment' : 'posts.markKeyMoment'),
        () => toggleFlag('keyMoment'),
      ),
    {
      icon: 'copy',
      label: t('posts.copyText'),
      onPress: () => copyText(device, joinPostText(content)),
    },
    linkUrl !== null && {
      icon: 'link',
      label: t('posts.copyLink'),
      onPress: () => copyText(device, linkUrl),
    },
    mayWrite &&
      post !== null &&
      post.version > 1 && {
        icon: 'history',
        label: t('posts.history.title'),
        onPress: () => onShowHistory(post.id),
      },
    discardAction,
    {
      ...createAction(
        'trash-o',
        t(isUnsent ? 'posts.withdraw.action' : 'posts.delete.action'),
        confirmDelete,
      ),
      isDestructive: true,
    },
  ];
}
