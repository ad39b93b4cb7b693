import { AccessibilityInfo } from 'react-native';
import { createObservable } from '@/src/libs/observable';
import type { Device } from '@/src/types/device.type';

const isEnabled = createObservable(false);
void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled.set);
AccessibilityInfo.addEventListener('screenReaderChanged', isEnabled.set);

export const screenReader: Device['screenReader'] = {
  isEnabled,
  // Without `queue`, an announcement and VoiceOver's speech for the focused element interrupt each other.
  announce: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    }),
};
