import { randomInt } from 'node:crypto';

const NAMES =
  'Marta Jonno Priya FerryEnder Tomasz Aoife RoversTillIDie Kwame Lise QuayRoad ليلى Yusuf Bex Chen Dougie Inés'.split(
    ' ',
  );
const PLAYERS =
  'Adeyemi Novak Marchetti Sato Doyle Pryce Lund Diallo Brandt Kerr'.split(' ');
const OPENINGS = [
  'What a ball from {}!',
  'How has {} missed that?',
  '{} has been everywhere today.',
  'Someone get close to {}, please.',
  'Is {} limping?',
  '{} for player of the match.',
  'Lovely touch by {} 👏',
  'That was a foul on {} all day.',
];
const ENDINGS = [
  '',
  '',
  ' Come on City!',
  ' Up the Rovers.',
  ' I can’t watch.',
  ' Following from the night ferry.',
  ' Extra time is coming, I can feel it.',
];
const PROBLEM_TEXTS = [
  'Free HD stream at https://matchstreams.example/live',
  'Check out my channel for all the goals, please subscribe',
  'The referee is a complete idiot',
];
const PROBLEM_PERCENT = 6;

function pickRandom(values: string[]): string {
  return values[randomInt(values.length)] ?? '';
}

export function generateReaderName(): string {
  return `${pickRandom(NAMES)}${randomInt(2) ? randomInt(10, 100) : ''}`;
}

/** Returns a line of match chat. `PROBLEM_PERCENT` of them are spam or abuse. */
export function generateChatText(): string {
  return randomInt(100) < PROBLEM_PERCENT
    ? pickRandom(PROBLEM_TEXTS)
    : pickRandom(OPENINGS).replace('{}', pickRandom(PLAYERS)) +
        pickRandom(ENDINGS);
}
