/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useWording } from '../language/language';
import { useLiveblog } from './context';
import { liveblogWording } from './liveblog.wording';

export function LoadMore({ cursor }: { cursor: string }): VNode {
  const { reading } = useLiveblog();
  const say = useWording(liveblogWording);
  const [step, setStep] = useState<'loadMore' | 'loading' | 'retry'>(
    'loadMore',
  );

  function load(): void {
    if (step === 'loading') return;
    setStep('loading');
    reading?.loadMore(cursor).then(
      () => setStep('loadMore'),
      () => setStep('retry'),
    );
  }

  return (
    <div class="notice">
      {step === 'retry' && <p role="alert">{say('failed')}</p>}
      {reading ? (
        <button class="button" aria-busy={step === 'loading'} onClick={load}>
          {say(step)}
        </button>
      ) : (
        <a class="button" rel="next" href={`?cursor=${cursor}`}>
          {say(step)}
        </a>
      )}
    </div>
  );
}
