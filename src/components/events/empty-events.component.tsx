import type { EventStatus } from '@pressrow/contract/event.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/ui/states';
import { useMay } from '@/src/providers/newsroom.provider';

interface EmptyEventsProps {
  status: EventStatus;
  hasOtherEvents: boolean;
  onCreate(): void;
}

export function EmptyEvents({
  status,
  hasOtherEvents,
  onCreate,
}: EmptyEventsProps): ReactNode {
  const { t } = useTranslation();
  const mayManage = useMay('events.manage');
  const variantWithoutEvents = mayManage ? 'first' : 'moderator';
  const variant = hasOtherEvents ? status : variantWithoutEvents;
  return (
    <EmptyState
      icon="newspaper-o"
      title={t(`events.empty.${variant}`)}
      hint={t(`events.empty.${variant}Hint`)}
      action={
        variant === 'first'
          ? { label: t('events.create'), onPress: onCreate }
          : undefined
      }
    />
  );
}
