import type { SocialNetwork } from '@pressrow/contract/social.type';

const NETWORK_DOMAINS: [SocialNetwork, string[]][] = [
  ['twitter', ['x.com', 'twitter.com']],
  ['facebook', ['facebook.com', 'fb.com', 'fb.watch']],
  ['instagram', ['instagram.com', 'instagr.am']],
  ['youtube', ['youtube.com', 'youtube-nocookie.com', 'youtu.be']],
  ['reddit', ['reddit.com', 'redd.it']],
];

/** Parses an http(s) URL whose scheme may be missing. Returns null for other text, and for a URL with credentials. */
export function parseTypedUrl(text: string): URL | null {
  const href = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u.test(text)
    ? `https://${text}`
    : text;
  if (!/^https?:\/\/\S+$/i.test(href) || !URL.canParse(href)) return null;
  const url = new URL(href);
  return url.username || url.password ? null : url;
}

export function getUrlNetwork({ hostname }: URL): SocialNetwork {
  return (
    NETWORK_DOMAINS.find(([, domains]) =>
      domains.some(domain => `.${hostname}`.endsWith(`.${domain}`)),
    )?.[0] ?? 'news'
  );
}
