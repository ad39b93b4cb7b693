import { expect } from 'vitest';
import { insertMessages } from '../../../test/helpers/chat';
import { test } from '../../../test/helpers/chat-fixtures';
import { SEARCH_WINDOW_SIZE } from './search-window';

test.for([
  { order: 'newest', expected: [['加油 4', '加油 3', '加油 2'], ['加油 1']] },
  { order: 'oldest', expected: [['加油 1', '加油 2', '加油 3'], ['加油 4']] },
])(
  'a two-character search, $order first, reads one window on each page',
  async ({ order, expected }, { server, chat }) => {
    // From either end, one match is the window's last row, and another is the row after it.
    await chat.reader.sendMessage('加油 1');
    await chat.reader.sendMessage('加油 2');
    await insertMessages(server.db, chat.event.id, SEARCH_WINDOW_SIZE - 3);
    await chat.reader.sendMessage('加油 3');
    await chat.reader.sendMessage('加油 4');

    const query = new URLSearchParams({ q: '加油', order }).toString();
    const { body } = await chat.owner.get(
      `${chat.eventPath}/messages?${query}`,
    );
    expect([
      await chat.listConsoleTexts(query),
      await chat.listConsoleTexts(`${query}&cursor=${body.next}`),
    ]).toEqual(expected);
  },
);
