import type { SocialItem } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';
import { Button, IconButton } from '@/src/components/ui/button';
import { Spinner } from '@/src/components/ui/spinner';
import { SwipeRow } from '@/src/components/ui/swipe-row';
import { showFailure } from '@/src/libs/toast';
import type { IconAction } from '@/src/types/ui.type';
import { SocialCardContent } from './social-card.component';
import type { ItemActions } from './useItemActions';

interface ItemRowProps {
  item: SocialItem;
  actions: ItemActions;
  onOpenMenu(item: SocialItem): void;
}

function ItemBadge({
  item: { state, isQueued, holdReason },
}: {
  item: SocialItem;
}): ReactNode {
  const { t } = useTranslation();
  if (state !== 'new')
    return (
      <Badge
        tone={state === 'added' ? 'primary' : 'muted'}
        label={t(`social.states.${state}`)}
      />
    );
  if (isQueued)
    return <Badge tone="warning" icon="bolt" label={t('social.item.queued')} />;
  if (!holdReason) return null;
  return (
    <Badge
      tone={
        holdReason === 'abuse' || holdReason === 'sensitive'
          ? 'danger'
          : 'muted'
      }
      label={t(`social.holdReasons.${holdReason}`)}
    />
  );
}

export function ItemRow({
  item,
  actions,
  onOpenMenu,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  // The list recycles rows, so the busy state belongs to an item instead of the row.
  const [busyItemId, setBusyItemId] = useState<string | null>(null);
  const isBusy = busyItemId === item.id;

  async function runAction(action: Promise<void>): Promise<void> {
    setBusyItemId(item.id);
    await action.catch(showFailure);
    setBusyItemId(null);
  }

  const add: IconAction = {
    icon: 'plus',
    label: t('social.item.add'),
    onPress: () => runAction(actions.addItem(item)),
  };
  const dismiss = {
    label: t('social.item.dismiss'),
    onPress: () => runAction(actions.dismissItems([item.id])),
  };
  return (
    <SwipeRow
      leading={add}
      trailing={{ ...dismiss, icon: 'times', isDestructive: true }}
      disabled={isBusy || item.state !== 'new'}
    >
      <View
        role="article"
        className="gap-2 border-b border-line px-4 pb-3 pt-2"
      >
        <SocialCardContent
          card={item}
          isSensitive={item.holdReason === 'sensitive'}
        />
        {/* The badge shares the buttons' line, so that a change of state keeps the row's height. */}
        <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
          <View className="grow flex-row items-center">
            {item.state === 'new' && (
              <IconButton
                icon="ellipsis-h"
                label={t('social.item.actions')}
                className="-ml-3.5"
                onPress={() => onOpenMenu(item)}
              />
            )}
            {isBusy ? <Spinner /> : <ItemBadge item={item} />}
          </View>
          {item.state === 'new' ? (
            <View className="flex-row gap-1.5">
              <Button
                variant="outline"
                size="small"
                className="px-3"
                disabled={isBusy}
                {...dismiss}
              />
              <Button size="small" disabled={isBusy} {...add} />
            </View>
          ) : (
            <Button
              variant="outline"
              size="small"
              label={t(
                item.state === 'added'
                  ? 'social.item.remove'
                  : 'social.item.restore',
              )}
              disabled={isBusy}
              onPress={() => runAction(actions.restoreItem(item))}
            />
          )}
        </View>
      </View>
    </SwipeRow>
  );
}
