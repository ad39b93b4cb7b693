import type { IncomingMessage } from 'node:http';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the token of `Authorization: Bearer`, or '' without that header. */
export function getBearerToken({ headers }: IncomingMessage): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Returns a rate-limit key for the client's IP address. IPv6 is truncated to /64, the size of one customer's range. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Parses the query string of a request that Express has not handled. */
export function parseQueryString({
  url = '',
}: IncomingMessage): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(url.split('?')[1]));
}
