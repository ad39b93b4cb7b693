import { useEffect, useState } from 'preact/hooks';
import { switches, type Switches } from '../preview/device/switches';

const POLL_INTERVAL_MS = 700;

/** Polls the JSON at `path`. Keeps the last value while the server restarts. */
export function usePolledJson<Value>(path: string): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    async function fetchValue(): Promise<void> {
      const response = await fetch(path).catch(() => null);
      if (response?.ok) setValue(await response.json());
    }
    void fetchValue();
    const timer = setInterval(fetchValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return value;
}

export function useDeviceSwitches(): Switches {
  const [state, setState] = useState(switches.getState);
  useEffect(() => switches.subscribe(setState), []);
  return state;
}
