import { URLSearchParams } from 'react-native/Libraries/Blob/URLSearchParams';
import { parseAppLink } from '../../src/libs/app-link';

// On a device, this class is the global one.
globalThis.URLSearchParams = URLSearchParams;

test('decodes the query of a link', () => {
  const link = 'pressrow://magic?code=a%3Db&server=https%3A%2F%2Fdesk.test';
  expect(parseAppLink(link)?.params).toEqual({
    code: 'a=b',
    server: 'https://desk.test',
  });
});

test('ignores a link that is truncated inside an escape', () => {
  expect(parseAppLink('pressrow://magic?code=a&server=https%3')).toBeNull();
});
