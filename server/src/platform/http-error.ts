import type { ErrorDetail } from '@pressrow/contract/api.type';
import { SECOND } from '@pressrow/contract/time';

interface HttpErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  /** Merged into the response body, next to `error`. */
  extraBody?: object;
  retryAfterSec?: number;
}

/** An error that is sent to the client. `message` is shown to users. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly options: HttpErrorOptions = {},
  ) {
    super(message, options);
  }

  get detail(): ErrorDetail {
    return {
      code: this.code,
      message: this.message,
      fields: this.options.fields,
    };
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message = 'Sign in to continue') {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor() {
    super(403, 'forbidden', 'Your role does not allow this');
  }
}

/** Also thrown for a resource of another organisation. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, 'not_found', `That ${resourceName} was not found`);
  }
}

/** A well-formed request that a business rule rejects. `fieldName` attaches `message` to a form field. */
export class RuleViolationError extends HttpError {
  constructor(code: string, message: string, fieldName?: string) {
    super(422, code, message, {
      fields: fieldName ? { [fieldName]: message } : undefined,
    });
  }
}

export class RateLimitError extends HttpError {
  constructor(message: string, retryAfterMs: number) {
    super(429, 'rate_limited', message, {
      retryAfterSec: Math.max(1, Math.ceil(retryAfterMs / SECOND)),
    });
  }
}
