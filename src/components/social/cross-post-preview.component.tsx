import {
  CROSS_POST_NETWORKS,
  type CrossPostNetwork,
} from '@pressrow/contract/post.type';
import { MAX_CROSS_POST_PHOTOS } from '@pressrow/contract/social.type';
import { isBlank } from '@pressrow/contract/text';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/src/components/ui/text';
import { getNetworkName } from '@/src/libs/social-networks';
import { useDebouncedRequest } from '@/src/store/useDebouncedRequest';
import type { PostDraft } from '@/src/types/draft.type';
import { useSocialService } from './useSocialService';

function hasText({ headline, body }: PostDraft): boolean {
  return !isBlank(headline) || !isBlank(body);
}

/** Lists what `network` receives, such as "X gets the text, 2 photos and a link back." */
function ContentSummary({
  network,
  draft,
}: {
  network: CrossPostNetwork;
  draft: PostDraft;
}): ReactNode {
  const { t } = useTranslation();
  const photoCount = draft.attachments.filter(
    ({ kind }) => kind === 'photo',
  ).length;
  const maxCount = MAX_CROSS_POST_PHOTOS[network];
  const parts: string[] = [];
  if (hasText(draft)) parts.push(t('social.crossPost.text'));
  if (photoCount > maxCount)
    parts.push(t('social.crossPost.firstPhotos', { maxCount }));
  else if (photoCount > 0)
    parts.push(t('social.crossPost.photos', { count: photoCount }));
  return (
    <Text variant="secondary">
      {t(
        parts.length > 0
          ? 'social.crossPost.summary'
          : 'social.crossPost.linkOnly',
        {
          network: getNetworkName(network),
          content: parts.join(', '),
        },
      )}
    </Text>
  );
}

/** Shows X's character count, and the text that X receives if it is shortened. */
function TwitterLength({
  draft: { headline, body, quoteBy },
}: {
  draft: PostDraft;
}): ReactNode {
  const { t } = useTranslation();
  const service = useSocialService();
  const { data: preview, failure } = useDebouncedRequest(
    useCallback(
      () => service.previewCrossPost({ headline, body, quoteBy }),
      [service, headline, body, quoteBy],
    ),
  );
  if (failure)
    return <Text variant="secondary">{t('social.crossPost.noPreview')}</Text>;
  if (!preview) return null;
  const { text, isTruncated, weightedLength, maxWeightedLength } = preview;
  const lengths = { weightedLength, maxWeightedLength };
  if (!isTruncated)
    return <Text variant="label">{t('social.crossPost.onX', lengths)}</Text>;
  return (
    <>
      <Text variant="label" tone="warning">
        {t('social.crossPost.shortenedOnX', lengths)}
      </Text>
      <Text variant="secondary" tone="ink">
        {text}
      </Text>
    </>
  );
}

export function CrossPostPreview({ draft }: { draft: PostDraft }): ReactNode {
  const { t } = useTranslation();
  const networks = CROSS_POST_NETWORKS.filter(
    network => draft.crossPost?.[network],
  );
  const isEmpty = !hasText(draft) && draft.attachments.length === 0;
  if (networks.length === 0 || isEmpty) return null;
  return (
    <View className="gap-0.5 rounded-2xl border border-line px-3 py-2">
      {networks.map(network => (
        <ContentSummary key={network} network={network} draft={draft} />
      ))}
      {draft.attachments.some(({ kind }) => kind === 'video') && (
        <Text variant="secondary" tone="warning">
          {t('social.crossPost.noVideo')}
        </Text>
      )}
      {networks.includes('twitter') && hasText(draft) && (
        <TwitterLength draft={draft} />
      )}
    </View>
  );
}
