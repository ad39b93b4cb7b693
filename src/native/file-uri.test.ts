import { expect, test } from 'vitest';
import { extensionOf, toFileUri, toPath } from './file-uri';

test('a picked file whose name has spaces and accents is found on disk', () => {
  expect(toPath('file:///cache/Pr%C3%A9sidentielle%202027.pdf')).toBe(
    '/cache/Présidentielle 2027.pdf',
  );
});

test('signs that mean something in an address stay part of the name', () => {
  const uri = toFileUri('/cache/50% in? #1.json');
  expect(uri).toBe('file:///cache/50%25%20in%3F%20%231.json');
  expect(toPath(uri)).toBe('/cache/50% in? #1.json');
});

test.each([
  ['/tmp/trim.4F2A.MOV', '.MOV'],
  ['/data/app.pressrow.console/cache/notes', ''],
])('the extension of %s is "%s"', (path, extension) => {
  expect(extensionOf(path)).toBe(extension);
});
