/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useWording } from '../language/language';
import { layOut } from '../live/edition';
import { Post } from '../post/post';
import { useLiveblog } from './context';
import { KeyMoments } from './key-moments';
import { liveblogWording } from './liveblog.wording';
import { LoadMore } from './load-more';

/** Key moments and posts. It lays itself out by its own width, so it can share the row with a side panel. */
export function Coverage(): VNode {
  const { edition, reading } = useLiveblog();
  const { event, pinned, posts, older } = edition;
  const { linked, timeline, newCount } = layOut(edition);
  const say = useWording(liveblogWording);
  return (
    <div class="coverage">
      <div class="columns">
        {edition.keyMoments.items.length > 0 && <KeyMoments />}
        <div class="posts">
          {edition.linkedId && edition.linked.items.length === 0 && (
            <p class="notice boxed">{say('postGone')}</p>
          )}
          {linked.map(post => (
            <Post key={post.id} post={post} boxed="earlier" />
          ))}
          {pinned.items.map(post => (
            <Post key={post.id} post={post} boxed="pinned" />
          ))}
          {older && (
            <p class="notice">
              <a class="button" href={event.hostedUrl}>
                {say('latest')}
              </a>
            </p>
          )}
          <div class="alerts" aria-live="polite">
            {newCount > 0 && (
              <button class="button" onClick={reading?.showNew}>
                {say(newCount === 1 ? 'newPost' : 'newPosts', newCount)}
              </button>
            )}
          </div>
          <div class="timeline">
            {timeline.map(post => (
              <Post key={post.id} post={post} />
            ))}
          </div>
          {posts.next ? (
            <LoadMore cursor={posts.next} />
          ) : (
            posts.items.length === 0 &&
            !older && (
              <p class="notice">
                {say(event.status === 'ended' ? 'endedEmpty' : 'empty')}
              </p>
            )
          )}
        </div>
      </div>
    </div>
  );
}
