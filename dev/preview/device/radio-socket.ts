import { online } from './system-state';

const CLOSED_ABNORMALLY = 1006;

/** A socket that drops when the device goes offline. */
export class RadioSocket extends WebSocket {
  #wasCut = false;

  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Once it is cut, the app hears nothing of the browser's orderly goodbye.
    for (const type of ['open', 'message', 'error', 'close']) {
      this.addEventListener(type, event => {
        if (this.#wasCut && event.isTrusted) event.stopImmediatePropagation();
      });
    }
    if (online.current()) {
      this.addEventListener(
        'close',
        online.subscribe(() => this.#cut()),
      );
    } else {
      this.#cut();
    }
  }

  #cut(): void {
    if (this.#wasCut) return;
    this.#wasCut = true;
    this.close();
    setTimeout(() => {
      this.dispatchEvent(new Event('error'));
      this.dispatchEvent(new CloseEvent('close', { code: CLOSED_ABNORMALLY }));
    });
  }
}
