import type { WebFormDraft } from '@/src/types/device.type';

/** Builds the script that implements `WebFormDraft` inside a page. It posts each argument of `onChange` as JSON. */
export function buildFormDraftScript(values: WebFormDraft['values']): string {
  return `(function (values) {
    const post = draft => window.ReactNativeWebView.postMessage(JSON.stringify(draft));
    const form = document.forms[0];
    if (!form) return post(null);
    for (const name in values) form.elements[name].value = values[name];
    form.addEventListener('input', () => post(Object.fromEntries(new FormData(form))));
  })(${JSON.stringify(values)});
  true;`;
}
