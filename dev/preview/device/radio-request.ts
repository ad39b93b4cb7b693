import { switches } from './switches';
import { online } from './system-state';

const SLOW_WAIT_MS = 1500;
const SLOW_BYTES_PER_MS = 64;
const TICK_MS = 100;
// A fixed round instead of chance, so that a failure can be repeated.
const LOSSY_ROUND = ['reply', 'nothing', 'request', 'nothing'] as const;
let lossyRequests = 0;

/** A request that fails and stalls as it would on a phone. */
export class RadioRequest extends XMLHttpRequest {
  #waiting: number | undefined;
  #wasCut = false;

  constructor() {
    super();
    // Aborting is the only way to stop a request, but the app must see a network failure.
    this.addEventListener('abort', event => {
      if (!this.#wasCut) return;
      event.stopImmediatePropagation();
      this.dispatchEvent(new ProgressEvent('error'));
    });
  }

  override send(body?: XMLHttpRequestBodyInit | null): void {
    const { signal } = switches.getState();
    const lost =
      signal === 'lossy'
        ? LOSSY_ROUND[lossyRequests++ % LOSSY_ROUND.length]
        : 'nothing';
    const cut = (): void => {
      this.#wasCut = true;
      this.abort();
    };

    if (!online.current() || lost === 'request') {
      this.#waiting = window.setTimeout(cut);
      return;
    }
    this.addEventListener('loadend', online.subscribe(cut));
    if (lost === 'reply') {
      this.addEventListener('readystatechange', cut, { once: true });
    }
    if (signal === 'slow') this.#sendSlowly(body, -SLOW_WAIT_MS);
    else super.send(body);
  }

  override abort(): void {
    super.abort();
    if (this.#waiting === undefined) return;
    clearTimeout(this.#waiting);
    this.#waiting = undefined;
    this.dispatchEvent(new ProgressEvent('abort'));
    this.dispatchEvent(new ProgressEvent('loadend'));
  }

  #sendSlowly(
    body: XMLHttpRequestBodyInit | null | undefined,
    elapsedMs: number,
  ): void {
    const total = body instanceof Blob ? body.size : 0;
    const loaded = elapsedMs * SLOW_BYTES_PER_MS;
    if (loaded >= total || switches.getState().signal !== 'slow') {
      this.#waiting = undefined;
      super.send(body);
      return;
    }
    this.#waiting = window.setTimeout(
      () => this.#sendSlowly(body, elapsedMs + TICK_MS),
      TICK_MS,
    );
    if (loaded > 0) {
      this.upload.dispatchEvent(
        new ProgressEvent('progress', {
          lengthComputable: true,
          loaded,
          total,
        }),
      );
    }
  }
}
