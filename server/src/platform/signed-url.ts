import type { Request } from 'express';
import { isSameSecret, signText } from './crypto';
import { HttpError } from './http-error';
import type { Platform } from './platform.type';

/** Returns an absolute URL for `path` that needs no token and expires after `ttlMs`. */
export function createSignedUrl(
  { settings, clock }: Platform,
  path: string,
  ttlMs: number,
): string {
  const signedPart = `${path}?expires=${clock.now().getTime() + ttlMs}`;
  return `${settings.PUBLIC_URL}${signedPart}&signature=${signText(settings.SECRET, signedPart)}`;
}

/** Throws a 403 unless the request's URL came from `createSignedUrl` and has not expired. */
export function verifySignedUrl(
  { settings, clock }: Platform,
  { path, query }: Request,
): void {
  const expectedSignature = signText(
    settings.SECRET,
    `${path}?expires=${query.expires}`,
  );
  const isExpired = Number(query.expires) < clock.now().getTime();
  if (isExpired || !isSameSecret(String(query.signature), expectedSignature)) {
    throw new HttpError(403, 'link_expired', 'This link is no longer valid');
  }
}
