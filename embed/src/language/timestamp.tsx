/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useClock } from './clock';

export function Timestamp({ at }: { at: string }): VNode {
  const clock = useClock();
  return (
    <time class="small" dateTime={at}>
      <b>{clock.time(at)}</b> {clock.zone(at)}{' '}
      <span class="day">{clock.day(at)}</span>
    </time>
  );
}
