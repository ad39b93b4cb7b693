import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MediaGrid } from '@/src/components/media/media-grid.component';
import { CollapsibleText } from '@/src/components/ui/collapsible-text';
import { LinkedText } from '@/src/components/ui/linked-text';
import { Text } from '@/src/components/ui/text';
import type { PostDraft } from '@/src/types/draft.type';

export function PostContent({
  content,
  maxLines,
}: {
  content: PostDraft;
  /** Collapses the body. Without it, the whole text is shown and can be selected. */
  maxLines?: number;
}): ReactNode {
  const { t } = useTranslation();
  const { headline, body, quoteBy, correction, attachments } = content;
  const isFullText = maxLines === undefined;
  const bodyText =
    body !== '' &&
    (isFullText ? (
      <LinkedText selectable text={body} />
    ) : (
      <CollapsibleText text={body} maxLines={maxLines} />
    ));
  return (
    <>
      {headline ? (
        <LinkedText variant="heading" selectable={isFullText} text={headline} />
      ) : null}
      {quoteBy ? (
        <View className="gap-1 border-l-[3px] border-accent pl-3">
          {bodyText}
          <Text variant="strong" tone="primary">
            {quoteBy}
          </Text>
        </View>
      ) : (
        bodyText
      )}
      <MediaGrid attachments={attachments} />
      {correction ? (
        <View className="rounded-xl border border-line px-3 py-2">
          <Text variant="label" className="uppercase tracking-wider">
            {t('posts.fields.correction')}
          </Text>
          <LinkedText
            variant="secondary"
            tone="ink"
            selectable={isFullText}
            text={correction}
          />
        </View>
      ) : null}
    </>
  );
}
