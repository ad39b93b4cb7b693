import {
  EARNING_STATUSES,
  type Earning,
} from '@pressrow/contract/earnings.type';
import Joi from 'joi';
import { upsertEarnings } from '../../earnings/earnings.queries';
import type { Database } from '../../platform/database';
import { inferDecimalSeparator, parseAmount } from './amount-parser';
import { readCsvFile } from './csv-reader';
import { inferDateOrder, parseMonth, type DateOptions } from './date-parser';
import { ValueError } from './import-error';
import {
  createSchemaParser,
  getUniqueValues,
  parseCell,
  parseRows,
  type ImportSummary,
} from './row-parser';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const parseStatus = createSchemaParser(
  Joi.string<Earning['status']>()
    .insensitive()
    .valid(...EARNING_STATUSES),
);

function parseCurrency(text: string): string {
  const currency = text.toUpperCase();
  if (!CURRENCIES.has(currency))
    throw new ValueError('Must be a currency code, such as EUR');
  return currency;
}

export async function importEarnings(
  db: Database,
  filePath: string,
  options: DateOptions = {},
): Promise<ImportSummary> {
  const rows = await readCsvFile(filePath, {
    required: ['org_id', 'month', 'amount', 'currency', 'status'],
  });
  const dateOrder =
    options.dateOrder ?? inferDateOrder(rows.map(row => row.cells.month));
  const decimalSeparator = inferDecimalSeparator(
    rows.map(row => row.cells.amount),
  );
  const organisations = await db.queryRows<{ id: string }>(
    'SELECT id FROM organisations',
  );
  const orgIds = new Set(organisations.map(({ id }) => id));

  function parseOrgId(text: string): string {
    const orgId = text.toLowerCase();
    if (!orgIds.has(orgId))
      throw new ValueError('No organisation has this id. See `partner list`');
    return orgId;
  }

  const parsedRows = await parseRows(rows, cells => {
    const orgId = parseCell(cells, 'org_id', parseOrgId);
    const currency = parseCell(cells, 'currency', parseCurrency);
    return {
      orgId,
      currency,
      month: parseCell(cells, 'month', text => parseMonth(text, dateOrder)),
      amountMinor: parseCell(cells, 'amount', text =>
        parseAmount(text, currency, decimalSeparator),
      ),
      status: parseCell(cells, 'status', parseStatus),
    };
  });
  const earnings = getUniqueValues(parsedRows, {
    name: 'org_id, month and currency',
    getKey: ({ orgId, month, currency }) => `${orgId} ${month} ${currency}`,
    // Two identical rows could be a duplicate, or two amounts to be summed.
    allowsIdenticalRows: false,
  });
  return {
    total: earnings.length,
    changed: await upsertEarnings(db, earnings),
  };
}
