import { mayEditPost } from '@pressrow/contract/post-rules';
import { memo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostChatDetails } from '@/src/components/chat/post-chat-details.component';
import { EntryStatus } from '@/src/components/outbox/entry-status.component';
import { PostSocialDetails } from '@/src/components/social/post-social-details.component';
import { PostIncident } from '@/src/components/sports/post-incident.component';
import { Avatar } from '@/src/components/ui/avatar';
import { Badge } from '@/src/components/ui/badge';
import { IconButton } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime, formatTime } from '@/src/libs/time';
import { isPinnedOnTop, type TimelineRow } from '@/src/libs/timeline-rows';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { useOutbox } from '@/src/providers/outbox.provider';
import { PostContent } from './post-content.component';

interface PostRowProps {
  row: TimelineRow;
  /** Replaces the byline. */
  title?: string;
  /** The name of a colleague who has this post open in the editor. */
  editorName?: string;
  onOpenMenu(row: TimelineRow): void;
}

/** Shown beside the time, so that they are seen before the text. */
function StateBadges({ row }: Pick<PostRowProps, 'row'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {row.state === 'draft' && (
        <Badge tone="warning" icon="file-text-o" label={t('posts.draft')} />
      )}
      {row.pinned && (
        <Badge tone="primary" icon="thumb-tack" label={t('posts.pinned')} />
      )}
    </>
  );
}

function PostBadges({
  row,
  editorName,
}: Pick<PostRowProps, 'row' | 'editorName'>): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useOutbox();
  const hasUnsavedEdit = useSyncExternalStore(
    drafts.subscribe,
    () => row.id in drafts.current(),
  );
  const { filedAt, editedAt } = row.post ?? {};
  const badges = [
    row.keyMoment && (
      <Badge
        key="keyMoment"
        tone="primary"
        icon="star"
        label={t('posts.options.keyMoment')}
      />
    ),
    filedAt && (
      <Badge
        key="filed"
        label={t('posts.filed', { time: formatTime(filedAt) })}
      />
    ),
    editedAt && (
      <Badge
        key="edited"
        label={t('posts.updated', { time: formatTime(editedAt) })}
      />
    ),
    hasUnsavedEdit && (
      <Badge
        key="unsaved"
        tone="warning"
        icon="pencil"
        label={t('posts.unsavedEdit')}
      />
    ),
    editorName && (
      <Badge
        key="editing"
        tone="warning"
        icon="pencil"
        label={t('posts.isEditing', { name: editorName })}
      />
    ),
  ].filter(Boolean);
  return (
    badges.length > 0 && (
      <View className="flex-row flex-wrap gap-1.5">{badges}</View>
    )
  );
}

export const PostRow = memo(function PostRow({
  row,
  title,
  editorName,
  onOpenMenu,
}: PostRowProps): ReactNode {
  const { t } = useTranslation();
  const { me, membership } = useNewsroom();
  const { post, entry } = row;
  const authorName = post ? post.authorName : me.name;
  const byline = title ?? authorName ?? t('posts.automatic');
  const hasMenu =
    !post || mayEditPost({ userId: me.id, role: membership.role }, post);
  const isOnTop = isPinnedOnTop(row);
  return (
    <View
      role="article"
      className={`gap-2 border-b border-line px-4 pb-4 pt-2 ${isOnTop ? 'bg-tint' : 'bg-surface'}`}
    >
      <View className="-mr-2.5 min-h-[44px] flex-row items-center gap-2.5">
        <Avatar
          name={authorName ?? ''}
          icon="bolt"
          size="small"
          tone={isOnTop ? 'muted' : 'primary'}
        />
        <View className="flex-1">
          <Text
            variant="strong"
            numberOfLines={1}
            className="max-w-full self-start"
          >
            {byline}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="label" className="font-inter">
              {formatDayAndTime(
                post?.publishedAt ?? post?.updatedAt ?? entry?.createdAt,
              )}
            </Text>
            <StateBadges row={row} />
          </View>
        </View>
        {hasMenu && (
          <IconButton
            icon="ellipsis-v"
            label={t('posts.actions')}
            onPress={() => onOpenMenu(row)}
          />
        )}
      </View>
      <EntryStatus row={row} />
      {post && <PostIncident post={post} />}
      <PostContent content={row.content} maxLines={isOnTop ? 2 : 8} />
      {post && <PostSocialDetails post={post} />}
      <PostBadges row={row} editorName={editorName} />
      {post && <PostChatDetails post={post} />}
    </View>
  );
});
