import type { SocialCard } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { IconButton } from '@/src/components/ui/button';
import { CollapsibleText } from '@/src/components/ui/collapsible-text';
import { Icon } from '@/src/components/ui/icon';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import {
  getCardTitle,
  getNetworkName,
  NETWORK_ICONS,
} from '@/src/libs/social-networks';
import { formatDayAndTime } from '@/src/libs/time';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { EmbedModal } from './embed-modal.component';

const SENSITIVE_BLUR_RADIUS = 30;

export function SocialCardContent({
  card,
  isSensitive,
}: {
  card: SocialCard;
  isSensitive?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [openEmbedUrl, setOpenEmbedUrl] = useState<string | null>(null);
  const { network, author, authorHandle, permalink, embedUrl, mediaUrl } = card;
  const title = getCardTitle(card);

  function openInBrowser(): void {
    links.open(permalink).catch(showFailure);
  }

  function openOriginal(): void {
    if (embedUrl) setOpenEmbedUrl(embedUrl);
    else openInBrowser();
  }

  return (
    <View className="gap-1.5">
      <View className="-mr-2.5 flex-row items-center gap-2.5">
        <Avatar
          size="small"
          tone="muted"
          name={author}
          uri={card.avatarUrl}
          icon={NETWORK_ICONS[network]}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
            {authorHandle ? (
              <Text variant="secondary">{` @${authorHandle}`}</Text>
            ) : null}
          </Text>
          {card.isDateKnown && (
            <Text variant="label" className="font-inter">
              {formatDayAndTime(card.postedAt)}
            </Text>
          )}
        </View>
        <IconButton
          variant="ghost"
          icon={NETWORK_ICONS[network]}
          label={
            network === 'news'
              ? t('social.card.readArticle')
              : t('social.card.view', { network: getNetworkName(network) })
          }
          disabled={!permalink}
          onPress={openOriginal}
        />
      </View>
      <CollapsibleText text={card.text || permalink} maxLines={8} />
      {mediaUrl ? (
        <Pressable
          aria-label={card.mediaAlt || t('social.card.image')}
          disabled={!permalink}
          className="aspect-video w-full max-w-md items-center justify-center overflow-hidden rounded-xl bg-sunken"
          onPress={openOriginal}
        >
          <Icon name="picture-o" />
          <Image
            key={mediaUrl}
            source={{ uri: mediaUrl }}
            resizeMode="contain"
            blurRadius={isSensitive ? SENSITIVE_BLUR_RADIUS : 0}
            className="absolute inset-0"
          />
        </Pressable>
      ) : null}
      {openEmbedUrl !== null && (
        <EmbedModal
          title={title}
          embedUrl={openEmbedUrl}
          onOpenInBrowser={openInBrowser}
          onClose={() => setOpenEmbedUrl(null)}
        />
      )}
    </View>
  );
}

export function SocialCardBox({ card }: { card: SocialCard }): ReactNode {
  return (
    <View className="rounded-2xl border border-line bg-surface px-3 pb-3 pt-1.5">
      <SocialCardContent card={card} />
    </View>
  );
}
