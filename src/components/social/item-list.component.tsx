import { SOCIAL_LIMITS, type SocialItem } from '@pressrow/contract/social.type';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { NewPill } from '@/src/components/ui/new-pill';
import { PagedList } from '@/src/components/ui/paged-list';
import { getAuthorMuteName, getCardTitle } from '@/src/libs/social-networks';
import { showFailure } from '@/src/libs/toast';
import type { IconAction } from '@/src/types/ui.type';
import { AddItemSheet } from './add-item-sheet.component';
import { EmptyStream, type EmptyStreamProps } from './empty-stream.component';
import { ItemRow } from './item-row.component';
import { useItemActions } from './useItemActions';
import { useItemStream } from './useItemStream';

/** Give the list a new `key` when `filter` changes. */
export const ItemList = memo(function ItemList(
  props: EmptyStreamProps,
): ReactNode {
  const { t } = useTranslation();
  const stream = useItemStream(props.filter);
  const actions = useItemActions(stream);
  const listRef = useRef<FlashListRef<SocialItem>>(null);
  const [menuItem, setMenuItem] = useState<SocialItem | null>(null);
  const [itemToAdd, setItemToAdd] = useState<SocialItem | null>(null);

  async function showNewItems(): Promise<void> {
    await stream.reload();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function listMenuActions(item: SocialItem): (IconAction | false)[] {
    const name = getAuthorMuteName(item);
    const itemIds = (stream.items ?? [])
      .filter(other => other.state === 'new' && other.position <= item.position)
      .slice(0, SOCIAL_LIMITS.bulkItems)
      .map(other => other.id);
    return [
      {
        icon: 'pencil',
        label: t('social.item.addWithWords'),
        onPress() {
          stream.releaseItems([item.id]);
          setItemToAdd(item);
        },
      },
      itemIds.length > 1 && {
        icon: 'angle-double-down',
        label: t('social.item.dismissOlder', { count: itemIds.length - 1 }),
        onPress: () => actions.dismissItems(itemIds).catch(showFailure),
      },
      name !== '' && {
        icon: 'volume-off',
        label: t('social.item.mute', { name }),
        isDestructive: true,
        onPress: () => actions.muteAuthor(name).catch(showFailure),
      },
    ];
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        list={stream}
        renderItem={({ item }) => (
          <ItemRow item={item} actions={actions} onOpenMenu={setMenuItem} />
        )}
        empty={<EmptyStream {...props} />}
      />
      <NewPill count={stream.newCount} onPress={showNewItems} />
      {menuItem && (
        <MenuSheet
          title={getCardTitle(menuItem)}
          actions={listMenuActions(menuItem)}
          onClosed={() => setMenuItem(null)}
        />
      )}
      {itemToAdd && (
        <AddItemSheet
          initialItem={itemToAdd}
          onClosed={() => setItemToAdd(null)}
        />
      )}
    </View>
  );
});
