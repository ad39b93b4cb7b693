/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PublicPost } from '@pressrow/contract/public.type';
import { getUrlHost } from '@pressrow/contract/social-host';
import { NETWORK_NAMES } from '@pressrow/contract/social.type';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useClock } from '../language/clock';
import { useWording } from '../language/language';
import { TypedText } from '../post/typed-text';
import { socialWording } from './social.wording';

/** The frame replaces the button that had the focus. */
function focusFrame(frame: HTMLIFrameElement | null): void {
  frame?.focus();
}

/** Contacts the network only after the reader asks for its embed. */
export function SocialCard({ post }: { post: PublicPost }): VNode | null {
  const say = useWording(socialWording);
  const clock = useClock();
  const [isEmbedLoaded, setIsEmbedLoaded] = useState(false);
  const card = post.socialItem;
  if (!card) return null;
  const { network, permalink, embedUrl } = card;
  const sourceName =
    network === 'news' ? getUrlHost(permalink) : NETWORK_NAMES[network];
  const linkProps = {
    href: permalink || undefined,
    target: '_blank',
    rel: 'noopener',
  };
  return (
    <figure class={`social ${network}`}>
      <figcaption>
        {card.avatarUrl && <img src={card.avatarUrl} alt="" loading="lazy" />}
        {card.author && (
          <p>
            <b dir="auto">{card.author}</b>
            {card.authorHandle && (
              <span class="small">@{card.authorHandle}</span>
            )}
          </p>
        )}
        {permalink && <a {...linkProps}>{sourceName}</a>}
      </figcaption>
      {embedUrl && isEmbedLoaded ? (
        <iframe
          ref={focusFrame}
          src={embedUrl}
          title={sourceName}
          allow="fullscreen"
          referrerPolicy="strict-origin-when-cross-origin"
          sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        />
      ) : (
        <>
          <TypedText
            text={card.text || permalink}
            links={card.text ? card.links : [permalink]}
          />
          {card.mediaUrl && (
            <img src={card.mediaUrl} alt={card.mediaAlt} loading="lazy" />
          )}
        </>
      )}
      <footer class="small">
        {card.isDateKnown && <a {...linkProps}>{clock.full(card.postedAt)}</a>}
        {post.origin === 'auto-post' && <span>{say('autoPosted')}</span>}
        {embedUrl && !isEmbedLoaded && (
          <button type="button" onClick={() => setIsEmbedLoaded(true)}>
            {say('loadEmbed', sourceName)}
          </button>
        )}
      </footer>
    </figure>
  );
}
