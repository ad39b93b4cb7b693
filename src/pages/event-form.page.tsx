import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmbedDetails } from '@/src/components/event-form/embed-details.component';
import { EventForm } from '@/src/components/event-form/event-form.component';
import { KeptPane, Screen } from '@/src/components/ui/screen';
import { EmptyState, PendingState } from '@/src/components/ui/states';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { useMay, useNewsroom } from '@/src/providers/newsroom.provider';
import { getEvent } from '@/src/service/event.service';
import { useListedEvent } from '@/src/store/useEvents';
import { useRequest } from '@/src/store/useRequest';
import type { PageProps } from '@/src/types/route.type';

const TABS = ['details', 'embed'] as const;

export function EventFormPage({ route }: PageProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const mayManage = useMay('events.manage');
  const eventId = route.params?.eventId ?? '';
  const request = useRequest(
    useCallback(
      async () => (eventId ? getEvent(api, eventId) : null),
      [api, eventId],
    ),
  );
  const event = useListedEvent(eventId) ?? request.data ?? undefined;
  const [selectedTab, setSelectedTab] =
    useState<(typeof TABS)[number]>('details');

  const existingEventTitle = t(mayManage ? 'events.edit' : 'events.details');
  if (eventId && !event) {
    return (
      <Screen title={existingEventTitle}>
        <PendingState failure={request.failure} onRetry={request.reload} />
      </Screen>
    );
  }
  return (
    <Screen title={event ? existingEventTitle : t('events.new')}>
      <TopTabs>
        {TABS.map(tab => (
          <TopTab
            key={tab}
            label={t(`eventForm.tabs.${tab}`)}
            isChosen={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </TopTabs>
      <KeptPane isVisible={selectedTab === 'details'}>
        <EventForm event={event} />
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
