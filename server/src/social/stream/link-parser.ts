import { findLinks } from '@pressrow/contract/find-links';
import { getUrlNetwork } from '@pressrow/contract/social-host';
import {
  NETWORK_NAMES,
  type SocialNetwork,
} from '@pressrow/contract/social.type';
import { hashToken } from '../../platform/crypto';
import { RuleViolationError } from '../../platform/http-error';
import type { ItemLink } from '../networks/network.type';
import { parseTypedUrl } from './typed-url';

/** Rebuilds the permalink from the parsed id, which drops tracking parameters. Returns undefined if `url` is no post. */
type LinkParser = (url: URL) => Omit<ItemLink, 'network'> | undefined;

const TRACKING_PARAMETER = /^(utm_|fbclid$|gclid$)/;

const parseTwitterLink: LinkParser = ({ pathname }) => {
  const [, handle, externalId] =
    /^\/(\w+)(?:\/web)?\/status(?:es)?\/(\d{1,19})(?:\/|$)/.exec(pathname) ??
    [];
  return externalId
    ? { externalId, permalink: `https://x.com/${handle}/status/${externalId}` }
    : undefined;
};

const parseFacebookLink: LinkParser = ({
  hostname,
  pathname,
  searchParams,
}) => {
  const toLink = (
    externalId: string | null | undefined,
    path: string,
  ): ReturnType<LinkParser> =>
    externalId && /^(share:)?[\w-]{1,120}$/.test(externalId)
      ? {
          externalId,
          permalink: new URL(path, 'https://www.facebook.com').href,
        }
      : undefined;

  if (hostname === 'fb.watch')
    return toLink(
      `share:${pathname.replaceAll('/', '')}`,
      `https://fb.watch${pathname}`,
    );
  const shareCode = /^\/share\/(?:[pvr]\/)?(\w+)/.exec(pathname)?.[1];
  if (shareCode) return toLink(`share:${shareCode}`, pathname);

  const [, owner, postId] =
    /^\/((?:groups\/)?[^/]+)\/(?:posts|permalink)\/(?:[^/]+\/)?(\d+|pfbid\w+)\/?$/.exec(
      pathname,
    ) ?? [];
  const storyId = searchParams.get('story_fbid');
  const photoId =
    searchParams.get('fbid') ??
    /\/photos\/(?:.*\/)?(\d+)\/?$/.exec(pathname)?.[1];
  const videoId =
    searchParams.get('v') ??
    /\/(?:videos|reel)\/(?:[^/]+\/)?(\d+)\/?$/.exec(pathname)?.[1];
  return (
    toLink(postId, `/${owner}/posts/${postId}`) ??
    toLink(
      storyId,
      `/permalink.php?story_fbid=${storyId}&id=${encodeURIComponent(searchParams.get('id') ?? '')}`,
    ) ??
    toLink(photoId, `/photo.php?fbid=${photoId}`) ??
    toLink(videoId, `/watch/?v=${videoId}`)
  );
};

const parseInstagramLink: LinkParser = ({ pathname }) => {
  const shareCode = /^\/share\/(?:(?:p|reel)\/)?([\w-]{1,60})\/?$/.exec(
    pathname,
  )?.[1];
  if (shareCode)
    return {
      externalId: `share:${shareCode}`,
      permalink: `https://www.instagram.com${pathname}`,
    };
  const externalId =
    /^(?:\/[\w.]+)?\/(?:p|reels?|tv)\/(?!audio\/)([\w-]{1,60})(?:\/|$)/.exec(
      pathname,
    )?.[1];
  return externalId
    ? { externalId, permalink: `https://www.instagram.com/p/${externalId}/` }
    : undefined;
};

const parseYouTubeLink: LinkParser = ({ hostname, pathname, searchParams }) => {
  const pathPattern =
    hostname === 'youtu.be'
      ? /^\/([^/]+)/
      : /^\/(?:shorts|live|embed|v)\/([^/]+)/;
  const externalId =
    pathPattern.exec(pathname)?.[1] ?? searchParams.get('v') ?? '';
  return /^[\w-]{11}$/.test(externalId)
    ? { externalId, permalink: `https://www.youtube.com/watch?v=${externalId}` }
    : undefined;
};

const parseRedditLink: LinkParser = ({ hostname, pathname }) => {
  const shareCode = /^\/r\/\w+\/s\/(\w{1,30})\/?$/.exec(pathname)?.[1];
  if (shareCode)
    return {
      externalId: `share:${shareCode}`,
      permalink: `https://www.reddit.com${pathname}`,
    };
  const path = hostname === 'redd.it' ? `/comments${pathname}` : pathname;
  const [, community = '', postId, commentId] =
    /^(\/(?:r|u|user)\/[\w-]+)?\/(?:comments|gallery)\/(\w{1,13})(?:\/[^/]+\/(\w{1,13}))?(?:\/|$)/.exec(
      path,
    ) ?? [];
  if (!postId) return undefined;
  const permalink = `https://www.reddit.com${community}/comments/${postId}/`;
  return commentId
    ? {
        externalId: `${postId}:${commentId}`,
        permalink: `${permalink}comment/${commentId}/`,
      }
    : { externalId: postId, permalink };
};

const LINK_PARSERS: Record<Exclude<SocialNetwork, 'news'>, LinkParser> = {
  twitter: parseTwitterLink,
  facebook: parseFacebookLink,
  instagram: parseInstagramLink,
  youtube: parseYouTubeLink,
  reddit: parseRedditLink,
};

export function toWebPageLink(url: URL): ItemLink {
  for (const name of [...url.searchParams.keys()])
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  return {
    network: 'news',
    externalId: hashToken(url.href).toString('base64url'),
    permalink: url.href,
  };
}

/** Parses a link, which a share sheet may have surrounded with other text. Throws a 422 unless it names one post or page. */
export function parsePastedLink(text: string): ItemLink {
  const links = findLinks(text);
  if (links.length > 1)
    throw new RuleViolationError(
      'invalid_link',
      'Paste one link at a time',
      'url',
    );
  const url = parseTypedUrl(text) ?? parseTypedUrl(links[0] ?? '');
  if (!url)
    throw new RuleViolationError(
      'invalid_link',
      'That is not a web link. Copy the post’s link and paste it here',
      'url',
    );
  const network = getUrlNetwork(url.href);
  if (network === 'news') return toWebPageLink(url);
  if (network === 'facebook' && url.pathname === '/l.php')
    return parsePastedLink(url.searchParams.get('u') ?? '');
  const link = LINK_PARSERS[network](url);
  if (!link)
    throw new RuleViolationError(
      'invalid_link',
      `That ${NETWORK_NAMES[network]} link is not to a single post. Open the post and copy its link`,
      'url',
    );
  return { network, ...link };
}
