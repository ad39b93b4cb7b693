import { CONNECTION_NETWORKS } from '@pressrow/contract/connection.type';
import {
  PRODUCTION_NETWORK_ENDPOINTS,
  type NetworkEndpoints,
} from '../../server/src/social/networks/network-endpoints';

export const CLIENT_SECRET = 'stand-in-secret';

/** The settings of a server that uses the stand-ins. Each client id is its network's name. */
export const STAND_IN_CREDENTIALS: Record<string, string> = Object.fromEntries(
  CONNECTION_NETWORKS.flatMap(network => [
    [`${network.toUpperCase()}_CLIENT_ID`, network],
    [`${network.toUpperCase()}_CLIENT_SECRET`, CLIENT_SECRET],
  ]),
);

/** Maps each real host to a path under `baseUrl`, such as `{baseUrl}/api.x.com`. */
export function buildStandInEndpoints(baseUrl: string): NetworkEndpoints {
  return Object.fromEntries(
    Object.entries(PRODUCTION_NETWORK_ENDPOINTS).map(([name, url]) => [
      name,
      `${baseUrl}/${new URL(url).host}`,
    ]),
  ) as NetworkEndpoints;
}
