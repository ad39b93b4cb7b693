/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { spansFullRow } from '@pressrow/contract/media-layout';
import type { PublicMedia, PublicPost } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';
import { useWording } from '../language/language';
import { postWording } from './post.wording';
import { TypedText } from './typed-text';

function Picture({
  item,
  whole,
}: {
  item: PublicMedia;
  whole: boolean;
}): VNode {
  const say = useWording(postWording);
  const url = item.url ?? undefined;
  const description = item.alt || item.caption;
  // The box has its final size before a byte of the file arrives.
  const style = { aspectRatio: whole ? `${item.width}/${item.height}` : '4/3' };
  return item.kind === 'video' ? (
    <video
      src={url}
      style={style}
      aria-label={description}
      preload="metadata"
      controls
      playsInline
    />
  ) : (
    <a href={url} target="_blank" rel="noopener">
      <img
        loading="lazy"
        sizes={whole ? 'min(100vw,650px)' : 'min(50vw,325px)'}
        srcset={[...item.sizes, item]
          .map(size => `${size.url} ${size.width}w`)
          .join(', ')}
        src={url}
        width={item.width}
        height={item.height}
        style={style}
        alt={description || say('photo')}
      />
    </a>
  );
}

export function MediaGrid({ post }: { post: PublicPost }): VNode {
  return (
    <div class="media">
      {post.media.map((item, index) => {
        const whole = spansFullRow(post.media, index);
        return (
          <figure key={item.id} class={whole ? 'whole' : undefined}>
            <Picture item={item} whole={whole} />
            {(item.caption || item.credit) && (
              <figcaption class="small">
                <TypedText text={item.caption} links={post.links} />
                <TypedText
                  text={item.credit}
                  links={post.links}
                  class="credit"
                />
              </figcaption>
            )}
          </figure>
        );
      })}
    </div>
  );
}
