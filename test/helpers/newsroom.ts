import { randomUUID } from 'node:crypto';
import type { LiveEvent, NewEvent } from '@pressrow/contract/event.type';
import type { NewPost, Post } from '@pressrow/contract/post.type';
import type { Role } from '@pressrow/contract/roles';
import { HOUR } from '@pressrow/contract/time';
import type { Mail } from '../../server/src/platform/mailer';
import type { NewOrganisation } from '../../server/src/team/organisation.service';
import { createHttpClient, requireSuccess } from './http-client';
import { waitUntil } from './wait-until';

/** A `TestServer` or a `Deployment`. */
interface Backend {
  url: string;
  mails: Mail[];
  createOrganisation(organisation: NewOrganisation): Promise<{ orgId: string }>;
}

export const TEST_PASSWORD = 'correct horse battery';
const DEFAULT_NAMES = {
  owner: 'Oda Brenn',
  editor: 'Idris Vale',
  moderator: 'Sefa Tui',
};

export type Newsroom = Awaited<ReturnType<typeof createNewsroom>>;

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@gazette.test`;
}

/** Waits for a mail to `email`, removes it from `server.mails` and returns its code. */
export async function takeMailedCode(server: Backend, email: string) {
  const mail = await waitUntil(() =>
    server.mails.find(({ to }) => to === email),
  );
  server.mails.splice(server.mails.indexOf(mail), 1);
  return /^Code: (.+)$/m.exec(mail.text)![1]!;
}

/** Accepts the invite `code` and returns an HTTP client that is signed in as the new member. */
export async function acceptInvite(
  serverUrl: string,
  code: string,
  name: string,
) {
  const anonymous = createHttpClient(serverUrl);
  const signIn = await requireSuccess(
    anonymous.post('/auth/invite/accept', {
      code,
      name,
      password: TEST_PASSWORD,
    }),
  );
  const member = {
    ...createHttpClient(serverUrl, signIn.accessToken),
    name,
    email: signIn.user.email as string,
    password: TEST_PASSWORD,
    userId: signIn.user.id as string,
    memberId: signIn.memberships.at(-1).id as string,
    accessToken: signIn.accessToken as string,
    refreshToken: signIn.refreshToken as string,
    /** Replaces the access token. Call it after advancing the server's clock by an hour or more. */
    async renewToken() {
      const { accessToken } = await requireSuccess(
        anonymous.post('/auth/login', {
          email: member.email,
          password: TEST_PASSWORD,
        }),
      );
      Object.assign(member, createHttpClient(serverUrl, accessToken), {
        accessToken,
      });
    },
  };
  return member;
}

/** Creates an organisation with a signed-in owner. */
export async function createNewsroom(
  server: Backend,
  { name = 'The Gazette', ownerEmail = generateEmail() } = {},
) {
  const { orgId } = await server.createOrganisation({
    name,
    ownerEmail,
  });
  const owner = await acceptInvite(
    server.url,
    await takeMailedCode(server, ownerEmail),
    DEFAULT_NAMES.owner,
  );

  async function inviteMember(role: Role, email = generateEmail()) {
    const member = await requireSuccess(
      owner.post(`/orgs/${orgId}/invites`, { email, role }),
    );
    return {
      email,
      memberId: member.id as string,
      code: await takeMailedCode(server, email),
    };
  }

  function createEvent(settings: Partial<NewEvent> = {}): Promise<LiveEvent> {
    const startsAt = new Date(Date.now() + HOUR / 2);
    return requireSuccess(
      owner.post(`/orgs/${orgId}/events`, {
        title: 'Election night',
        topic: 'news',
        startsAt,
        ...settings,
      }),
    );
  }

  return {
    orgId,
    owner,
    inviteMember,
    /** Creates a scheduled event that starts in 30 minutes. */
    createEvent,
    async addMember(role: Role, memberName = DEFAULT_NAMES[role]) {
      const { code } = await inviteMember(role);
      return acceptInvite(server.url, code, memberName);
    },
    async createLiveEvent(settings?: Partial<NewEvent>): Promise<LiveEvent> {
      const event = await createEvent(settings);
      return requireSuccess(owner.post(`/events/${event.id}/go-live`));
    },
    /** Creates a post as the owner. */
    createPost(
      event: { id: string },
      fields: Partial<NewPost> = {},
    ): Promise<Post> {
      return requireSuccess(
        owner.post(`/events/${event.id}/posts`, {
          clientId: randomUUID(),
          body: 'Polls have closed',
          ...fields,
        }),
      );
    },
  };
}
