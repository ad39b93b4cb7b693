import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmbedDetails } from '@/src/components/event-form/embed-details.component';
import { EventForm } from '@/src/components/event-form/event-form.component';
import { KeptPane, Screen } from '@/src/components/ui/screen';
import { EmptyState, PendingState } from '@/src/components/ui/states';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { getEvent } from '@/src/service/event.service';
import { useListedEvent } from '@/src/store/useEvents';
import { useMatch } from '@/src/store/useMatch';
import { useRequest } from '@/src/store/useRequest';
import type { PageProps } from '@/src/types/route.type';

const TABS = ['details', 'embed'] as const;

export function EventFormPage({ route }: PageProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const mayManage = useMay('events.manage');
  const {
    eventId = '',
    matchId,
    tab: initialTab = 'details',
  } = route.params ?? {};
  const matchRequest = useMatch(matchId);
  const eventRequest = useRequest(
    useCallback(
      async () => (eventId ? getEvent(api, eventId) : null),
      [api, eventId],
    ),
  );
  const event = useListedEvent(eventId) ?? eventRequest.data ?? undefined;
  const [selectedTab, setSelectedTab] = useState(initialTab);

  const existingEventTitle = t(mayManage ? 'events.edit' : 'events.details');
  const title = eventId ? existingEventTitle : t('events.new');
  const isEventPending = Boolean(eventId) && !event;
  if (isEventPending || (matchId && !matchRequest.data)) {
    const { failure, reload } = isEventPending ? eventRequest : matchRequest;
    return (
      <Screen title={title}>
        <PendingState failure={failure} onRetry={reload} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <TopTabs>
        {TABS.map(tab => (
          <TopTab
            key={tab}
            label={t(`eventForm.tabs.${tab}`)}
            isChosen={tab === selectedTab}
            onPress={() => {
              Keyboard.dismiss();
              setSelectedTab(tab);
            }}
          />
        ))}
      </TopTabs>
      <KeptPane isVisible={selectedTab === 'details'}>
        <EventForm event={event} match={matchRequest.data} />
      </KeptPane>
      {selectedTab === 'embed' && event && <EmbedDetails event={event} />}
      {selectedTab === 'embed' && !event && (
        <EmptyState
          icon="code"
          title={t('eventForm.embed.unsaved')}
          hint={t('eventForm.embed.unsavedHint')}
          action={{
            label: t('eventForm.embed.toDetails'),
            onPress: () => setSelectedTab('details'),
          }}
        />
      )}
    </Screen>
  );
}
