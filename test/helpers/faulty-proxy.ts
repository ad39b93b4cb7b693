import { buffer } from 'node:stream/consumers';
import { listen } from '../../dev/listen';

type Fault =
  | 'none'
  | 'drop-request'
  | 'drop-response'
  | 'unavailable'
  | 'captive-portal'
  | 'hang';

interface ProxiedRequest {
  method: string;
  path: string;
  body: string;
  contentRange?: string;
}

/** Starts an HTTP proxy to `targetUrl` that applies the fault `selectFault` returns for each request. */
export async function startFaultyProxy(targetUrl: string) {
  const proxy = {
    requests: [] as ProxiedRequest[],
    selectFault: (_request: ProxiedRequest): Fault => 'none',
  };

  const { port, close } = await listen(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (!body) return;
    const { authorization = '', 'content-range': contentRange } =
      request.headers;
    const proxiedRequest = {
      method: request.method!,
      path: request.url!,
      body: contentRange ? '' : body.toString(),
      contentRange,
    };
    proxy.requests.push(proxiedRequest);
    const fault = proxy.selectFault(proxiedRequest);
    if (fault === 'hang') return;
    if (fault === 'drop-request') return response.destroy();
    if (fault === 'unavailable')
      return response
        .writeHead(503)
        .end('{"error":{"code":"unavailable","message":"Try later"}}');
    if (fault === 'captive-portal')
      return response.end('<html>Welcome to the stadium wifi</html>');

    const upstream = await fetch(targetUrl + request.url, {
      method: request.method,
      headers: {
        authorization,
        ...(contentRange && { 'content-range': contentRange }),
      },
      body: body.length > 0 ? new Uint8Array(body) : undefined,
    }).catch(() => null);
    if (!upstream || fault === 'drop-response') return response.destroy();
    response
      .writeHead(upstream.status, { 'Content-Type': 'application/json' })
      .end(await upstream.text());
  });

  return Object.assign(proxy, { url: `http://127.0.0.1:${port}`, close });
}
