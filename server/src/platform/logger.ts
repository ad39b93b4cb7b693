import type { Request, RequestHandler, Response } from 'express';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';
import { pinoHttp } from 'pino-http';

export type { Logger };

/** Keeps only `code`, `stack` and `cause`: libraries attach rows, requests and connection options, which can contain secrets. */
function serializeError(error: NodeJS.ErrnoException): object {
  return {
    code: error.code,
    stack: error.stack,
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Writes JSON lines to `destination`, or to stdout without one. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Uses the route pattern instead of the URL, which can contain a code or a signature. */
function summarizeRequest(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number },
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: responseTime,
  };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    serializers: { req: () => undefined },
    customSuccessObject: summarizeRequest,
    customErrorObject: (request, response, _error, details) =>
      summarizeRequest(request, response, details),
  });
}
