import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { listen } from '../../dev/listen';
import { startDeployment, type Deployment } from '../helpers/deployment';
import { createNewsroom } from '../helpers/newsroom';

const ENTRY_COUNT = 500;
/** With `ENTRY_COUNT` entries, this makes a feed large enough for the worker thread. */
const DESCRIPTION = 'Counting continues. '.repeat(25);
const POLL_OPTIONS = { timeout: 25_000, interval: 100 };

let deployment: Deployment;
beforeAll(async () => {
  deployment = await startDeployment({ FEED_ALLOW_HOSTS: '127.0.0.1' });
});
afterAll(() => deployment.close());

/** Follows a source that serves `document`, and returns a function that reads the first item of an event's list. */
async function followSource(document: string) {
  const site = await listen((_request, response) => response.end(document));
  onTestFinished(site.close);
  const { owner, createLiveEvent } = await createNewsroom(deployment);
  const eventPath = `/events/${(await createLiveEvent()).id}`;
  await owner.post(`${eventPath}/social-rules`, {
    sources: [`http://127.0.0.1:${site.port}/feed`],
  });
  return async (listName: string) =>
    (await owner.get(`${eventPath}/${listName}`)).body.items[0];
}

test('the build reads a large feed', async () => {
  const entries = Array.from(
    { length: ENTRY_COUNT },
    (_, index) =>
      `<item><title>Café ${index}</title><description>${DESCRIPTION}</description></item>`,
  );
  const getFirstItem = await followSource(
    `<rss version="2.0"><channel><title>Wire</title>${entries.join('')}</channel></rss>`,
  );
  await expect
    .poll(() => getFirstItem('social-items'), POLL_OPTIONS)
    .toMatchObject({
      author: 'Wire',
      text: expect.stringMatching(/^Café 0\n/),
    });
});

test('a large document that is not a feed becomes the source’s error', async () => {
  const getFirstItem = await followSource(DESCRIPTION.repeat(ENTRY_COUNT));
  await expect
    .poll(() => getFirstItem('social-rules'), POLL_OPTIONS)
    .toMatchObject({
      sourceStatuses: [
        { error: 'This address is not an RSS, Atom or JSON feed' },
      ],
    });
});
