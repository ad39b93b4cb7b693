import type {
  SocketAnswer,
  SocketRequests,
} from '@pressrow/contract/change.type';
import Joi from 'joi';
import { requirePermission } from '../accounts/access';
import type { AppContext } from '../context.type';
import { toHttpError } from '../platform/error-response';
import { HttpError, UnauthorizedError } from '../platform/http-error';
import { parseInput } from '../platform/validation';
import type { ConsoleConnection } from './live.type';
import { closeUnauthorizedConnections } from './socket-access';

interface SocketRequest {
  type: keyof SocketRequests;
  requestId: SocketAnswer['requestId'];
  data?: unknown;
}

const socketRequestSchema = Joi.object<SocketRequest>({
  // Checked by the handler lookup, so that the error for an unknown type carries `requestId`.
  type: Joi.any(),
  requestId: Joi.alternatives(Joi.string().max(200), Joi.number())
    .allow(null)
    .default(null),
  data: Joi.any(),
});

function parseSocketRequest(text: string): SocketRequest {
  try {
    return parseInput(socketRequestSchema, JSON.parse(text));
  } catch (cause) {
    throw new HttpError(400, 'unreadable', 'The request could not be read', {
      cause,
    });
  }
}

async function dispatchRequest(
  context: AppContext,
  connection: ConsoleConnection,
  { type, data }: SocketRequest,
): Promise<unknown> {
  await context.userRateLimiter.consume(connection.actor.userId);
  if (type === 'ping') return undefined;
  const handler = context.live.requestHandlers.get(type);
  if (!handler)
    throw new HttpError(
      400,
      'unknown_type',
      'That type of request is not known',
    );
  const closedCount = await closeUnauthorizedConnections(context, [connection]);
  if (closedCount > 0) throw new UnauthorizedError();
  requirePermission(connection.actor, handler.permission);
  return handler.handleRequest(connection, data);
}

/** Handles the socket message `text` and returns its answer. Never rejects. */
export async function answerSocketRequest(
  context: AppContext,
  connection: ConsoleConnection,
  text: string,
): Promise<SocketAnswer> {
  let requestId: SocketAnswer['requestId'] = null;
  try {
    const request = parseSocketRequest(text);
    requestId = request.requestId;
    return {
      type: 'answer',
      requestId,
      ok: true,
      data: await dispatchRequest(context, connection, request),
    };
  } catch (error) {
    const { detail, status } = toHttpError(error, context.logger);
    return {
      type: 'answer',
      requestId,
      ok: false,
      error: { ...detail, status },
    };
  }
}
