import { expect } from 'vitest';
import { test } from '../../../test/helpers/chat-fixtures';

test.for([
  ['Cyrillic lower case', 'The G\u0430z\u0435tt\u0435'],
  ['Cyrillic capitals', '\u041cODER\u0410\u0422OR'],
  ['Greek capitals', 'G\u0391\u0396\u0395\u03a4\u03a4\u0395'],
  ['Greek lower case', 'Oda Bre\u03b7\u03b7'],
  ['small capitals', 'ɢᴀᴢᴇᴛᴛᴇ'],
  ['digits', '0da Brenn'],
  ['a capital I for an l', 'Gazette OfficiaI'],
])('a newsroom name in %s is refused', async ([, name], { chat }) => {
  const { body } = await chat.reader.post('/readers', { name });
  expect(body.error?.code).toBe('name_reserved');
});

test('a member’s Greek name is refused in capitals', async ({
  newsroom,
  chat,
}) => {
  await newsroom.addMember('editor', 'Ελένη');
  const { body } = await chat.reader.post('/readers', { name: 'ΕΛΕΝΗ' });
  expect(body.error?.code).toBe('name_reserved');
});

test('"the" inside a word does not make two names equal', async ({
  newsroom,
  chat,
}) => {
  await newsroom.addMember('editor', 'Resa');
  const { status } = await chat.reader.post('/readers', { name: 'Theresa' });
  expect(status).toBe(201);
});

test.for(['TheGazette', 'GazetteStaff', 'The Editor'])(
  'the name %s is refused',
  async (name, { chat }) => {
    const { body } = await chat.reader.post('/readers', { name });
    expect(body.error?.code).toBe('name_reserved');
  },
);
