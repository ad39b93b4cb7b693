import type { Role } from '@pressrow/contract/roles';
import { generateEmail } from '../helpers/newsroom';
import { SOCIAL_LINK, type Resources } from './resources';

/**
 * A role means members with that role or a higher one, and `user` anyone who is signed in. `link` needs a signed URL,
 * and `credentials` a password, code or token in the body.
 */
type AccessLevel =
  | Role
  | 'user'
  | 'staff'
  | 'reader'
  | 'feed'
  | 'link'
  | 'credentials'
  | 'public';

/** The access level, and a valid body or, for GET and DELETE, query. */
type Entry = [AccessLevel, ((resources: Resources) => object)?];

const createPostFields = ({ mediaId }: Resources) => ({
  body: 'Text',
  headline: 'Headline',
  quoteBy: 'Ana Solt',
  media: [{ id: mediaId, caption: 'Caption' }],
  crossPost: { twitter: false },
  state: 'published',
});
const createEventFields = ({ matchId }: Resources) => ({
  title: 'Budget day',
  topic: 'news',
  startsAt: '2020-01-01T00:00:00Z',
  endsAt: null,
  language: 'en',
  themeColor: '#112233',
  pageUrl: null,
  chatEnabled: true,
  matchId,
});
const createRuleFields = () => ({
  keywords: ['goal'],
  sources: [],
  autoPost: false,
});
const createPaging = () => ({ limit: 5, cursor: 1 });

export const ROUTE_TABLE: Record<string, Entry> = {
  'GET /healthz': ['public'],

  'POST /auth/login': [
    'credentials',
    () => ({ email: generateEmail(), password: 'wrong' }),
  ],
  'POST /auth/magic': ['public', () => ({ email: generateEmail() })],
  'POST /auth/magic/verify': ['credentials', () => ({ code: 'wrong' })],
  'POST /auth/invite/accept': [
    'credentials',
    () => ({ code: 'wrong', name: 'Wen', password: 'a long password' }),
  ],
  'POST /auth/refresh': ['credentials', () => ({ refreshToken: 'wrong' })],
  'POST /auth/logout': ['public', () => ({ refreshToken: 'wrong' })],
  'GET /open/magic': ['public', () => ({ code: 'any' })],
  'GET /open/invite': ['public', () => ({ code: 'any' })],
  'GET /me': ['user'],
  'PATCH /me': [
    'user',
    () => ({ name: 'Wen Adler', notifications: { pendingChat: false } }),
  ],

  'GET /orgs/:orgId/members': ['editor', createPaging],
  'POST /orgs/:orgId/invites': [
    'owner',
    () => ({ email: generateEmail(), role: 'editor' }),
  ],
  'PATCH /members/:id': ['owner', () => ({ role: 'moderator' })],
  'DELETE /members/:id': ['owner'],

  'GET /orgs/:orgId/events': [
    'moderator',
    () => ({ ...createPaging(), status: 'scheduled', order: 'earliest' }),
  ],
  'POST /orgs/:orgId/events': ['editor', createEventFields],
  'GET /events/:id': ['moderator'],
  'PATCH /events/:id': ['editor', createEventFields],
  'DELETE /events/:id': ['editor'],
  'POST /events/:id/go-live': ['editor'],
  'POST /events/:id/end': ['editor'],
  'POST /events/:id/reopen': ['editor'],
  'POST /events/:id/restore': ['editor'],
  'POST /events/:id/purge': ['owner'],
  'GET /events/:id/changes': ['moderator', () => ({ since: 0 })],
  'GET /events/:id/export': ['editor'],
  'GET /events/:id/analytics': ['editor', () => ({ range: '7d' })],

  'GET /events/:id/posts': [
    'moderator',
    () => ({ ...createPaging(), q: 'polls', state: 'published' }),
  ],
  'POST /events/:id/posts': [
    'editor',
    resources => ({
      ...createPostFields(resources),
      clientId: crypto.randomUUID(),
      createdAt: '2027-01-01T00:00:00Z',
      sentAt: '2027-01-01T00:05:00Z',
    }),
  ],
  'DELETE /events/:id/posts': ['editor', () => ({ clientId: 'unsent' })],
  'PATCH /posts/:id': [
    'editor',
    resources => ({
      ...createPostFields(resources),
      version: 1,
      editId: 'edit',
      correction: 'Fixed',
    }),
  ],
  'DELETE /posts/:id': ['editor'],
  'PUT /posts/:id/pin': ['editor'],
  'DELETE /posts/:id/pin': ['editor'],
  'PUT /posts/:id/key-moment': ['editor'],
  'DELETE /posts/:id/key-moment': ['editor'],
  'GET /posts/:id/revisions': ['editor', createPaging],

  'POST /media': [
    'editor',
    ({ orgId }) => ({
      orgId,
      kind: 'photo',
      contentType: 'image/jpeg',
      bytes: 10,
      fileName: 'a',
    }),
  ],
  'GET /media/:id': ['editor'],
  'PUT /uploads/:id': ['link'],
  'GET /downloads/:id': ['link', () => ({ expires: 9e15, signature: 'wrong' })],
  'GET /files/:objectKey/:fileName': ['public'],

  'GET /events/:id/messages': [
    'moderator',
    ({ readerId }) => ({
      ...createPaging(),
      state: 'live',
      kind: 'chat',
      flagged: true,
      q: 'hello',
      order: 'oldest',
      readerId,
    }),
  ],
  'POST /events/:id/messages/read': ['moderator'],
  'POST /events/:id/messages/bulk': [
    'moderator',
    ({ messageId }) => ({ action: 'hide', ids: [messageId] }),
  ],
  'POST /events/:id/messages/approve-backlog': [
    'moderator',
    () => ({ upToStamp: 1 }),
  ],
  'POST /messages/:id/approve': ['moderator'],
  'POST /messages/:id/unapprove': ['moderator'],
  'POST /messages/:id/hide': ['moderator'],
  'POST /messages/:id/restore': ['moderator'],
  'POST /messages/:id/unflag': ['moderator'],
  'POST /messages/:id/reflag': ['moderator'],
  'DELETE /messages/:id': ['moderator'],
  'POST /messages/:id/reply': [
    'moderator',
    () => ({ clientId: crypto.randomUUID(), text: 'Thanks' }),
  ],
  'POST /messages/:id/promote': ['editor'],
  'GET /events/:id/readers/:readerId': ['moderator'],
  'GET /events/:id/bans': ['moderator', createPaging],
  'POST /events/:id/bans': [
    'moderator',
    ({ readerId }) => ({ readerId, minutes: 5, allEvents: false }),
  ],
  'DELETE /bans/:id': ['moderator'],
  'PATCH /events/:id/chat-controls': [
    'moderator',
    () => ({ slowModeSec: 5, paused: false }),
  ],
  'GET /orgs/:orgId/word-lists': ['moderator'],
  'PUT /orgs/:orgId/word-lists': [
    'moderator',
    () => ({ blocked: ['con'], allowed: ['hell'] }),
  ],

  'GET /orgs/:orgId/connections': ['editor', createPaging],
  'POST /orgs/:orgId/connections/:network': ['owner'],
  'POST /orgs/:orgId/connections/:network/confirm': [
    'owner',
    () => ({ grant: 'wrong', pageId: '1' }),
  ],
  'DELETE /orgs/:orgId/connections/:network': ['owner'],
  'GET /connections/:network/callback': [
    'public',
    () => ({ state: 'wrong', code: 'wrong' }),
  ],
  'GET /events/:id/social-items': [
    'editor',
    () => ({ ...createPaging(), state: 'new', network: 'twitter' }),
  ],
  'POST /events/:id/social-items': ['editor', () => ({ url: SOCIAL_LINK })],
  'POST /events/:id/social-items/bulk': [
    'editor',
    ({ socialItemId }) => ({ action: 'dismiss', ids: [socialItemId] }),
  ],
  'POST /social-items/:id/add': ['editor', () => ({ body: 'Text' })],
  'POST /social-items/:id/dismiss': ['editor'],
  'POST /social-items/:id/restore': ['editor'],
  'POST /social-items/:id/skip': ['editor'],
  'GET /files/social/:itemId/avatar.jpg': ['public'],
  'GET /files/social/:itemId/media.jpg': ['public'],
  'GET /events/:id/social-rules': ['editor'],
  'POST /events/:id/social-rules': ['editor', createRuleFields],
  'POST /events/:id/social-rules/preview': ['editor', createRuleFields],
  'PATCH /social-rules/:id': ['editor', createRuleFields],
  'DELETE /social-rules/:id': ['editor'],
  'GET /events/:id/social': ['editor'],
  'PATCH /events/:id/social': [
    'editor',
    () => ({ mutedAuthors: ['grum'], mutedWords: ['odds'], readBudget: 10 }),
  ],
  'POST /events/:id/social/stop-auto-post': ['editor'],
  'POST /events/:id/cross-post-preview': [
    'editor',
    () => ({ body: 'Text', headline: 'Headline' }),
  ],
  'POST /posts/:id/cross-posts/:network/retry': ['editor'],

  'GET /sports/matches': [
    'user',
    () => ({
      date: '2027-03-01',
      timeZone: 'Europe/London',
      q: 'city',
      competition: 'Cup',
      order: 'competition',
      limit: 5,
      cursor: '',
    }),
  ],
  'GET /sports/matches/:id': ['user'],
  'GET /files/sports/headshots/:id.jpg': ['public'],
  'GET /events/:id/incidents': [
    'moderator',
    () => ({ ...createPaging(), state: 'queued' }),
  ],
  'POST /incidents/:id/approve': ['moderator'],
  'POST /incidents/:id/skip': ['moderator'],
  'PUT /sports/feed/matches/:id': [
    'feed',
    ({ athleteId }) => ({
      competition: 'Cup',
      home: 'City',
      away: 'Rovers',
      startsAt: '2027-03-01T18:30:00Z',
      athletes: [{ id: athleteId, name: 'Tobi' }],
    }),
  ],
  'PUT /sports/feed/athletes/:id/headshot': ['feed'],
  'PUT /sports/feed/matches/:matchId/incidents/:externalId': [
    'feed',
    ({ athleteId }) => ({ minute: 5, type: 'goal', text: 'Goal', athleteId }),
  ],
  'DELETE /sports/feed/matches/:matchId/incidents/:externalId': ['feed'],

  'GET /orgs/:orgId/earnings': ['owner', createPaging],
  'POST /orgs/:orgId/payout-link': ['owner'],
  'GET /payout/:orgId/:userId': ['link'],
  'POST /payout/:orgId/:userId': ['link'],

  'GET /orgs/:orgId/support-messages': ['moderator', createPaging],
  'GET /orgs/:orgId/support-messages/:id': ['moderator'],
  'POST /orgs/:orgId/support-messages': [
    'moderator',
    () => ({
      text: 'Help',
      attachmentKey: null,
      device: { appVersion: '1', system: 'iOS', model: 'iPad' },
    }),
  ],
  'GET /staff/threads': ['staff', () => ({ ...createPaging(), waiting: true })],
  'GET /staff/threads/:orgId/messages': ['staff', createPaging],
  'GET /staff/threads/:orgId/messages/:id': ['staff'],
  'POST /staff/threads/:orgId/messages': [
    'staff',
    () => ({ text: 'Hello', clientId: crypto.randomUUID() }),
  ],

  'GET /embed.js': ['public'],
  'GET /live/:embedKey': [
    'public',
    ({ postId }) => ({ cursor: 1, 'pressrow-post': postId }),
  ],
  'GET /live/:embedKey/feed.atom': ['public'],
  'GET /live/:embedKey/schema.json': ['public'],
  'GET /public/:embedKey': ['public'],
  'GET /public/:embedKey/stream': ['public', () => ({ since: 0 })],
  'GET /public/:embedKey/changes': ['public', () => ({ since: 0 })],
  'GET /public/:embedKey/posts': ['public', createPaging],
  'GET /public/:embedKey/posts/:id': ['public'],
  'GET /public/:embedKey/messages': [
    'public',
    ({ postId }) => ({ ...createPaging(), postId }),
  ],
  'POST /public/:embedKey/readers': ['public', () => ({ name: 'Grum' })],
  'POST /public/:embedKey/visits': [
    'public',
    ({ postId }) => ({ visitId: 'visit', seconds: 5, postIds: [postId] }),
  ],
  'POST /public/:embedKey/messages': [
    'reader',
    ({ postId }) => ({
      clientId: crypto.randomUUID(),
      text: 'Hello again',
      postId,
    }),
  ],
  'POST /public/:embedKey/messages/:id/report': ['reader'],
};

/** Every member may send these. The value returns valid `data`. */
export const SOCKET_REQUEST_TABLE: Record<
  string,
  (resources: Resources) => object
> = {
  presence: ({ postId }) => ({ editingPostId: postId }),
  'chat.action': ({ messageId }) => ({ action: 'hide', messageId }),
  'support.send': () => ({ text: 'Help' }),
};
