/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { changesOf } from '@pressrow/contract/catch-up';
import { isRemoved } from '@pressrow/contract/live-list';
import type { PublicPost } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { useWording } from '../language/language';
import type { Feed } from '../live/feed';
import { useLiveblog } from '../liveblog/context';
import { useChatSession } from './chat-session';
import { chatWording } from './chat.wording';
import { Thread } from './thread';

/** By comment count. */
const COUNT_PHRASES = ['addComment', 'comment'] as const;

/** Follows the stream itself, because the timeline is not redrawn for a new count. */
function useCommentCount(post: PublicPost, feed?: Feed): number {
  const [streamedPost, setStreamedPost] = useState(post);
  useLayoutEffect(
    () =>
      feed?.listen({
        changes(changes) {
          for (const { data } of changesOf(changes, 'post.updated'))
            if (data.id === post.id && !isRemoved(data)) setStreamedPost(data);
        },
      }),
    [feed, post.id],
  );
  const latestPost = streamedPost.stamp > post.stamp ? streamedPost : post;
  return latestPost.commentCount ?? 0;
}

export function Comments({ post }: { post: PublicPost }): VNode | null {
  const { chatEnabled, status } = useLiveblog().edition.event;
  const session = useChatSession();
  const say = useWording(chatWording);
  const count = useCommentCount(post, session?.feed);
  const [isOpen, setIsOpen] = useState(false);
  if (!chatEnabled || (status === 'ended' && count === 0 && !isOpen))
    return null;
  return (
    <div class="comments">
      <button
        class="text-button"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {say(COUNT_PHRASES[count] ?? 'comments', count)}
      </button>
      {isOpen && session && (
        <div class="thread">
          <Thread session={session} postId={post.id} />
        </div>
      )}
    </div>
  );
}
