import { onTestFinished } from 'vitest';
import { createNewPostTarget } from '../../src/libs/outbox-entry';
import { EMPTY_DRAFT } from '../../src/libs/post-draft';
import { createAuth } from '../../src/service/auth.service';
import { openOutbox } from '../../src/service/outbox/outbox.service';
import type { PostDraft } from '../../src/types/draft.type';
import type { OutboxTimings, PostTarget } from '../../src/types/outbox.type';
import { startFaultyProxy } from './faulty-proxy';
import { createMemoryDevice } from './memory-device';
import type { Newsroom } from './newsroom';
import type { TestServer } from './server';
import { waitUntil } from './wait-until';

const SHORT_TIMINGS: OutboxTimings = {
  uploadBlockingMs: 5000,
  uploadRetryDelaysMs: [2, 8, 30],
  getRetryDelayMs: () => 5,
};

/** Runs the app's real auth and outbox services against `server`, through a faulty proxy, with a new live event. */
export async function startTestPhone(
  server: TestServer,
  newsroom: Newsroom,
  timingOverrides?: Partial<OutboxTimings>,
) {
  const timings = { ...SHORT_TIMINGS, ...timingOverrides };
  const event = await newsroom.createLiveEvent();
  const proxy = await startFaultyProxy(server.url);
  const device = createMemoryDevice(proxy.url);
  const auth = createAuth(device);
  const session = await auth.signIn(newsroom.owner);

  const phone = {
    event,
    proxy,
    device,
    auth,
    session,
    outbox: await openOutbox(session, timings),
    async publishPost(body: string, fields?: Partial<PostDraft>) {
      const target = createNewPostTarget(event, phone.session.userId);
      await phone.editPost(target, body, fields);
      return target;
    },
    editPost: (target: PostTarget, body: string, fields?: Partial<PostDraft>) =>
      phone.outbox.enqueueWrite(target, {
        draft: { ...EMPTY_DRAFT, body, ...fields },
        state: 'published',
      }),
    async restartApp() {
      const wasOnline = phone.device.online.current();
      phone.device.killProcess();
      phone.outbox.close();
      phone.device = createMemoryDevice(proxy.url, device.disk);
      phone.device.online.set(wasOnline);
      phone.auth = createAuth(phone.device);
      phone.session = (await phone.auth.restore())!;
      phone.outbox = await openOutbox(phone.session, timings);
    },
    async switchUser({ email, password }: { email: string; password: string }) {
      phone.outbox.close();
      phone.session = await phone.auth.signIn({ email, password });
      phone.outbox = await openOutbox(phone.session, timings);
    },
    waitUntilSent: () =>
      waitUntil(() => phone.outbox.entries.current().length === 0),
    waitForFailedEntry: () =>
      waitUntil(() =>
        phone.outbox.entries.current().find(entry => entry.failure),
      ),
    /** Returns the event's posts on the server, oldest first. */
    async listServerPosts() {
      return (
        await newsroom.owner.get(`/events/${event.id}/posts?limit=100`)
      ).body.items.reverse();
    },
    async listServerBodies(): Promise<string[]> {
      return (await phone.listServerPosts()).map(
        (post: { body: string }) => post.body,
      );
    },
  };

  onTestFinished(async () => {
    phone.outbox.close();
    await proxy.close();
  });
  return phone;
}
