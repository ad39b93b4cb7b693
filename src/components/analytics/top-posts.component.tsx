import type { TopPost } from '@pressrow/contract/analytics.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/src/components/ui/list-row';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';

function TopPostRow({
  post,
  rank,
}: {
  post: TopPost;
  rank: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      className="flex-row items-center gap-3 border-b border-line px-4 py-3"
    >
      <Text variant="title" tone="primary" className="min-w-[22px] text-center">
        {rank}
      </Text>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {post.summary || t('analytics.untitledPost')}
        </Text>
        <Text variant="label" className="font-inter">
          {formatDayAndTime(post.publishedAt)}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="title">
          {t('analytics.number', { count: post.views })}
        </Text>
        <Text variant="label" className="font-inter">
          {t('analytics.views', { count: post.views })}
        </Text>
      </View>
    </View>
  );
}

export function TopPosts({ posts }: { posts: TopPost[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SectionTitle>{t('analytics.topPosts')}</SectionTitle>
      {posts.length === 0 ? (
        <Text variant="secondary" className="px-4">
          {t('analytics.noTopPosts')}
        </Text>
      ) : (
        <View role="list" aria-label={t('analytics.topPosts')}>
          {posts.map((post, index) => (
            <TopPostRow key={post.id} post={post} rank={index + 1} />
          ))}
        </View>
      )}
    </View>
  );
}
