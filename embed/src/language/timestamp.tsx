/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { MINUTE } from '@pressrow/contract/time';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { useClock } from './clock';

const RECENT_MINUTES = 60;

/** Returns the whole minutes since `instant`. Returns null when it is not recent, and on the server, whose pages are cached. */
function useRecentAge(instant: string): number | null {
  const [now, setNow] = useState(Date.now);
  const minutes = Math.floor((now - Date.parse(instant)) / MINUTE);
  const isRecent =
    typeof document !== 'undefined' && Math.abs(minutes) < RECENT_MINUTES;
  useEffect(() => {
    if (!isRecent) return;
    const timer = setInterval(() => setNow(Date.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, [isRecent]);
  return isRecent ? minutes : null;
}

export function Timestamp({ at }: { at: string }): VNode {
  const clock = useClock();
  const age = useRecentAge(at);
  return (
    <time class="small" dateTime={at}>
      <b>{clock.time(at)}</b> {clock.zone(at)}{' '}
      <span class="day">
        {age === null ? clock.day(at) : clock.formatAge(age)}
      </span>
    </time>
  );
}
