import type { EventRecord } from '@pressrow/contract/event.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { RevisionsSheet } from './revisions-sheet.component';
import { usePostActions } from './usePostActions';

interface PostMenuProps {
  /** Null while the menu is closed. */
  row: TimelineRow | null;
  event?: EventRecord;
  onClosed(): void;
}

function OpenPostMenu({
  onClosed,
  ...options
}: PostMenuProps & {
  row: TimelineRow;
  onShowHistory(postId: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const { headline, body } = options.row.content;
  return (
    <MenuSheet
      title={headline || body || t('posts.actions')}
      actions={usePostActions(options)}
      onClosed={onClosed}
    />
  );
}

export function PostMenu({ row, ...props }: PostMenuProps): ReactNode {
  const [historyPostId, setHistoryPostId] = useState<string | null>(null);
  return (
    <>
      {row && (
        <OpenPostMenu row={row} onShowHistory={setHistoryPostId} {...props} />
      )}
      {historyPostId !== null && (
        <RevisionsSheet
          postId={historyPostId}
          onClosed={() => setHistoryPostId(null)}
        />
      )}
    </>
  );
}
