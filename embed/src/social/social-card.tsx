/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PublicPost } from '@pressrow/contract/public.type';
import { getUrlHost } from '@pressrow/contract/social-host';
import {
  NETWORK_NAMES,
  type SocialCard as Card,
} from '@pressrow/contract/social.type';
import { X_LOGO_PATH } from '@pressrow/contract/x-logo';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useClock } from '../language/clock';
import { useWording } from '../language/language';
import { socialWording } from './social.wording';

const NEW_TAB = { target: '_blank', rel: 'noopener' };

/** The frame replaces the button that had the focus. */
function focusFrame(frame: HTMLIFrameElement | null): void {
  frame?.focus();
}

function CardHeader({
  card,
  sourceName,
}: {
  card: Card;
  sourceName: string;
}): VNode {
  return (
    <figcaption>
      {card.author && (
        <a
          class="social-author"
          href={card.authorUrl ?? undefined}
          {...NEW_TAB}
        >
          {card.avatarUrl && <img src={card.avatarUrl} alt="" loading="lazy" />}
          <p>
            <b dir="auto">{card.author}</b>
            {card.authorHandle && (
              <span class="small" dir="ltr">
                @{card.authorHandle}
              </span>
            )}
          </p>
        </a>
      )}
      {card.permalink && (
        <a class="social-source" href={card.permalink} {...NEW_TAB}>
          {card.network === 'twitter' ? (
            <svg role="img" aria-label={sourceName} viewBox="0 0 24 24">
              <path d={X_LOGO_PATH} />
            </svg>
          ) : (
            sourceName
          )}
        </a>
      )}
    </figcaption>
  );
}

function CardBody({ card }: { card: Card }): VNode {
  return (
    <>
      <p class="typed" dir="auto">
        {card.textRuns.map(({ text, url }) =>
          url ? (
            <a href={url} dir="auto" {...NEW_TAB}>
              {text}
            </a>
          ) : (
            text
          ),
        )}
      </p>
      {card.mediaUrl && (
        <img src={card.mediaUrl} alt={card.mediaAlt} loading="lazy" />
      )}
    </>
  );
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
  return (
    <figure class={`social ${network}`}>
      <CardHeader card={card} sourceName={sourceName} />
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
        <CardBody card={card} />
      )}
      <footer class="small">
        {card.isDateKnown && (
          <a href={permalink || undefined} {...NEW_TAB}>
            {card.isEdited && `${say('edited')} · `}
            {clock.full(card.postedAt)}
          </a>
        )}
        {network === 'twitter' && (
          <a class="social-permalink" href={permalink} {...NEW_TAB}>
            {say('viewOn', sourceName)}
          </a>
        )}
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
