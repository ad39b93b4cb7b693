import type { PartnerStatus, Payee } from '@pressrow/contract/earnings.type';
import type { OrgActor } from '../accounts/access';
import type { Queryable } from '../platform/database';
import { NotFoundError } from '../platform/http-error';
import type { Platform } from '../platform/platform.type';

interface Partner {
  orgId: string;
  name: string;
  partnerStatus: PartnerStatus;
}

interface PartnerWithPayee extends Partner {
  /** `updatedBy` is the e-mail address of the owner who saved the form. */
  payee: (Payee & { updatedBy: string; updatedAt: string }) | null;
}

const PARTNER_COLUMNS =
  'id AS "orgId", name, partner_status AS "partnerStatus"';

export async function setPartnerStatus(
  db: Queryable,
  orgId: string,
  status: PartnerStatus,
): Promise<Partner> {
  const partner = await db.queryOptional<Partner>(
    `UPDATE organisations SET partner_status = $2 WHERE id = $1 RETURNING ${PARTNER_COLUMNS}`,
    [orgId, status],
  );
  if (!partner) throw new NotFoundError('organisation');
  return partner;
}

export function listPartners(db: Queryable): Promise<PartnerWithPayee[]> {
  return db.queryRows(
    `SELECT ${PARTNER_COLUMNS},
       (SELECT to_json(payee) FROM (
          SELECT payees.name, country, payees.email, users.email AS "updatedBy", format_iso(updated_at) AS "updatedAt"
          FROM payees JOIN users ON users.id = updated_by WHERE org_id = organisations.id) payee) AS payee
     FROM organisations ORDER BY name, id`,
  );
}

export function findPayee(
  db: Queryable,
  orgId: string,
): Promise<Payee | undefined> {
  return db.queryOptional(
    'SELECT name, country, email FROM payees WHERE org_id = $1',
    [orgId],
  );
}

export async function savePayee(
  { db, clock }: Platform,
  { orgId, userId }: Pick<OrgActor, 'orgId' | 'userId'>,
  { name, country, email }: Payee,
): Promise<void> {
  await db.execute(
    `INSERT INTO payees (org_id, name, country, email, updated_by, updated_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (org_id) DO UPDATE SET name = $2, country = $3, email = $4, updated_by = $5, updated_at = $6`,
    [orgId, name, country, email, userId, clock.now()],
  );
}
