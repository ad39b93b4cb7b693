import { EVENT_STATUSES, type LiveEvent } from '@pressrow/contract/event.type';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyEvents } from '@/src/components/events/empty-events.component';
import { EventMenu } from '@/src/components/events/event-menu.component';
import { EventRow } from '@/src/components/events/event-row.component';
import { OutboxBanner } from '@/src/components/outbox/outbox-banner.component';
import { FloatingButton } from '@/src/components/ui/button';
import { ConnectionLine } from '@/src/components/ui/connection-line';
import { getTopAnchoredKey, PagedList } from '@/src/components/ui/paged-list';
import { Screen } from '@/src/components/ui/screen';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { useEventList } from '@/src/store/useEventList';
import { useEvents } from '@/src/store/useEvents';
import type { Navigation } from '@/src/types/route.type';
import type { IconAction } from '@/src/types/ui.type';

/** Keeps the last row clear of the floating button. */
const LIST_PADDING = { paddingBottom: 96 };

export function EventsPage(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { membership, socket } = useNewsroom();
  const mayManage = useMay('events.manage');
  const { lists, tab, chooseTab, reload } = useEvents();
  const selectedStatus = tab ?? 'live';
  const list = useEventList(selectedStatus);
  const [menuEvent, setMenuEvent] = useState<LiveEvent | null>(null);

  useFocusEffect(useCallback(() => void reload(), [reload]));

  const openNewEvent = (): void => navigation.navigate('EventForm');
  const hasEvents = EVENT_STATUSES.some(status => lists[status]?.count);
  const deletedEventsAction: IconAction = {
    icon: 'trash-o',
    label: t('events.deleted.title'),
    onPress: () => navigation.navigate('DeletedEvents'),
  };
  return (
    <Screen
      title={t('events.title')}
      subtitle={membership.orgName}
      action={
        mayManage && lists.deleted?.count ? deletedEventsAction : undefined
      }
    >
      <TopTabs>
        {EVENT_STATUSES.map(status => (
          <TopTab
            key={status}
            label={t(`events.status.${status}`)}
            count={lists[status]?.count}
            isQuiet
            isChosen={status === selectedStatus}
            onPress={() => chooseTab(status)}
          />
        ))}
      </TopTabs>
      <ConnectionLine socket={socket} />
      <OutboxBanner />
      <PagedList
        key={selectedStatus}
        list={list}
        keyExtractor={getTopAnchoredKey}
        contentContainerStyle={LIST_PADDING}
        empty={
          <EmptyEvents
            status={selectedStatus}
            hasOtherEvents={hasEvents}
            onCreate={openNewEvent}
          />
        }
        renderItem={({ item }) => (
          <EventRow
            event={item}
            onOpen={() => navigation.navigate('Console', { eventId: item.id })}
            onOpenMenu={() => setMenuEvent(item)}
          />
        )}
      />
      {mayManage && (
        <FloatingButton
          icon="plus"
          label={t('events.new')}
          onPress={openNewEvent}
        />
      )}
      {menuEvent && (
        <EventMenu event={menuEvent} onClosed={() => setMenuEvent(null)} />
      )}
    </Screen>
  );
}
