import type { Post } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostContent } from '@/src/components/posts/post-content.component';
import { Text } from '@/src/components/ui/text';
import { EMPTY_DRAFT } from '@/src/libs/post-draft';

const MAX_LINES = 8;

/** The read-only quotation of a post that was made from a chat message. */
export function QuotedMessage({
  post: { body, quoteBy, quotedMessageState },
}: {
  post: Post;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <PostContent
        content={{ ...EMPTY_DRAFT, body, quoteBy }}
        maxLines={MAX_LINES}
      />
      <Text variant="secondary">
        {t(
          quotedMessageState === 'live'
            ? 'chat.post.readOnly'
            : 'chat.post.suppressed',
        )}
      </Text>
    </View>
  );
}
