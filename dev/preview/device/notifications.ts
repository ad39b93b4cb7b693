import type { LocalNotification } from '@/src/types/device.type';
import { element } from './element';
import { deliverLink } from './links';
import { isGranted } from './permissions';
import { switches } from './switches';

const SHOWN_FOR_MS = 8000;
const tray = element('div', {
  className: 'system-notifications',
  role: 'log',
  ariaLabel: 'System notifications',
});
const shown = new Map<string, HTMLElement>();

export async function notify({
  id,
  title,
  body,
  link,
}: LocalNotification): Promise<void> {
  if (!isGranted('notifications')) return;
  const banner = element(
    'button',
    { className: 'system-notification' },
    element('strong', {}, title),
    body,
  );
  banner.addEventListener('click', () => {
    banner.remove();
    switches.setState({ background: false });
    deliverLink(link);
  });
  shown.get(id)?.remove();
  shown.set(id, banner);
  tray.prepend(banner);
  document.body.append(tray);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

export async function clearNotifications(): Promise<void> {
  tray.replaceChildren();
  shown.clear();
}
