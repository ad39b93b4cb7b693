import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/src/components/ui/badge';

export function PostChatDetails({
  post: { commentCount = 0, quotedMessageState },
}: {
  post: Post;
}): ReactNode {
  const { t } = useTranslation();
  if (commentCount === 0 && !quotedMessageState) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {quotedMessageState === 'live' && (
        <Badge icon="quote-left" label={t('chat.post.fromChat')} />
      )}
      {quotedMessageState && quotedMessageState !== 'live' && (
        <Badge
          tone="warning"
          icon="eye-slash"
          label={t('chat.post.suppressed')}
        />
      )}
      {commentCount > 0 && (
        <Badge
          icon="comment"
          label={t('chat.post.comments', { count: commentCount })}
        />
      )}
    </View>
  );
}
