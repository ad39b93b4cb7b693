import {
  SOCIAL_NETWORKS,
  type SocialNetwork,
} from '@pressrow/contract/social.type';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/src/components/ui/icon';
import { MenuSheet } from '@/src/components/ui/menu-sheet';
import { Pressable } from '@/src/components/ui/pressable';
import { getNetworkName, NETWORK_ICONS } from '@/src/libs/social-networks';
import type { IconAction } from '@/src/types/ui.type';

interface NetworkFilterProps {
  /** Undefined for all networks. */
  network?: SocialNetwork;
  onChange(network?: SocialNetwork): void;
}

export function NetworkFilter({
  network,
  onChange,
}: NetworkFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function toOption(optionNetwork?: SocialNetwork): IconAction {
    return {
      icon: optionNetwork ? NETWORK_ICONS[optionNetwork] : 'globe',
      label: optionNetwork
        ? getNetworkName(optionNetwork)
        : t('social.filter.all'),
      onPress: () => onChange(optionNetwork),
    };
  }

  return (
    <>
      <Pressable
        aria-label={t('social.filter.label', {
          network: toOption(network).label,
        })}
        className={`items-center justify-center rounded-xl ${network ? 'bg-primary' : 'bg-sunken'}`}
        onPress={() => setIsMenuOpen(true)}
      >
        <Icon
          name={network ? NETWORK_ICONS[network] : 'filter'}
          size={18}
          color={network ? 'on-primary' : 'muted'}
        />
      </Pressable>
      {isMenuOpen && (
        <MenuSheet
          title={t('social.filter.title')}
          actions={[undefined, ...SOCIAL_NETWORKS].map(toOption)}
          onClosed={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
