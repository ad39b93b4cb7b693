import type { SocialCard } from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Avatar } from '@/src/components/ui/avatar';
import { CollapsibleText } from '@/src/components/ui/collapsible-text';
import { Icon } from '@/src/components/ui/icon';
import { LinkedText } from '@/src/components/ui/linked-text';
import { Pressable } from '@/src/components/ui/pressable';
import { Text } from '@/src/components/ui/text';
import {
  getCardTitle,
  getNetworkName,
  NETWORK_ICONS,
} from '@/src/libs/social-networks';
import { formatTimeOrDay } from '@/src/libs/time';
import { showFailure } from '@/src/libs/toast';
import { useDevice } from '@/src/providers/device.provider';
import { EmbedModal } from './embed-modal.component';

const SENSITIVE_BLUR_RADIUS = 30;
/** Covers a standard post on X with its links expanded. */
const MAX_UNCOLLAPSED_LENGTH = 600;

function CardText({
  card: { network, text, textRuns, permalink },
}: {
  card: SocialCard;
}): ReactNode {
  return network === 'twitter' && text.length <= MAX_UNCOLLAPSED_LENGTH ? (
    <LinkedText text={text} runs={textRuns} />
  ) : (
    <CollapsibleText text={text || permalink} maxLines={8} />
  );
}

function CardAuthor({ card }: { card: SocialCard }): ReactNode {
  const { links } = useDevice();
  const { network, author, authorHandle, authorUrl, avatarUrl } = card;
  const className = 'shrink flex-row items-center gap-2.5';
  const content = (
    <>
      <Avatar
        size="small"
        tone="muted"
        name={author}
        uri={avatarUrl}
        icon={network === 'news' ? 'globe' : 'user'}
      />
      <View className="shrink">
        <Text variant="strong" numberOfLines={authorHandle ? 1 : 2}>
          {getCardTitle(card)}
        </Text>
        {authorHandle ? (
          <Text
            variant="secondary"
            numberOfLines={1}
          >{`@${authorHandle}`}</Text>
        ) : null}
      </View>
    </>
  );
  return authorUrl ? (
    <Pressable
      role="link"
      className={className}
      onPress={() => links.open(authorUrl).catch(showFailure)}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
}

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
  const { network, permalink, embedUrl, mediaUrl } = card;
  const timeText = card.isDateKnown ? formatTimeOrDay(card.postedAt) : null;
  const openLabel =
    network === 'news'
      ? t('social.card.readArticle')
      : t('social.card.view', { network: getNetworkName(network) });

  function openInBrowser(): void {
    links.open(permalink).catch(showFailure);
  }

  function openOriginal(): void {
    if (embedUrl) setOpenEmbedUrl(embedUrl);
    else openInBrowser();
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2.5">
        <CardAuthor card={card} />
        <Pressable
          aria-label={timeText ? `${openLabel}, ${timeText}` : openLabel}
          disabled={!permalink}
          className="items-end justify-center gap-0.5"
          onPress={openOriginal}
        >
          <Icon name={NETWORK_ICONS[network]} size={18} color="ink" />
          {timeText !== null && (
            <Text variant="label" className="font-inter">
              {timeText}
            </Text>
          )}
        </Pressable>
      </View>
      <CardText card={card} />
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
          title={getCardTitle(card)}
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
