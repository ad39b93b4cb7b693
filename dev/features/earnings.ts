import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import moment from 'moment';
import { importEarnings } from '../../server/src/admin/import/earnings-import';
import { setPartnerStatus } from '../../server/src/earnings/partner.queries';
import type { DevFeature } from './feature.type';

/** Invented revenue, as the number of months ago and the remaining CSV columns. */
const SAMPLE_EARNINGS = [
  [1, '1284.50,GBP,pending'],
  [1, '312.75,EUR,pending'],
  [2, '1710.20,GBP,paid'],
  [2, '268.40,EUR,paid'],
  [3, '946.85,GBP,paid'],
  [4, '1102.00,GBP,paid'],
  [5, '618.30,GBP,paid'],
] as const;

function buildEarningsCsv(orgId: string): string {
  const lines = SAMPLE_EARNINGS.map(([monthsAgo, columns]) => {
    const month = moment().subtract(monthsAgo, 'months').format('YYYY-MM');
    return `${orgId},${month},${columns}`;
  });
  return ['org_id,month,amount,currency,status', ...lines].join('\n');
}

export const earningsFeature: DevFeature = {
  name: 'Earnings',
  async seed({ server, orgId }) {
    const { db } = server.context;
    const directory = await mkdtemp(path.join(tmpdir(), 'pressrow-earnings-'));
    const filePath = path.join(directory, 'earnings.csv');
    await writeFile(filePath, buildEarningsCsv(orgId));
    await importEarnings(db, filePath);
    await rm(directory, { recursive: true });
    await setPartnerStatus(db, orgId, 'active');
  },
};
