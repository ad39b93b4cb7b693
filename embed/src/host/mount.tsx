/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_THEME_COLOR } from '@pressrow/contract/event-rules';
import { POST_PARAMETER } from '@pressrow/contract/post-rules';
import { render } from 'preact';
import { startVisitReporter } from '../analytics/visit-reporter';
import { editionOf, type Edition } from '../live/edition';
import { createFeed, type Signal } from '../live/feed';
import { startReading, type PostLink } from '../live/reading';
import { LiveblogView } from '../liveblog/liveblog';
import { palette } from '../look/palette';
import { STYLES } from '../look/styles';
import { jsonForScript, liveBlogPosting } from '../structured-data';
import { paperFor, watchGround } from './ground';
import { holdStill, isAtTop, scrollToPost } from './scroll';

export const SNIPPET = '[data-pressrow]';

/** What the hosted page was rendered from. Markup on any other site is never trusted as data. */
function servedEdition(host: Element, url: string): Edition | undefined {
  const json =
    url.startsWith(`${location.origin}/`) &&
    host.querySelector('script[type="application/json"]')?.textContent;
  if (!json) return undefined;
  const served: Parameters<typeof editionOf> = JSON.parse(json);
  return editionOf(...served);
}

function linkInAddress(): PostLink | undefined {
  const id = new URLSearchParams(location.search).get(POST_PARAMETER);
  const isOurs = document.querySelectorAll(SNIPPET).length === 1;
  return id && /^[\w-]+$/.test(id) ? { id, isOurs } : undefined;
}

/** Draws the liveblog at `url` into a snippet and keeps it current. Returns the function that stops. */
export function mount(host: HTMLElement, url: string): () => void {
  const served = servedEdition(host, url);
  const shadow = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
  const styles = new CSSStyleSheet();
  const sheet = document.createElement('div');
  const searchData = document.createElement('script');
  const mounted = new AbortController();
  const untilUnmounted = { signal: mounted.signal, capture: true };
  const feed = createFeed(url, served?.openedAt);
  const visitReporter = startVisitReporter(url);
  const reading = startReading(
    feed,
    {
      draw,
      isAtTop: () => isAtTop(host, sheet),
      scrollTo: postId => scrollToPost(sheet, postId),
    },
    served,
    served?.linkedId ? undefined : linkInAddress(),
  );
  let themeColor = DEFAULT_THEME_COLOR;
  let language = document.documentElement.lang;

  function paint(): void {
    sheet.style.cssText = palette(themeColor, paperFor(host, sheet));
  }

  function draw(edition: Edition | undefined, signal: Signal): void {
    if (edition) ({ themeColor, language } = edition.event);
    paint();
    holdStill(host, sheet, () =>
      render(
        <LiveblogView
          edition={edition}
          signal={signal}
          reading={reading}
          hosted={Boolean(served)}
          locales={navigator.languages}
          language={language}
        />,
        sheet,
      ),
    );
    visitReporter.observePosts(sheet);
    // Search engines look in the page itself, not in shadow roots.
    if (edition) {
      searchData.text = jsonForScript(
        liveBlogPosting({ ...edition, pinned: edition.pinned.items }),
      );
      host.replaceChildren(searchData);
    } else searchData.remove();
  }

  styles.replaceSync(STYLES);
  shadow.adoptedStyleSheets = [styles];
  sheet.className = 'sheet';
  searchData.type = 'application/ld+json';
  shadow.append(sheet);
  draw(served, 'fine');
  scrollToPost(sheet, served?.linkedId);

  watchGround(paint, mounted.signal);
  addEventListener('scroll', reading.scrolled, untilUnmounted);
  for (const type of ['visibilitychange', 'online', 'offline'])
    addEventListener(type, feed.connect, untilUnmounted);
  feed.connect();

  return () => {
    mounted.abort();
    feed.disconnect();
    visitReporter.stopReporting();
    render(null, sheet);
    sheet.remove();
    searchData.remove();
  };
}
