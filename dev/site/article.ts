import type { EventStatus, LiveEvent } from '@pressrow/contract/event.type';
import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { PUBLISHER } from '../sample/logins';

const KICKERS: Record<EventStatus, string> = {
  live: 'Live',
  scheduled: 'Coming up',
  ended: 'As it happened',
};

function linkTo({ id, status, title }: LiveEvent, isShown: boolean): string {
  return renderToString(
    h(
      'a',
      { href: `/live/${id}`, 'aria-current': isShown },
      h('b', { class: status }, KICKERS[status]),
      h('span', null, title),
    ),
  );
}

/** `edition` changes with each start of the server, which tells an open page to reload. */
export function articlePage(
  events: LiveEvent[],
  shown: LiveEvent | undefined,
  edition: string,
): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${PUBLISHER}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/site.css">
    <script type="module" src="/refresh.js"></script>
  </head>
  <body data-edition="${edition}">
    <header><h1>${PUBLISHER}</h1></header>
    <nav aria-label="Liveblogs">${events.map(event => linkTo(event, event === shown)).join('')}</nav>
    <main>${shown?.embedSnippet ?? '<p>Create an event in the app, and it is listed here.</p>'}</main>
    <footer>An invented newspaper. Only the liveblog on it comes from Pressrow.</footer>
  </body>
</html>`;
}
