import {
  NETWORK_NAMES,
  type SocialNetwork,
} from '@pressrow/contract/social.type';

const DEFAULT_MESSAGES = {
  disconnected: '{} is not connected. An owner can connect it in Connections',
  auth: 'The {} connection has expired. An owner can reconnect it in Connections',
  permission: '{} does not allow this for the connected account',
  rate: '{} has had too many requests and asked for a pause',
  billing: 'The {} developer account has run out of credit',
  gone: 'Not found on {}. It may be private, deleted or misspelt',
  rejected: '{} refused the request',
  unsupported: '{} does not offer this',
  // After a write, this kind means that the outcome is unknown.
  transient: '{} did not answer properly',
};

export type NetworkErrorKind = keyof typeof DEFAULT_MESSAGES;

interface NetworkErrorOptions extends ErrorOptions {
  /** Shown to users instead of the default message for the kind. */
  userMessage?: string;
  retryAfterMs?: number;
}

export class NetworkError extends Error {
  constructor(
    readonly kind: NetworkErrorKind,
    readonly options: NetworkErrorOptions = {},
  ) {
    super(`Social network request failed: ${kind}`, options);
  }

  getUserMessage(network: SocialNetwork): string {
    return (
      this.options.userMessage ??
      DEFAULT_MESSAGES[this.kind].replace(
        '{}',
        network === 'news' ? 'The site' : NETWORK_NAMES[network],
      )
    );
  }
}

/** Classifies any other error, such as a `TypeError` from a malformed response, as transient. */
export function toNetworkError(error: unknown): NetworkError {
  return error instanceof NetworkError
    ? error
    : new NetworkError('transient', { cause: error });
}

export function isNetworkError(
  error: unknown,
  ...kinds: NetworkErrorKind[]
): error is NetworkError {
  return error instanceof NetworkError && kinds.includes(error.kind);
}
