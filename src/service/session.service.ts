import type { Me, SignIn } from '@pressrow/contract/account.type';
import { createObservable } from '@/src/libs/observable';
import type { Device, DeviceStorage, Observed } from '@/src/types/device.type';
import { createApi, type Api, type Tokens } from './api.service';
import { send } from './http.service';
import {
  createCache,
  readJson,
  storageUnder,
  type Cache,
} from './storage.service';

export type Connect = (url: string, protocols: string[]) => WebSocket;

export interface Account {
  me: Me;
  /** The chosen organisation. Null while there is a choice to make, or none to choose. */
  orgId: string | null;
}

interface SessionOwner {
  serverUrl: string;
  userId: string;
}

export interface SessionHost {
  device: Device;
  connect: Connect;
  onEnd(reason: 'signed-out' | 'lost'): Promise<void>;
}

/** One user signed in to one server. Every other service is built on it. */
export interface Session
  extends SessionOwner, Pick<SessionHost, 'device' | 'connect'> {
  api: Api;
  /** This user's alone, and still there when they sign in again. */
  storage: DeviceStorage;
  /** This user's alone, and emptied when they are signed out. */
  cache: Cache;
  account: Observed<Account>;
  /** Keeps the account as it was when the server can't be reached. */
  reloadAccount(): Promise<void>;
  chooseOrganisation(orgId: string): Promise<void>;
  signOut(): Promise<void>;
}

const ACCOUNT_KEY = 'account';

function folderOf({ serverUrl, userId }: SessionOwner): string {
  return `${encodeURIComponent(serverUrl)}/${userId}/`;
}

function accountOf(me: Me, wantedOrgId: string | null): Account {
  const chosen = me.memberships.find(
    ({ orgId }) => orgId === wantedOrgId || me.memberships.length === 1,
  );
  return { me, orgId: chosen?.orgId ?? null };
}

function keepTokens(
  device: Device,
  owner: SessionOwner,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return device.keychain.set(
    folderOf(owner),
    JSON.stringify({ accessToken, refreshToken }),
  );
}

/** Puts a sign-in on the device, for `openSession` to find. */
export async function keepSignIn(
  device: Device,
  serverUrl: string,
  signIn: SignIn,
): Promise<SessionOwner> {
  const { user, memberships } = signIn;
  const owner = { serverUrl, userId: user.id };
  const me = { ...user, memberships, needsCurrentPassword: true };
  await keepTokens(device, owner, signIn);
  await device.storage.set(
    folderOf(owner) + ACCOUNT_KEY,
    JSON.stringify(accountOf(me, null)),
  );
  return owner;
}

/** Needs no signal. Null when the device holds no sign-in for this user. */
export async function openSession(
  { device, connect, onEnd }: SessionHost,
  owner: SessionOwner,
): Promise<Session | null> {
  const storage = storageUnder(device.storage, folderOf(owner));
  const kept = await readJson<Account>(storage, ACCOUNT_KEY);
  let tokens = await readJson<Tokens>(device.keychain, folderOf(owner));
  if (!kept || !tokens) return null;

  const account = createObservable(kept);
  const cache = createCache(
    storageUnder(storage, 'cache/'),
    () => tokens !== null,
  );
  const api = createApi(owner.serverUrl, {
    current: () => tokens,
    async replace(fresh) {
      if (!tokens) return;
      tokens = fresh;
      await keepTokens(device, owner, fresh);
    },
    lose: () => end('lost'),
  });
  let reloads = 0;

  async function end(reason: 'signed-out' | 'lost'): Promise<void> {
    if (!tokens) return;
    tokens = null;
    await Promise.all([
      onEnd(reason),
      device.keychain.remove(folderOf(owner)),
      cache.clear(''),
    ]);
  }

  function setAccount(me: Me, orgId: string | null): Promise<void> {
    account.set(accountOf(me, orgId));
    return storage.set(ACCOUNT_KEY, JSON.stringify(account.current()));
  }

  return {
    ...owner,
    device,
    connect,
    api,
    storage,
    cache,
    account,
    async reloadAccount() {
      const reload = ++reloads;
      const me = await api.get<Me>('/me').catch(() => null);
      if (me && reload === reloads)
        await setAccount(me, account.current().orgId);
    },
    chooseOrganisation: orgId => setAccount(account.current().me, orgId),
    signOut() {
      // Signing out works with no signal: a token that the server isn't told about expires.
      send(owner.serverUrl, {
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken: tokens?.refreshToken },
      }).catch(() => {});
      return end('signed-out');
    },
  };
}
