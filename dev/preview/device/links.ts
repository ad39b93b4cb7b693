import type { Device } from '@/src/types/device.type';

/** A tab with a link asks which apps run, and hands it to the first that answers: a code works only once. */
type Message =
  | { type: 'ask' }
  | { type: 'running'; app: number }
  | { type: 'open'; app: number; fragment: string };

const ANSWER_WITHIN_MS = 1000;
const tabs = new BroadcastChannel('app-links');
const thisApp = Math.random();
const listeners = new Set<(link: string) => void>();

function tell(message: Message): void {
  tabs.postMessage(message);
}

export function deliverLink(link: string): void {
  listeners.forEach(listener => listener(link));
}

function deliverFragment(fragment: string): void {
  deliverLink(`pressrow://${fragment.slice(1)}`);
}

function deliverLaunchLink(): void {
  const { hash, pathname } = location;
  if (!hash || listeners.size === 0) return;
  history.replaceState(history.state, '', pathname);
  deliverFragment(hash);
}

/** False when the app runs in no other tab, window or frame. */
export function handToRunningApp(fragment: string): Promise<boolean> {
  const asking = new AbortController();
  return new Promise<boolean>(resolve => {
    tabs.addEventListener(
      'message',
      ({ data }: MessageEvent<Message>) => {
        if (data.type !== 'running') return;
        tell({ type: 'open', app: data.app, fragment });
        resolve(true);
      },
      { signal: asking.signal },
    );
    setTimeout(resolve, ANSWER_WITHIN_MS, false);
    tell({ type: 'ask' });
  }).finally(() => asking.abort());
}

window.addEventListener('hashchange', deliverLaunchLink);
tabs.addEventListener('message', ({ data }: MessageEvent<Message>) => {
  if (data.type === 'ask' && listeners.size > 0) {
    tell({ type: 'running', app: thisApp });
  } else if (data.type === 'open' && data.app === thisApp) {
    deliverFragment(data.fragment);
  }
});

export const links: Device['links'] = {
  async open(url) {
    window.open(url, '_blank');
  },
  subscribe(listener) {
    listeners.add(listener);
    setTimeout(deliverLaunchLink);
    return (): void => void listeners.delete(listener);
  },
};
