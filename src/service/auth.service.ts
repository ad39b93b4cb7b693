import type { InviteAcceptance, SignIn } from '@pressrow/contract/account.type';
import { createObservable } from '@/src/libs/observable';
import type { Device, Observed } from '@/src/types/device.type';
import { send } from './http.service';
import {
  keepSignIn,
  openSession,
  type Connect,
  type Session,
  type SessionHost,
} from './session.service';
import { readJson } from './storage.service';

interface Credentials {
  email: string;
  password: string;
}

export interface AuthState {
  serverUrl: string;
  session: Session | null;
  /** The server ended the last session, not the user. */
  wasLost: boolean;
}

/** Who is signed in on a device. A mailed code may name another server, which becomes the current one if the code works. */
export interface Auth extends Observed<AuthState> {
  /** Picks up where the last launch left off. */
  restore(): Promise<Session | null>;
  changeServer(serverUrl: string): Promise<void>;
  signIn(credentials: Credentials): Promise<Session>;
  requestMagicLink(email: string): Promise<void>;
  verifyMagicCode(code: string, serverUrl?: string): Promise<Session>;
  acceptInvite(
    acceptance: InviteAcceptance,
    serverUrl?: string,
  ): Promise<Session>;
}

interface LastUse {
  serverUrl: string;
  userId?: string;
}

const LAST_USE_KEY = 'last-use';

export function createAuth(
  device: Device,
  connect: Connect = (url, protocols) => new WebSocket(url, protocols),
): Auth {
  const state = createObservable<AuthState>({
    serverUrl: device.defaultServerUrl,
    session: null,
    wasLost: false,
  });
  const host: SessionHost = {
    device,
    connect,
    onEnd: reason => update({ session: null, wasLost: reason === 'lost' }),
  };

  async function update(change: Partial<AuthState>): Promise<void> {
    const next = { ...state.current(), ...change };
    const lastUse: LastUse = {
      serverUrl: next.serverUrl,
      userId: next.session?.userId,
    };
    try {
      await device.storage.set(LAST_USE_KEY, JSON.stringify(lastUse));
    } finally {
      state.set(next);
    }
  }

  async function enter(
    path: string,
    body: object,
    serverUrl = state.current().serverUrl,
  ): Promise<Session> {
    const signIn = await send<SignIn>(serverUrl, {
      method: 'POST',
      path,
      body,
    });
    await state.current().session?.signOut();
    const session = await openSession(
      host,
      await keepSignIn(device, serverUrl, signIn),
    );
    if (!session) throw new Error('The device did not keep the sign-in');
    await update({ serverUrl, session, wasLost: false });
    return session;
  }

  return {
    current: state.current,
    subscribe: state.subscribe,
    async restore() {
      const lastUse = await readJson<LastUse>(device.storage, LAST_USE_KEY);
      if (!lastUse) return null;
      const { serverUrl, userId } = lastUse;
      const session = userId
        ? await openSession(host, { serverUrl, userId })
        : null;
      state.set({ serverUrl, session, wasLost: false });
      return session;
    },
    async changeServer(serverUrl) {
      await state.current().session?.signOut();
      await update({ serverUrl, wasLost: false });
    },
    signIn: credentials => enter('/auth/login', credentials),
    requestMagicLink: email =>
      send(state.current().serverUrl, {
        method: 'POST',
        path: '/auth/magic',
        body: { email },
      }),
    verifyMagicCode: (code, serverUrl) =>
      enter('/auth/magic/verify', { code }, serverUrl),
    acceptInvite: (acceptance, serverUrl) =>
      enter('/auth/invite/accept', acceptance, serverUrl),
  };
}
