import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/src/components/ui/sheet';
import { PendingState } from '@/src/components/ui/states';
import { Text } from '@/src/components/ui/text';
import { formatDayAndTime } from '@/src/libs/time';
import { useNewsroom } from '@/src/providers/newsroom.provider';
import { fetchRevisions } from '@/src/service/post.service';
import { useRequest } from '@/src/store/useRequest';
import { PostContent } from './post-content.component';

export function RevisionsSheet({
  postId,
  onClosed,
}: {
  postId: string;
  onClosed(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useNewsroom().session;
  const [isOpen, setIsOpen] = useState(true);
  const { data, failure, reload } = useRequest(
    useCallback(() => fetchRevisions(api, postId), [api, postId]),
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t('posts.history.title')}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
    >
      {!data && <PendingState failure={failure} onRetry={reload} />}
      {data?.items.length === 0 && (
        <Text tone="muted">{t('posts.history.empty')}</Text>
      )}
      {data?.items.map(revision => (
        <View key={revision.id} className="gap-2 rounded-2xl bg-sunken p-4">
          <Text variant="label">
            {t('posts.history.replaced', {
              name: revision.replacedByName ?? t('posts.history.feed'),
              time: formatDayAndTime(revision.replacedAt),
            })}
          </Text>
          <PostContent content={{ ...revision, attachments: [] }} />
          {revision.captions.filter(Boolean).map((caption, index) => (
            <Text key={index} selectable variant="secondary">
              {t('posts.history.caption', { caption })}
            </Text>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
