import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostMenu } from '@/src/components/posts/post-menu.component';
import { PostRow } from '@/src/components/posts/post-row.component';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { toEntryRow, type TimelineRow } from '@/src/libs/timeline-rows';
import { useOutbox } from '@/src/providers/outbox.provider';
import { useObserved } from '@/src/store/useObserved';

/** Lists all unsent work, including posts for events that were deleted or belong to another organisation. */
export function OutboxPage(): ReactNode {
  const { t } = useTranslation();
  const rows = useObserved(useOutbox().entries).map(toEntryRow);
  const [menuRow, setMenuRow] = useState<TimelineRow | null>(null);
  // The menu closes when its entry is sent, because its actions no longer apply.
  const currentMenuRow = rows.find(row => row.id === menuRow?.id) ?? null;
  return (
    <Screen title={t('outbox.title')}>
      {rows.length === 0 ? (
        <EmptyState
          icon="check"
          title={t('outbox.empty')}
          hint={t('outbox.emptyHint')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item }) => (
            <PostRow
              row={item}
              title={item.target.eventTitle}
              onOpenMenu={setMenuRow}
            />
          )}
        />
      )}
      <PostMenu row={currentMenuRow} onClosed={() => setMenuRow(null)} />
    </Screen>
  );
}
