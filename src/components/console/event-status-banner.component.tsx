import { canReopen } from '@pressrow/contract/event-rules';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getStatusAction } from '@/src/components/events/event-actions';
import { Banner } from '@/src/components/ui/banner';
import { formatDayAndTime, formatTime } from '@/src/libs/time';
import { showFailure, showToast } from '@/src/libs/toast';
import { useConsole } from '@/src/providers/console.provider';
import { useMay } from '@/src/providers/newsroom.provider';
import { useCurrentTime } from '@/src/store/useCurrentTime';
import { useEvents } from '@/src/store/useEvents';

const END_WARNING_MS = 10 * MINUTE;
const EXTENSION_MS = 30 * MINUTE;

/** Shown while the event is scheduled, about to end, or ended. */
export function EventStatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { event } = useConsole();
  const mayManage = useMay('events.manage');
  const now = useCurrentTime(5 * SECOND);
  const endTime = event.endsAt ? Date.parse(event.endsAt) : Infinity;

  async function extendEvent(): Promise<void> {
    const endsAt = new Date(endTime + EXTENSION_MS).toISOString();
    await useEvents.getState().edit(event.id, { endsAt });
    showToast(t('console.extended', { time: formatTime(endsAt) }));
  }

  const statusAction = mayManage ? getStatusAction(event) : undefined;
  if (event.status === 'scheduled')
    return (
      <Banner
        icon="clock-o"
        message={t('console.scheduled', {
          time: formatDayAndTime(event.startsAt),
        })}
        action={statusAction}
      />
    );
  if (event.status === 'ended')
    return (
      <Banner
        tone="muted"
        icon="flag-checkered"
        message={t(
          mayManage && !canReopen(event, now)
            ? 'console.archived'
            : 'console.ended',
          { time: formatDayAndTime(event.endedAt) },
        )}
        action={statusAction}
      />
    );
  if (endTime - now > END_WARNING_MS) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass-end"
      message={t('console.endsSoon', {
        count: Math.max(1, Math.ceil((endTime - now) / MINUTE)),
      })}
      action={
        mayManage
          ? {
              label: t('console.extend'),
              onPress: () => extendEvent().catch(showFailure),
            }
          : undefined
      }
    />
  );
}
