import type { Database } from '../../platform/database';
import { upsertMatches } from '../../sports/match.queries';
import { readCsvFile } from './csv-reader';
import { inferDateOrder, parseDateTime, type DateOptions } from './date-parser';
import {
  getUniqueValues,
  parseCell,
  parseExternalId,
  parseName,
  parseRows,
  type ImportSummary,
} from './row-parser';

export async function importMatches(
  db: Database,
  filePath: string,
  options: DateOptions = {},
): Promise<ImportSummary> {
  const rows = await readCsvFile(filePath, {
    required: ['id', 'competition', 'home', 'away', 'starts_at'],
  });
  const dateOrder =
    options.dateOrder ?? inferDateOrder(rows.map(row => row.cells.starts_at));

  const parsedRows = await parseRows(rows, cells => ({
    id: parseCell(cells, 'id', parseExternalId),
    competition: parseCell(cells, 'competition', parseName),
    home: parseCell(cells, 'home', parseName),
    away: parseCell(cells, 'away', parseName),
    startsAt: parseCell(cells, 'starts_at', text =>
      parseDateTime(text, { ...options, dateOrder }),
    ),
  }));
  const matches = getUniqueValues(parsedRows, {
    name: 'id',
    getKey: match => match.id,
    allowsIdenticalRows: true,
  });
  return { total: matches.length, changed: await upsertMatches(db, matches) };
}
