import { earningsQuerySchema } from '@pressrow/contract/earnings.schema';
import { authorizeOrg } from '../accounts/access';
import type { AppContext } from '../context.type';
import { parseInput } from '../platform/validation';
import { listEarnings } from './earnings.queries';
import { registerPayout } from './payout.routes';

export function registerEarnings(context: AppContext): void {
  context.api.get('/orgs/:orgId/earnings', async (request, response) => {
    const { orgId } = await authorizeOrg(context, request, 'earnings.read');
    const query = parseInput(earningsQuerySchema, request.query);
    response.json(await listEarnings(context.db, orgId, query));
  });
  registerPayout(context);
}
