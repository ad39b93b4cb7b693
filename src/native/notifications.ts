import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { displayName } from '@/app.json';
import type { LocalNotification } from '@/src/types/device.type';

export async function notify({
  id,
  title,
  body,
  link,
}: LocalNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'newsroom',
    name: displayName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asText(title),
    body: asText(body),
    data: { link },
    ios: { sound: 'default' },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      // A count that goes up must not buzz each time.
      onlyAlertOnce: true,
    },
  });
}

export function clearNotifications(): Promise<void> {
  return notifee.cancelDisplayedNotifications();
}

/** Notifee reads a title and a body as HTML on Android. */
function asText(words: string): string {
  return Platform.OS === 'android'
    ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : words;
}

function linkOf(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

/** iOS reports a launching tap as an ordinary one. */
export async function launchingNotificationLink(): Promise<string | null> {
  if (Platform.OS === 'ios') return null;
  return linkOf((await notifee.getInitialNotification())?.notification);
}

export function onNotificationTap(listener: (link: string) => void): void {
  async function hear({ type, detail }: Event): Promise<void> {
    const link = linkOf(detail.notification);
    if (type === EventType.PRESS && link) listener(link);
  }
  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);
}
