import type {
  ConfirmConnectionReply,
  ConnectionList,
  ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import type { Api } from './api.service';

export interface ConnectionTarget {
  orgId: string;
  network: ConnectionNetwork;
}

function buildPath({ orgId, network }: ConnectionTarget): string {
  return `/orgs/${orgId}/connections/${network}`;
}

export function fetchConnections(
  api: Api,
  orgId: string,
): Promise<ConnectionList> {
  return api.get(`/orgs/${orgId}/connections`);
}

export function startConnection(
  api: Api,
  target: ConnectionTarget,
): Promise<{ authorizeUrl: string }> {
  return api.post(buildPath(target));
}

export function confirmConnection(
  api: Api,
  target: ConnectionTarget,
  body: { grant: string; pageId?: string },
): Promise<ConfirmConnectionReply> {
  return api.post(`${buildPath(target)}/confirm`, body);
}

export function deleteConnection(
  api: Api,
  target: ConnectionTarget,
): Promise<void> {
  return api.delete(buildPath(target));
}
