const MAX_REPORTED_ERRORS = 20;

export interface LineError {
  lineNumber: number;
  message: string;
}

/** An invalid or ambiguous value. The caller adds its line number and column. */
export class ValueError extends Error {}

export class ImportError extends Error {
  constructor(errors: LineError[]) {
    const lines = errors
      .slice(0, MAX_REPORTED_ERRORS)
      .map(({ lineNumber, message }) => `Line ${lineNumber}: ${message}`);
    const omittedCount = errors.length - lines.length;
    if (omittedCount > 0) lines.push(`…and ${omittedCount} more.`);
    super([...lines, 'Nothing was imported.'].join('\n'));
  }
}
