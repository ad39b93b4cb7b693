import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { createAuth } from '../../src/service/auth.service';
import { createMemoryDevice } from '../helpers/memory-device';

configure({ asyncUtilTimeout: 30_000 });

const serverProcess = fork(
  path.join(__dirname, '../helpers/seeded-server-process.ts'),
  { execArgv: ['--import', 'tsx'] },
);
const serverReady = once(serverProcess, 'message');

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

async function renderApp({ isSignedIn }: { isSignedIn: boolean }) {
  const [{ serverUrl, ...credentials }] = await serverReady;
  const device = createMemoryDevice(serverUrl);
  if (isSignedIn) await createAuth(device).signIn(credentials);
  render(<App device={device} />);
}

/** Waits for the element whose visible text or accessibility label is `label`. */
function findElement(label: string) {
  return waitFor(
    () => screen.queryAllByText(label)[0] ?? screen.getAllByLabelText(label)[0],
  );
}

/** A browser shows such strings, but React Native throws. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listStringsOutsideText);
}

test.each([
  { page: 'Sign-in', presses: [], expectedText: 'Use a magic link' },
  {
    page: 'Magic link',
    presses: ['Use a magic link'],
    expectedText: 'Send link',
  },
  {
    page: 'Accept invite',
    presses: ['Accept invite'],
    expectedText: 'Join your newsroom',
  },
])('mounts $page when signed out', async ({ presses, expectedText }) => {
  await renderApp({ isSignedIn: false });
  for (const label of presses) fireEvent.press(await findElement(label));
  expect(await findElement(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});

test.each([
  { page: 'Events', presses: [], expectedText: 'Cup final' },
  { page: 'Event form', presses: ['New event'], expectedText: 'Theme colour' },
  {
    page: 'Recently deleted',
    presses: ['Recently deleted'],
    expectedText: 'Cancelled derby',
  },
  {
    page: 'Console',
    presses: ['Cup final', 'Photos and more'],
    expectedText: 'Kick-off',
  },
  {
    page: 'Organisations',
    presses: ['Settings', 'Switch organisation'],
    expectedText: 'Current',
  },
  {
    page: 'Post editor',
    presses: ['Cup final', 'Post actions', 'Edit'],
    expectedText: 'Correction',
  },
])('mounts $page', async ({ presses, expectedText }) => {
  await renderApp({ isSignedIn: true });
  for (const label of presses) fireEvent.press(await findElement(label));
  expect(await findElement(expectedText)).toBeOnTheScreen();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});
