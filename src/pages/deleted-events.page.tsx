import type { LiveEvent } from '@pressrow/contract/event.type';
import { PURGE_AFTER_DAYS } from '@pressrow/contract/limits';
import moment from 'moment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { restoreEvent } from '@/src/components/events/event-actions';
import { Button } from '@/src/components/ui/button';
import { ListRow } from '@/src/components/ui/list-row';
import { PagedList } from '@/src/components/ui/paged-list';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState } from '@/src/components/ui/states';
import { formatDay } from '@/src/libs/time';
import { showFailure, showToast } from '@/src/libs/toast';
import { useMay } from '@/src/providers/newsroom.provider';
import { confirm } from '@/src/store/useConfirm';
import { useEventList } from '@/src/store/useEventList';
import { useEvents } from '@/src/store/useEvents';

function DeletedEventRow({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation();
  const mayPurge = useMay('events.purge');

  async function confirmPurge(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('events.deleted.purgeTitle'),
      message: t('events.deleted.purgeMessage', { title: event.title }),
      confirmLabel: t('events.deleted.purge'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await useEvents.getState().purge(event.id);
    showToast(t('events.deleted.purged'));
  }

  return (
    <ListRow
      title={event.title}
      subtitle={t('events.deleted.until', {
        day: formatDay(moment(event.deletedAt).add(PURGE_AFTER_DAYS, 'days')),
      })}
    >
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button
          variant="soft"
          size="small"
          icon="undo"
          label={t('events.deleted.restore')}
          onPress={() => restoreEvent(event.id).catch(showFailure)}
        />
        {mayPurge && (
          <Button
            variant="soft-danger"
            size="small"
            icon="trash-o"
            label={t('events.deleted.purge')}
            onPress={() => confirmPurge().catch(showFailure)}
          />
        )}
      </View>
    </ListRow>
  );
}

export function DeletedEventsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('events.deleted.title')}>
      <PagedList
        list={useEventList('deleted')}
        empty={
          <EmptyState
            icon="trash-o"
            title={t('events.deleted.empty')}
            hint={t('events.deleted.emptyHint', { days: PURGE_AFTER_DAYS })}
          />
        }
        renderItem={({ item }) => <DeletedEventRow event={item} />}
      />
    </Screen>
  );
}
