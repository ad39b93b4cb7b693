import type { MatchInput } from '@pressrow/contract/sports.schema';
import moment from 'moment';

const DAY_COUNT = 30;
/** Invented competitions, each with an even number of invented teams. */
const COMPETITIONS = [
  {
    name: 'Estuary League',
    intervalDays: 2,
    firstHour: 15,
    teams: [
      'Saltmarsh Town',
      'Atlético Ribeira',
      'Fenwick Athletic',
      'Östervik IF',
      'Eastmere United',
      'Port Ansel',
    ],
  },
  {
    name: 'Women’s Premier Division',
    intervalDays: 3,
    firstHour: 18,
    teams: [
      'Harbour City Women',
      'Kestrel Vale',
      'Sainte-Hélène',
      'Northgate Belles',
    ],
  },
];

/** Returns league matches for the next 30 days. Each round rotates the teams by one. */
export function createLeagueMatches(): MatchInput[] {
  const matches: MatchInput[] = [];
  for (const { name, intervalDays, firstHour, teams } of COMPETITIONS) {
    const getTeam = (index: number): string =>
      teams[index % teams.length] ?? '';
    for (let round = 0; round * intervalDays < DAY_COUNT; round++) {
      for (let pairIndex = 0; pairIndex < teams.length / 2; pairIndex++) {
        matches.push({
          id: `league-${matches.length + 1}`,
          competition: name,
          home: getTeam(round + pairIndex),
          away: getTeam(round + teams.length - 1 - pairIndex),
          startsAt: moment({ hour: firstHour + pairIndex * 2 })
            .add(round * intervalDays, 'days')
            .toISOString(),
        });
      }
    }
  }
  return matches;
}
