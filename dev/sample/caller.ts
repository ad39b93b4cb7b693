import type { SignIn } from '@pressrow/contract/account.type';
import { PASSWORD } from './logins';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls one of the server's routes and gives the reply's body. A refusal throws. */
export type Caller = <Reply = unknown>(
  method: Method,
  path: string,
  body?: unknown,
) => Promise<Reply>;

/** With no token, or with a reader's or the sports feed's. */
export function callerWith(serverUrl: string, token?: string): Caller {
  return async (method, path, body) => {
    const reply = await fetch(serverUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) {
      throw new Error(`${method} ${path} gave ${reply.status}: ${text}`, {
        cause: reply.status,
      });
    }
    return reply.headers.get('Content-Type')?.includes('json')
      ? JSON.parse(text)
      : undefined;
  };
}

/** Signs in with the test password when first used, and again when its token has run out. */
export function callerAs(serverUrl: string, email: string): Caller {
  let signedIn: Caller | undefined;

  async function signIn(): Promise<Caller> {
    const { accessToken } = await callerWith(serverUrl)<SignIn>(
      'POST',
      '/auth/login',
      { email, password: PASSWORD },
    );
    signedIn = callerWith(serverUrl, accessToken);
    return signedIn;
  }

  return async (...request) => {
    const call = signedIn ?? (await signIn());
    try {
      return await call(...request);
    } catch (error) {
      if (!(error instanceof Error) || error.cause !== 401) throw error;
      return (await signIn())(...request);
    }
  };
}
