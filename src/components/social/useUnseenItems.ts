import { changesOf } from '@pressrow/contract/catch-up';
import { isRemoved } from '@pressrow/contract/live-list';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useConsole } from '@/src/providers/console.provider';

const usePaneVisibility = create<Partial<Record<string, boolean>>>(() => ({}));

export function useReportPaneVisibility(isVisible: boolean): void {
  const eventId = useConsole().event.id;
  useEffect(() => {
    usePaneVisibility.setState({ [eventId]: isVisible });
    return () => usePaneVisibility.setState({ [eventId]: false });
  }, [eventId, isVisible]);
}

/** Counts the items that arrived while the Social pane was hidden and are still new. */
export function useUnseenItemCount(): number {
  const { event, feed } = useConsole();
  const isVisible = usePaneVisibility(state => state[event.id]);
  const [count, setCount] = useState(0);

  useEffect(() => {
    setCount(0);
    if (isVisible) return;
    const unseenIds = new Set<string>();
    return feed.listen(changes => {
      for (const { data: item } of changesOf(changes, 'social.item')) {
        if (isRemoved(item) || item.state !== 'new') unseenIds.delete(item.id);
        else if (item.stamp === item.position) unseenIds.add(item.id);
      }
      setCount(unseenIds.size);
    });
  }, [feed, isVisible]);

  return count;
}
