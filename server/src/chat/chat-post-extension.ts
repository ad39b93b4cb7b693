import type {
  ChatMessage,
  PublicChatPostFields,
} from '@pressrow/contract/chat.type';
import type { Post } from '@pressrow/contract/post.type';
import type { AppContext } from '../context.type';
import type { PostExtension } from '../posts/post-extension.type';
import { selectMessageIds, storeDecision } from './message-decision';

interface ChatPostData {
  commentCount: number;
  quotedMessage: Pick<ChatMessage, 'state' | 'text' | 'readerName'> | null;
}

function toPublicFields({
  commentCount,
  quotedMessage,
}: ChatPostData): PublicChatPostFields &
  Partial<Pick<Post, 'body' | 'quoteBy'>> {
  return quotedMessage?.state === 'live'
    ? {
        commentCount,
        body: quotedMessage.text,
        quoteBy: quotedMessage.readerName,
      }
    : { commentCount };
}

export function createChatPostExtension(
  _context: AppContext,
): PostExtension<ChatPostData> {
  return {
    dataSql: `json_build_object(
      'commentCount', coalesce((SELECT live FROM message_counts WHERE scope_id = posts.id), 0),
      'quotedMessage', (SELECT json_build_object('state', messages.state, 'text', text, 'readerName', reader_name)
        FROM messages WHERE messages.id = posts.quoted_message_id))`,
    buildSearchSql:
      patternSql => `SELECT id FROM posts WHERE event_id = $1 AND quoted_message_id IS NOT NULL
      AND (SELECT messages.state = 'live' AND messages.search_text LIKE ${patternSql}
           FROM messages WHERE messages.id = quoted_message_id)`,
    toPublicFields,
    toConsoleFields: data => ({
      ...toPublicFields(data),
      quotedMessageState: data.quotedMessage?.state,
    }),
    async handleDelete(transaction, post) {
      const commentIds = await selectMessageIds(
        transaction,
        `post_id = $2 AND state <> 'deleted'`,
        post.id,
      );
      await storeDecision(transaction, commentIds, {
        action: 'delete',
        userId: null,
      });
    },
  };
}
