import type { EarningsQuery } from '@pressrow/contract/earnings.schema';
import type { Earning, EarningsPage } from '@pressrow/contract/earnings.type';
import type { Queryable } from '../platform/database';
import { aggregateAsJson } from '../platform/pagination';

export type EarningInput = Omit<Earning, 'id'>;

const PAGE_SQL = `SELECT id, org_id AS "orgId", month, amount_minor AS "amountMinor", currency, status FROM earnings
  WHERE org_id = $1 AND ($2::text IS NULL OR month < $2 OR (month = $2 AND currency > $3))
  ORDER BY month DESC, currency LIMIT $4`;

const BALANCES_SQL = `SELECT currency,
    coalesce(sum(amount_minor) FILTER (WHERE status = 'pending'), 0) AS "amountMinor",
    coalesce(sum(amount_minor) FILTER (WHERE status = 'paid'), 0) AS "paidMinor"
  FROM earnings WHERE org_id = $1 GROUP BY currency ORDER BY currency`;

export async function listEarnings(
  db: Queryable,
  orgId: string,
  { cursor, limit }: EarningsQuery,
): Promise<EarningsPage> {
  const [cursorMonth, cursorCurrency] = cursor?.split('_') ?? [];
  const { rows, ...summary } = await db.queryOne<
    Omit<EarningsPage, 'items' | 'next'> & { rows: Earning[] }
  >(
    `SELECT partner_status AS "partnerStatus", ${aggregateAsJson(BALANCES_SQL)} AS balances,
       (SELECT to_json(payee) FROM (SELECT name, country, email FROM payees WHERE org_id = $1) payee) AS payee,
       ${aggregateAsJson(PAGE_SQL)} AS rows
     FROM organisations WHERE id = $1`,
    [orgId, cursorMonth, cursorCurrency, limit + 1],
  );
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const next =
    rows.length > limit && lastItem
      ? `${lastItem.month}_${lastItem.currency}`
      : null;
  return { ...summary, items, next };
}

/** Returns the number of earnings that were inserted or changed. */
export function upsertEarnings(
  db: Queryable,
  earnings: EarningInput[],
): Promise<number> {
  return db.execute(
    `INSERT INTO earnings (org_id, month, currency, amount_minor, status)
     SELECT * FROM json_to_recordset($1)
       AS earning ("orgId" uuid, month text, currency text, "amountMinor" bigint, status text)
     ON CONFLICT (org_id, month, currency) DO UPDATE SET amount_minor = excluded.amount_minor, status = excluded.status
     WHERE (earnings.amount_minor, earnings.status) <> (excluded.amount_minor, excluded.status)`,
    [JSON.stringify(earnings)],
  );
}
