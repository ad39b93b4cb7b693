import type { EventRecord } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { useEventActions } from './event-actions';

interface EventMenuProps {
  event: EventRecord;
  onClosed(): void;
  onDeleted?(): void;
}

export function EventMenu({
  event,
  onClosed,
  onDeleted,
}: EventMenuProps): ReactNode {
  return (
    <MenuSheet
      title={event.title}
      actions={useEventActions(event, onDeleted)}
      onClosed={onClosed}
    />
  );
}
