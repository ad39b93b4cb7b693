import type { Me } from '@pressrow/contract/account.type';
import {
  EVENT_STATUSES,
  type EventPage,
  type LiveEvent,
} from '@pressrow/contract/event.type';
import express, { type Express } from 'express';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Caller } from '../sample/caller';
import type { SampleNewsroom } from '../sample/newsroom';
import { articlePage } from './article';

async function eventsOf(owner: Caller): Promise<LiveEvent[]> {
  const { memberships } = await owner<Me>('GET', '/me');
  const pages = await Promise.all(
    memberships.map(({ orgId }) =>
      owner<EventPage>('GET', `/orgs/${orgId}/events?limit=100`),
    ),
  );
  const events = pages.flatMap(({ items }) => items);
  return EVENT_STATUSES.flatMap(status =>
    events.filter(event => event.status === status),
  );
}

/** A newspaper's site with an article for each of the owner's events, which holds that event's snippet. */
export function sampleSite({ owner, events: sample }: SampleNewsroom): Express {
  const edition = randomUUID();
  return express()
    .use(express.static(path.join(import.meta.dirname, 'public')))
    .get('/{live/:id}', async (request, response) => {
      const events = await eventsOf(owner);
      const wanted = request.params.id ?? sample.match.id;
      const shown = events.find(({ id }) => id === wanted) ?? events[0];
      response.send(articlePage(events, shown, edition));
    });
}
