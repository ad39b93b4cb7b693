import type { LiveEvent } from '@pressrow/contract/event.type';
import { MINUTE } from '@pressrow/contract/time';
import { randomUUID } from 'node:crypto';
import type { startServer } from '../../server/src/app';
import { createOrganisation } from '../../server/src/team/organisation.service';
import { seedOnce } from '../launch/database';
import { callerAs, callerWith, type Caller } from './caller';
import {
  EMPTY_PUBLISHER,
  LOGINS,
  PASSWORD,
  PUBLISHER,
  type Login,
} from './logins';
import { uploadStoryPhoto } from './photo-upload';
import { budget } from './stories/budget';
import { election } from './stories/election';
import { launch } from './stories/launch';
import { match } from './stories/match';
import type { Story } from './story.type';
import type { TravellingClock } from './time-travel';

interface Backend {
  server: Awaited<ReturnType<typeof startServer>>;
  serverUrl: string;
  clock: TravellingClock;
  takeMailedCode(email: string): Promise<string>;
}

type BackendWithClients = Backend &
  Record<'owner' | 'editor' | 'moderator', Caller>;
type SampleEvent = Pick<LiveEvent, 'id' | 'embedKey' | 'startsAt'>;

interface Records {
  orgId: string;
  /** As first made: `match` and `election` live, `launch` ended, `budget` scheduled. */
  events: Record<'match' | 'election' | 'launch' | 'budget', SampleEvent>;
}

export type SampleNewsroom = BackendWithClients & Records;

async function createTeam(clients: BackendWithClients): Promise<string> {
  const acceptInvite = (code: string, { name }: Login): Promise<unknown> =>
    callerWith(clients.serverUrl)('POST', '/auth/invite/accept', {
      code,
      name,
      password: PASSWORD,
    });

  async function createOwnedOrganisation(name: string): Promise<string> {
    const { orgId, inviteCode } = await createOrganisation(
      clients.server.context,
      { name, ownerEmail: LOGINS.owner.email },
    );
    await clients.takeMailedCode(LOGINS.owner.email);
    await acceptInvite(inviteCode, LOGINS.owner);
    return orgId;
  }

  const orgId = await createOwnedOrganisation(PUBLISHER);
  await createOwnedOrganisation(EMPTY_PUBLISHER);
  for (const role of ['editor', 'moderator'] as const) {
    const { email } = LOGINS[role];
    await clients.owner('POST', `/orgs/${orgId}/invites`, { email, role });
    await acceptInvite(await clients.takeMailedCode(email), LOGINS[role]);
  }
  return orgId;
}

async function seedEvent(
  clients: BackendWithClients,
  orgId: string,
  story: Story,
): Promise<SampleEvent> {
  const now = Date.now();
  const start = now - (now % MINUTE) + story.startsInMinutes * MINUTE;
  const runAtMinute: TravellingClock['at'] = (minute, work) =>
    clients.clock.at(Math.min(now, start + minute * MINUTE), work);

  const { id, embedKey, startsAt } = await runAtMinute(-60, () =>
    clients.editor<LiveEvent>('POST', `/orgs/${orgId}/events`, {
      ...story.event,
      startsAt: new Date(start),
    }),
  );
  if (start < now)
    await runAtMinute(0, () => clients.editor('POST', `/events/${id}/go-live`));
  for (const { minute, by, photo, ...post } of story.posts) {
    const media = photo
      ? [await uploadStoryPhoto(clients[by], orgId, photo)]
      : [];
    await runAtMinute(minute, () =>
      clients[by]('POST', `/events/${id}/posts`, {
        ...post,
        media,
        clientId: randomUUID(),
      }),
    );
  }
  if (story.endedAtMinute) {
    await runAtMinute(story.endedAtMinute, () =>
      clients.editor('POST', `/events/${id}/end`),
    );
  }
  return { id, embedKey, startsAt };
}

/** The sample newsroom, made through the server's own routes the first time that a database is used. */
export async function openSampleNewsroom(
  backend: Backend,
  database: URL,
): Promise<SampleNewsroom> {
  const clients: BackendWithClients = {
    ...backend,
    owner: callerAs(backend.serverUrl, LOGINS.owner.email),
    editor: callerAs(backend.serverUrl, LOGINS.editor.email),
    moderator: callerAs(backend.serverUrl, LOGINS.moderator.email),
  };
  const records = await seedOnce<Records>(database, 'sample', async () => {
    const orgId = await createTeam(clients);
    return {
      orgId,
      events: {
        launch: await seedEvent(clients, orgId, launch),
        election: await seedEvent(clients, orgId, election),
        match: await seedEvent(clients, orgId, match),
        budget: await seedEvent(clients, orgId, budget),
      },
    };
  });
  return { ...clients, ...records };
}
