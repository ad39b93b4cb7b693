import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';

test('successive requests that offer an upgrade to HTTP/2 are answered over HTTP/1.1', async ({
  server,
  newsroom,
}) => {
  const { email, password } = newsroom.owner;
  for (let index = 0; index < 12; index++) {
    const login = request(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { Connection: 'Upgrade, HTTP2-Settings', Upgrade: 'h2c' },
    }).end(JSON.stringify({ email, password }));
    const [response] = await once(login, 'response');
    expect(await text(response)).toContain('accessToken');
  }
});
