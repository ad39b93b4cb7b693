import { element } from './element';

interface SystemDialog {
  title: string;
  content: Node[];
  confirmText: string;
  cancelText?: string;
  /** Aborting takes the dialog away unanswered. */
  signal?: AbortSignal;
}

/** A dialog that the phone's system would draw over the app. True when it is confirmed. */
export function systemDialog({
  title,
  content,
  confirmText,
  cancelText,
  signal,
}: SystemDialog): Promise<boolean> {
  const buttons = element(
    'div',
    { className: 'buttons' },
    element('button', { value: 'confirm' }, confirmText),
  );
  if (cancelText)
    buttons.append(element('button', { formNoValidate: true }, cancelText));
  const dialog = element(
    'dialog',
    { className: 'system-dialog', ariaLabel: title },
    element(
      'form',
      { method: 'dialog' },
      element('h2', {}, title),
      ...content,
      buttons,
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  signal?.addEventListener('abort', () => dialog.close());

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      if (!signal?.aborted) resolve(dialog.returnValue === 'confirm');
    });
  });
}
