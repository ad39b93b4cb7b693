import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '@/src/libs/i18n';
import { showFailure } from '@/src/libs/toast';
import { getEvent } from '@/src/service/event.service';
import {
  startQueueNotifier,
  type QueueAlert,
  type QueueName,
} from '@/src/service/queue-notifier.service';
import type { Session } from '@/src/service/session.service';
import type { Navigation, StackRoutes } from '@/src/types/route.type';
import { useNewsroom } from './newsroom.provider';

const CONSOLE_TAB_KEYS: Record<QueueName, string> = {
  pendingChat: 'chat',
  queuedIncidents: 'play-by-play',
};

/** Returns the event whose console is the top screen, if there is one. */
function getOpenEventId(navigation: Navigation): string | undefined {
  const { routes, index } = navigation.getState();
  const route = routes[index];
  if (route?.name !== 'Console') return undefined;
  return (route as RouteProp<StackRoutes, 'Console'>).params.eventId;
}

async function showNotification(
  { api, device }: Session,
  { eventId, queueName, itemCount }: QueueAlert,
): Promise<void> {
  const { title } = await getEvent(api, eventId);
  await device.notify({
    id: `${queueName}/${eventId}`,
    title,
    body: i18n.t(`settings.notifications.${queueName}Body`, {
      count: itemCount,
    }),
    link: `pressrow://events/${eventId}?tab=${CONSOLE_TAB_KEYS[queueName]}`,
  });
}

/** Shows local notifications for the open organisation. It must be rendered in a screen of the root stack. */
export function NotificationsProvider({
  children,
}: PropsWithChildren): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { session, socket, me } = useNewsroom();
  const isEnabled =
    me.notifications.pendingChat || me.notifications.queuedIncidents;

  useEffect(() => {
    if (isEnabled)
      session.device.permissions.request('notifications').catch(showFailure);
  }, [session, isEnabled]);

  useEffect(() => {
    function isMuted(eventId: string, queueName: QueueName): boolean {
      // The console's tabs already show both counts.
      const isOnScreen =
        session.device.foreground.current() &&
        getOpenEventId(navigation) === eventId;
      return (
        isOnScreen || !session.account.current().me.notifications[queueName]
      );
    }
    return startQueueNotifier({
      api: session.api,
      socket,
      isMuted,
      showAlert: alert => showNotification(session, alert),
    });
  }, [session, socket, navigation]);

  // Notifications contain event titles, so they must not outlive a sign-out or a change of organisation.
  useEffect(
    () => () => void session.device.clearNotifications().catch(showFailure),
    [session],
  );

  return children;
}
