import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { LiveEvent } from '@pressrow/contract/event.type';
import { importEarnings } from '../../server/src/admin/import/earnings-import';
import { setPartnerStatus } from '../../server/src/earnings/partner.queries';
import { createReader } from './chat';
import { createHttpClient, requireSuccess } from './http-client';
import { uploadPhoto } from './media';
import { createNewsroom } from './newsroom';
import { TEXT_WITH_LINKS } from './sample-texts';
import { startTestServer } from './server';
import { connectNetwork, startStandInNetworks } from './social';
import { createSocialClient } from './social-client';
import { createSportsFeed, SPORTS_FEED_ENV } from './sports';
import { createStaffClient } from './support-staff';
import { waitUntil } from './wait-until';

// Forked by the Jest tests, whose React Native environment cannot load the server.

const networks = await startStandInNetworks();
const server = await startTestServer({
  ...networks.serverOptions,
  env: { ...networks.serverOptions.env, ...SPORTS_FEED_ENV },
});
process.on('disconnect', async () => {
  await server.close();
  await networks.close();
});

const newsroom = await createNewsroom(server);
const { owner, orgId } = newsroom;

async function seedMatchEvent() {
  const feed = createSportsFeed(server.url);
  const match = await feed.putMatch();
  const event = await newsroom.createLiveEvent({
    title: 'Cup final',
    topic: 'sports',
    matchId: match.id,
    moderationMode: 'pre',
  });
  await feed.putIncident(match, 'goal', { text: 'A header at the far post' });
  return event;
}

async function seedViewedPost(event: LiveEvent) {
  const photo = await uploadPhoto(newsroom);
  const post = await newsroom.createPost(event, {
    headline: 'Kick-off',
    body: TEXT_WITH_LINKS,
    quoteBy: 'Ana Solt',
    pinned: true,
    media: [{ id: photo.id }],
  });
  await requireSuccess(
    createHttpClient(server.url).post(`/public/${event.embedKey}/visits`, {
      visitId: randomUUID(),
      postIds: [post.id],
    }),
  );
  await waitUntil(async () => {
    const { body } = await owner.get(`/events/${event.id}/analytics`);
    return body.topPosts.length > 0;
  });
}

async function seedChatMessage(event: LiveEvent) {
  const reader = await createReader(server.url, event);
  await reader.sendMessage('Who is in goal?');
}

async function seedSocialItem(event: LiveEvent) {
  await connectNetwork(newsroom, 'twitter');
  networks.addPost({
    network: 'twitter',
    handle: 'ferryfran',
    name: 'Fran',
    text: 'What a derby',
  });
  await createSocialClient(server, newsroom, event).createRule({
    keywords: ['derby'],
  });
}

async function seedDeletedEvent() {
  const event = await newsroom.createEvent({ title: 'Cancelled derby' });
  await requireSuccess(owner.delete(`/events/${event.id}`));
}

async function seedSupportMessage() {
  await requireSuccess(
    owner.post(`/orgs/${orgId}/support-messages`, {
      text: 'Where is the snippet?',
    }),
  );
}

async function seedEarnings() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pressrow-earnings-'));
  const filePath = path.join(directory, 'earnings.csv');
  await writeFile(
    filePath,
    `org_id,month,amount,currency,status\n${orgId},2025-03,120.50,GBP,paid`,
  );
  await importEarnings(server.db, filePath);
  await rm(directory, { recursive: true });
  await setPartnerStatus(server.db, orgId, 'active');
}

const event = await seedMatchEvent();
const [staff] = await Promise.all([
  createStaffClient(server),
  seedViewedPost(event),
  seedChatMessage(event),
  seedSocialItem(event),
  seedDeletedEvent(),
  seedSupportMessage(),
  seedEarnings(),
]);

process.send!({
  serverUrl: server.url,
  logins: {
    owner: { email: owner.email, password: owner.password },
    staff: { email: staff.email, password: staff.password },
  },
});
