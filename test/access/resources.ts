import { randomUUID } from 'node:crypto';
import { createReader } from '../helpers/chat';
import { requireSuccess } from '../helpers/http-client';
import { createPhoto, uploadFile } from '../helpers/media';
import type { Newsroom } from '../helpers/newsroom';
import type { TestServer } from '../helpers/server';
import { createSportsFeed, listIncidents } from '../helpers/sports';

export type Resources = Awaited<ReturnType<typeof createResources>>;

/** The test server resolves this link against a local stand-in. */
export const SOCIAL_LINK = 'https://x.com/odabrenn/status/1900000000000000123';
const PHOTO = await createPhoto({ width: 8, height: 8 });

/** Creates a live event in `newsroom` with one row of every kind, and returns their ids. */
export async function createResources(server: TestServer, newsroom: Newsroom) {
  const { owner, orgId } = newsroom;
  const createRow = async (path: string, body: object): Promise<string> =>
    (await requireSuccess(owner.post(path, body))).id;
  const feed = createSportsFeed(server.url);
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    topic: 'sports',
    matchId: match.id,
    moderationMode: 'post',
  });
  await feed.putIncident(match, 'goal');
  const reader = await createReader(server.url, event);
  const bannedReader = await createReader(server.url, event);
  const photo = await requireSuccess(uploadFile(newsroom, 'photo', PHOTO));
  // Inserted directly, because the API limits how many invites an organisation sends.
  const invite = await server.db.queryOne<{ id: string }>(
    `INSERT INTO members (org_id, email, role, status) VALUES ($1, $2, 'editor', 'invited') RETURNING id`,
    [orgId, randomUUID()],
  );
  return {
    orgId,
    userId: owner.userId,
    memberId: invite.id,
    eventId: event.id,
    embedKey: event.embedKey,
    postId: (await newsroom.createPost(event, { crossPost: { twitter: true } }))
      .id,
    mediaId: photo.id as string,
    objectKey: photo.objectKey as string,
    readerId: reader.id,
    readerToken: reader.token,
    messageId: (await reader.sendMessage('Hello')).id,
    banId: await createRow(`/events/${event.id}/bans`, {
      readerId: bannedReader.id,
    }),
    socialItemId: await createRow(`/events/${event.id}/social-items`, {
      url: SOCIAL_LINK,
    }),
    socialRuleId: await createRow(`/events/${event.id}/social-rules`, {
      keywords: ['goal'],
    }),
    matchId: match.id,
    athleteId: match.athletes[0]!.id,
    incidentId: (await listIncidents(owner, event)).items[0]!.id,
    supportMessageId: await createRow(`/orgs/${orgId}/support-messages`, {
      text: 'Help',
    }),
    network: 'twitter',
    fileName: 'photo.jpg',
    externalId: 'goal',
  };
}

/** The resource that `:id` refers to, by the path segment before it. */
const ID_NAMES: Record<string, keyof Resources> = {
  athletes: 'athleteId',
  bans: 'banId',
  downloads: 'mediaId',
  events: 'eventId',
  headshots: 'athleteId',
  incidents: 'incidentId',
  matches: 'matchId',
  media: 'mediaId',
  members: 'memberId',
  messages: 'messageId',
  posts: 'postId',
  'social-items': 'socialItemId',
  'social-rules': 'socialRuleId',
  'support-messages': 'supportMessageId',
  uploads: 'mediaId',
};

/** Replaces the parameters of the route `pattern` with values from `resources`. */
export function buildPath(pattern: string, resources: Resources) {
  const values = { ...resources, itemId: resources.socialItemId };
  if (pattern.startsWith('/staff'))
    values.messageId = resources.supportMessageId;
  return pattern
    .replace(
      /([\w-]+)\/:id\b/g,
      (_match, segment) => `${segment}/:${ID_NAMES[segment]}`,
    )
    .replace(/:(\w+)/g, (_match, name: keyof typeof values) => values[name]);
}
