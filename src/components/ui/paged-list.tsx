import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { failureText } from '@/src/libs/i18n';
import { useIsOnline } from '@/src/providers/device.provider';
import type { ListControls, ListState } from '@/src/types/list.type';
import { Banner } from './banner';
import { Spinner } from './spinner';
import { PendingState } from './states';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: ListState<Item> & ListControls;
  /** Usually an `EmptyState`. */
  empty: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

/** At the top, new rows push in. Further down, what is being read stays put. */
const FOLLOW_AT_TOP = { autoscrollToTopThreshold: 24 };

/** An iPhone's keyboard has no key that hides it, and a tap on a row does not. */
const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

/**
 * A `keyExtractor` for a list whose new rows must push in while its first row is visible. FlashList keeps the first
 * visible key in position, so index 0 gets a constant key.
 */
export function getTopAnchoredKey(
  { id }: { id: string },
  index: number,
): string {
  return index === 0 ? 'first-row' : id;
}

const getItemId = ({ id }: { id: string }): string => id;

/** A list with paging, pull to refresh, and its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  list: { items, next, failure, reload, loadMore },
  empty,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isPaging = next !== null && !failure;
  const isDrained = isPaging && items?.length === 0;
  const refill = useEffectEvent(loadMore);

  // Every loaded row can leave a filtered list, which then has no end to scroll to.
  useEffect(() => {
    if (isDrained) void refill();
  }, [isDrained, next]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await reload();
    setIsRefreshing(false);
  }

  if (!items) return <PendingState failure={failure} onRetry={reload} />;
  return (
    <View className="flex-1">
      {items.length === 0 && next === null ? (
        empty
      ) : (
        <FlashList
          data={items}
          keyExtractor={getItemId}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode={KEYBOARD_DISMISS_MODE}
          maintainVisibleContentPosition={FOLLOW_AT_TOP}
          refreshing={isRefreshing}
          onRefresh={refresh}
          onEndReached={isPaging ? loadMore : undefined}
          ListFooterComponent={
            isPaging ? (
              <View className="p-4">
                <Spinner />
              </View>
            ) : null
          }
          {...props}
        />
      )}
      {Boolean(failure) && isOnline && (
        <Banner
          tone="danger"
          message={failureText(failure)}
          action={{
            label: t('common.retry'),
            onPress: next ? loadMore : reload,
          }}
        />
      )}
    </View>
  );
}
