import { unescape as unescapeQuery } from 'node:querystring';
import { getUrlNetwork } from '@pressrow/contract/social-host';
import {
  NETWORK_NAMES,
  type SocialNetwork,
  type SourceStatus,
} from '@pressrow/contract/social.type';
import { RuleViolationError } from '../../platform/http-error';
import { parseTypedUrl } from '../stream/typed-url';
import { truncateText } from '../text-truncation';

export interface Source extends Pick<
  SourceStatus,
  'key' | 'network' | 'target'
> {
  /** Why the network cannot provide this source. */
  limitation?: string;
}

type AccountNetwork = Exclude<SocialNetwork, 'news'>;

const HASHTAG_PATTERN = /^#[\p{L}\p{M}\p{N}_]{1,100}$/u;
/** Leaves room within X's 512 characters for the operators that the adapter adds. */
const MAX_SEARCH_LENGTH = 480;

/** Group 1 is an account's name, and group 2 a hashtag. */
const PROFILE_PATH_PATTERNS: Record<AccountNetwork, RegExp> = {
  twitter:
    /^\/(?:(?!(?:search|home|explore)\b)(@?\w+)(?:\/media)?|hashtag\/([^/]+))\/?$/,
  facebook:
    /^\/(?:(?:people\/[^/]+\/)?((?![^/]*\.php)[^/]+)|hashtag\/([^/]+))\/?$/,
  instagram: /^\/(?:([\w.]+)(?:\/reels)?|explore\/tags\/([^/]+))\/?$/,
  youtube:
    /^\/(?:(?:channel\/)?(@[^/]+|UC[\w-]{22})(?:\/\w+)?|hashtag\/([^/]+))\/?$/,
  reddit: /^\/((?:r|u|user)\/[\w-]+)/,
};

/** Returns the account's name in its canonical form, or undefined if the network has no such names. */
function normalizeAccountName(
  network: AccountNetwork,
  typedName: string,
): string | undefined {
  const name = typedName.replace(/^@/, '').toLowerCase();
  switch (network) {
    case 'twitter':
      return /^\w{1,15}$/.test(name) ? `@${name}` : undefined;
    case 'instagram':
      return /^[\w.]{1,30}$/.test(name) ? `@${name}` : undefined;
    case 'youtube':
      if (/^UC[\w-]{22}$/.test(typedName)) return typedName;
      return /^[\p{L}\p{M}\p{N}_.-]{1,30}$/u.test(name)
        ? `@${name}`
        : undefined;
    case 'facebook':
      return /^\w[\w.-]{0,99}$/.test(name) ? name : undefined;
    case 'reddit':
      return /^[\w/-]{1,60}$/.test(name) ? name : undefined;
  }
}

function getLimitation(
  network: AccountNetwork,
  target: string,
): string | undefined {
  if (network === 'reddit')
    return 'Reddit cannot be followed. Paste links to single posts instead';
  if (!target.startsWith('#')) return undefined;
  if (network === 'facebook')
    return 'Facebook does not let apps follow hashtags. Follow a Page instead';
  return network === 'youtube'
    ? 'YouTube allows too few searches to follow a hashtag. Follow a channel instead'
    : undefined;
}

function rejectSource(text: string, problem: string): never {
  throw new RuleViolationError(
    'invalid_source',
    `“${truncateText(text, 60)}” ${problem}`,
    'sources',
  );
}

function toNetworkSource(
  network: AccountNetwork,
  name: string,
  text: string,
): Source {
  const target = HASHTAG_PATTERN.test(name)
    ? name.toLowerCase()
    : normalizeAccountName(network, name);
  if (!target)
    rejectSource(
      text,
      `is not an account or a hashtag on ${NETWORK_NAMES[network]}`,
    );
  return {
    key: `${network}:${target}`,
    network,
    target,
    limitation: getLimitation(network, target),
  };
}

function getProfileName(
  network: AccountNetwork,
  { pathname, searchParams }: URL,
): string {
  if (pathname === '/profile.php') return searchParams.get('id') ?? '';
  const [, accountName = '', hashtag] =
    PROFILE_PATH_PATTERNS[network].exec(pathname) ?? [];
  return unescapeQuery(hashtag ? `#${hashtag}` : accountName);
}

/** Parses `network:name`, a profile or hashtag URL, a feed URL, or a bare @name or #tag, which means X. Throws a 422 otherwise. */
export function parseSource(text: string): Source {
  const [, prefix, name = ''] =
    /^(x|twitter|facebook|instagram|youtube|reddit)(?:\s*:\s*|\s+)(.+)$/i.exec(
      text,
    ) ?? [];
  if (prefix)
    return toNetworkSource(
      prefix.toLowerCase().replace(/^x$/, 'twitter') as AccountNetwork,
      name,
      text,
    );
  if (/^[@#]/.test(text)) return toNetworkSource('twitter', text, text);
  if (/^r\//.test(text)) return toNetworkSource('reddit', text, text);

  const url = parseTypedUrl(text.replace(/^feed:(\/\/)?/i, ''));
  if (!url)
    rejectSource(text, 'is not an @account, a #hashtag or a web address');
  const network = getUrlNetwork(url.href);
  if (network !== 'news' && !url.pathname.startsWith('/feeds/'))
    return toNetworkSource(network, getProfileName(network, url), text);
  url.hash = '';
  return { key: url.href, network: 'news', target: url.href };
}

/** Returns the searches on X that cover `keywords`. X is the only network that can be searched for text. */
export function buildKeywordSources(keywords: string[]): Source[] {
  const queries: string[] = [];
  for (const keyword of keywords) {
    // Quoting stops a keyword from acting as a search operator.
    const term = HASHTAG_PATTERN.test(keyword)
      ? keyword
      : `"${keyword.replace(/["\\]/g, ' ')}"`;
    const extendedQuery = `${queries.at(-1)} OR ${term}`;
    if (queries.length > 0 && extendedQuery.length <= MAX_SEARCH_LENGTH)
      queries[queries.length - 1] = extendedQuery;
    else queries.push(term);
  }
  return queries.map(target => ({
    key: `twitter:${target.toLowerCase()}`,
    network: 'twitter',
    target,
  }));
}
