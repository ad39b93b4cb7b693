/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_THEME_COLOR } from '@pressrow/contract/event-rules';
import type { Liveblog, PublicEvent } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { editionOf, type PageOptions } from './live/edition';
import { LiveblogView } from './liveblog/liveblog';
import { liveblogWording } from './liveblog/liveblog.wording';
import { DARK_PAPER, LIGHT_PAPER, palette } from './look/palette';
import { STYLES } from './look/styles';
import { PageHead } from './page-head';
import { jsonForScript, liveBlogPosting } from './structured-data';

function renderDocument(
  { language, themeColor }: Pick<PublicEvent, 'language' | 'themeColor'>,
  head: VNode,
  body: VNode,
): string {
  const styles = [
    `html{${palette(themeColor, LIGHT_PAPER)};background:var(--paper)}`,
    `@media (prefers-color-scheme:dark){html{${palette(themeColor, DARK_PAPER)}}}`,
    STYLES,
    'main{max-width:1120px;margin:auto}',
  ].join('');
  return `<!doctype html>${renderToString(
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        {head}
        <style dangerouslySetInnerHTML={{ __html: styles }} />
      </head>
      <body>{body}</body>
    </html>,
  )}`;
}

function JsonBlock({ type, value }: { type: string; value: unknown }): VNode {
  return (
    <script
      type={type}
      dangerouslySetInnerHTML={{ __html: jsonForScript(value) }}
    />
  );
}

/** The hosted page. It reads as it is, and the script then takes over from the same data. */
export function renderPage(
  liveblog: Liveblog,
  options: PageOptions = {},
): string {
  return renderDocument(
    liveblog.event,
    <PageHead liveblog={liveblog} linkedPost={options.linkedPost} />,
    <main>
      <div data-pressrow={liveblog.event.embedKey}>
        <div class="sheet">
          <LiveblogView
            edition={editionOf(liveblog, options)}
            language={liveblog.event.language}
            locales={[]}
            signal="fine"
            hosted
          />
        </div>
        <JsonBlock
          type="application/ld+json"
          value={liveBlogPosting(liveblog)}
        />
        <JsonBlock type="application/json" value={[liveblog, options]} />
      </div>
    </main>,
  );
}

export function renderMissingPage(): string {
  const [title] = liveblogWording.gone;
  return renderDocument(
    { language: 'en', themeColor: DEFAULT_THEME_COLOR },
    <>
      <title>{title}</title>
      <meta name="robots" content="noindex" />
    </>,
    <main>
      <div class="sheet">
        <div class="notice" style="padding-top:25vh">
          <h1 class="title" style="color:var(--ink)">
            {title}
          </h1>
          <p>Check the address, or look for it on the publisher’s site.</p>
        </div>
      </div>
    </main>,
  );
}
