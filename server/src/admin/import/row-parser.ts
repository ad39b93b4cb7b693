import { isDeepStrictEqual } from 'node:util';
import { callerKey, VALIDATION_OPTIONS } from '@pressrow/contract/field.schema';
import { sportsName } from '@pressrow/contract/sports.schema';
import type Joi from 'joi';
import type { CsvRow } from './csv-reader';
import { ImportError, ValueError, type LineError } from './import-error';

/** Counts distinct records. `changed` includes new ones. */
export interface ImportSummary {
  total: number;
  changed: number;
}

/** Throws a `ValueError` for invalid `text`. */
type ValueParser<Value> = (text: string) => Value;

interface ParsedRow<Value> {
  lineNumber: number;
  value: Value;
}

const FORMATTED_NUMBER_PATTERNS = [
  // 2.02703E+11
  /^\d([.,]\d+)?E\+\d+$/i,
  // 1001.0
  /^\d+[.,]0+$/,
  // 1,001
  /^\d{1,3}([, ]\d{3})+([.,]0+)?$/,
];

export function createSchemaParser<Value>(
  schema: Joi.AnySchema<Value>,
): ValueParser<Value> {
  const configuredSchema = schema.prefs(VALIDATION_OPTIONS);
  return text => {
    const { value, error } = configuredSchema.validate(text);
    if (error) throw new ValueError(error.message);
    return value;
  };
}

export const parseName = createSchemaParser(sportsName);
const parseKey = createSchemaParser(callerKey);

/** Rejects a reformatted id, which would create a second record instead of updating the first. */
export function parseExternalId(text: string): string {
  if (FORMATTED_NUMBER_PATTERNS.some(pattern => pattern.test(text)))
    throw new ValueError(
      'A spreadsheet has formatted this id as a number. Format the column as text',
    );
  return parseKey(text);
}

/** Parses a required cell. A `ValueError` is rethrown with the cell's column and text. */
export function parseCell<Column extends string, Value>(
  cells: Record<Column, string>,
  column: Column,
  parseValue: ValueParser<Value>,
): Value {
  const text = cells[column];
  if (!text) throw new ValueError(`${column} is empty`);
  try {
    return parseValue(text);
  } catch (error) {
    if (!(error instanceof ValueError)) throw error;
    throw new ValueError(`${column} "${text.slice(0, 100)}": ${error.message}`);
  }
}

/** Parses every row, then throws one `ImportError` for all the rows that threw a `ValueError`. */
export async function parseRows<Column extends string, Value>(
  rows: CsvRow<Column>[],
  parseRow: (cells: Record<Column, string>) => Value | Promise<Value>,
): Promise<ParsedRow<Value>[]> {
  const parsedRows: ParsedRow<Value>[] = [];
  const errors: LineError[] = [];
  for (const { lineNumber, cells } of rows) {
    try {
      parsedRows.push({ lineNumber, value: await parseRow(cells) });
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      errors.push({ lineNumber, message: error.message });
    }
  }
  if (errors.length > 0) throw new ImportError(errors);
  return parsedRows;
}

interface UniqueKey<Value> {
  /** The key's columns, for the error message. */
  name: string;
  getKey(value: Value): string;
  /** Whether a row that equals an earlier one is dropped. Otherwise it is an error. */
  allowsIdenticalRows: boolean;
}

/** Returns one value for each key, and throws an `ImportError` for rows that conflict. */
export function getUniqueValues<Value>(
  rows: ParsedRow<Value>[],
  { name, getKey, allowsIdenticalRows }: UniqueKey<Value>,
): Value[] {
  const firstRows = new Map<string, ParsedRow<Value>>();
  const errors: LineError[] = [];
  for (const row of rows) {
    const key = getKey(row.value);
    const firstRow = firstRows.get(key);
    if (!firstRow) {
      firstRows.set(key, row);
    } else if (
      !allowsIdenticalRows ||
      !isDeepStrictEqual(firstRow.value, row.value)
    ) {
      errors.push({
        lineNumber: row.lineNumber,
        message: `Conflicts with line ${firstRow.lineNumber}, which has the same ${name}`,
      });
    }
  }
  if (errors.length > 0) throw new ImportError(errors);
  return [...firstRows.values()].map(row => row.value);
}
