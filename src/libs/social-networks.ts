import { getUrlHost } from '@pressrow/contract/social-host';
import {
  NETWORK_NAMES,
  type SocialCard,
  type SocialNetwork,
} from '@pressrow/contract/social.type';
import type { IconName } from '@/src/types/ui.type';
import { i18n } from './i18n';

export const NETWORK_ICONS: Record<SocialNetwork, IconName> = {
  twitter: 'x-logo',
  facebook: 'facebook',
  instagram: 'instagram',
  youtube: 'youtube-play',
  reddit: 'reddit-alien',
  news: 'newspaper-o',
};

export function getNetworkName(network: SocialNetwork): string {
  return network === 'news' ? i18n.t('social.news') : NETWORK_NAMES[network];
}

/** Returns the author's name or, without one, where the post is from. */
export function getCardTitle({
  author,
  network,
  permalink,
}: SocialCard): string {
  if (author) return author;
  return network === 'news'
    ? getUrlHost(permalink) || getNetworkName(network)
    : i18n.t('social.card.postOn', { network: getNetworkName(network) });
}

/** Returns the name by which the author is muted, or '' if the network does not name them. */
export function getAuthorMuteName({
  author,
  authorHandle,
}: SocialCard): string {
  return authorHandle ? `@${authorHandle}` : author;
}
