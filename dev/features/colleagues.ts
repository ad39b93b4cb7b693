import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { TeamMember } from '@pressrow/contract/team.type';
import type { SampleNewsroom } from '../sample/newsroom';
import type { DevFeature } from './feature.type';

const POST_EVERY_MS = 8000;
const CLOSING_MINUTES = [
  '78 min: Quinn’s shot is deflected, loops over Pryce and lands on the roof of the net.',
  '81 min: Rovers break, three against two, and Novak saves from Lund with his left boot.',
  '84 min: The crowd is given as 24,112, a record for Quay Road.',
  '87 min: Marchetti goes down in the box. The referee has a long look and gives a goal kick.',
  '90 min: There will be five more minutes. Nobody is leaving for the ferry.',
];

function inviteEditor(
  { owner, orgId }: SampleNewsroom,
  emailPrefix: string,
): Promise<TeamMember> {
  const email = `${emailPrefix}${randomInt(1000, 10_000)}@courier.test`;
  return owner('POST', `/orgs/${orgId}/invites`, { email, role: 'editor' });
}

export const colleagues: DevFeature = {
  name: 'Colleagues',
  controls: [
    {
      label: 'A colleague posts to the match',
      async run({ owner, events }, signal) {
        for (const body of CLOSING_MINUTES) {
          await owner('POST', `/events/${events.match.id}/posts`, {
            clientId: randomUUID(),
            body,
          });
          await setTimeout(POST_EVERY_MS, undefined, { signal });
        }
      },
    },
    {
      label: 'Invite a new editor',
      async press(newsroom) {
        const { email } = await inviteEditor(newsroom, 'reporter');
        return `The invite for ${email} is in the mailbox.`;
      },
    },
    {
      label: 'Make an invite that is 8 days old',
      async press(newsroom) {
        const { id, email } = await inviteEditor(newsroom, 'latecomer');
        // Setting the server's clock back would also expire the mail before it is sent.
        await newsroom.server.context.db.execute(
          `UPDATE members SET invite_expires_at = invite_expires_at - interval '8 days' WHERE id = $1`,
          [id],
        );
        return `The expired invite for ${email} is in the mailbox.`;
      },
    },
  ],
};
