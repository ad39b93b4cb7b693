import { expect, test } from 'vitest';
import { writeCsvFile } from '../../../../test/helpers/csv-file';
import { readCsvFile } from './csv-reader';

async function readRows(content: string | Buffer) {
  return readCsvFile(await writeCsvFile(content), {
    required: ['match_id', 'name'],
  });
}

test.for([
  ['semicolons', 'match_id;name\n7;Zoë'],
  ['a byte-order mark and CRLF', '\ufeffmatch_id,name\r\n7,Zoë\r\n'],
  ['tabs in UTF-16', Buffer.from('\ufeffmatch_id\tname\n7\tZoë', 'utf16le')],
  ['another header case', 'Match ID,NAME\n7,Zoë'],
  ['blank rows', '\nmatch_id,name\n,\n7,Zoë\n\n'],
  ['a title row', 'Squad, spring;\nmatch_id;name\n7;Zoë'],
  ['a sep= line', 'sep=;\nmatch_id;name\n7;Zoë'],
  ['reordered and extra columns', 'name,shirt,match_id\nZoë,10,7'],
  ['padding', 'match_id , name\n 7 ,\u00a0Zoë '],
  ['decomposed accents', 'match_id,name\n7,Zoe\u0308'],
  ['a repeated header', 'match_id,name\n7,Zoë\nmatch_id,name'],
] as const)('reads a file with %s', async ([, content]) => {
  expect(await readRows(content)).toMatchObject([
    { cells: { match_id: '7', name: 'Zoë' } },
  ]);
});

test('line numbers count blank rows and line breaks within a value', async () => {
  const rows = await readRows('Squad\n\nmatch_id,name\n7,"Zoë\nLund"\n8,Ren');
  expect(rows.map(row => row.lineNumber)).toEqual([4, 6]);
});

test.for([
  [
    'an unquoted delimiter before an empty column',
    'match_id,name,note\n7,Lund, Zoë,',
    'Line 2: The row has more values',
  ],
  ['no content', '\n', 'is empty'],
  [
    'a missing column',
    'match_id,player\n7,Zoë',
    'Line 1: The header row lacks these columns: name',
  ],
  [
    'a duplicate column',
    'match_id,name,Name\n7,Zoë,Ren',
    'Line 1: The column name appears twice',
  ],
  [
    'an unquoted delimiter',
    'match_id,name\n7,Lund, Zoë',
    'Line 2: The row has more values',
  ],
  [
    'an unclosed quote',
    'match_id,name\n7,"Zoë\n8,Ren',
    'Line 2: A quotation mark',
  ],
  [
    'Latin-1 text',
    Buffer.from('match_id,name\n7,Zoë\n', 'latin1'),
    'Line 2: The text is not UTF-8',
  ],
] as const)('rejects a file with %s', async ([, content, expectedMessage]) => {
  await expect(readRows(content)).rejects.toThrow(expectedMessage);
});
