import { MEDIA_LIMITS } from '@pressrow/contract/limits';
import { DAY } from '@pressrow/contract/time';
import { expect } from 'vitest';
import { test } from '../../../test/helpers/api-fixtures';
import { createVideo } from '../../../test/helpers/media';
import { toCapturedMedia } from '../../../test/helpers/memory-device';
import { startTestPhone } from '../../../test/helpers/test-phone';
import { EMPTY_DRAFT } from '../../libs/post-draft';
import { importMedia } from '../attachment.service';
import { DEFAULT_TIMINGS } from './outbox.service';

const { pieceBytes } = MEDIA_LIMITS;
const THREE_PIECE_VIDEO = toCapturedMedia(
  'video',
  await createVideo({ durationSec: 5, frameBytes: pieceBytes / 2 }),
  5,
);

async function publishVideo(phone) {
  return phone.publishPost('Video', {
    attachments: [await importMedia(phone.session, THREE_PIECE_VIDEO)],
  });
}

function getPieceOffset({ contentRange }) {
  return contentRange === undefined
    ? undefined
    : Number(/\d+/.exec(contentRange)[0]);
}

function listPieceOffsets(phone) {
  return phone.proxy.requests
    .map(getPieceOffset)
    .filter(offset => offset !== undefined);
}

test('a post is published after its upload and before later text', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  await publishVideo(phone);
  await phone.publishPost('Text');
  await phone.waitUntilSent();
  expect(await phone.listServerPosts()).toMatchObject([
    { media: [{ uploadState: 'done' }] },
    { body: 'Text' },
  ]);
});

test('text behind a stalled video is published', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom, {
    uploadBlockingMs: 100,
  });
  phone.proxy.selectFault = request => (request.contentRange ? 'hang' : 'none');
  await publishVideo(phone);
  await phone.publishPost('Text');
  await expect.poll(phone.listServerBodies).toEqual(['Text']);
});

test('an upload resumes at its offset after a restart', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  phone.proxy.selectFault = request =>
    getPieceOffset(request) === pieceBytes ? 'hang' : 'none';
  await publishVideo(phone);
  await expect.poll(() => listPieceOffsets(phone)).toHaveLength(2);
  phone.proxy.selectFault = () => 'none';
  await phone.restartApp();
  await phone.waitUntilSent();
  expect(listPieceOffsets(phone)).toEqual([
    0,
    pieceBytes,
    pieceBytes,
    2 * pieceBytes,
  ]);
});

test('the default retry delays are 2, 8 and 30 seconds', () => {
  expect(DEFAULT_TIMINGS.uploadRetryDelaysMs).toEqual([2000, 8000, 30_000]);
});

test('an upload fails after three retries', async ({ server, newsroom }) => {
  const phone = await startTestPhone(server, newsroom);
  phone.proxy.selectFault = request =>
    request.contentRange ? 'drop-request' : 'none';
  await publishVideo(phone);
  expect((await phone.waitForFailedEntry()).failure.code).toBe('upload_failed');
  expect(listPieceOffsets(phone)).toEqual([0, 0, 0, 0]);
});

test('progress resets the retry count', async ({ server, newsroom }) => {
  const phone = await startTestPhone(server, newsroom);
  phone.proxy.selectFault = request =>
    request.contentRange && listPieceOffsets(phone).length % 4 > 0
      ? 'drop-request'
      : 'none';
  await publishVideo(phone);
  await expect.poll(phone.listServerBodies).toEqual(['Video']);
});

test('an unreachable server uses no upload retry', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  phone.proxy.selectFault = () =>
    phone.proxy.requests.length < 12 ? 'drop-request' : 'none';
  await publishVideo(phone);
  await expect.poll(phone.listServerBodies).toEqual(['Video']);
});

test('an upload that the server has expired is sent again', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  phone.proxy.selectFault = ({ path }) =>
    path.includes('/posts') ? 'drop-request' : 'none';
  await publishVideo(phone);
  await expect
    .poll(() => phone.outbox.entries.current()[0].wasTried)
    .toBe(true);
  phone.device.online.set(false);
  server.clock.advanceTime(7 * DAY);
  await server.runDueJobs();
  await newsroom.owner.renewToken();
  phone.proxy.selectFault = () => 'none';
  phone.device.online.set(true);
  await expect.poll(phone.listServerBodies).toEqual(['Video']);
  expect(listPieceOffsets(phone)).toHaveLength(6);
});

test('files are kept after a refusal and removed after the acknowledgement', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  await newsroom.owner.post(`/events/${phone.event.id}/end`);
  await publishVideo(phone);
  const entry = await phone.waitForFailedEntry();
  expect(phone.device.disk.files.size).toBe(2);
  await newsroom.owner.post(`/events/${phone.event.id}/reopen`);
  await phone.outbox.retryEntry(entry.id);
  await expect.poll(() => phone.device.disk.files.size).toBe(0);
});

test('a video over 3 minutes is rejected on the device', async ({
  server,
  newsroom,
}) => {
  const { session } = await startTestPhone(server, newsroom);
  await expect(
    importMedia(session, { ...THREE_PIECE_VIDEO, durationSec: 181 }),
  ).rejects.toMatchObject({ code: 'video_too_long' });
});

test('an edit that was opened before its post was sent keeps the attachments', async ({
  server,
  newsroom,
}) => {
  const phone = await startTestPhone(server, newsroom);
  const attachments = [await importMedia(phone.session, THREE_PIECE_VIDEO)];
  phone.outbox.retainFiles({ ...EMPTY_DRAFT, attachments });
  const target = await phone.publishPost('First', { attachments });
  await phone.waitUntilSent();
  await phone.editPost(target, 'Second', { attachments });
  await phone.waitUntilSent();
  expect(await phone.listServerPosts()).toMatchObject([
    { body: 'Second', media: [{ uploadState: 'done' }] },
  ]);
});
