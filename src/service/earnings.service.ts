import type {
  EarningsPage,
  PayoutLink,
} from '@pressrow/contract/earnings.type';
import type { Api } from './api.service';

export function fetchEarnings(
  api: Api,
  orgId: string,
  cursor?: string,
): Promise<EarningsPage> {
  return api.get(`/orgs/${orgId}/earnings`, { cursor });
}

export function createPayoutLink(api: Api, orgId: string): Promise<PayoutLink> {
  return api.post(`/orgs/${orgId}/payout-link`);
}
