import { PURGE_AFTER_DAYS, REOPEN_HOURS } from '@pressrow/contract/limits';
import type { EventRecord } from '@pressrow/contract/event.type';
import { canReopen } from '@pressrow/contract/event-rules';
import { useNavigation } from '@react-navigation/native';
import { i18n } from '@/src/libs/i18n';
import { showFailure, showToast } from '@/src/libs/toast';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchEventExport } from '@/src/service/post.service';
import type { Session } from '@/src/service/session.service';
import { confirm } from '@/src/store/useConfirm';
import { useEvents } from '@/src/store/useEvents';
import type { Navigation } from '@/src/types/route.type';
import type { IconAction } from '@/src/types/ui.type';

const { t } = i18n;
const TRANSITION_ICONS = {
  'go-live': 'play',
  end: 'stop',
  reopen: 'undo',
} as const;

type StatusTransition = keyof typeof TRANSITION_ICONS;

async function confirmTransition(
  eventId: string,
  transition: StatusTransition,
): Promise<void> {
  const isConfirmed = await confirm({
    title: t(`console.steps.${transition}.title`),
    message: t(`console.steps.${transition}.message`, { hours: REOPEN_HOURS }),
    confirmLabel: t(`console.steps.${transition}.action`),
    isDestructive: transition === 'end',
  });
  if (!isConfirmed) return;
  await useEvents.getState().step(eventId, transition);
  showToast(t(`console.steps.${transition}.done`));
}

/** Returns Go live, End or Reopen, whichever `event` allows now. */
export function getStatusAction(event: EventRecord): IconAction | undefined {
  if (event.status === 'ended' && !canReopen(event, Date.now()))
    return undefined;
  const transition = (
    { scheduled: 'go-live', live: 'end', ended: 'reopen' } as const
  )[event.status];
  return {
    icon: TRANSITION_ICONS[transition],
    label: t(`console.steps.${transition}.action`),
    onPress: () => confirmTransition(event.id, transition).catch(showFailure),
  };
}

export async function restoreEvent(eventId: string): Promise<void> {
  await useEvents.getState().step(eventId, 'restore');
  showToast(t('events.deleted.restored'));
}

async function confirmDelete(
  { id, title }: EventRecord,
  onDeleted?: () => void,
): Promise<void> {
  const isConfirmed = await confirm({
    title: t('events.removal.title'),
    message: t('events.removal.message', { title, days: PURGE_AFTER_DAYS }),
    confirmLabel: t('events.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await useEvents.getState().remove(id);
  onDeleted?.();
  showToast(t('events.removal.done'), {
    label: t('common.undo'),
    onPress: () => restoreEvent(id).catch(showFailure),
  });
}

async function exportEvent(
  { api, device }: Session,
  event: EventRecord,
): Promise<void> {
  showToast(t('events.export.preparing'));
  const text = JSON.stringify(await fetchEventExport(api, event.id), null, 2);
  const name = `liveblog-${event.startsAt.slice(0, 'YYYY-MM-DD'.length)}.json`;
  if (
    await device.files.saveAs({ name, contentType: 'application/json', text })
  )
    showToast(t('events.export.done'));
}

/** Returns the menu of `event` for the current role. */
export function useEventActions(
  event: EventRecord,
  onDeleted?: () => void,
): (IconAction | false)[] {
  const navigation = useNavigation<Navigation>();
  const { session } = useNewsroom();
  const mayManage = useMay('events.manage');
  const openForm = (): void =>
    navigation.navigate('EventForm', { eventId: event.id });
  const embedAction: IconAction = {
    icon: 'code',
    label: t('events.embed'),
    onPress: () =>
      navigation.navigate('EventForm', { eventId: event.id, tab: 'embed' }),
  };
  if (!mayManage)
    return [
      { icon: 'info-circle', label: t('events.details'), onPress: openForm },
      embedAction,
    ];
  return [
    getStatusAction(event) ?? false,
    { icon: 'pencil', label: t('events.edit'), onPress: openForm },
    embedAction,
    {
      icon: 'download',
      label: t('events.export.action'),
      onPress: () => exportEvent(session, event).catch(showFailure),
    },
    {
      icon: 'trash-o',
      label: t('events.delete'),
      isDestructive: true,
      onPress: () => confirmDelete(event, onDeleted).catch(showFailure),
    },
  ];
}
