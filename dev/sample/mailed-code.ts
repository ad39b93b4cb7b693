import { setTimeout } from 'node:timers/promises';
import { MAILS_PATH, type DevMail } from '../page/page-api';
import { callerWith } from './caller';

const WAIT_MS = 30_000;

/** Waits for a mail to that address, takes it out of the dev mailbox and gives its code. */
export async function takeMailedCode(
  pageUrl: string,
  email: string,
): Promise<string> {
  const mailbox = callerWith(pageUrl + MAILS_PATH);
  const patience = AbortSignal.timeout(WAIT_MS);
  while (!patience.aborted) {
    const mails = await mailbox<DevMail[]>('GET', '/');
    const mail = mails.find(({ to }) => to === email);
    const code = mail?.text.match(/^Code: (.+)$/m)?.[1];
    if (code) {
      await mailbox('DELETE', `/${mail.id}`);
      return code;
    }
    await setTimeout(50);
  }
  throw new Error(`No code was mailed to ${email}`);
}
