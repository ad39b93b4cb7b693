import type { Page } from './api.type';

export const CONNECTION_NETWORKS = [
  'twitter',
  'facebook',
  'instagram',
  'youtube',
] as const;
export type ConnectionNetwork = (typeof CONNECTION_NETWORKS)[number];

export interface Connection {
  id: string;
  orgId: string;
  network: ConnectionNetwork;
  accountName: string;
  status: 'ok' | 'expired' | 'error';
  lastErrorAt: string | null;
  /** Fit to show. */
  lastError: string | null;
}

export interface ConnectionList extends Page<Connection> {
  /** The networks whose client id and secret the operator has set. */
  configuredNetworks: ConnectionNetwork[];
}

export interface PageChoice {
  id: string;
  name: string;
}

export type ConfirmConnectionReply = Connection | { pages: PageChoice[] };

/** Sent on an organisation's socket. The client loads the list again. */
export interface ConnectionNotice {
  type: 'connections.changed';
}
