import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listen } from '../../../dev/listen';
import { isAllowedUrl, isPublicAddress } from './address-guard';
import { createGuardedFetch, createGuardedLookup } from './guarded-fetch';

describe('the address guard, which opens no connection', () => {
  test.each([
    '127.0.0.1',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '169.254.1.1',
    '100.64.0.1',
    '0.0.0.0',
    '224.0.0.1',
    '::1',
    '::',
    'fe80::1',
    'fd00::1',
    '::ffff:10.0.0.1',
    '::7f00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'no address',
  ])('%s is not public', address => {
    expect(isPublicAddress(address)).toBe(false);
  });

  test.each(['93.184.215.14', '2606:2800:21f::1'])('%s is public', address => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test.each([
    'http://127.1/',
    'http://2130706433/',
    'http://0x7f000001/',
    'http://[::ffff:127.0.0.1]/',
    'http://news.example:5432/',
    'https://user:pass@news.example/',
    'ftp://news.example/',
  ])('%s is refused', url => {
    expect(isAllowedUrl(new URL(url), [])).toBe(false);
  });

  test('an allowed host may be private and use any port', () => {
    expect(isAllowedUrl(new URL('http://10.0.0.5:8080/'), ['10.0.0.5'])).toBe(
      true,
    );
  });
});

describe('the guarded fetch', () => {
  async function startLoopbackServer(
    handleRequest: RequestListener = (_request, response) =>
      response.end('content'),
  ) {
    const requestedPaths: unknown[] = [];
    const { port, close } = await listen((request, response) => {
      requestedPaths.push(request.url);
      handleRequest(request, response);
    });
    onTestFinished(close);
    return { port, url: `http://127.0.0.1:${port}/`, requestedPaths };
  }

  test('reads an allowed host by name', async () => {
    const { port } = await startLoopbackServer();
    const { body } = await createGuardedFetch(['localhost'])(
      `http://localhost:${port}/`,
    );
    expect(body.toString()).toBe('content');
  });

  test.each(['127.0.0.1', 'localhost'])(
    'sends nothing to %s by default',
    async host => {
      const { port, requestedPaths } = await startLoopbackServer();
      await expect(
        createGuardedFetch([])(`http://${host}:${port}/`),
      ).rejects.toMatchObject({ failure: 'blocked' });
      expect(requestedPaths).toEqual([]);
    },
  );

  test('the DNS lookup refuses a name that resolves to a private address', async () => {
    const error = await new Promise(resolve =>
      createGuardedLookup([])('localhost', {}, resolve),
    );
    expect(error).toMatchObject({ failure: 'blocked' });
  });

  test('does not follow a redirect to a host that is not allowed', async () => {
    const target = await startLoopbackServer();
    const { port } = await startLoopbackServer((_request, response) =>
      response.writeHead(302, { Location: target.url }).end(),
    );
    await expect(
      createGuardedFetch(['localhost'])(`http://localhost:${port}/`),
    ).rejects.toMatchObject({ failure: 'blocked' });
    expect(target.requestedPaths).toEqual([]);
  });

  test('stops a redirect loop', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response.writeHead(302, { Location: '/' }).end(),
    );
    await expect(createGuardedFetch(['127.0.0.1'])(url)).rejects.toMatchObject({
      failure: 'too-many-redirects',
    });
  });

  test('limits the size after decompression', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(6_000_000))),
    );
    await expect(createGuardedFetch(['127.0.0.1'])(url)).rejects.toMatchObject({
      failure: 'too-large',
    });
  });

  test('times out on a body that never ends', async () => {
    const { url } = await startLoopbackServer((_request, response) =>
      response.write('<rss>'),
    );
    await expect(
      createGuardedFetch(['127.0.0.1'], 100)(url),
    ).rejects.toMatchObject({ failure: 'timeout' });
  });
});
