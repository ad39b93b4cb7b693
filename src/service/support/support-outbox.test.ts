import { randomBytes } from 'node:crypto';
import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import type { Newsroom } from '../../../test/helpers/newsroom';
import type { TestServer } from '../../../test/helpers/server';
import { startTestPhone } from '../../../test/helpers/test-phone';
import { waitUntil } from '../../../test/helpers/wait-until';
import { FileSizeError, importSupportFile } from './support-file.service';
import {
  createSupportOutbox,
  type SupportOutbox,
} from './support-outbox.service';

async function startSupportPhone(server: TestServer, newsroom: Newsroom) {
  const phone = await startTestPhone(server, newsroom);
  const path = `/orgs/${newsroom.orgId}/support-messages`;
  return {
    phone,
    listServerMessages: async () =>
      (await newsroom.owner.get(path)).body.items.reverse(),
    async openOutbox() {
      const { session } = phone;
      const outbox = createSupportOutbox(session, {
        orgId: newsroom.orgId,
        storageKey: 'support',
        sendMessage: message => session.api.post(path, message),
        onStorageError: error => expect.unreachable(String(error)),
      });
      const stopSending = outbox.startSending();
      onTestFinished(stopSending);
      await waitUntil(() => outbox.current().isRestored);
      return { ...outbox, stopSending };
    },
    importFile(content: Buffer) {
      const { device } = phone.session;
      const document = async () => ({
        uri: `data:;base64,${content.toString('base64')}`,
        name: 'log.bin',
        contentType: 'application/octet-stream',
      });
      return importSupportFile(
        { ...device, pickers: { ...device.pickers, document } },
        'document',
      );
    },
  };
}

function enqueueText(outbox: SupportOutbox, text: string) {
  outbox.setDraftText(text);
  outbox.enqueueDraft();
}

const waitUntilSent = (outbox: SupportOutbox) =>
  waitUntil(() => outbox.current().queue.length === 0);
const waitUntilIdle = (outbox: SupportOutbox) =>
  waitUntil(() => !outbox.current().isSending);

test('a message whose response was lost is stored once', async ({
  server,
  newsroom,
}) => {
  const { phone, openOutbox, listServerMessages } = await startSupportPhone(
    server,
    newsroom,
  );
  const outbox = await openOutbox();
  phone.proxy.selectFault = () => 'drop-response';
  enqueueText(outbox, 'Hello');
  await waitUntilIdle(outbox);

  phone.proxy.selectFault = () => 'none';
  await waitUntilSent(outbox);

  expect(await listServerMessages()).toMatchObject([{ text: 'Hello' }]);
});

test('queued messages are sent in order after a restart', async ({
  server,
  newsroom,
}) => {
  const { phone, openOutbox, listServerMessages } = await startSupportPhone(
    server,
    newsroom,
  );
  const outbox = await openOutbox();
  phone.proxy.selectFault = () => 'drop-request';
  enqueueText(outbox, 'First');
  enqueueText(outbox, 'Second');
  await waitUntilIdle(outbox);
  outbox.stopSending();

  await phone.restartApp();
  phone.proxy.selectFault = () => 'none';
  await waitUntilSent(await openOutbox());

  expect(await listServerMessages()).toMatchObject([
    { text: 'First' },
    { text: 'Second' },
  ]);
});

test('a rejected message is kept and does not block the next', async ({
  server,
  newsroom,
}) => {
  const { openOutbox, listServerMessages } = await startSupportPhone(
    server,
    newsroom,
  );
  const outbox = await openOutbox();
  const longText = 'a'.repeat(5001);
  enqueueText(outbox, longText);
  enqueueText(outbox, 'Short');
  await waitUntilIdle(outbox);

  expect(outbox.current().queue).toMatchObject([
    { text: longText, rejectionReason: 'Text: At most 5000 characters' },
  ]);
  expect(await listServerMessages()).toMatchObject([{ text: 'Short' }]);
});

test('an interrupted upload resumes at the failed piece', async ({
  server,
  newsroom,
}) => {
  const { phone, openOutbox, importFile, listServerMessages } =
    await startSupportPhone(server, newsroom);
  const outbox = await openOutbox();
  const content = randomBytes(MEDIA_LIMITS.pieceBytes + 100);
  phone.proxy.selectFault = ({ contentRange }) =>
    contentRange?.startsWith(`bytes ${MEDIA_LIMITS.pieceBytes}-`)
      ? 'drop-request'
      : 'none';
  outbox.setDraftFile(await importFile(content));
  outbox.enqueueDraft();
  await waitUntilIdle(outbox);

  phone.proxy.selectFault = () => 'none';
  await waitUntilSent(outbox);

  const [message] = await listServerMessages();
  const download = await fetch(message.attachment.url);
  expect(content.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
  expect(
    phone.proxy.requests.filter(({ contentRange }) =>
      contentRange?.startsWith('bytes 0-'),
    ),
  ).toHaveLength(1);
});

test.for([0, MEDIA_LIMITS.attachmentBytes + 1])(
  'a file of %i bytes is refused and not kept',
  async (bytes, { server, newsroom }) => {
    const { phone, importFile } = await startSupportPhone(server, newsroom);
    await expect(importFile(Buffer.alloc(bytes))).rejects.toThrow(
      FileSizeError,
    );
    expect(phone.device.disk.files.size).toBe(0);
  },
);
