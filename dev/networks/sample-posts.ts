import { randomInt } from 'node:crypto';
import type { NewStandInPost } from './post-store';

const CLUB = { handle: 'harbourcityfc', name: 'Harbour City FC' };
const COUNCIL = { handle: 'harbourcouncil', name: 'Harbour City Council' };
const SPORTS_WIRE = {
  network: 'news',
  handle: 'sportswire',
  name: 'Coast Sports Wire',
} as const;
const POLITICS_WIRE = {
  network: 'news',
  handle: 'politicswire',
  name: 'Coast Politics Wire',
} as const;

/** Oldest first. */
export const SAMPLE_POSTS: NewStandInPost[] = [
  {
    ...SPORTS_WIRE,
    text: 'Quay Road sells out for the first time in 31 years',
  },
  {
    ...POLITICS_WIRE,
    text: 'Turnout passes 60% as polls close across the coast',
  },
  {
    ...CLUB,
    network: 'youtube',
    text: 'Tunnel cam: the teams walk out for the semi-final',
  },
  {
    ...CLUB,
    network: 'facebook',
    text: 'Extra ferries run from Pier 2 for an hour after the final whistle. Keep your match ticket: it is your fare.',
  },
  {
    ...COUNCIL,
    network: 'twitter',
    text: 'All 84 ballot boxes have reached the Corn Exchange. Counting is under way. #HarbourVotes',
    photoCount: 1,
  },
  {
    network: 'instagram',
    handle: 'quayside.lens',
    text: 'The walk to the ground never looked better. #HARvNOR',
  },
  {
    network: 'twitter',
    handle: 'roversaway',
    name: 'Rovers Away Days',
    text: 'Three coaches, one ferry & a headwind. 2,400 of us made it. #HARvNOR',
  },
  {
    ...CLUB,
    network: 'twitter',
    text: 'The view from the top of the Ferry End. You have never been louder. #HARvNOR',
    photoCount: 1,
  },
  { ...POLITICS_WIRE, text: 'Recount possible in Eastmere, agents say' },
  {
    network: 'twitter',
    handle: 'tamsin_rook',
    name: 'Tamsin Rook',
    text: 'Queued for 40 minutes to vote and would do it again. #HarbourVotes',
  },
  {
    ...SPORTS_WIRE,
    text: 'Cup final tickets will go on sale on Monday, league confirms',
  },
  {
    network: 'twitter',
    handle: 'deckhand_dan',
    name: 'Dan Okoro',
    text: '@roversaway you will need that ferry sooner than you think #HARvNOR',
    isReply: true,
  },
  {
    network: 'twitter',
    handle: 'ferryend_fran',
    name: 'Fran Delacroix',
    text: 'My dad was here for the last semi-final. Tonight I brought his scarf. #HARvNOR',
  },
];

const FAN_NAMES = [
  'Mina Farrow',
  'Jo Pellow',
  'Arun Teague',
  'Bea Lindqvist',
  'Col Marsh',
  'Yusuf Dray',
  'Petra Vine',
];
const SUBJECTS = [
  'Adeyemi',
  'Novak',
  'Marchetti',
  'Sato',
  'Diallo',
  'Pryce',
  'Whitlock',
];
const REMARKS = [
  'has not stopped running since kick-off.',
  'deserves a statue on the quay after this.',
  'is playing the wind better than the ferry captain does.',
  'just got a standing ovation for a throw-in.',
  'again! Where has this been all season?',
  'is the calmest person in a ground of 24,000.',
];

const CLUB_UPDATES = [
  'wins it back in midfield, and we go again.',
  'curls one just wide of the far post.',
  'throws a body on the line. What a block.',
  'gets the Ferry End on its feet.',
];

function pickRandom(values: string[]): string {
  return values[randomInt(values.length)] ?? '';
}

export function generateFanPost(): NewStandInPost {
  const name = pickRandom(FAN_NAMES);
  return {
    network: randomInt(6) === 0 ? 'instagram' : 'twitter',
    handle: name.toLowerCase().replace(' ', '_'),
    name,
    text: `${pickRandom(SUBJECTS)} ${pickRandom(REMARKS)} #HARvNOR`,
    photoCount: randomInt(5) === 0 ? 1 : 0,
  };
}

export function generateClubPost(): NewStandInPost {
  return {
    ...CLUB,
    network: randomInt(4) === 0 ? 'facebook' : 'twitter',
    text: `${pickRandom(SUBJECTS)} ${pickRandom(CLUB_UPDATES)} #HARvNOR`,
    photoCount: randomInt(3) === 0 ? 1 : 0,
  };
}
