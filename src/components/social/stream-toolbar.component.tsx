import {
  SOCIAL_ITEM_STATES,
  SOCIAL_NETWORKS,
  type SocialItemFilter,
} from '@pressrow/contract/social.type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/src/components/ui/button';
import { ChoiceChips } from '@/src/components/ui/chips';
import { TopTab, TopTabs } from '@/src/components/ui/top-tabs';
import { getNetworkName } from '@/src/libs/social-networks';

interface StreamToolbarProps {
  filter: SocialItemFilter;
  onChange(filter: SocialItemFilter): void;
  onAddLink(): void;
  onOpenRules(): void;
}

export function StreamToolbar({
  filter,
  onChange,
  onAddLink,
  onOpenRules,
}: StreamToolbarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row">
        <View className="flex-1">
          <TopTabs>
            {SOCIAL_ITEM_STATES.map(state => (
              <TopTab
                key={state}
                label={t(`social.states.${state}`)}
                isChosen={state === filter.state}
                onPress={() => onChange({ ...filter, state })}
              />
            ))}
          </TopTabs>
        </View>
        <View className="justify-center border-b border-line">
          <IconButton
            icon="link"
            label={t('social.link.title')}
            onPress={onAddLink}
          />
        </View>
      </View>
      <View className="flex-row items-center border-b border-line">
        <View className="flex-1 border-r border-line py-0.5">
          <ChoiceChips
            isStrip
            label={t('social.network')}
            value={filter.network}
            options={[undefined, ...SOCIAL_NETWORKS].map(network => ({
              value: network,
              label: network
                ? getNetworkName(network)
                : t('social.allNetworks'),
            }))}
            onChange={network => onChange({ ...filter, network })}
          />
        </View>
        <Button
          variant="ghost"
          size="small"
          icon="sliders"
          label={t('social.rules.title')}
          onPress={onOpenRules}
        />
      </View>
    </>
  );
}
