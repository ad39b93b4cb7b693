import type { ChatControls, NewEvent } from '@pressrow/contract/event.type';
import { test as apiTest } from './api-fixtures';
import { createReader, listTexts } from './chat';
import { createHttpClient, requireSuccess } from './http-client';
import type { Newsroom } from './newsroom';

type TestChat = Awaited<ReturnType<typeof createChat>>;

async function createChat(
  serverUrl: string,
  newsroom: Newsroom,
  moderationMode: NewEvent['moderationMode'],
) {
  const { owner } = newsroom;
  const event = await newsroom.createLiveEvent({ moderationMode });
  const reader = await createReader(serverUrl, event);
  const eventPath = `/events/${event.id}`;
  return {
    event,
    eventPath,
    owner,
    reader,
    listConsoleTexts: (query = '') =>
      listTexts(owner, `${eventPath}/messages?${query}`),
    listPublicTexts: (query = '') => listTexts(reader, `/messages?${query}`),
    setControls: (controls: Partial<ChatControls>) =>
      requireSuccess(owner.patch(`${eventPath}/chat-controls`, controls)),
    banReader: (fields = {}) =>
      requireSuccess(
        owner.post(`${eventPath}/bans`, { readerId: reader.id, ...fields }),
      ),
    /** Returns the bodies of all of the event's public routes as one string. */
    async readPublicRoutes(postId = '') {
      const paths = [
        ...[
          '',
          '/posts',
          '/messages',
          `/messages?postId=${postId}`,
          '/changes?since=0',
        ].map(path => `/public/${event.embedKey}${path}`),
        ...['', '/feed.atom', '/schema.json'].map(
          path => `/live/${event.embedKey}${path}`,
        ),
      ];
      const client = createHttpClient(serverUrl);
      return JSON.stringify(
        await Promise.all(paths.map(path => requireSuccess(client.get(path)))),
      );
    },
  };
}

/** Each fixture is a live event with one reader, Grum. `chat` is post-moderated. */
export const test = apiTest.extend<
  Record<'chat' | 'premoderatedChat', TestChat>
>({
  chat: async ({ server, newsroom }, use) =>
    use(await createChat(server.url, newsroom, 'post')),
  premoderatedChat: async ({ server, newsroom }, use) =>
    use(await createChat(server.url, newsroom, 'pre')),
});
