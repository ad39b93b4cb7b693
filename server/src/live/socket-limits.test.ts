import { expect } from 'vitest';
import { test } from '../../../test/helpers/chat-fixtures';
import { openConsoleSocket } from '../../../test/helpers/realtime-clients';

const PADDING = 'x'.repeat(200 * 1024);

test('a socket with over 8 MB of unanswered requests is closed', async ({
  server,
  chat,
}) => {
  const { id: messageId } = await chat.reader.sendMessage('Hello');
  const { socket, waitForClose } = await openConsoleSocket(
    server.url,
    chat.owner.accessToken,
    `eventId=${chat.event.id}`,
  );
  const request = JSON.stringify({
    type: 'chat.action',
    data: { action: 'hide', messageId, padding: PADDING },
  });
  // Holding the event's write mutex keeps the first request, and so all later ones, unanswered.
  await server.context.live.writeMutex.runExclusive(chat.event.id, async () => {
    for (let index = 0; index < 50; index++) socket.send(request);
    expect(await waitForClose()).toBe(4429);
  });
});

test('answered requests do not count towards that limit', async ({
  server,
  chat,
}) => {
  const { sendRequest } = await openConsoleSocket(
    server.url,
    chat.owner.accessToken,
    `eventId=${chat.event.id}`,
  );
  for (let index = 0; index < 50; index++)
    expect(await sendRequest('ping', PADDING)).toMatchObject({ ok: true });
});
