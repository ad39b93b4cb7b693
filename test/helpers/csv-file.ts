import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `content` into a new directory, which is removed after the test, and returns the file's path. */
export async function writeCsvFile(content: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pressrow-csv-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'import.csv');
  await writeFile(filePath, content);
  return filePath;
}
