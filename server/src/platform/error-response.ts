import type { ServerResponse } from 'node:http';
import { HttpError, NotFoundError } from './http-error';
import type { Logger } from './logger';

/** Express and its body parser set a 4xx `status` on errors that the client caused. */
function convertLibraryError(error: unknown): HttpError {
  const status =
    error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new NotFoundError('address');
  if (status === 413)
    return new HttpError(413, 'too_large', 'That is too large to send');
  if (status === 416)
    return new HttpError(
      416,
      'invalid_range',
      'That range is outside the file',
    );
  if (status >= 400 && status < 500)
    return new HttpError(400, 'unreadable', 'The request could not be read');
  return new HttpError(
    500,
    'internal_error',
    'Something went wrong. Try again',
  );
}

/** Converts any thrown value to its client-facing error, and logs it when the status is 5xx. */
export function toHttpError(error: unknown, logger: Logger): HttpError {
  const httpError =
    error instanceof HttpError ? error : convertLibraryError(error);
  if (httpError.status >= 500) logger.error({ err: error }, 'Request failed');
  return httpError;
}

export function sendError(
  response: ServerResponse,
  error: unknown,
  logger: Logger,
): void {
  // The client disconnected during the request, which is routine on mobile networks.
  if (response.destroyed) return;
  const { status, detail, options } = toHttpError(error, logger);
  if (response.headersSent) {
    response.destroy();
    return;
  }
  if (options.retryAfterSec)
    response.setHeader('Retry-After', options.retryAfterSec);
  const body = JSON.stringify({ error: detail, ...options.extraBody });
  response.writeHead(status, {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    'Cache-Control': 'no-store',
    'Content-Length': Buffer.byteLength(body),
    'Content-Type': 'application/json; charset=utf-8',
  });
  response.end(body);
}
