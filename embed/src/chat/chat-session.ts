import { changesOf } from '@pressrow/contract/catch-up';
import type { NewReply, Reader } from '@pressrow/contract/chat.type';
import type { ErrorDetail } from '@pressrow/contract/api.type';
import { SECOND } from '@pressrow/contract/time';
import type { Feed } from '../live/feed';
import { useLiveblog } from '../liveblog/context';
import { createSentMessageStore, type SentMessageStore } from './sent-messages';

/** The fields are set when the server refused the request. */
export type RequestError = Partial<ErrorDetail & { retryAfterSec: string }>;

/** One reader's chat state in one liveblog. It outlives the components, so closing a thread loses nothing. */
export interface ChatSession {
  feed: Feed;
  /** Unsent text by post id, and under null for the chat room. */
  drafts: Map<string | null, NewReply>;
  sentMessages: SentMessageStore;
  /** The messages known to be this reader's. A public message has no reader id, and names are not unique. */
  ownMessageIds: Set<string>;
  getReader(): Reader | undefined;
  registerReader(name: string): Promise<void>;
  /** Posts `body` to `path` as the reader. Rejects with a `RequestError`. */
  postAsReader<Result>(path: string, body?: object): Promise<Result>;
}

const sessions = new WeakMap<Feed, ChatSession>();
/** By storage key. It is all there is when `localStorage` throws. */
const readers: Record<string, Reader | undefined> = {};

async function postJson<Result>(
  url: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    credentials: 'omit',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(20 * SECOND),
  });
  const result = await response.json();
  if (response.ok) return result;
  throw Object.assign(new Error(), result.error, {
    retryAfterSec: response.headers.get('Retry-After'),
  });
}

function createChatSession(feed: Feed, publisher: string): ChatSession {
  const storageKey = `pressrow:${new URL(feed.url).host}:${publisher}`;
  const sentMessages = createSentMessageStore(`pressrow:sent:${feed.url}`);

  function getReader(): Reader | undefined {
    try {
      readers[storageKey] ??= JSON.parse(localStorage[storageKey]);
    } catch {
      // Storage is blocked, or holds no reader.
    }
    return readers[storageKey];
  }

  async function registerReader(name: string): Promise<void> {
    readers[storageKey] = await postJson(`${feed.url}/readers`, { name });
    try {
      localStorage[storageKey] = JSON.stringify(readers[storageKey]);
    } catch {
      // Storage is blocked, so the reader lasts until the page closes.
    }
  }

  feed.listen({
    changes(changes) {
      for (const { data } of changesOf(changes, 'chat.message', 'chat.update'))
        sentMessages.removeMessage(data.id);
    },
  });

  return {
    feed,
    sentMessages,
    ownMessageIds: new Set(sentMessages.listMessages().map(({ id }) => id)),
    drafts: new Map(),
    getReader,
    registerReader,
    async postAsReader(path, body) {
      const reader = getReader();
      try {
        return await postJson(feed.url + path, body, reader?.token);
      } catch (error) {
        if (!reader || (error as RequestError).code !== 'unauthorized')
          throw error;
        await registerReader(reader.name);
        return postJson(feed.url + path, body, getReader()?.token);
      }
    },
  };
}

/** Returns undefined while the server renders. */
export function useChatSession(): ChatSession | undefined {
  const { edition, reading } = useLiveblog();
  if (!reading) return undefined;
  const { feed } = reading;
  if (!sessions.has(feed))
    sessions.set(feed, createChatSession(feed, edition.event.publisher));
  return sessions.get(feed);
}
