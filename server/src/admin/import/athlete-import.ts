import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../platform/database';
import { HttpError } from '../../platform/http-error';
import {
  insertLineupEntries,
  upsertAthletes,
} from '../../sports/athlete.queries';
import { convertHeadshot, saveHeadshot } from '../../sports/headshot.service';
import { readCsvFile } from './csv-reader';
import { ValueError } from './import-error';
import {
  getUniqueValues,
  parseCell,
  parseExternalId,
  parseName,
  parseRows,
  type ImportSummary,
} from './row-parser';

/** `imagePath` is relative to the CSV file, and may use Windows separators. */
async function loadHeadshot(
  csvPath: string,
  imagePath: string,
): Promise<Buffer> {
  const absolutePath = path.resolve(
    path.dirname(csvPath),
    imagePath.replaceAll('\\', '/'),
  );
  try {
    return await convertHeadshot(await readFile(absolutePath));
  } catch (error) {
    const reason =
      error instanceof HttpError
        ? error.message
        : `Cannot read the file ${absolutePath}`;
    throw new ValueError(`headshot "${imagePath}": ${reason}`);
  }
}

export async function importAthletes(
  database: Database,
  filePath: string,
): Promise<ImportSummary> {
  const rows = await readCsvFile(filePath, {
    required: ['id', 'name'],
    optional: ['match_id', 'headshot'],
  });
  const matches = await database.queryRows<{ id: string }>(
    'SELECT id FROM matches WHERE id = ANY($1)',
    [rows.map(row => row.cells.match_id)],
  );
  const matchIds = new Set(matches.map(match => match.id));

  function parseMatchId(text: string): string {
    if (!matchIds.has(text))
      throw new ValueError('No match has this id. Import the matches first');
    return text;
  }

  const parsedRows = await parseRows(rows, async cells => ({
    id: parseCell(cells, 'id', parseExternalId),
    name: parseCell(cells, 'name', parseName),
    matchId: cells.match_id && parseCell(cells, 'match_id', parseMatchId),
    jpeg: cells.headshot ? await loadHeadshot(filePath, cells.headshot) : null,
  }));
  // An athlete has one row for each match, and needs a headshot in only one of them.
  const athletes = getUniqueValues(
    parsedRows.map(({ lineNumber, value: { id, name } }) => ({
      lineNumber,
      value: { id, name },
    })),
    {
      name: 'id and another name',
      getKey: ({ id }) => id,
      allowsIdenticalRows: true,
    },
  );
  const headshots = getUniqueValues(
    parsedRows.flatMap(({ lineNumber, value: { id, jpeg } }) =>
      jpeg ? { lineNumber, value: { id, jpeg } } : [],
    ),
    {
      name: 'id and another headshot',
      getKey: ({ id }) => id,
      allowsIdenticalRows: true,
    },
  );
  const lineupEntries = parsedRows.flatMap(({ value: { id, matchId } }) =>
    matchId ? { matchId, athleteId: id } : [],
  );

  return database.runTransaction(async db => {
    const changedIds = new Set([
      ...(await upsertAthletes(db, athletes)),
      ...(await insertLineupEntries(db, lineupEntries)),
    ]);
    for (const { id, jpeg } of headshots) {
      if (await saveHeadshot(db, id, jpeg)) changedIds.add(id);
    }
    return { total: athletes.length, changed: changedIds.size };
  });
}
