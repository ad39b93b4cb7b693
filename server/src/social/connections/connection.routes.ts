import {
  CONNECTION_NETWORKS,
  type ConnectionList,
  type ConnectionNetwork,
} from '@pressrow/contract/connection.type';
import { pagingSchema } from '@pressrow/contract/field.schema';
import { may } from '@pressrow/contract/roles';
import { confirmConnectionSchema } from '@pressrow/contract/social.schema';
import type { Request } from 'express';
import { authorizeOrg } from '../../accounts/access';
import type { AppContext } from '../../context.type';
import { NotFoundError } from '../../platform/http-error';
import { parseQueryString } from '../../platform/request';
import { parseInput } from '../../platform/validation';
import { sendCallbackPage } from './callback-page';
import {
  CONNECTIONS_CHANGED_TOPIC,
  listConnections,
} from './connection.queries';
import {
  completeAuthorization,
  confirmConnection,
  deleteConnection,
  startAuthorization,
} from './connection.service';

function parseNetwork({ params }: Request): ConnectionNetwork {
  const network = CONNECTION_NETWORKS.find(name => name === params.network);
  if (!network) throw new NotFoundError('network');
  return network;
}

export function registerConnections(context: AppContext): void {
  const { api, db, bus, live, social } = context;
  context.cleanupStatements.push(
    'DELETE FROM connection_attempts WHERE expires_at <= $1',
  );

  bus.subscribe<{ orgId: string }>(CONNECTIONS_CHANGED_TOPIC, ({ orgId }) => {
    for (const socket of live.connections) {
      if (
        socket.eventId === null &&
        socket.actor.orgId === orgId &&
        may(socket.actor.role, 'connections.read')
      )
        socket.sendChanges([{ type: 'connections.changed' }]);
    }
  });

  api.get('/orgs/:orgId/connections', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'connections.read');
    const paging = parseInput(pagingSchema, request.query);
    response.json({
      ...(await listConnections(db, orgId, paging)),
      configuredNetworks: social.configuredNetworks,
    } satisfies ConnectionList);
  });

  api.post('/orgs/:orgId/connections/:network', async (request, response) => {
    const actor = await authorizeOrg(context, request, 'connections.manage');
    response.json({
      authorizeUrl: await startAuthorization(
        context,
        actor,
        parseNetwork(request),
      ),
    });
  });

  api.get('/connections/:network/callback', async (request, response) => {
    const network = parseNetwork(request);
    const result = await completeAuthorization(
      context,
      network,
      parseQueryString(request),
    );
    sendCallbackPage(response, context.appLinkBase, network, result);
  });

  api.post(
    '/orgs/:orgId/connections/:network/confirm',
    async (request, response) => {
      const actor = await authorizeOrg(context, request, 'connections.manage');
      response.json(
        await confirmConnection(
          context,
          actor,
          parseNetwork(request),
          parseInput(confirmConnectionSchema, request.body),
        ),
      );
    },
  );

  api.delete('/orgs/:orgId/connections/:network', async (request, response) => {
    const { orgId } = await authorizeOrg(
      context,
      request,
      'connections.manage',
    );
    await deleteConnection(context, { orgId, network: parseNetwork(request) });
    response.status(204).end();
  });
}
