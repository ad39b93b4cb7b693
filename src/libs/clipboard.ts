import type { Device } from '@/src/types/device.type';
import { i18n } from './i18n';
import { showFailure, showToast } from './toast';

/** Copies `text` to the clipboard and reports the result in a toast. */
export function copyText({ clipboard }: Device, text: string): void {
  clipboard
    .copy(text)
    .then(() => showToast(i18n.t('common.copied')), showFailure);
}
