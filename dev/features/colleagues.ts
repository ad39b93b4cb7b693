import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { DevFeature } from './feature.type';

const POST_EVERY_MS = 8000;
const CLOSING_MINUTES = [
  '78 min: Quinn’s shot is deflected, loops over Pryce and lands on the roof of the net.',
  '81 min: Rovers break, three against two, and Novak saves from Lund with his left boot.',
  '84 min: The crowd is given as 24,112, a record for Quay Road.',
  '87 min: Marchetti goes down in the box. The referee has a long look and gives a goal kick.',
  '90 min: There will be five more minutes. Nobody is leaving for the ferry.',
];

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
      async press({ owner, orgId }) {
        const email = `reporter${randomInt(1000, 10_000)}@courier.test`;
        await owner('POST', `/orgs/${orgId}/invites`, {
          email,
          role: 'editor',
        });
        return `The invite for ${email} is in the mailbox.`;
      },
    },
  ],
};
