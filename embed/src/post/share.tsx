/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PublicPost } from '@pressrow/contract/public.type';
import { SECOND } from '@pressrow/contract/time';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useWording } from '../language/language';
import { Permalink } from './permalink';
import { postWording } from './post.wording';

export function Share({ post }: { post: PublicPost }): VNode {
  const say = useWording(postWording);
  const [copied, setCopied] = useState(false);

  async function share(url: string): Promise<void> {
    try {
      if (navigator.share) return await navigator.share({ url });
      await navigator.clipboard.writeText(url);
      setCopied(true);
      setTimeout(() => setCopied(false), 3 * SECOND);
    } catch (error) {
      // Where the page may neither share nor copy, following the link puts it in the address bar.
      if ((error as Error).name !== 'AbortError') location.assign(url);
    }
  }

  return (
    <Permalink class="share" post={post} onFollow={share}>
      <span aria-live="polite">{say(copied ? 'copied' : 'share')}</span>
    </Permalink>
  );
}
