import { SECOND } from '@pressrow/contract/time';
import { Toast } from 'toastify-react-native';
import type { Action } from '@/src/types/ui.type';
import { failureText } from './i18n';

/** An error or a toast with an action uses the longer default of `Toasts`. */
const CONFIRMATION_DURATION_MS = 3 * SECOND;

export function showToast(message: string, action?: Action): void {
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? undefined : CONFIRMATION_DURATION_MS,
  });
}

export function showFailure(failure: unknown): void {
  Toast.show({ type: 'error', text1: failureText(failure), props: {} });
}
