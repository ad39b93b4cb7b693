import type {
  EventPage,
  EventSettings,
  EventListName,
  LiveEvent,
  NewEvent,
} from '@pressrow/contract/event.type';
import { MAX_PAGE_SIZE } from '@pressrow/contract/limits';
import type { Api } from './api.service';

export type EventStep = 'go-live' | 'end' | 'reopen' | 'restore';

/** Returns the first `size` events of the list `status`, however many pages that takes. */
export async function listEvents(
  api: Api,
  orgId: string,
  status: EventListName,
  size: number,
  cursor?: string,
): Promise<EventPage> {
  const limit = Math.min(size, MAX_PAGE_SIZE);
  const page = await api.get<EventPage>(`/orgs/${orgId}/events`, {
    status,
    order: status === 'scheduled' ? 'earliest' : 'newest',
    limit,
    cursor,
  });
  if (!page.next || size === limit) return page;
  const rest = await listEvents(api, orgId, status, size - limit, page.next);
  return { ...rest, items: [...page.items, ...rest.items] };
}

export function getEvent(api: Api, eventId: string): Promise<LiveEvent> {
  return api.get(`/events/${eventId}`);
}

export function createEvent(
  api: Api,
  orgId: string,
  event: NewEvent,
): Promise<LiveEvent> {
  return api.post(`/orgs/${orgId}/events`, event);
}

export function editEvent(
  api: Api,
  eventId: string,
  edit: Partial<EventSettings>,
): Promise<LiveEvent> {
  return api.patch(`/events/${eventId}`, edit);
}

export function stepEvent(
  api: Api,
  eventId: string,
  step: EventStep,
): Promise<LiveEvent> {
  return api.post(`/events/${eventId}/${step}`);
}

export function deleteEvent(api: Api, eventId: string): Promise<LiveEvent> {
  return api.delete(`/events/${eventId}`);
}

export function purgeEvent(api: Api, eventId: string): Promise<void> {
  return api.post(`/events/${eventId}/purge`);
}
