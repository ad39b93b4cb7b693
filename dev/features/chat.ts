import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { MessageReceipt, Reader } from '@pressrow/contract/chat.type';
import type { PostPage } from '@pressrow/contract/post.type';
import { MINUTE } from '@pressrow/contract/time';
import { callerWith, type Caller } from '../sample/caller';
import { generateChatText, generateReaderName } from '../sample/crowd';
import type { SampleNewsroom } from '../sample/newsroom';
import type { DevFeature, DevSwitch } from './feature.type';

interface SampleMessage {
  name: string;
  text: string;
  /** Makes it a comment on the newest post. */
  isComment?: boolean;
  action?: 'approve' | 'hide';
  reply?: string;
}

const CROWD_SIZE = 400;

const MATCH_MESSAGES: SampleMessage[] = [
  {
    name: 'Marta',
    text: 'Thirty-one years I have waited for this.',
    action: 'approve',
  },
  {
    name: 'Tomasz',
    text: 'Does it go to extra time, or straight to penalties?',
    reply: 'Thirty minutes of extra time first, then penalties.',
  },
  { name: 'ليلى', text: 'هدف رائع من Adeyemi!', action: 'approve' },
  {
    name: 'Dougie',
    text: 'Anyone who picked Pryce in goal is an idiot',
    action: 'hide',
  },
  {
    name: 'RoversTillIDie',
    text: 'Plenty of time left. Lund is due one.',
    action: 'approve',
  },
  {
    name: 'Aoife',
    text: 'We could hear that roar from the other side of the harbour.',
    isComment: true,
    action: 'approve',
  },
  { name: 'Marta', text: 'My dad is 84 and has not sat down since half-time.' },
  {
    name: 'StreamKing',
    text: 'Free HD stream at https://matchstreams.example/live',
  },
  {
    name: 'Priya',
    text: 'Sato has covered every blade of grass.',
    isComment: true,
  },
  { name: 'Dougie', text: 'The referee is a complete idiot' },
  { name: 'Kwame', text: 'Will the last ferry wait if it goes to penalties?' },
];

const ELECTION_MESSAGES: SampleMessage[] = [
  {
    name: 'Lise',
    text: 'The queue at my polling station went round the block.',
  },
  {
    name: 'Yusuf',
    text: 'Will you be here until the last result?',
    reply: 'Yes, however late it gets.',
  },
  { name: 'PollWatcher', text: 'Check out my channel for the real numbers' },
];

async function createReaderCaller(
  serverUrl: string,
  embedKey: string,
  name: string,
): Promise<Caller> {
  const publicUrl = `${serverUrl}/public/${embedKey}`;
  const { token } = await callerWith(publicUrl)<Reader>('POST', '/readers', {
    name,
  });
  return callerWith(publicUrl, token);
}

function sendMessage(
  reader: Caller,
  text: string,
  postId?: string,
): Promise<MessageReceipt> {
  return reader('POST', '/messages', { clientId: randomUUID(), text, postId });
}

async function seedMessages(
  { serverUrl, moderator }: SampleNewsroom,
  event: { id: string; embedKey: string },
  messages: SampleMessage[],
): Promise<void> {
  const posts = await moderator<PostPage>('GET', `/events/${event.id}/posts`);
  const readers = new Map<string, Caller>();
  for (const { name, text, isComment, action, reply } of messages) {
    const reader =
      readers.get(name) ??
      (await createReaderCaller(serverUrl, event.embedKey, name));
    readers.set(name, reader);
    const { id } = await sendMessage(
      reader,
      text,
      isComment ? posts.items[0]?.id : undefined,
    );
    if (action) await moderator('POST', `/messages/${id}/${action}`);
    if (reply)
      await moderator('POST', `/messages/${id}/reply`, {
        clientId: id,
        text: reply,
      });
  }
}

/** Slow mode, a pause and the end of the match refuse messages, and the crowd carries on. */
function ignoreRefusal(error: unknown): void {
  const status = error instanceof Error && error.cause;
  if (status !== 422 && status !== 429) throw error;
}

function createCrowdSwitch(messagesPerMinute: number): DevSwitch {
  return {
    label: `A crowd chats in the match: ${messagesPerMinute.toLocaleString('en')} a minute`,
    async run({ serverUrl, events }, signal) {
      const readers: Caller[] = [];
      const startedAt = Date.now();
      for (let index = 0; !signal.aborted; index++) {
        const dueAt = startedAt + (index * MINUTE) / messagesPerMinute;
        await setTimeout(Math.max(0, dueAt - Date.now()), undefined, {
          signal,
        });
        const reader = (readers[index % CROWD_SIZE] ??=
          await createReaderCaller(
            serverUrl,
            events.match.embedKey,
            generateReaderName(),
          ));
        await sendMessage(reader, generateChatText()).catch(ignoreRefusal);
      }
    },
  };
}

export const chatFeature: DevFeature = {
  name: 'Chat',
  async seed(newsroom) {
    await seedMessages(newsroom, newsroom.events.match, MATCH_MESSAGES);
    await seedMessages(newsroom, newsroom.events.election, ELECTION_MESSAGES);
  },
  controls: [createCrowdSwitch(30), createCrowdSwitch(2000)],
};
