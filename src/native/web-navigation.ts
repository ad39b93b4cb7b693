interface Navigation {
  url: string;
  /** Only iOS tells a tap from a redirect. */
  navigationType?: string;
}

export function isWebAddress(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Where an address that a web view wants to load belongs. A network's script must never open an app, ours included. */
export function destinationOf(
  { url, navigationType }: Navigation,
  isEmbed: boolean,
): 'view' | 'browser' | 'nowhere' {
  if (url.startsWith('about:')) return 'view';
  if (!isWebAddress(url)) return 'nowhere';
  return isEmbed && navigationType === 'click' ? 'browser' : 'view';
}
