import { CROSS_POST_NETWORKS } from '@pressrow/contract/post.type';
import { isBlank } from '@pressrow/contract/text';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftEditor } from '@/src/components/composer/useDraft';
import { ExpiredConnectionBanners } from '@/src/components/connections/expired-connection-banners.component';
import { useConnectionList } from '@/src/components/connections/useConnectionList';
import { Chip } from '@/src/components/ui/chips';
import { Text } from '@/src/components/ui/text';
import { getNetworkName } from '@/src/libs/social-networks';
import { useDebouncedRequest } from '@/src/store/useDebouncedRequest';
import type { PostDraft } from '@/src/types/draft.type';
import { ComposerLinkOffer } from './composer-link-offer.component';
import { useSocialService } from './useSocialService';

function TwitterPreview({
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
  if (!preview)
    return (
      Boolean(failure) && (
        <Text variant="secondary">{t('social.crossPost.noPreview')}</Text>
      )
    );
  const { text, isTruncated, weightedLength, maxWeightedLength } = preview;
  return (
    <View className="gap-0.5 rounded-2xl border border-line px-3 py-2">
      <Text variant="label" tone={isTruncated ? 'warning' : 'muted'}>
        {t(
          isTruncated
            ? 'social.crossPost.shortenedOnX'
            : 'social.crossPost.onX',
          { weightedLength, maxWeightedLength },
        )}
      </Text>
      <Text variant="secondary" tone="ink">
        {text}{' '}
        <Text variant="secondary" tone="primary">
          {t('social.crossPost.linkBack')}
        </Text>
      </Text>
    </View>
  );
}

export function ComposerSocialOptions({
  editor,
  isExpanded,
}: {
  editor: DraftEditor;
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const connections = useConnectionList()?.items ?? [];
  const { draft, updateDraft } = editor;
  const { crossPost = {} } = draft;
  const shownNetworks = CROSS_POST_NETWORKS.filter(
    network =>
      crossPost[network] ||
      (isExpanded &&
        connections.some(connection => connection.network === network)),
  );
  const hasVideo = draft.attachments.some(({ kind }) => kind === 'video');
  return (
    <>
      <View className="px-4">
        <View className="flex-row flex-wrap items-center gap-x-2">
          {shownNetworks.length > 0 && (
            <Text aria-hidden variant="secondary">
              {t('social.crossPost.heading')}
            </Text>
          )}
          {shownNetworks.map(network => (
            <Chip
              key={network}
              label={getNetworkName(network)}
              aria-label={t('social.crossPost.toggle', {
                network: getNetworkName(network),
              })}
              isChosen={Boolean(crossPost[network])}
              onPress={() =>
                updateDraft({
                  crossPost: { ...crossPost, [network]: !crossPost[network] },
                })
              }
            />
          ))}
        </View>
        {crossPost.twitter && !isBlank(draft.body) && (
          <TwitterPreview draft={draft} />
        )}
        {hasVideo && Object.values(crossPost).includes(true) && (
          <Text variant="secondary">{t('social.crossPost.noVideo')}</Text>
        )}
      </View>
      <ExpiredConnectionBanners networks={CROSS_POST_NETWORKS} />
      <ComposerLinkOffer editor={editor} />
    </>
  );
}
