import type { Device } from '@/src/types/device.type';

interface LinkInbox extends Pick<Device['links'], 'subscribe'> {
  deliver(link: string): void;
}

/** Holds links until someone listens. `readLaunchLink` is asked for each listener, as Android can relaunch the screen without restarting JavaScript. */
export function createLinkInbox(
  readLaunchLink: () => Promise<string | null>,
): LinkInbox {
  const listeners = new Set<(link: string) => void>();
  const waiting = new Set<string>();
  let lastLaunchLink: string | null = null;
  let lastDelivered: string | null = null;

  function flush(): void {
    if (listeners.size === 0) return;
    for (const link of waiting) {
      waiting.delete(link);
      listeners.forEach(listener => listener(link));
    }
  }

  async function collect(): Promise<void> {
    const link = await readLaunchLink();
    // The system goes on naming a link that it has already handed over.
    if (link && link !== lastLaunchLink && link !== lastDelivered) {
      waiting.add(link);
    }
    lastLaunchLink = link;
    flush();
  }

  return {
    deliver(link) {
      lastDelivered = link;
      waiting.add(link);
      flush();
    },
    subscribe(listener) {
      listeners.add(listener);
      void collect();
      return (): void => void listeners.delete(listener);
    },
  };
}
