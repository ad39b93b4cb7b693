import type { ErrorBody } from '@pressrow/contract/api.type';
import { SECOND } from '@pressrow/contract/time';
import axios from 'axios';
import { NoReply, Refusal } from '@/src/libs/failure';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  timeoutMs?: number;
}

const TIMEOUT_MS = 20 * SECOND;
const BODILESS_STATUSES = [202, 204];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    isObject(body) &&
    isObject(body.error) &&
    typeof body.error.code === 'string' &&
    typeof body.error.message === 'string'
  );
}

/** Returns `data` for a success from our server. Throws a `Refusal` for its error body, and a `NoReply` otherwise. */
export function parseResponse<Reply>(status: number, data: Reply): Reply {
  if (status >= 400 && isErrorBody(data)) throw new Refusal(status, data);
  // A captive portal also answers 200, but with HTML.
  if (status >= 300 || !(isObject(data) || BODILESS_STATUSES.includes(status)))
    throw new NoReply();
  return data;
}

/** Rejects with a `Refusal` or a `NoReply`, and nothing else. */
export async function send<Reply>(
  serverUrl: string,
  { method, path, query, body, timeoutMs = TIMEOUT_MS }: HttpRequest,
  accessToken?: string,
): Promise<Reply> {
  const { status, data } = await axios
    .request<Reply>({
      method,
      url: serverUrl + path,
      params: query,
      data: body,
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
      timeout: timeoutMs,
      validateStatus: null,
    })
    .catch(() => {
      throw new NoReply();
    });
  return parseResponse(status, data);
}
