import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import { createAuth } from '../../src/service/auth.service';
import { createMemoryDevice } from '../helpers/memory-device';

type Label = string | RegExp;

configure({ asyncUtilTimeout: 30_000 });

const serverProcess = fork(
  path.join(__dirname, '../helpers/seeded-server-process.ts'),
  { execArgv: ['--import', 'tsx'] },
);
const serverReady = once(serverProcess, 'message');

beforeAll(() => {
  // The app updates whenever the real server responds, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** ReanimatedSwipeable logs this under Jest only: in Metro's output all its callbacks are worklets. */
const WORKLET_ERROR = /callbacks in the gesture are worklets/;
const consoleError = jest.spyOn(console, 'error').mockImplementation();

afterEach(() => {
  const unexpectedErrors = consoleError.mock.calls.filter(
    ([message]) => !WORKLET_ERROR.test(message),
  );
  expect(unexpectedErrors).toEqual([]);
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

async function renderApp(login?: 'owner' | 'staff') {
  const [{ serverUrl, logins }] = await serverReady;
  const device = createMemoryDevice(serverUrl);
  if (login) await createAuth(device).signIn(logins[login]);
  render(<App device={device} />);
  return device;
}

/** Returns the element whose text or accessibility label is `label`, in the top modal if one is open. */
function getElement(label: Label) {
  const scope = within(screen.queryAllByTestId('modal').at(-1) ?? screen.root);
  const element =
    scope.queryAllByText(label)[0] ?? scope.queryAllByLabelText(label)[0];
  if (!element) throw new Error(`No element has the text or label ${label}`);
  return element;
}

function findElement(label: Label) {
  return waitFor(() => getElement(label));
}

/** Finds and presses in one tick: `fireEvent` silently ignores an element that has been unmounted since it was found. */
async function pressElements(labels: Label[]) {
  for (const label of labels)
    await waitFor(() => void fireEvent.press(getElement(label)));
}

/** A browser shows such strings, but React Native throws. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listStringsOutsideText);
}

async function expectMounted(label: Label) {
  expect(await findElement(label)).toBeDefined();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

// Each row has a name, the labels to press, and a label that is then expected.

test.each([
  ['Sign-in', [], 'Use a magic link'],
  ['Magic link', ['Use a magic link'], 'Send link'],
  ['Accept invite', ['Accept invite'], 'Join your newsroom'],
  ['the server sheet', [/^Server: /], 'Server address'],
])('mounts %s when signed out', async (_name, presses, expectedLabel) => {
  await renderApp();
  await pressElements(presses);
  await expectMounted(expectedLabel);
});

test.each([
  ['Events', [], 'Cup final'],
  ['Event form', ['New event'], 'Theme colour'],
  [
    'the match picker',
    ['New event', 'Sports', 'Pick from the calendar'],
    /Harbour City/,
  ],
  ['Recently deleted', ['Recently deleted'], 'Cancelled derby'],
  [
    'Calendar and its match sheet',
    ['Calendar', /Harbour City/],
    'Tobi Adeyemi',
  ],
  ['Support', ['Support'], 'Where is the snippet?'],
  ['Profile', ['Settings', 'Oda Brenn'], 'New password'],
  [
    'Team and its member menu',
    ['Settings', 'Team', 'Actions for Oda Brenn'],
    'Leave team',
  ],
  [
    'the invite sheet',
    ['Settings', 'Team', 'Invite a colleague'],
    'Send invite',
  ],
  ['Connections', ['Settings', 'Connections'], 'Disconnect'],
  ['Earnings', ['Settings', 'Earnings'], 'March 2025'],
  ['Payout', ['Settings', 'Earnings', 'Set up payouts'], 'Payout details'],
  ['Organisations', ['Settings', 'Switch organisation'], 'Current'],
])('mounts %s', async (_name, presses, expectedLabel) => {
  await renderApp('owner');
  await pressElements(presses);
  await expectMounted(expectedLabel);
});

test.each([
  ['Posts', ['Photos and more'], 'Kick-off'],
  ['Post editor', ['Post actions', 'Edit'], 'Correction'],
  ['the media viewer', ['Photo'], 'Close'],
  [
    'a confirmation after a menu',
    ['Event menu', 'End event'],
    'End this event?',
  ],
  [
    'Social and its item menu',
    ['Social', 'More actions'],
    'Add with your own words',
  ],
  ['the rule editor', ['Social', 'Rules', 'New rule'], 'Accounts and feeds'],
  ['the link sheet', ['Social', 'Add a link'], 'Paste from clipboard'],
  ['Chat and its message sheet', ['Chat', 'Who is in goal?'], 'None so far.'],
  ['the chat controls', ['Chat', 'Chat options', 'Chat controls'], 'Slow mode'],
  [
    'the word lists',
    ['Chat', 'Chat options', 'Blocked and allowed words'],
    'Allowed words',
  ],
  ['Play-by-play', ['Play-by-play'], 'A header at the far post'],
  ['Analytics', ['Analytics'], 'Top posts'],
])('mounts %s in the console', async (_name, presses, expectedLabel) => {
  await renderApp('owner');
  await pressElements(['Cup final', ...presses]);
  await expectMounted(expectedLabel);
});

test('mounts the staff inbox and a thread', async () => {
  await renderApp('staff');
  await pressElements(['Support inbox', 'The Gazette']);
  await expectMounted('Where is the snippet?');
});

test('mounts Outbox with a post that was written offline', async () => {
  const device = await renderApp('owner');
  await pressElements(['Cup final']);
  fireEvent.changeText(await findElement('Write an update'), 'Half-time');
  device.online.set(false);
  await pressElements(['Publish', 'Back', 'View']);
  await expectMounted('Half-time');
});

test('a hidden console tab keeps its layout', async () => {
  await renderApp('owner');
  await pressElements(['Cup final', 'Analytics']);
  await findElement('Top posts');
  expect(screen.queryByLabelText('Write an update')).toBeNull();
  expect(
    screen.root.findAll(
      node => node.props['aria-hidden'] && node.props.style?.display === 'none',
    ),
  ).toHaveLength(0);
});
