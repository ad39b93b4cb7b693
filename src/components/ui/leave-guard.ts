import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/src/libs/i18n';
import { confirm } from '@/src/store/useConfirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks for confirmation before leaving while `hasUnsavedChanges`, and calls `onDiscard` if the user agrees.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isSaved.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
