import { expect, test } from 'vitest';
import { createFlagger } from '../flagger';

const flagMessage = createFlagger({ blocked: [], allowed: [] });

test.each([
  'Reaction is up on my fan channel',
  'Check out our tactics podcast',
  'pls subcribe',
  'follow4follow anyone',
  'Like this comment for good luck',
  'Tips every day, link in bio',
  'I made $4,200 in three days',
  'Guaranteed profits with our forex signals',
  'Mrs Brenn recovered my stolen funds',
  'Claim your welcome reward',
  'Watch the second half free here',
  'FREE HD STREAM',
  'Two tickets going, DM me',
  'Reach out to her on Telegram',
])('flags %s', text => {
  expect(flagMessage({ text, language: 'en' })).toEqual([
    { rule: 'self-promotion', match: expect.any(String) },
  ]);
});

test.each([
  'Which channel is it on? My stream is lagging',
  'Check out that pass from Brenn',
  'VAR please check the offside',
  'Let me check my fantasy team',
  'Please sub him off, a like for like swap',
  'I don’t subscribe to that theory',
  'Cheap giveaway, and now a free kick',
  'I earn £28,000 and work from home',
  'Bitcoin fell after the Telegram founder spoke',
  'Kick-off is 8 pm US time, goal difference +12',
])('ignores %s', text => {
  expect(flagMessage({ text, language: 'en' })).toEqual([]);
});

test.each([
  'Pronósticos: +1 (202) 555-0142',
  'WhatsApp: 202 555 0142',
  'Telegram 👉 @pronosticos',
  `Envía a 0x${'ab12'.repeat(10)}`,
])('flags the contact details in %s in any language', text => {
  expect(flagMessage({ text, language: 'es' })).toMatchObject([
    { rule: 'self-promotion' },
  ]);
});

test('does not apply English phrases to other languages', () => {
  expect(flagMessage({ text: 'Check out my channel', language: 'de' })).toEqual(
    [],
  );
});
