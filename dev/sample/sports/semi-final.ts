import type {
  IncidentContent,
  IncidentState,
} from '@pressrow/contract/sports.type';

// The match of the sample sports event. Its clubs and athletes are invented.

export const SEMI_FINAL = {
  id: 'coastal-cup-semi-final',
  competition: 'Coastal Cup',
  home: 'Harbour City',
  away: 'Northgate Rovers',
};

/** From the start of the sample event. */
export const KICK_OFF_DELAY_MINUTES = 30;

const HOME_NAMES = `Emil Novak, Callum Reid, Mateo Castellanos, Jonas Brandt, Femi Oyelaran, Harry Whitlock, Ren Sato,
  Tiago Ferreira, Cian Doyle, Luca Marchetti, Tobi Adeyemi, Rory Quinn`;
const AWAY_NAMES = `Owen Pryce, Sindre Haugen, Sipho Mbeki, Niall Toal, Bence Varga, Euan Kerr, Moussa Diallo, Joel Ashby,
  Anders Lund, Piotr Kowalczyk, Marcus Bell`;

/** An athlete's id is the surname in lower case. */
function createSquad(
  nameList: string,
  shirtColor: string,
): { id: string; name: string; shirtColor: string }[] {
  return nameList.split(/,\s+/).map(name => ({
    id: name.replace(/.* /, '').toLowerCase(),
    name,
    shirtColor,
  }));
}

export const ATHLETES = [
  ...createSquad(HOME_NAMES, '#C8283C'),
  ...createSquad(AWAY_NAMES, '#24479B'),
];

/** These are shown with their initials. */
export const ATHLETE_IDS_WITHOUT_HEADSHOT = ['quinn', 'pryce'];

/** The incidents before the sample starts, with the state that the seed leaves each in. */
export const PAST_INCIDENTS: (IncidentContent & { state: IncidentState })[] = [
  {
    minute: 58,
    type: 'goal',
    athleteId: 'adeyemi',
    state: 'skipped',
    text: 'Goal! Harbour City 1, Northgate Rovers 1. Tobi Adeyemi curls it into the far corner.',
  },
  {
    minute: 75,
    type: 'sub',
    athleteId: 'bell',
    state: 'published',
    text: 'Substitution, Northgate Rovers. Marcus Bell makes way for a fifth defender.',
  },
  {
    minute: 76,
    type: 'card',
    athleteId: 'pryce',
    state: 'queued',
    text: 'Owen Pryce (Northgate Rovers) is booked for time-wasting.',
  },
  {
    minute: 77,
    type: 'other',
    athleteId: 'sato',
    state: 'queued',
    text: 'Ren Sato (Harbour City) shoots just wide from the edge of the box.',
  },
];

export const SCRIPTED_INCIDENTS: IncidentContent[] = [
  {
    minute: 79,
    type: 'card',
    athleteId: 'diallo',
    text: 'Moussa Diallo (Northgate Rovers) is booked for pulling back Ferreira.',
  },
  {
    minute: 82,
    type: 'other',
    athleteId: 'novak',
    text: 'Emil Novak (Harbour City) saves low to his left from Anders Lund.',
  },
  {
    minute: 85,
    type: 'sub',
    athleteId: 'whitlock',
    text: 'Substitution, Harbour City. Harry Whitlock goes off with cramp.',
  },
  {
    minute: 89,
    type: 'goal',
    athleteId: 'marchetti',
    text: 'Goal! Harbour City 2, Northgate Rovers 1. Luca Marchetti heads in Adeyemi’s cross.',
  },
  {
    minute: 95,
    type: 'score',
    athleteId: null,
    text: 'Full time: Harbour City 2, Northgate Rovers 1.',
  },
];

export const EXTRA_GOAL: IncidentContent = {
  minute: 78,
  type: 'goal',
  athleteId: 'adeyemi',
  text: 'Goal! Tobi Adeyemi (Harbour City) turns in the rebound from six yards.',
};
