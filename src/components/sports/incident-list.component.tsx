import { holdBack } from '@pressrow/contract/live-list';
import type { Incident } from '@pressrow/contract/sports.type';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NewPill } from '@/src/components/ui/new-pill';
import { PagedList } from '@/src/components/ui/paged-list';
import { ALL_INCIDENTS_SOURCE } from '@/src/service/sports.service';
import type { ListControls, ListState } from '@/src/types/list.type';
import { IncidentRow } from './incident-row.component';

interface IncidentListProps {
  list: ListState<Incident> & ListControls;
  empty: ReactNode;
}

const TOP_THRESHOLD_PX = 24;
const SHIFT_LOCK_MS = 700;
/** No row is inserted above a scrolled list, so its offset needs no correction. */
const NO_OFFSET_CORRECTION = { disabled: true };

/** True for `SHIFT_LOCK_MS` after `topPosition` changes, so that a tap meant for one incident cannot decide another. */
function useIsShifting(topPosition: number | undefined): boolean {
  const [stablePosition, setStablePosition] = useState(topPosition);
  if (stablePosition === undefined && topPosition !== undefined)
    setStablePosition(topPosition);
  useEffect(() => {
    const timer = setTimeout(
      () => setStablePosition(topPosition),
      SHIFT_LOCK_MS,
    );
    return () => clearTimeout(timer);
  }, [topPosition]);
  return stablePosition !== topPosition;
}

/** At the top of the list, new incidents appear at once. Further down, they wait behind a pill. */
export function IncidentList({ list, empty }: IncidentListProps): ReactNode {
  const listRef = useRef<FlashListRef<Incident>>(null);
  const [maxPosition, setMaxPosition] = useState(Infinity);
  const { shown, newCount } = holdBack(
    list.items ?? [],
    maxPosition,
    ALL_INCIDENTS_SOURCE.rule,
  );
  const topPosition = shown[0]?.position;
  const isShifting = useIsShifting(topPosition);

  function showNewIncidents(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setMaxPosition(Infinity);
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        list={{ ...list, items: list.items && shown }}
        empty={empty}
        maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
        onScroll={({ nativeEvent }) => {
          const isScrolled = nativeEvent.contentOffset.y > TOP_THRESHOLD_PX;
          setMaxPosition(isScrolled && topPosition ? topPosition : Infinity);
        }}
        renderItem={({ item }) => (
          <IncidentRow incident={item} isLocked={isShifting} />
        )}
      />
      <NewPill count={newCount} onPress={showNewIncidents} />
    </View>
  );
}
