import type { Page } from './api.type';

export const PARTNER_STATUSES = [
  'none',
  'pending',
  'active',
  'suspended',
] as const;
export const EARNING_STATUSES = ['pending', 'paid'] as const;

export type PartnerStatus = (typeof PARTNER_STATUSES)[number];

export interface Earning {
  id: string;
  orgId: string;
  /** YYYY-MM. */
  month: string;
  /** See `getMinorUnitDigits`. */
  amountMinor: number;
  currency: string;
  status: (typeof EARNING_STATUSES)[number];
}

export interface Balance {
  currency: string;
  /** The sum of the pending earnings. */
  amountMinor: number;
  /** The sum of the paid earnings. */
  paidMinor: number;
}

export interface Payee {
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  email: string;
}

export interface EarningsPage extends Page<Earning> {
  partnerStatus: PartnerStatus;
  balances: Balance[];
  payee: Payee | null;
}

export interface PayoutLink {
  url: string;
}
