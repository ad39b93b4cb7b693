import { randomInt, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { VisitReport } from '@pressrow/contract/analytics.type';
import type { Liveblog, PublicPost } from '@pressrow/contract/public.type';
import { HOUR, SECOND } from '@pressrow/contract/time';
import { callerWith } from '../sample/caller';
import type { SampleNewsroom } from '../sample/newsroom';
import type { DevFeature } from './feature.type';

type EventName = keyof SampleNewsroom['events'];

const LIVE_READER_COUNT = 40;

function getLiveblogUrl(
  { serverUrl, events }: SampleNewsroom,
  eventName: EventName,
): string {
  return `${serverUrl}/public/${events[eventName].embedKey}`;
}

async function listPosts(liveblogUrl: string): Promise<PublicPost[]> {
  const liveblog = await callerWith(liveblogUrl)<Liveblog>('GET', '');
  return liveblog.posts.items;
}

/** Returns the report of a reader who scrolled a random distance down `posts`. */
function generateReport(posts: PublicPost[], seconds: number): VisitReport {
  const viewedPosts = posts.slice(0, randomInt(2, 12));
  return {
    visitId: randomUUID(),
    seconds,
    postIds: viewedPosts.map(post => post.id),
  };
}

/** `hourlyVisitCounts` is oldest first, and ends with the current hour. */
async function seedVisits(
  newsroom: SampleNewsroom,
  eventName: EventName,
  hourlyVisitCounts: number[],
): Promise<void> {
  const liveblogUrl = getLiveblogUrl(newsroom, eventName);
  const posts = await listPosts(liveblogUrl);
  for (const [index, visitCount] of hourlyVisitCounts.entries()) {
    const time = Date.now() - (hourlyVisitCounts.length - 1 - index) * HOUR;
    const publishedPosts = posts.filter(
      post => Date.parse(post.publishedAt) <= time,
    );
    const reports = Array.from({ length: visitCount }, () =>
      generateReport(publishedPosts, randomInt(5, 420)),
    );
    await newsroom.clock.at(time, () =>
      Promise.all(
        reports.map(report =>
          callerWith(liveblogUrl)('POST', '/visits', report),
        ),
      ),
    );
  }
}

/** Makes one visit after another, each with an open stream, until `signal` aborts. */
async function simulateReader(
  liveblogUrl: string,
  signal: AbortSignal,
): Promise<void> {
  const callLiveblog = callerWith(liveblogUrl);
  while (!signal.aborted) {
    await setTimeout(randomInt(10 * SECOND), undefined, { signal });
    const report = generateReport(
      await listPosts(liveblogUrl),
      randomInt(20, 120),
    );
    await callLiveblog('POST', '/visits', { ...report, seconds: 0 });
    const stream = await fetch(`${liveblogUrl}/stream`, { signal });
    await setTimeout(report.seconds * SECOND, undefined, { signal });
    await stream.body?.cancel();
    await callLiveblog('POST', '/visits', report);
  }
}

export const analyticsFeature: DevFeature = {
  name: 'Analytics',
  async seed(newsroom) {
    await seedVisits(
      newsroom,
      'match',
      [2, 3, 2, 4, 3, 5, 8, 7, 11, 16, 24, 41, 96, 158, 132],
    );
    await seedVisits(newsroom, 'election', [3, 6, 14, 48, 77, 62, 91, 54]);
    await seedVisits(newsroom, 'launch', [9, 64, 83, 31, 15, 9, 6, 4, 3, 1]);
  },
  controls: [
    {
      label: `${LIVE_READER_COUNT} readers follow the match`,
      async run(newsroom, signal) {
        const liveblogUrl = getLiveblogUrl(newsroom, 'match');
        // Each reader has a timer and a stream that listen to `signal`.
        setMaxListeners(0, signal);
        await Promise.all(
          Array.from({ length: LIVE_READER_COUNT }, () =>
            simulateReader(liveblogUrl, signal),
          ),
        );
      },
    },
  ],
};
