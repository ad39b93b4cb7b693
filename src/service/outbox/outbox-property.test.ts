import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { createPhoto } from '../../../test/helpers/media';
import { toCapturedMedia } from '../../../test/helpers/memory-device';
import { startTestPhone } from '../../../test/helpers/test-phone';
import { waitUntil } from '../../../test/helpers/wait-until';
import { importMedia } from '../attachment.service';

const PHOTO = toCapturedMedia(
  'photo',
  await createPhoto({ width: 60, height: 40 }),
);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'text',
    'text',
    'text',
    'photo',
    'edit',
    'delete',
    'restart',
    'toggle-online',
  ),
  postIndex: fc.nat(),
  delayMs: fc.integer({ min: 0, max: 15 }),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'drop-request',
  'drop-response',
  'unavailable',
  'captive-portal',
);

/** Returns the target that the app would show: from the outbox while the post is queued, and otherwise from the server. */
async function getCurrentTarget(phone, target) {
  const entry = phone.outbox.entries
    .current()
    .find(candidate => candidate.target.clientId === target.clientId);
  if (entry) return entry.target;
  const post = (await phone.listServerPosts()).find(
    candidate => candidate.clientId === target.clientId,
  );
  return { ...target, postId: post.id, version: post.version };
}

/** Performs `steps` on `phone`, and returns the posts that the server must end up with, in order of writing. */
async function performSteps(phone, steps) {
  const expectedPosts = [];
  for (const [stepIndex, { action, postIndex, delayMs }] of steps.entries()) {
    const body = `${action} ${stepIndex}`;
    const textPosts = expectedPosts.filter(post => !post.hasPhoto);
    const selectedPost = textPosts[postIndex % textPosts.length];
    if (action === 'text' || action === 'photo') {
      const attachments =
        action === 'photo' ? [await importMedia(phone.session, PHOTO)] : [];
      expectedPosts.push({
        body,
        hasPhoto: action === 'photo',
        target: await phone.publishPost(body, { attachments }),
      });
    } else if (action === 'edit' && selectedPost) {
      await phone.editPost(
        await getCurrentTarget(phone, selectedPost.target),
        body,
      );
      selectedPost.body = body;
    } else if (action === 'delete' && selectedPost) {
      await phone.outbox.enqueueDelete(
        await getCurrentTarget(phone, selectedPost.target),
      );
      expectedPosts.splice(expectedPosts.indexOf(selectedPost), 1);
    } else if (action === 'restart') {
      await phone.restartApp();
    } else if (action === 'toggle-online') {
      phone.device.online.set(!phone.device.online.current());
    }
    await setTimeout(delayMs);
  }
  return expectedPosts;
}

/** Restores the network, and retries uploads that used all their attempts until the outbox is empty. */
async function drainOutbox({ proxy, device, outbox }) {
  proxy.selectFault = () => 'none';
  device.online.set(true);
  await waitUntil(async () => {
    for (const entry of outbox.entries.current())
      if (entry.failure) await outbox.retryEntry(entry.id);
    return outbox.entries.current().length === 0;
  });
}

test(
  'every post arrives once, and text posts in order, despite faults and restarts',
  { timeout: 240_000 },
  async ({ server, newsroom }) => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
      fc.array(faultArbitrary, { minLength: 5, maxLength: 40 }),
      async (steps, faults) => {
        const phone = await startTestPhone(server, newsroom, {
          uploadBlockingMs: 30,
        });
        phone.proxy.selectFault = () =>
          faults[phone.proxy.requests.length % faults.length];
        const expectedPosts = await performSteps(phone, steps);
        await drainOutbox(phone);

        const serverPosts = await phone.listServerPosts();
        const listBodies = posts => posts.map(post => post.body);
        expect(listBodies(serverPosts).sort()).toEqual(
          listBodies(expectedPosts).sort(),
        );
        expect(
          listBodies(serverPosts.filter(post => post.media.length === 0)),
        ).toEqual(listBodies(expectedPosts.filter(post => !post.hasPhoto)));
      },
    );
    await fc.assert(property, {
      seed: 20270108,
      numRuns: 40,
      endOnFailure: true,
    });
  },
);
