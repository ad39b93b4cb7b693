import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type {
  IncidentContent,
  IncidentPage,
} from '@pressrow/contract/sports.type';
import { MINUTE, SECOND } from '@pressrow/contract/time';
import { callerWith } from '../sample/caller';
import type { SampleNewsroom } from '../sample/newsroom';
import { createLeagueMatches } from '../sample/sports/calendar';
import { drawHeadshot } from '../sample/sports/headshot';
import {
  ATHLETE_IDS_WITHOUT_HEADSHOT,
  ATHLETES,
  EXTRA_GOAL,
  KICK_OFF_DELAY_MINUTES,
  PAST_INCIDENTS,
  SCRIPTED_INCIDENTS,
  SEMI_FINAL,
} from '../sample/sports/semi-final';
import type { DevFeature } from './feature.type';

const FEED_KEY = 'development-feed-key';
const SEMI_FINAL_PATH = `/sports/feed/matches/${SEMI_FINAL.id}`;
const SCRIPT_INTERVAL_MS = 6 * SECOND;

const sentGoalPaths: string[] = [];

/** Returns the new incident's feed path. */
async function sendIncident(
  { serverUrl }: SampleNewsroom,
  content: IncidentContent,
): Promise<string> {
  const path = `${SEMI_FINAL_PATH}/incidents/${randomUUID()}`;
  await callerWith(serverUrl, FEED_KEY)('PUT', path, content);
  return path;
}

async function seedMatches({
  serverUrl,
  events,
}: SampleNewsroom): Promise<void> {
  const feed = callerWith(serverUrl, FEED_KEY);
  await feed('PUT', SEMI_FINAL_PATH, {
    ...SEMI_FINAL,
    startsAt: new Date(
      Date.parse(events.match.startsAt) + KICK_OFF_DELAY_MINUTES * MINUTE,
    ),
    athletes: ATHLETES,
  });
  for (const match of createLeagueMatches())
    await feed('PUT', `/sports/feed/matches/${match.id}`, match);
}

async function seedHeadshots({ serverUrl }: SampleNewsroom): Promise<void> {
  for (const [index, { id, shirtColor }] of ATHLETES.entries()) {
    if (ATHLETE_IDS_WITHOUT_HEADSHOT.includes(id)) continue;
    const response = await fetch(
      `${serverUrl}/sports/feed/athletes/${id}/headshot`,
      {
        method: 'PUT',
        headers: { Authorization: `Bearer ${FEED_KEY}` },
        body: new Uint8Array(await drawHeadshot(index, shirtColor)),
      },
    );
    if (!response.ok)
      throw new Error(
        `Uploading the headshot of ${id} returned ${response.status}`,
      );
  }
}

async function seedIncidents(newsroom: SampleNewsroom): Promise<void> {
  const { moderator, events } = newsroom;
  for (const { state, ...content } of PAST_INCIDENTS) {
    await sendIncident(newsroom, content);
    if (state === 'queued') continue;
    const { items } = await moderator<IncidentPage>(
      'GET',
      `/events/${events.match.id}/incidents?limit=1`,
    );
    const decision = state === 'published' ? 'approve' : 'skip';
    await moderator('POST', `/incidents/${items[0]?.id}/${decision}`);
  }
}

export const sportsFeature: DevFeature = {
  name: 'Sports',
  start: () => ({ env: { SPORTS_FEED_KEY: FEED_KEY } }),
  async seed(newsroom) {
    await seedMatches(newsroom);
    await seedHeadshots(newsroom);
    await newsroom.editor('PATCH', `/events/${newsroom.events.match.id}`, {
      matchId: SEMI_FINAL.id,
    });
    await seedIncidents(newsroom);
  },
  controls: [
    {
      label: 'Play the rest of the match',
      async run(newsroom, signal) {
        for (const content of SCRIPTED_INCIDENTS) {
          await sendIncident(newsroom, content);
          await setTimeout(SCRIPT_INTERVAL_MS, undefined, { signal });
        }
      },
    },
    {
      label: 'Send a goal',
      async press(newsroom) {
        sentGoalPaths.push(await sendIncident(newsroom, EXTRA_GOAL));
        return 'The feed sent a goal. See the match’s Play-by-play tab.';
      },
    },
    {
      label: 'Withdraw that goal',
      async press({ serverUrl }) {
        const path = sentGoalPaths.pop();
        if (!path) return 'Send a goal first.';
        await callerWith(serverUrl, FEED_KEY)('DELETE', path);
        return 'The feed withdrew the goal.';
      },
    },
  ],
};
