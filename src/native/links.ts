import { Linking } from 'react-native';
import type { Device } from '@/src/types/device.type';
import { createLinkInbox } from './link-inbox';
import { launchingNotificationLink, onNotificationTap } from './notifications';

const inbox = createLinkInbox(
  async () => (await Linking.getInitialURL()) ?? launchingNotificationLink(),
);
Linking.addEventListener('url', ({ url }) => inbox.deliver(url));
onNotificationTap(inbox.deliver);

export const links: Device['links'] = {
  open: url => Linking.openURL(url),
  subscribe: inbox.subscribe,
};
