/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PublicPost } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';
import { Comments } from '../chat/comments';
import { useClock } from '../language/clock';
import { useWording } from '../language/language';
import { Timestamp } from '../language/timestamp';
import { useLiveblog } from '../liveblog/context';
import { SocialCard } from '../social/social-card';
import { IncidentHeader } from '../sports/incident-header';
import { MediaGrid } from './media';
import { postWording } from './post.wording';
import { Share } from './share';
import { TypedText } from './typed-text';

interface Props {
  post: PublicPost;
  /** Why it stands above the timeline, if it does. */
  boxed?: 'pinned' | 'earlier';
}

export function Post({ post, boxed }: Props): VNode {
  const { edition, hosted } = useLiveblog();
  const say = useWording(postWording);
  const clock = useClock();
  const { authorName, publishedAt, filedAt, editedAt, links } = post;
  const label = boxed ?? (post.keyMoment && 'keyMoment');
  const classes = [
    'post',
    boxed && 'boxed',
    post.keyMoment && 'key',
    post.id === edition.linkedId && 'linked',
    post.position > edition.openedAt && 'fresh',
  ];
  const body = <TypedText text={post.body} links={links} class="body" />;
  return (
    <article
      class={classes.filter(Boolean).join(' ')}
      data-post={post.id}
      tabIndex={-1}
    >
      <p class="rail">
        <Timestamp at={publishedAt} />
      </p>
      <div class="story">
        {label && <p class="label">{say(label)}</p>}
        <IncidentHeader post={post} />
        <TypedText
          text={post.headline}
          links={links}
          class="headline"
          as={hosted ? 'h2' : 'h3'}
        />
        {authorName && (
          <p class="byline">
            <bdi>{authorName}</bdi>
          </p>
        )}
        {post.quoteBy ? (
          <blockquote>
            {body}
            <TypedText text={post.quoteBy} links={links} class="speaker" />
          </blockquote>
        ) : (
          body
        )}
        {post.media.length > 0 && <MediaGrid post={post} />}
        <SocialCard post={post} />
        {post.correction && (
          <div class="correction">
            <p class="label">{say('correction')}</p>
            <TypedText text={post.correction} links={links} />
          </div>
        )}
        {(filedAt || editedAt) && (
          <div class="history small">
            {filedAt && <p>{say('filed', clock.full(filedAt, publishedAt))}</p>}
            {editedAt && (
              <p>{say('updated', clock.full(editedAt, publishedAt))}</p>
            )}
          </div>
        )}
        <footer class="foot small">
          <Share post={post} />
        </footer>
        <Comments post={post} />
      </div>
    </article>
  );
}
