import { expect } from 'vitest';
import { connectNetwork } from '../../../../test/helpers/social';
import { test } from '../../../../test/helpers/social-fixtures';

test('an expiry mails each owner who has the notification on, once', async ({
  server,
  newsroom,
  networks,
  social,
}) => {
  await newsroom.addMember('editor');
  const optedOutOwner = await newsroom.addMember('owner');
  await optedOutOwner.patch('/me', {
    notifications: { expiredConnections: false },
  });
  await connectNetwork(newsroom, 'twitter');
  networks.expireTokens('twitter', ['access', 'refresh']);
  await social.createRule({ keywords: ['goal'], sources: ['twitter:@fan'] });
  await expect.poll(() => server.db.execute('SELECT FROM mails')).toBe(0);
  expect(server.mails).toMatchObject([
    { to: newsroom.owner.email, subject: 'Reconnect X for The Gazette' },
  ]);
});
