import type { SignIn } from '@pressrow/contract/account.type';
import { HOUR, MINUTE } from '@pressrow/contract/time';
import { addStaffAccount } from '../../server/src/support/staff.service';
import { callerAs, callerWith } from '../sample/caller';
import { LOGINS, PASSWORD, PUBLISHER } from '../sample/logins';
import type { SampleNewsroom } from '../sample/newsroom';
import type { DevFeature } from './feature.type';

const SAMPLE_DEVICE = {
  appVersion: '1.0.0',
  system: 'Android 16',
  model: 'Pixel 9',
};

async function createStaffLogin({
  server,
  serverUrl,
  takeMailedCode,
}: SampleNewsroom): Promise<void> {
  await addStaffAccount(server.context, LOGINS.staff);
  const code = await takeMailedCode(LOGINS.staff.email);
  const { accessToken } = await callerWith(serverUrl)<SignIn>(
    'POST',
    '/auth/magic/verify',
    { code },
  );
  await callerWith(serverUrl, accessToken)('PATCH', '/me', {
    password: PASSWORD,
  });
}

function sendQuestion(
  { editor, orgId }: SampleNewsroom,
  text: string,
): Promise<unknown> {
  return editor('POST', `/orgs/${orgId}/support-messages`, {
    text,
    device: SAMPLE_DEVICE,
  });
}

function sendReply(
  { serverUrl, orgId }: SampleNewsroom,
  text: string,
): Promise<unknown> {
  return callerAs(serverUrl, LOGINS.staff.email)(
    'POST',
    `/staff/threads/${orgId}/messages`,
    { text },
  );
}

export const supportFeature: DevFeature = {
  name: 'Support',
  start: () => ({ env: { SUPPORT_EMAIL: 'help@pressrow.test' } }),
  async seed(newsroom) {
    const { clock } = newsroom;
    const startTime = Date.now() - 26 * HOUR;
    await createStaffLogin(newsroom);
    await clock.at(startTime, () =>
      sendQuestion(
        newsroom,
        'Can we put the same liveblog on our home page and in the match report?',
      ),
    );
    await clock.at(startTime + 4 * MINUTE, () =>
      sendReply(
        newsroom,
        'Yes. Paste the same snippet into both pages. Readers of both share one chat, and count towards the same figures.',
      ),
    );
    await sendQuestion(
      newsroom,
      'That worked, thanks. Does the liveblog stay on our site after the event ends?',
    );
  },
  controls: [
    {
      label: 'Support replies',
      async press(newsroom) {
        await sendReply(
          newsroom,
          'Thanks for writing. I’m looking into it now.',
        );
        return `${LOGINS.staff.name} replied to ${PUBLISHER}.`;
      },
    },
  ],
};
