import type { ErrorBody } from '@pressrow/contract/api.type';

/** Our server did not answer: no signal, a timeout, or a captive portal or proxy in the way. The request may still have landed. */
export class NoReply extends Error {
  constructor() {
    super('No reply from the server');
  }
}

/** Our server said no. Its message is fit to show. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  /** The whole reply, with `error.fields` and whatever stands beside `error`. */
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.error.message);
    this.status = status;
    this.code = body.error.code;
    this.body = body;
  }
}

export function isRefusal(
  failure: unknown,
  ...statuses: number[]
): failure is Refusal {
  return failure instanceof Refusal && statuses.includes(failure.status);
}

/** True for a 4xx that repeating the request cannot fix. A 401 ends with the next sign-in, and a 429 with time. */
export function isPermanentRefusal(failure: unknown): failure is Refusal {
  return (
    failure instanceof Refusal &&
    failure.status < 500 &&
    failure.status !== 401 &&
    failure.status !== 429
  );
}
