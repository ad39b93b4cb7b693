import { createHash } from 'node:crypto';
import type {
  IncomingMessage,
  OutgoingHttpHeaders,
  ServerResponse,
} from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Channel } from '../live/channel';
import { CROSS_ORIGIN_HEADERS } from '../platform/reader-router';

/** A public response that is encoded and compressed once, then sent to many readers. */
export interface EncodedResponse {
  body: Buffer;
  gzippedBody: Buffer;
  etag: string;
  headers: Record<'notModified' | 'plain' | 'gzipped', OutgoingHttpHeaders>;
}

const compressWithGzip = promisify(gzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

export async function encodeResponse(
  contentType: string,
  text: string,
): Promise<EncodedResponse> {
  const body = Buffer.from(text);
  const gzippedBody = await compressWithGzip(body);
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  const commonHeaders = {
    ...CROSS_ORIGIN_HEADERS,
    'Cache-Control': 'no-cache',
    'Content-Type': `${contentType}; charset=utf-8`,
    ETag: etag,
    Vary: 'Accept-Encoding',
  };
  const headers = {
    notModified: commonHeaders,
    plain: { ...commonHeaders, 'Content-Length': String(body.length) },
    gzipped: {
      ...commonHeaders,
      'Content-Encoding': 'gzip',
      'Content-Length': String(gzippedBody.length),
    },
  };
  return { body, gzippedBody, etag, headers };
}

export function sendEncodedResponse(
  request: IncomingMessage,
  response: ServerResponse,
  { body, gzippedBody, etag, headers }: EncodedResponse,
): void {
  if (request.headers['if-none-match']?.includes(etag)) {
    response.writeHead(304, headers.notModified).end();
  } else if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
    response.writeHead(200, headers.gzipped).end(gzippedBody);
  } else {
    response.writeHead(200, headers.plain).end(body);
  }
}

/** Sends the JSON of `loadValue`, cached in `channel` under `cacheKey` until the event's next public change. */
export async function sendCachedJson(
  response: ServerResponse,
  channel: Channel,
  cacheKey: string,
  loadValue: () => Promise<unknown>,
): Promise<void> {
  const encoded = await channel.getCached(cacheKey, async () =>
    encodeResponse('application/json', JSON.stringify(await loadValue())),
  );
  sendEncodedResponse(response.req, response, encoded);
}
