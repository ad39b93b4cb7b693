export type HttpClient = ReturnType<typeof createHttpClient>;

/** Returns a client whose calls resolve for every status. `body` is parsed JSON, or else text. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    requestBody?: unknown,
  ) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(requestBody),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

/** Returns the body of a set-up request, and throws unless its status is 2xx. */
export async function requireSuccess(request: ReturnType<HttpClient['get']>) {
  const { status, body } = await request;
  if (status >= 300)
    throw new Error(
      `Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`,
    );
  return body;
}
