import { changesOf } from '@pressrow/contract/catch-up';
import { MAX_PAGE_SIZE } from '@pressrow/contract/limits';
import type {
  Incident,
  Match,
  MatchFilter,
  MatchPage,
} from '@pressrow/contract/sports.type';
import type { Api } from './api.service';
import type { ListSource } from './feed-list.service';

export type IncidentDecision = 'approve' | 'skip';

export function fetchMatches(
  api: Api,
  filter: MatchFilter,
  cursor?: string,
): Promise<MatchPage> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return api.get('/sports/matches', { ...filter, timeZone, cursor });
}

export function fetchMatch(api: Api, matchId: string): Promise<Match> {
  return api.get(`/sports/matches/${encodeURIComponent(matchId)}`);
}

export function decideIncident(
  api: Api,
  incidentId: string,
  decision: IncidentDecision,
): Promise<Incident> {
  return api.post(`/incidents/${incidentId}/${decision}`);
}

function createIncidentSource(
  query: object,
  belongs: (incident: Incident) => boolean,
): ListSource<Incident> {
  return {
    loadPage: (api, eventId, cursor) =>
      api.get(`/events/${eventId}/incidents`, { ...query, cursor }),
    select: changes => changesOf(changes, 'pbp.incident'),
    rule: { belongs, position: incident => incident.position },
  };
}

export const ALL_INCIDENTS_SOURCE: ListSource<Incident> = {
  ...createIncidentSource({}, () => true),
  cacheAs: 'incidents',
};

export const QUEUED_INCIDENTS_SOURCE = createIncidentSource(
  { state: 'queued', limit: MAX_PAGE_SIZE },
  incident => incident.state === 'queued',
);

/** Lists queued incidents and keeps them once decided, so that no other row moves under a second tap. */
export function createReviewSource(): ListSource<Incident> {
  const listedIds = new Set<string>();
  const source = createIncidentSource({ state: 'queued' }, ({ id, state }) => {
    if (state === 'queued') listedIds.add(id);
    return listedIds.has(id);
  });
  return {
    ...source,
    async loadPage(api, eventId, cursor) {
      const page = await source.loadPage(api, eventId, cursor);
      page.items.forEach(({ id }) => listedIds.add(id));
      return page;
    },
  };
}
