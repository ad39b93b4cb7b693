import express from 'express';
import { listen } from '../../../dev/listen';

/** The least that a publisher's page has around the snippet. */
export function articleAround(snippet: string) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>The Gazette</title>
  </head>
  <body><main><h1>The Gazette</h1>${snippet}</main></body>
</html>`;
}

/** A site on another origin than the server's, which serves whatever HTML it is given. */
export async function startPublisherSite() {
  const site = express();
  const { port, close } = await listen(site);
  let pages = 0;
  site.get('/favicon.ico', (_request, response) => response.sendStatus(204));

  return {
    close,
    /** Gives the new page's address. */
    publish(html: string, headers: Record<string, string> = {}) {
      const path = `/articles/${++pages}`;
      site.get(path, (_request, response) => response.set(headers).send(html));
      return `http://localhost:${port}${path}`;
    },
  };
}
