import { addStaffAccount } from '../../server/src/support/staff.service';
import { createHttpClient, requireSuccess } from './http-client';
import { generateEmail, takeMailedCode, TEST_PASSWORD } from './newsroom';
import type { TestServer } from './server';

/** Creates a support staff account with a password, and returns an HTTP client that is signed in to it. */
export async function createStaffClient(server: TestServer) {
  const email = generateEmail();
  await addStaffAccount(server.context, { email, name: 'Noor Haddad' });
  const code = await takeMailedCode(server, email);
  const { accessToken } = await requireSuccess(
    createHttpClient(server.url).post('/auth/magic/verify', { code }),
  );
  const client = createHttpClient(server.url, accessToken);
  await requireSuccess(client.patch('/me', { password: TEST_PASSWORD }));
  return { ...client, email, password: TEST_PASSWORD };
}
