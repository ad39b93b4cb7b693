import cors from 'cors';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Router,
} from 'express';
import helmet from 'helmet';
import { sendError } from './error-response';
import { NotFoundError } from './http-error';
import { createRequestLogger } from './logger';
import type { Platform } from './platform.type';

export interface Routers {
  /** Routes whose body, if any, is JSON. */
  api: Router;
  /** Routes that read their own body, such as an upload or a form. */
  rawApi: Router;
  /** The routes that every reader calls. They run before Express: see `createRequestListener`. */
  readerApi: Router;
}

const READER_PATH = /^\/(public|live|files|embed\.js)\b/;

/** Ignores Content-Type, because `sendBeacon` can only send text/plain cross-origin. No route trusts a cookie. */
function createJsonParser(limit: string): RequestHandler {
  return express.json({ limit, type: () => true });
}

/** For routes that need no member's token. */
export const parseSmallJsonBody = createJsonParser('64kb');

/** `frameOrigins` are the origins that a served page may load in a frame. */
export function createSecurityHeaders(
  publicUrl: string,
  frameOrigins: string[],
): RequestHandler {
  const ownSources = ["'self'", new URL(publicUrl).origin];
  return helmet({
    // Publishers' pages load the script and the media from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        frameSrc: frameOrigins,
        imgSrc: [...ownSources, 'data:'],
        mediaSrc: ownSources,
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
}

export function createExpressApp(
  { settings, logger }: Platform,
  { api, rawApi }: Routers,
  setSecurityHeaders: RequestHandler,
): Express {
  const handleError: ErrorRequestHandler = (error, _request, response, _next) =>
    sendError(response, error, logger);
  const logRequest = createRequestLogger(logger);
  return express()
    .set('trust proxy', settings.TRUST_PROXY)
    .set('etag', false)
    .use((request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      // Reader requests are counted by analytics and never logged.
      if (READER_PATH.test(request.url)) next();
      else logRequest(request, response, next);
    })
    .use(setSecurityHeaders)
    .use(cors({ maxAge: 7200 }))
    .use(rawApi)
    .use(['/public', '/auth'], parseSmallJsonBody)
    .use(createJsonParser('1mb'), api)
    .use(() => {
      throw new NotFoundError('address');
    })
    .use(handleError);
}
