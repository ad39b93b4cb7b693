import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleScreen } from '@/src/components/console/console-screen.component';
import { useEditorSync } from '@/src/components/console/useEditorSync';
import { Screen } from '@/src/components/ui/screen';
import { EmptyState, PendingState } from '@/src/components/ui/states';
import { i18n } from '@/src/libs/i18n';
import { showToast } from '@/src/libs/toast';
import { ConsoleProvider } from '@/src/providers/console.provider';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import {
  createEventFeed,
  type EventFeed,
} from '@/src/service/event-feed.service';
import { useListedEvent } from '@/src/store/useEvents';
import { useObserved } from '@/src/store/useObserved';
import type { PageProps } from '@/src/types/route.type';

/** Opens the feed of `eventId`, and connects it to the outbox and to the post editor. */
function useEventFeed(eventId: string): EventFeed {
  const { session } = useNewsroom();
  const outbox = useOutbox();
  const feed = useMemo(
    () => createEventFeed(session, eventId),
    [session, eventId],
  );
  const isConnected = useObserved(feed.connection) === 'ready';

  useEffect(() => feed.open(), [feed]);
  useEffect(
    () =>
      outbox.subscribeToAcknowledgements(({ target, entryType, change }) => {
        if (target.eventId !== eventId) return;
        feed.apply([change]);
        if (entryType === 'delete') showToast(i18n.t('posts.delete.done'));
      }),
    [outbox, feed, eventId],
  );
  useEffect(() => {
    if (isConnected) outbox.flushQueue();
  }, [outbox, isConnected]);
  useEditorSync(feed);
  return feed;
}

export function ConsolePage({
  navigation,
  route,
}: PageProps<'Console'>): ReactNode {
  const { t } = useTranslation();
  const { eventId, tab } = route.params;
  const { orgId } = useNewsroom().membership;
  const feed = useEventFeed(eventId);
  const { event: fetchedEvent, isGone, failure } = useObserved(feed.state);
  // The events list is cached on the device, so the console also opens offline.
  const listedEvent = useListedEvent(eventId);
  const event =
    listedEvent && listedEvent.stamp > (fetchedEvent?.stamp ?? 0)
      ? listedEvent
      : fetchedEvent;
  const contextValue = useMemo(() => event && { event, feed }, [event, feed]);

  if (isGone || (event && event.orgId !== orgId)) {
    return (
      <Screen title={t('console.title')}>
        <EmptyState
          icon="ban"
          tone="muted"
          title={t('console.gone')}
          hint={t('console.goneHint')}
          action={{ label: t('console.toEvents'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!contextValue) {
    return (
      <Screen title={t('console.title')}>
        <PendingState failure={failure} onRetry={feed.reloadEvent} />
      </Screen>
    );
  }
  return (
    <ConsoleProvider value={contextValue}>
      <ConsoleScreen
        tabKey={tab}
        onSelectTab={key => navigation.setParams({ tab: key })}
      />
    </ConsoleProvider>
  );
}
