import { changesOf } from '@pressrow/contract/catch-up';
import { isRemoved } from '@pressrow/contract/live-list';
import { useEffect } from 'react';
import { findEditorName } from '@/src/libs/presence';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import type { EventFeed } from '@/src/service/event-feed.service';
import { useEditingPost } from '@/src/store/useEditingPost';
import { useObserved } from '@/src/store/useObserved';

/** Tells colleagues which post is open in the editor, and tells the editor what they do to that post. */
export function useEditorSync(feed: EventFeed): void {
  const { userId } = useNewsroom().session;
  const isConnected = useObserved(feed.connection) === 'ready';
  const editingPostId = useEditingPost(state => state.postId);

  useEffect(() => {
    // A failure means that the socket dropped, and this effect runs again after the reconnect.
    if (isConnected)
      feed.request('presence', { editingPostId }).catch(() => {});
  }, [feed, isConnected, editingPostId]);

  useEffect(() => {
    function updateColleagueName(): void {
      const presence = isConnected ? feed.presence.current() : null;
      useEditingPost.setState({
        colleagueName: findEditorName(presence, editingPostId, userId),
      });
    }
    updateColleagueName();
    return feed.presence.subscribe(updateColleagueName);
  }, [feed, isConnected, editingPostId, userId]);

  useEffect(
    () =>
      feed.listen(changes => {
        for (const { data } of changesOf(changes, 'post.updated'))
          if (data.id === editingPostId && !isRemoved(data))
            useEditingPost.setState({ latestPost: data });
      }),
    [feed, editingPostId],
  );
}
