/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { postLink } from '@pressrow/contract/post-rules';
import type { PublicPost } from '@pressrow/contract/public.type';
import type { ComponentChildren, VNode } from 'preact';
import { useLiveblog } from '../liveblog/context';

interface Props {
  post: PublicPost;
  class?: string;
  /** Takes over a plain click. Opening in a new tab is left to the browser. */
  onFollow(url: string): void;
  children: ComponentChildren;
}

export function Permalink({ post, onFollow, ...anchor }: Props): VNode {
  const { edition, reading } = useLiveblog();
  // The publisher's page needs JavaScript, so without it links stay on the hosted page.
  const url = postLink(
    reading ? edition.event : { ...edition.event, pageUrl: null },
    post.id,
  );
  return (
    <a
      {...anchor}
      href={url}
      onClick={click => {
        if (click.metaKey || click.ctrlKey || click.shiftKey) return;
        click.preventDefault();
        onFollow(url);
      }}
    />
  );
}
