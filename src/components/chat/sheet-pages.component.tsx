import type { Page } from '@pressrow/contract/api.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { usePagedRequest } from '@/src/store/usePagedRequest';

interface SheetPagesProps<Item> {
  emptyText: string;
  /** Must be memoised. */
  loadPage(cursor?: string): Promise<Page<Item>>;
  renderItem(item: Item): ReactNode;
}

/** Pages a list inside a sheet's scroll view, where a virtualised list cannot nest. */
export function SheetPages<Item extends { id: string }>({
  emptyText,
  loadPage,
  renderItem,
}: SheetPagesProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { items, next, failure, loadMore } = usePagedRequest(loadPage);
  return (
    <>
      {items?.length === 0 && <Text tone="muted">{emptyText}</Text>}
      {items?.map(renderItem)}
      {!items || failure ? (
        <PendingState failure={failure} onRetry={loadMore} />
      ) : (
        next !== null && (
          <Button
            variant="soft"
            size="small"
            label={t('common.showMore')}
            onPress={loadMore}
          />
        )
      )}
    </>
  );
}
