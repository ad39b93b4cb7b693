import escapeHtml from 'escape-html';
import { Router, type RequestHandler } from 'express';
import type { StandInPost } from './post-store';
import {
  drawImage,
  renderArticlePage,
  renderEmbedPage,
} from './stand-in-pages';
import type { StandInState } from './stand-in.type';

/** The first posts on X and YouTube, which the adapters read to tell a deletion from an outage. */
const CONTROL_POST_URL = /\/status\/20$|=jNQXAC9IVRw$/;

const EMBED_PATHS = {
  X: '/platform.twitter.com/embed',
  Facebook: '/www.facebook.com/plugins',
  Instagram: '/www.instagram.com/p',
  YouTube: '/www.youtube-nocookie.com/embed',
  Reddit: '/embed.reddit.com',
};

/** Maps the route of each short link or share link to the URL prefix of its target. A link's code is its post's id. */
const REDIRECT_ROUTES = {
  '/t.co/:id': 'https://twitter.com/i/status/',
  '/fb.watch/:id': 'https://www.facebook.com/watch/?v=',
  '/www.facebook.com/share/p/:id': 'https://www.facebook.com/page/posts/',
  '/www.instagram.com/share/p/:id': 'https://www.instagram.com/p/',
  '/www.reddit.com/r/:community/s/:id': 'https://www.reddit.com/comments/',
};

function renderRss(state: StandInState, handle: string): string {
  const posts = state.listPosts('news', handle);
  const items = posts.map(
    post => `<item><guid isPermaLink="false">${post.id}</guid><title>${escapeHtml(post.text)}</title>
      <link>${state.getArticleUrl(post.id)}</link><pubDate>${new Date(post.postedAt).toUTCString()}</pubDate></item>`,
  );
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>${escapeHtml(posts[0]?.name ?? handle)}</title>${items.join('')}</channel></rss>`;
}

/** Serves all that needs no token: consent pages, oEmbed, embeds, short links, images, feeds and their site. */
export function createPublicSites(state: StandInState): Router {
  const routes = Router();

  function createOembedHandler(
    toOembed: (post: StandInPost) => object,
  ): RequestHandler {
    return (request, response) => {
      if (CONTROL_POST_URL.test(String(request.query.url)))
        return response.json({ version: '1.0' });
      const post = state.findPostInUrl(request.url);
      if (!post) return response.status(404).send('Not Found');
      return post.isProtected
        ? response.status(403).json({ error: 'Not authorized' })
        : response.json(toOembed(post));
    };
  }

  for (const [networkName, path] of Object.entries(EMBED_PATHS))
    routes.use(path, (request, response) =>
      response.send(
        renderEmbedPage(networkName, state.findPostInUrl(request.url)),
      ),
    );
  for (const [route, targetPrefix] of Object.entries(REDIRECT_ROUTES))
    routes.get(route, ({ params }, response) =>
      response.redirect(301, targetPrefix + params.id),
    );

  return routes
    .get(
      '/x.com/i/oauth2/authorize',
      state.createConsentHandler([
        'response_type',
        'code_challenge',
        'code_challenge_method',
      ]),
    )
    .get(
      '/www.facebook.com/:version/dialog/oauth',
      state.createConsentHandler([]),
    )
    .get(
      '/accounts.google.com/o/oauth2/v2/auth',
      state.createConsentHandler(['response_type']),
    )
    .get(
      '/publish.x.com/oembed',
      createOembedHandler(({ name, handle, text }) => ({
        author_name: name,
        author_url: `https://x.com/${handle}`,
        html: `<blockquote class="twitter-tweet"><p dir="ltr">${escapeHtml(text)}</p>&mdash; ${escapeHtml(name)}</blockquote>`,
      })),
    )
    .get(
      '/www.youtube.com/oembed',
      createOembedHandler(({ id, name, text }) => ({
        title: text,
        author_name: name,
        thumbnail_url: state.getImageUrl(id),
      })),
    )
    .get(
      '/www.reddit.com/oembed',
      createOembedHandler(({ handle, text }) => ({
        title: text,
        author_name: handle,
      })),
    )
    .get('/', (_request, response) => response.send('Stand-in news site'))
    .get('/articles/:id', ({ params }, response) => {
      const post = state.findPost(params.id);
      return post
        ? response.send(renderArticlePage(post, state.getImageUrl(post.id)))
        : response.sendStatus(404);
    })
    .get('/images/:seed.jpg', async ({ params }, response) =>
      response.type('jpeg').send(await drawImage(params.seed)),
    )
    .get('/feeds/:handle.xml', ({ params: { handle } }, response) =>
      response.type('application/rss+xml').send(renderRss(state, handle)),
    );
}
