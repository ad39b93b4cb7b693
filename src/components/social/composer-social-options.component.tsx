import { CROSS_POST_NETWORKS } from '@pressrow/contract/post.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DraftEditor } from '@/src/components/composer/useDraft';
import { ExpiredConnectionBanners } from '@/src/components/connections/expired-connection-banners.component';
import { useConnectionList } from '@/src/components/connections/useConnectionList';
import { Chip } from '@/src/components/ui/chips';
import { Text } from '@/src/components/ui/text';
import { getNetworkName } from '@/src/libs/social-networks';
import { ComposerLinkOffer } from './composer-link-offer.component';
import { CrossPostPreview } from './cross-post-preview.component';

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
        <CrossPostPreview draft={draft} />
      </View>
      <ExpiredConnectionBanners networks={CROSS_POST_NETWORKS} />
      <ComposerLinkOffer editor={editor} />
    </>
  );
}
