import { SECOND } from '@pressrow/contract/time';
import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';
import type { Action } from '@/src/types/ui.type';
import { failureText } from './i18n';

function show(
  type: 'success' | 'error',
  message: string,
  action?: Action,
): void {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: (action || type === 'error' ? 6 : 3) * SECOND,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, action?: Action): void {
  show('success', message, action);
}

export function showFailure(failure: unknown): void {
  show('error', failureText(failure));
}
