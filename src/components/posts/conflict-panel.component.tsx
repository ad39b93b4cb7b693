import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaGrid } from '@/src/components/media/media-grid.component';
import { Button } from '@/src/components/ui/button';
import { Text } from '@/src/components/ui/text';
import { joinPostText, toDraft } from '@/src/libs/post-draft';

/** Shows the colleague's version of a post above the user's conflicting edit. */
export function ConflictPanel({
  currentPost,
  onKeepTheirs,
}: {
  currentPost: Post;
  onKeepTheirs(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-control bg-warning-tint p-4">
      <Text variant="title" tone="warning">
        {t('posts.conflict.title')}
      </Text>
      <Text variant="secondary" tone="ink">
        {t('posts.conflict.hint')}
      </Text>
      <View className="gap-2 rounded-xl bg-surface p-3">
        <Text variant="label">{t('posts.conflict.theirs')}</Text>
        <Text selectable>
          {joinPostText({ ...currentPost, correction: null })}
        </Text>
        <MediaGrid attachments={toDraft(currentPost).attachments} />
        {currentPost.correction ? (
          <View>
            <Text variant="label">{t('posts.fields.correction')}</Text>
            <Text selectable>{currentPost.correction}</Text>
          </View>
        ) : null}
      </View>
      <Button
        variant="outline"
        size="small"
        label={t('posts.conflict.keepTheirs')}
        className="self-start bg-surface"
        onPress={onKeepTheirs}
      />
    </View>
  );
}
