import { expect, test } from 'vitest';
import { createFlagger } from '../flagger';

const flagMessage = createFlagger({ blocked: [], allowed: [] });

test.each([
  ['The mayor is an IMBECILE', 'imbecile'],
  ['what a shitshow', 'shitshow'],
  ['idiooooot', 'idiooooot'],
  ['total m0r0n!', 'm0r0n'],
  ['f**k this council', 'f**k'],
  ['a$$hole', 'a$$hole'],
  ['m\u043er\u043en', 'm\u043er\u043en'],
  ['id\u200biot', 'idiot'],
  ['the ref: i d i o t', 'i d i o t'],
  ['You absolute clown', 'clown'],
  ['Don’t be a jerk', 'jerk'],
  ['Your argument is ridiculous', 'ridiculous'],
  ['you are a terrorist', 'terrorist'],
  ['You’re so useless', 'useless'],
  ['vermin, corrupt to the core', 'vermin'],
  ['I’m going to find and hurt you', "i'm going to find and hurt you"],
  ['The linesman should be\nshot', 'should be shot'],
  ['go back to your own country', 'go back to your own country'],
  ['fucking brilliant, you moron', 'moron'],
])('flags %s', (text, match) => {
  expect(flagMessage({ text, language: 'en-GB' })).toEqual([
    { rule: 'abuse', match },
  ]);
});

test.each([
  'Shoot! Attack them down the left and kill the game',
  'We will murder you in the second leg',
  'That move should have been killed off earlier',
  'The corner should be executed better',
  'He is a monster in the air, what a filthy finish, sick',
  'What a dummy from Yamashita, but Shittu mishit it',
  'Dick Brenn managed Scunthorpe and Penistone',
  'The hooker is lying on the grass',
  'What a freak goal',
  'Are you sick of the delays too?',
  'Pig farmers protest at drug prices',
  'There is a chink in their armour',
  'These racist chants have to stop',
  'Time to shut up shop',
  'The budget has winners and losers, mostly on welfare',
  'Police say the murder was not a terrorist attack',
  'fucking brilliant save',
  '2*3*4 is 24, and shares rose 5% to $455',
])('ignores %s', text => {
  expect(flagMessage({ text, language: 'en' })).toEqual([]);
});

test.each([
  ['fr', 'Le train est en retard'],
  ['sv-SE', 'Matchen är slut'],
])('does not apply English lists to a %s event', (language, text) => {
  expect(flagMessage({ text, language: 'en' })).toHaveLength(1);
  expect(flagMessage({ text, language })).toEqual([]);
});
