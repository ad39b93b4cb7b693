import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useState,
  useSyncExternalStore,
  type ReactNode,
  type Ref,
} from 'react';
import { getTopAnchoredKey, PagedList } from '@/src/components/ui/paged-list';
import { findEditorName } from '@/src/libs/presence';
import type { TimelineRow } from '@/src/libs/timeline-rows';
import { useConsole } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { ListControls, ListState } from '@/src/types/list.type';
import { PostMenu } from './post-menu.component';
import { PostRow } from './post-row.component';

interface PostListProps {
  list: ListState<TimelineRow> & ListControls;
  empty: ReactNode;
  ref?: Ref<FlashListRef<TimelineRow>>;
}

function PostRowWithPresence({
  row,
  onOpenMenu,
}: {
  row: TimelineRow;
  onOpenMenu(row: TimelineRow): void;
}): ReactNode {
  const { presence } = useConsole().feed;
  const { me } = useNewsroom();
  const editorName = useSyncExternalStore(presence.subscribe, () =>
    findEditorName(presence.current(), row.target.postId, me.id),
  );
  return <PostRow row={row} editorName={editorName} onOpenMenu={onOpenMenu} />;
}

export function PostList(props: PostListProps): ReactNode {
  const { event } = useConsole();
  const [menuRow, setMenuRow] = useState<TimelineRow | null>(null);
  const renderRow = useCallback(
    ({ item }: { item: TimelineRow }) => (
      <PostRowWithPresence row={item} onOpenMenu={setMenuRow} />
    ),
    [],
  );
  // The post can be acknowledged or edited while its menu is open.
  const currentMenuRow =
    menuRow &&
    (props.list.items?.find(row => row.id === menuRow.id) ?? menuRow);
  return (
    <>
      <PagedList
        {...props}
        keyExtractor={getTopAnchoredKey}
        renderItem={renderRow}
      />
      <PostMenu
        row={currentMenuRow}
        event={event}
        onClosed={() => setMenuRow(null)}
      />
    </>
  );
}
