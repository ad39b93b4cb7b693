import type { SocialItem } from '@pressrow/contract/social.type';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getAuthorMuteName } from '@/src/libs/social-networks';
import { showFailure, showToast } from '@/src/libs/toast';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { confirm } from '@/src/store/useConfirm';
import type { ItemStream } from './useItemStream';
import { useSocialService } from './useSocialService';

export interface ItemActions {
  addItem(item: SocialItem): Promise<void>;
  dismissItems(itemIds: string[]): Promise<void>;
  /** Asks first if that takes the item off the blog. */
  restoreItem(item: SocialItem): Promise<void>;
  muteAuthor(name: string): Promise<void>;
}

const DOUBLE_TAP_MS = 300;

export function useItemActions({
  items,
  releaseItems,
  reload,
}: ItemStream): ItemActions {
  const { t } = useTranslation();
  const { me } = useNewsroom();
  const service = useSocialService();
  const lastAddAt = useRef(0);

  function showUndoToast(
    message: string,
    undoAction: () => Promise<unknown>,
  ): void {
    showToast(message, {
      label: t('common.undo'),
      onPress: () => undoAction().catch(showFailure),
    });
  }

  return {
    async addItem(item) {
      // The next row moves up after an add, so the second tap of a double tap would publish it.
      if (Date.now() - lastAddAt.current < DOUBLE_TAP_MS) return;
      lastAddAt.current = Date.now();
      releaseItems([item.id]);
      const post = await service.addItem(item);
      if (post.authorId !== me.id)
        return showToast(t('social.item.alreadyAdded'));
      showUndoToast(t('social.item.added'), () =>
        service.applyItemAction(item.id, 'restore'),
      );
    },
    async dismissItems(itemIds) {
      releaseItems(itemIds);
      const dismissedIds = await service.applyBulkAction(itemIds, 'dismiss');
      if (dismissedIds.length === 0) return;
      showUndoToast(
        t('social.item.dismissed', { count: dismissedIds.length }),
        () => service.applyBulkAction(dismissedIds, 'restore'),
      );
    },
    async restoreItem({ id, state }) {
      releaseItems([id]);
      if (state === 'dismissed') {
        await service.applyBulkAction([id], 'restore');
        return;
      }
      const isConfirmed = await confirm({
        title: t('social.item.removeTitle'),
        message: t('social.item.removeMessage'),
        confirmLabel: t('social.item.remove'),
        isDestructive: true,
      });
      if (isConfirmed) await service.applyItemAction(id, 'restore');
    },
    async muteAuthor(name) {
      const itemIds = (items ?? [])
        .filter(
          item => item.state === 'new' && getAuthorMuteName(item) === name,
        )
        .map(item => item.id);
      const addedNames = await service.muteAuthor(name);
      await reload();
      showUndoToast(t('social.item.muted', { name }), async () => {
        await service.unmuteAuthors(addedNames);
        if (itemIds.length > 0)
          await service.applyBulkAction(itemIds, 'restore');
      });
    },
  };
}
