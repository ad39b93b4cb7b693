import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/src/components/ui/text';
import { toDraft } from '@/src/libs/post-draft';
import { PostContent } from './post-content.component';

/** Shows the colleague's version of a post, and introduces the user's conflicting edit below it. */
export function ConflictPanel({
  currentPost,
}: {
  currentPost: Post;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-2 rounded-control bg-warning-tint p-4">
        <Text variant="title" tone="warning">
          {t('posts.conflict.theirs')}
        </Text>
        <PostContent content={toDraft(currentPost)} />
      </View>
      <View className="gap-0.5 px-1">
        <Text variant="title">{t('posts.conflict.mine')}</Text>
        <Text variant="secondary">{t('posts.conflict.hint')}</Text>
      </View>
    </>
  );
}
