import { foldText } from '../../platform/text-tokens';

/** Top-level domains that are not also common words, so `goal.It was` is not an address. */
const UNAMBIGUOUS_TLDS = new Set(
  `com net org info biz edu gov io tv gg ly cc xyz vip icu app dev mobi xxx onion example
  eu uk ru ua cn br nl pl fr ch cz gr jp kr ng pk za nz mx tk ml ga cf gq gl pw ws fm рф`.split(
    /\s+/,
  ),
);
/** Top-level domains that are popular with spam and rarely start a sentence. */
const WORD_TLDS = new Set(
  'co site online club shop store stream live link click bet casino cash finance website'.split(
    ' ',
  ),
);

const LABEL = String.raw`[a-z0-9\u00e0-\u024f\u0430-\u045f-]`;
/** Ends before a second address, so an allowed address cannot conceal one. */
const PATH_CHARACTER = String.raw`(?:(?!https?://)[^\s,<>"|\u3001-\u9fff])`;
/** The lookbehind permits one match attempt for each label, which keeps the search linear. */
const ADDRESS_CANDIDATE = new RegExp(
  String.raw`(?:https?|ftp)://${PATH_CHARACTER}+|(?<!${LABEL})${LABEL}+(?:\.${LABEL}+)+(?:/${PATH_CHARACTER}*)?|watch\?v=[\w-]+`,
  'g',
);
const ADDRESS_PUNCTUATION = /\.[^\s.]|:\/\/|\?v=/;
const EXPLICIT_PREFIX = /^(?:\w+:\/\/|www\.|watch\?v=)/;
const DISGUISED_DOT =
  / ?[([{](?:\.|dot)[)\]}] ?| (?:dot |\. ?)(?=(?:com|org|xyz)\b(?! (?:bubble|boom|crash|era)))/g;
const TRAILING_PUNCTUATION = /[.!?:;')\]]{1,8}$/;

function isAddress(candidate: string): boolean {
  if (EXPLICIT_PREFIX.test(candidate)) return true;
  const [host = '', path] = candidate.split('/', 2);
  const tld = host.slice(host.lastIndexOf('.') + 1);
  if (UNAMBIGUOUS_TLDS.has(tld) || WORD_TLDS.has(tld)) return true;
  return Boolean(path) && /^[a-z]{2,12}$/.test(tld);
}

/** Replaces each web address in `foldedText`, including `name dot com`, with the result of `getReplacement`. */
export function replaceAddresses(
  foldedText: string,
  getReplacement: (address: string) => string,
): string {
  const text = foldedText.replace(DISGUISED_DOT, '.');
  if (!ADDRESS_PUNCTUATION.test(text)) return text;
  return text.replace(ADDRESS_CANDIDATE, candidate =>
    isAddress(candidate)
      ? getReplacement(candidate.replace(TRAILING_PUNCTUATION, ''))
      : candidate,
  );
}

/** The DNS limit. Converting a longer internationalised host takes quadratic time. */
const MAX_HOST_LENGTH = 253;

/** Returns the host without `www.` and the path with a trailing slash, as a browser resolves them. */
function parseAddress(
  address: string,
): { host: string; path: string } | undefined {
  const location = address.replace(/^\w+:\/\//, '');
  const [authority = ''] = location.split('/', 1);
  if (authority.length > MAX_HOST_LENGTH) return undefined;
  const url = URL.parse(`https://${location}`);
  if (!url?.hostname.includes('.')) return undefined;
  return {
    host: url.hostname.replace(/^(?:www|\*)\./, ''),
    path: url.pathname.replace(/\/?$/, '/'),
  };
}

/** Returns a predicate for addresses at or below one of `entries`, by subdomain or by path. */
export function createAddressMatcher(
  entries: readonly string[],
): (address: string) => boolean {
  const pathsByHost = new Map<string, string[]>();
  for (const entry of entries) {
    const parsedEntry = parseAddress(foldText(entry).trim());
    if (!parsedEntry) continue;
    const { host, path } = parsedEntry;
    pathsByHost.set(host, [...(pathsByHost.get(host) ?? []), path]);
  }

  if (pathsByHost.size === 0) return () => false;

  return address => {
    const parsedAddress = parseAddress(address);
    if (!parsedAddress) return false;
    const labels = parsedAddress.host.split('.');
    return labels.some((_label, index) =>
      pathsByHost
        .get(labels.slice(index).join('.'))
        ?.some(path => parsedAddress.path.startsWith(path)),
    );
  };
}
