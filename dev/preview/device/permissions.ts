import type { Device, DevicePermission } from '@/src/types/device.type';
import { element } from './element';
import { switches } from './switches';
import { systemDialog } from './system-dialog';

export function isGranted(permission: DevicePermission): boolean {
  return !switches.getState()[`${permission}Denied`];
}

function settingsRow(permission: DevicePermission): HTMLElement {
  const box = element('input', {
    type: 'checkbox',
    checked: isGranted(permission),
  });
  box.addEventListener('change', () =>
    switches.setState({ [`${permission}Denied`]: !box.checked }),
  );
  return element('label', {}, `Allow ${permission}`, box);
}

export const permissions: Device['permissions'] = {
  async request(permission) {
    return isGranted(permission);
  },
  // As on a phone, this resolves at once, and the app is in the background until the user comes back.
  async openSettings() {
    switches.setState({ background: true });
    const comeBack = (): void => void switches.setState({ background: false });
    window.addEventListener('pagehide', comeBack);
    void systemDialog({
      title: 'System settings',
      content: (['camera', 'microphone', 'notifications'] as const).map(
        settingsRow,
      ),
      confirmText: 'Done',
    }).then(comeBack);
  },
};
