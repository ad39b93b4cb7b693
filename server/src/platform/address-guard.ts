import ipaddr from 'ipaddr.js';

/** False for loopback, private, link-local, multicast and every other reserved range. */
export function isPublicAddress(address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  // ipaddr.js also classifies unallocated IPv6 space, such as ::7f00:1, as unicast.
  return (
    parsed.range() === 'unicast' &&
    (parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3')))
  );
}

/** Checks all that needs no DNS lookup. A host in `allowedHosts` may be private, and may use any port. */
export function isAllowedUrl(
  url: URL,
  allowedHosts: readonly string[],
): boolean {
  if (!/^https?:$/.test(url.protocol) || url.username || url.password)
    return false;
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (allowedHosts.includes(host)) return true;
  return (
    ['', '80', '443'].includes(url.port) &&
    (!ipaddr.isValid(host) || isPublicAddress(host))
  );
}
