/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useWording } from '../language/language';
import { Timestamp } from '../language/timestamp';
import { summarizePost } from '../post/post-summary';
import { Permalink } from '../post/permalink';
import { useLiveblog } from './context';
import { liveblogWording } from './liveblog.wording';

export function KeyMoments(): VNode {
  const { edition, reading } = useLiveblog();
  const say = useWording(liveblogWording);
  return (
    <nav class="moments" aria-label={say('keyMoments')}>
      <p class="label">{say('keyMoments')}</p>
      <ol>
        {edition.keyMoments.items.map(post => (
          <li key={post.id}>
            <Permalink post={post} onFollow={() => reading?.goTo(post)}>
              <Timestamp at={post.publishedAt} />
              <span class="gist" dir="auto">
                {summarizePost(post)}
              </span>
            </Permalink>
          </li>
        ))}
      </ol>
    </nav>
  );
}
