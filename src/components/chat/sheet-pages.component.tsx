import type { Page } from '@pressrow/contract/api.type';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/button';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { useRequest } from '@/src/store/useRequest';

interface SheetPagesProps<Item> {
  cursor?: string;
  emptyText?: string;
  /** Must be memoised. */
  loadPage(cursor?: string): Promise<Page<Item>>;
  renderItem(item: Item): ReactNode;
}

/** Pages a list inside a sheet's scroll view, where a virtualised list cannot nest. Each page renders the next. */
export function SheetPages<Item>({
  cursor,
  emptyText,
  loadPage,
  renderItem,
}: SheetPagesProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [showsNextPage, setShowsNextPage] = useState(false);
  const { data, failure, reload } = useRequest(
    useCallback(() => loadPage(cursor), [loadPage, cursor]),
  );
  if (!data) return <PendingState failure={failure} onRetry={reload} />;
  if (data.items.length === 0) return <Text tone="muted">{emptyText}</Text>;
  return (
    <>
      {data.items.map(renderItem)}
      {data.next !== null &&
        (showsNextPage ? (
          <SheetPages
            cursor={data.next}
            loadPage={loadPage}
            renderItem={renderItem}
          />
        ) : (
          <Button
            variant="soft"
            size="small"
            label={t('common.showMore')}
            onPress={() => setShowsNextPage(true)}
          />
        ))}
    </>
  );
}
