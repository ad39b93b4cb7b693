import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDeployment, type Deployment } from '../helpers/deployment';
import { createHttpClient, requireSuccess } from '../helpers/http-client';
import { takeMailedCode } from '../helpers/newsroom';

let deployment: Deployment;
beforeAll(async () => {
  deployment = await startDeployment();
});
afterAll(() => deployment.close());

test('staff add mails a code that signs in to the inbox', async () => {
  await deployment.runAdmin(
    'staff',
    'add',
    '--email',
    ' Noor@Pressrow.TEST ',
    '--name',
    'Noor Haddad',
  );
  const code = await takeMailedCode(deployment, 'noor@pressrow.test');
  const { accessToken } = await requireSuccess(
    createHttpClient(deployment.url).post('/auth/magic/verify', { code }),
  );

  const { body } = await createHttpClient(deployment.url, accessToken).get(
    '/staff/threads',
  );

  expect(body).toEqual({ items: [], next: null });
});

test('staff remove fails for an unknown address', async () => {
  await expect(
    deployment.runAdmin('staff', 'remove', '--email', 'nobody@pressrow.test'),
  ).rejects.toThrow('That staff account was not found');
});
