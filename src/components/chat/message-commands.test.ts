import { expect, test } from 'vitest';
import { isChatOpen, listCommands } from './message-commands';

test.for([
  { event: { status: 'live', chatEnabled: true }, expected: true },
  { event: { status: 'ended', chatEnabled: true }, expected: false },
  { event: { status: 'live', chatEnabled: false }, expected: false },
])('for $event, Reply is listed: $expected', ({ event, expected }) => {
  const commands = listCommands(
    { state: 'live' },
    { canReply: isChatOpen(event), canPromote: false },
  );
  expect(commands.includes('reply')).toBe(expected);
});
