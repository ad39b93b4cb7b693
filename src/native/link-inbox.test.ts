import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLinkInbox } from './link-inbox';

const SIGN_IN = 'pressrow://magic?code=abc';
const CHAT = 'pressrow://events/1/chat';

async function listen(inbox) {
  const heard: string[] = [];
  const stop = inbox.subscribe(link => heard.push(link));
  await nextTurn();
  return { heard, stop };
}

test('the launch link reaches all the first listeners once, and no later one', async () => {
  const inbox = createLinkInbox(async () => SIGN_IN);
  const [first, second] = await Promise.all([listen(inbox), listen(inbox)]);
  const later = await listen(inbox);
  expect([first.heard, second.heard, later.heard]).toEqual([
    [SIGN_IN],
    [SIGN_IN],
    [],
  ]);
});

test('the launch link outlasts a listener that leaves before it is read', async () => {
  const inbox = createLinkInbox(async () => SIGN_IN);
  inbox.subscribe(() => {})();
  await nextTurn();
  expect((await listen(inbox)).heard).toEqual([SIGN_IN]);
});

test('a tapped notification that also launched the app is heard once', async () => {
  const inbox = createLinkInbox(async () => CHAT);
  inbox.deliver(CHAT);
  expect((await listen(inbox)).heard).toEqual([CHAT]);
});

test('a link opened twice is heard twice, and not after leaving', async () => {
  const inbox = createLinkInbox(async () => null);
  const { heard, stop } = await listen(inbox);
  inbox.deliver(CHAT);
  inbox.deliver(CHAT);
  stop();
  inbox.deliver(SIGN_IN);
  expect(heard).toEqual([CHAT, CHAT]);
});

test('a link that relaunches the screen of a running app is heard', async () => {
  let launchLink: string | null = null;
  const inbox = createLinkInbox(async () => launchLink);
  (await listen(inbox)).stop();
  launchLink = SIGN_IN;
  expect((await listen(inbox)).heard).toEqual([SIGN_IN]);
});
