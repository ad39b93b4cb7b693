import type { IncomingMessage, RequestListener } from 'node:http';
import type { Request, Response, Router } from 'express';
import { sendError } from './error-response';
import type { Logger } from './logger';

/** The request of a `readerApi` route. It has none of Express's methods, and neither has its response. */
export interface ReaderRequest extends IncomingMessage {
  params: { embedKey: string };
  body?: unknown;
}

const READER_API_PATH = /^\/(public\/|live\/|embed\.js)/;

/** The headers that Express's middleware adds to other routes. */
export const CROSS_ORIGIN_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Tries `readerApi` before `expressApp`, whose middleware costs more than those routes do. */
export function createRequestListener(
  readerApi: Router,
  expressApp: RequestListener,
  logger: Logger,
): RequestListener {
  const routeReaderRequest: RequestListener = (request, response) =>
    readerApi(request as Request, response as Response, (error?: unknown) => {
      if (error) sendError(response, error, logger);
      else expressApp(request, response);
    });

  return (request, response) => {
    // The router would answer a CORS preflight itself, without CORS headers.
    if (
      request.method === 'OPTIONS' ||
      !READER_API_PATH.test(request.url ?? '')
    )
      return expressApp(request, response);
    // Reading every ready socket first and then writing the responses together takes less CPU than alternating.
    setImmediate(routeReaderRequest, request, response);
  };
}
