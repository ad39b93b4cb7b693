/** Parses an http(s) URL whose scheme may be missing. Returns null for other text, and for a URL with credentials. */
export function parseTypedUrl(text: string): URL | null {
  const href = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u.test(text)
    ? `https://${text}`
    : text;
  if (!/^https?:\/\/\S+$/i.test(href) || !URL.canParse(href)) return null;
  const url = new URL(href);
  return url.username || url.password ? null : url;
}
