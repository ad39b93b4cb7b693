/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useClock } from '../language/clock';
import { useWording } from '../language/language';
import { useLiveblog } from './context';
import { liveblogWording } from './liveblog.wording';

export function Masthead(): VNode {
  const { edition, hosted, signal } = useLiveblog();
  const { status, title, publisher, startsAt, endedAt } = edition.event;
  const say = useWording(liveblogWording);
  const clock = useClock();
  const Title = hosted ? 'h1' : 'h2';
  // A page that has lost its line must not claim to be live.
  const badge =
    signal === 'lost' && status === 'live' ? 'reconnecting' : status;
  return (
    <div class="masthead">
      <p class="kicker">
        <span class={`label status ${badge}`} role="status">
          {say(badge)}
        </span>
        <b dir="auto">{publisher}</b>
      </p>
      <Title class="title typed" dir="auto">
        {title}
      </Title>
      {status === 'scheduled' && <p>{say('starts', clock.full(startsAt))}</p>}
      {status === 'ended' && endedAt && <p>{clock.full(endedAt)}</p>}
    </div>
  );
}
