import type { SocialNetwork } from './social.type';

const NETWORK_DOMAINS: [SocialNetwork, string[]][] = [
  ['twitter', ['x.com', 'twitter.com']],
  ['facebook', ['facebook.com', 'fb.com', 'fb.watch']],
  ['instagram', ['instagram.com', 'instagr.am']],
  ['youtube', ['youtube.com', 'youtube-nocookie.com', 'youtu.be']],
  ['reddit', ['reddit.com', 'redd.it']],
];

/** Returns the lower-case host of `url` without "www.", or '' if it has none. */
export function getUrlHost(url: string): string {
  return /\/\/(?:www\.)?([^/?#]+)/.exec(url.toLowerCase())?.[1] ?? '';
}

/** Returns `news` for every host that is not a network's. */
export function getUrlNetwork(url: string): SocialNetwork {
  const host = `.${getUrlHost(url)}`;
  return (
    NETWORK_DOMAINS.find(([, domains]) =>
      domains.some(domain => host.endsWith(`.${domain}`)),
    )?.[0] ?? 'news'
  );
}
