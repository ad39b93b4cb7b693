/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useWording } from '../language/language';
import type { Signal } from '../live/feed';
import { liveblogWording } from './liveblog.wording';

const PHRASES = { fine: 'loading', lost: 'failed', gone: 'gone' } as const;

/** Stands in for a liveblog that is on its way, out of reach or deleted. */
export function Unavailable({
  signal,
  onRetry,
}: {
  signal: Signal;
  onRetry?: () => void;
}): VNode {
  const say = useWording(liveblogWording);
  return (
    <div class="notice">
      <p role="status">{say(PHRASES[signal])}</p>
      {signal === 'lost' && (
        <button class="button" onClick={onRetry}>
          {say('retry')}
        </button>
      )}
    </div>
  );
}
