import type { SignIn } from '@pressrow/contract/account.type';
import { isRefusal, NoReply } from '@/src/libs/failure';
import { send, type HttpRequest } from './http.service';

export type Tokens = Pick<SignIn, 'accessToken' | 'refreshToken'>;

interface TokenKeeper {
  /** Null once the user is signed out. */
  current(): Tokens | null;
  replace(tokens: Tokens): Promise<void>;
  /** The server will not renew them. */
  lose(): Promise<void>;
}

/** The server, as one signed-in user. Calls reject with a `Refusal` or a `NoReply`. */
export interface Api {
  request<Reply>(request: HttpRequest): Promise<Reply>;
  get<Reply>(path: string, query?: object): Promise<Reply>;
  post<Reply>(path: string, body?: object): Promise<Reply>;
  put<Reply>(path: string, body?: object): Promise<Reply>;
  patch<Reply>(path: string, body: object): Promise<Reply>;
  delete<Reply>(path: string, query?: object): Promise<Reply>;
  accessToken(): string | undefined;
}

export function createApi(serverUrl: string, tokens: TokenKeeper): Api {
  let refreshing: Promise<void> | null = null;

  async function renew(refreshToken: string): Promise<void> {
    try {
      await tokens.replace(
        await send<Tokens>(serverUrl, {
          method: 'POST',
          path: '/auth/refresh',
          body: { refreshToken },
        }),
      );
    } catch (failure) {
      if (isRefusal(failure, 401)) await tokens.lose();
      throw failure;
    } finally {
      refreshing = null;
    }
  }

  /** Replaces `refusedToken`, unless another request has already done so. */
  async function refreshAccessToken(refusedToken: string): Promise<void> {
    const held = tokens.current();
    if (held?.accessToken === refusedToken)
      refreshing ??= renew(held.refreshToken);
    await refreshing;
  }

  function requireToken(): string {
    const held = tokens.current();
    // Work that outlives a sign-out must wait for the next sign-in, not count as refused.
    if (!held) throw new NoReply();
    return held.accessToken;
  }

  async function request<Reply>(call: HttpRequest): Promise<Reply> {
    const token = requireToken();
    try {
      return await send<Reply>(serverUrl, call, token);
    } catch (failure) {
      if (!isRefusal(failure, 401)) throw failure;
      await refreshAccessToken(token);
      return send<Reply>(serverUrl, call, requireToken());
    }
  }

  return {
    request,
    get: (path, query) => request({ method: 'GET', path, query }),
    post: (path, body) => request({ method: 'POST', path, body }),
    put: (path, body) => request({ method: 'PUT', path, body }),
    patch: (path, body) => request({ method: 'PATCH', path, body }),
    delete: (path, query) => request({ method: 'DELETE', path, query }),
    accessToken: () => tokens.current()?.accessToken,
  };
}
