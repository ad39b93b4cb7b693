import { readFile, stat } from 'node:fs/promises';
import { cleanText } from '@pressrow/contract/text';
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';
import { ImportError, type LineError } from './import-error';

export interface CsvRow<Column extends string> {
  lineNumber: number;
  /** An optional column that the file lacks has '' in every row. */
  cells: Record<Column, string>;
}

interface CsvColumns<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
}

interface RawRow {
  lineNumber: number;
  values: string[];
  hasQuoteError: boolean;
}

interface Header extends RawRow {
  delimiter: string;
  missingColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_BEFORE_HEADER = 50;
const MAX_FILE_MB = 10;
const ENCODING_MESSAGE = 'The text is not UTF-8. Save the file as "CSV UTF-8"';

/** Makes "Starts At", "startsAt" and "starts_at" equal. */
function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Removes zero-width spaces, and collapses whitespace, which includes non-breaking spaces and line breaks. */
function normalizeValue(value: string): string {
  return value.normalize().replaceAll('\u200b', '').replace(/\s+/g, ' ').trim();
}

/** Parses the first `maxRowCount` rows of `text`, or all of them when it is 0, and omits blank ones. */
function parseRawRows(
  text: string,
  delimiter: string,
  maxRowCount = 0,
): RawRow[] {
  const rows: RawRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    step({ data, errors }) {
      rows.push({
        lineNumber,
        values: data.map(normalizeValue),
        hasQuoteError: errors.length > 0,
      });
      lineNumber += data.join('').split('\n').length;
    },
  });
  return rows.filter(row => row.values.some(Boolean));
}

/** Returns the row and delimiter that yield the most `requiredColumns`, which skips any title rows. */
function findHeader(
  text: string,
  requiredColumns: readonly string[],
): Header | undefined {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRawRows(text, delimiter, MAX_ROWS_BEFORE_HEADER).map(row => {
      const names = row.values.map(normalizeColumnName);
      const missingColumns = requiredColumns.filter(
        column => !names.includes(normalizeColumnName(column)),
      );
      return { ...row, delimiter, missingColumns };
    }),
  );
  return candidates.sort(
    (a, b) => a.missingColumns.length - b.missingColumns.length,
  )[0];
}

/** Returns -1 when `header` lacks `column`. */
function findColumnIndex(
  { lineNumber, values }: Header,
  column: string,
): number {
  const names = values.map(normalizeColumnName);
  const name = normalizeColumnName(column);
  if (names.indexOf(name) !== names.lastIndexOf(name))
    throw new ImportError([
      { lineNumber, message: `The column ${column} appears twice` },
    ]);
  return names.indexOf(name);
}

function hasDecodingError({ values }: RawRow): boolean {
  return values.some(value => value.includes('\ufffd'));
}

function validateRow(row: RawRow, header: Header): LineError[] {
  const { lineNumber, values } = row;
  const columnCount = header.values.findLastIndex(Boolean) + 1;
  if (hasDecodingError(row)) return [{ lineNumber, message: ENCODING_MESSAGE }];
  if (row.hasQuoteError)
    return [
      { lineNumber, message: 'A quotation mark is unclosed or misplaced' },
    ];
  // An unquoted delimiter, as in 12,50, shifts the values after it even when the last of them is empty.
  const hasExtraValues =
    values.length > header.values.length ||
    values.slice(columnCount).some(Boolean);
  if (hasExtraValues) {
    const message = `The row has more values than the header. Put quotation marks around a value that contains "${header.delimiter}"`;
    return [{ lineNumber, message }];
  }
  return [];
}

async function readText(filePath: string): Promise<string> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats || stats.isDirectory())
    throw new Error(`There is no file at ${filePath}`);
  if (stats.size > MAX_FILE_MB * 1024 * 1024)
    throw new Error(`${filePath} is over ${MAX_FILE_MB} MB. Split it`);
  return cleanText(
    decodeBuffer(await readFile(filePath), { defaultEncoding: 'utf-8' }),
  );
}

/** Returns the data rows of a CSV file as spreadsheets save it. Columns may be in any order, and others are ignored. */
export async function readCsvFile<Column extends string>(
  filePath: string,
  { required, optional = [] }: CsvColumns<Column>,
): Promise<CsvRow<Column>[]> {
  const text = await readText(filePath);
  const header = findHeader(text, required);
  if (!header) throw new Error(`${filePath} is empty`);
  if (header.missingColumns.length > 0) {
    const message = hasDecodingError(header)
      ? ENCODING_MESSAGE
      : `The header row lacks these columns: ${header.missingColumns.join(', ')}`;
    throw new ImportError([{ lineNumber: header.lineNumber, message }]);
  }
  const columnIndexes = [...required, ...optional].map(
    column => [column, findColumnIndex(header, column)] as const,
  );

  // Concatenated exports repeat the header.
  const rows = parseRawRows(text, header.delimiter).filter(
    row =>
      row.lineNumber > header.lineNumber &&
      row.values.join() !== header.values.join(),
  );
  const errors = rows.flatMap(row => validateRow(row, header));
  if (errors.length > 0) throw new ImportError(errors);

  return rows.map(({ lineNumber, values }) => ({
    lineNumber,
    cells: Object.fromEntries(
      columnIndexes.map(([column, index]) => [column, values[index] ?? '']),
    ) as Record<Column, string>,
  }));
}
